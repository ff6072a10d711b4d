import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { selectBook } from '@/src/features/books/data/booksSlice';
import { t } from '@/src/infrastructure/localization';
import { newId } from '@/src/infrastructure/store/id';
import { useAppDispatch, useAppSelector, type RootState } from '@/src/infrastructure/store/state';

import { rulesReplaced, selectRules } from '../data/rulesSlice';
import { areDefaultRules, DEFAULT_RULES, matchRules, type ExtractionRule } from '../domain/rules';
import { automaticMetadata } from '../domain/sources';
import { Columns, COLUMNS_WIDTH } from './form/Columns';
import { Section } from './form/Section';
import { useLeaving } from './form/useLeaving';
import { Preview, SampleField } from './rules/Preview';
import { RuleRow } from './rules/RuleRow';
import { RuleSheet } from './rules/RuleSheet';

const DOUBLE_TAP_MS = 500;

function selectNewestFileName(state: RootState) {
  const [newest] = state.history.added;
  return newest && selectBook(state, newest.bookId)?.fileName;
}

/** Rows shift at a press, so the second half of a double tap would land on another rule. */
function createPressGuard() {
  let last = { id: '', at: -Infinity };
  return ({ id }: ExtractionRule) => {
    const at = performance.now();
    const meant = id === last.id || at - last.at > DOUBLE_TAP_MS;
    if (meant) last = { id, at };
    return meant;
  };
}

export function RulesScreen() {
  const { back } = useLeaving(false);
  const dispatch = useAppDispatch();
  const rules = useAppSelector(selectRules);
  const newestFileName = useAppSelector(selectNewestFileName);
  const [sample, setSample] = useState(newestFileName ?? t('metadata.rules.defaultSample'));
  const [editing, setEditing] = useState<ExtractionRule | null>(null);
  const winner = matchRules({ fileName: sample }, rules)?.rule;
  const [isMeant] = useState(createPressGuard);

  // A new rule goes first, since it is written for names that the others get wrong.
  const add = () => setEditing({ id: newId(), order: 0, pattern: '', enabled: true });

  async function reset() {
    const sure = await confirm({
      title: t('metadata.rules.resetTitle'),
      message: t('metadata.rules.resetMessage'),
      confirmLabel: t('metadata.rules.resetConfirm'),
      danger: true,
    });
    if (sure) dispatch(rulesReplaced(DEFAULT_RULES));
  }

  return (
    <Screen testID="rules">
      <ScreenHeader
        title={t('metadata.rules.title')}
        maxWidth={COLUMNS_WIDTH}
        onBack={back}
        actions={<Button small label={t('metadata.rules.add')} onPress={add} />}
      />
      <Columns
        share={0.42}
        first={
          <Section title={t('metadata.rules.preview')} footer={t('metadata.rules.intro')}>
            <SampleField value={sample} onChange={setSample} />
            <Preview
              matched={winner !== undefined}
              verdict={
                winner
                  ? t('metadata.rules.ruleMatches', { number: winner.order + 1 })
                  : t('metadata.rules.noMatch')
              }
              fields={automaticMetadata({ fileName: sample }, rules)}
            />
          </Section>
        }
        second={
          <>
            <RowGroup title={t('metadata.rules.list')}>
              {rules.length === 0 && <Row title={t('metadata.rules.none')} />}
              {rules.map((rule) => (
                <RuleRow
                  key={rule.id}
                  rule={rule}
                  last={rule.order === rules.length - 1}
                  matches={rule === winner}
                  isMeant={() => isMeant(rule)}
                  onEdit={() => setEditing(rule)}
                />
              ))}
            </RowGroup>
            {!areDefaultRules(rules) && (
              <Button small variant="ghost" label={t('metadata.rules.reset')} onPress={reset} />
            )}
          </>
        }
      />
      {editing && (
        <RuleSheet rule={editing} sample={sample} onSample={setSample} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
