import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import { showProgress } from '@/components/ui/ProgressCard';
import { showLastingToast, showToast } from '@/components/ui/Toast';
import { t } from '@/src/infrastructure/localization';
import { navigationRef, type TabRoutes } from '@/src/infrastructure/navigation/routes';
import { useAppDispatch, useAppSelector, type AppThunk } from '@/src/infrastructure/store/state';
import { logged } from '@/src/shared/log';

import { examineUnfinished } from '../data/examine';
import { importMarked } from '../data/importingSlice';
import { cancelImport, importEvents, isImporting, type ImportProgress } from '../data/importRun';
import { countResults, type ImportOutcome } from '../domain/outcome';
import { FailuresSheet } from './FailuresSheet';

function summaryOf(outcomes: readonly ImportOutcome[]): string {
  return countResults(outcomes)
    .map(({ result, count }) => t(`importing.result.${result}`, { count }))
    .join(', ');
}

const AWAKE_FOR = 'import';

function follow({ total, copied, finished, fraction, currentName }: ImportProgress) {
  const copying = copied < total;
  const counts = { current: Math.min((copying ? copied : finished) + 1, total), total };
  showProgress(importEvents, {
    testID: 'import-progress',
    title: t(copying ? 'importing.copying' : 'importing.examining', counts),
    note: copying ? currentName : t('importing.examiningNote'),
    fraction,
    cancelLabel: t('importing.cancel'),
    onCancel: cancelImport,
  });
}

const tellOfInterruption = (): AppThunk => (dispatch, getState) => {
  if (!getState().importing.underWay || isImporting()) return;
  dispatch(importMarked(false));
  showLastingToast(t('importing.interrupted'));
};

function showInLibrary(imported: NonNullable<TabRoutes['Library']>['imported']) {
  navigationRef.navigate('Tabs', { screen: 'Library', params: { imported } }, { pop: true });
}

/** Follows the import queue from the root: its progress, then its toast and the failures behind that. */
export function ImportStatus() {
  const dispatch = useAppDispatch();
  const underWay = useAppSelector((state) => state.importing.underWay);
  const [failures, setFailures] = useState<ImportOutcome[] | null>(null);

  useEffect(() => {
    dispatch(tellOfInterruption());
    void dispatch(examineUnfinished());
  }, [dispatch]);

  // Android stops an app's timers when the screen sleeps.
  useEffect(() => {
    if (!underWay) return;
    const awake = activateKeepAwakeAsync(AWAKE_FOR).then(() => true, logged('Keeping the screen on', false));
    return () => void awake.then((held) => (held ? deactivateKeepAwake(AWAKE_FOR) : undefined));
  }, [underWay]);

  useEffect(() => {
    function report(outcomes: ImportOutcome[], asSeries: boolean) {
      const failed = outcomes.filter(({ result }) => result === 'failed');
      const anyNew = outcomes.some(({ result }) => result === 'imported');
      const bookIds = outcomes.flatMap(
        ({ result, bookId }) => (result === (anyNew ? 'imported' : 'duplicate') && bookId) || [],
      );
      const show = bookIds.length > 0 && {
        label: t('importing.show'),
        onPress: () => showInLibrary({ bookIds, asSeries }),
      };
      showProgress(importEvents, null);
      if (failed.length === 0) showToast(summaryOf(outcomes), show);
      else
        showLastingToast(
          summaryOf(outcomes),
          { label: t('importing.details'), onPress: () => setFailures(failed) },
          show,
        );
    }
    importEvents.on('progress', follow).on('finished', report);
    return () => void importEvents.off('progress', follow).off('finished', report);
  }, []);

  return failures && <FailuresSheet failures={failures} onClose={() => setFailures(null)} />;
}
