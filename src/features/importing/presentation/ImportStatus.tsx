import { useEffect, useState } from 'react';

import { setToastAside, showToast } from '@/components/ui/Toast';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';

import { examineUnfinished } from '../data/examine';
import { cancelImport, importEvents, type ImportProgress } from '../data/importRun';
import { countResults, type ImportOutcome } from '../domain/outcome';
import { FailuresSheet } from './FailuresSheet';
import { ProgressCard } from './ProgressCard';

function summaryOf(outcomes: readonly ImportOutcome[]): string {
  return countResults(outcomes)
    .map(({ result, count }) => t(`importing.result.${result}`, { count }))
    .join(', ');
}

/** Follows the import queue from the root: its progress, then its toast and the failures behind that. */
export function ImportStatus() {
  const dispatch = useAppDispatch();
  const reading = useAppSelector((state) => state.session.current !== null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failures, setFailures] = useState<ImportOutcome[] | null>(null);

  useEffect(() => dispatch(examineUnfinished()), [dispatch]);

  useEffect(() => {
    let shown = false;
    function follow(next: ImportProgress) {
      // The last import's toast stands where the card goes.
      if (!shown) setToastAside();
      shown = true;
      setProgress(next);
    }
    function report(outcomes: ImportOutcome[]) {
      const failed = outcomes.filter(({ result }) => result === 'failed');
      const details = { label: t('importing.details'), onPress: () => setFailures(failed), stay: true };
      shown = false;
      setProgress(null);
      showToast(summaryOf(outcomes), failed.length > 0 && details);
    }
    importEvents.on('progress', follow).on('finished', report);
    return () => void importEvents.off('progress', follow).off('finished', report);
  }, []);

  return (
    <>
      {progress && !reading && <ProgressCard progress={progress} onCancel={cancelImport} />}
      {failures && <FailuresSheet failures={failures} onClose={() => setFailures(null)} />}
    </>
  );
}
