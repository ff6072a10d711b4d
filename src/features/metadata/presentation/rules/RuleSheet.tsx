import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { confirmDiscard } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { rulePlaced, selectRules } from '../../data/rulesSlice';
import { parsePattern, PATTERN_TOKENS, type PatternProblem } from '../../domain/pattern';
import { matchRules, type ExtractionRule } from '../../domain/rules';
import { Preview, SampleField } from './Preview';

interface RuleSheetProps {
  rule: ExtractionRule;
  sample: string;
  onSample: (sample: string) => void;
  onClose: () => void;
}

/** Every pattern passes through these while it is typed, so they wait for Save. */
const UNFINISHED: PatternProblem['problem'][] = ['empty', 'strayBrace', 'noField'];

export function RuleSheet({ rule, sample, onSample, onClose }: RuleSheetProps) {
  const dispatch = useAppDispatch();
  const rules = useAppSelector(selectRules);
  const input = useRef<TextInput>(null);
  const caret = useRef({ start: rule.pattern.length, end: rule.pattern.length });
  const [pattern, setPattern] = useState(rule.pattern);
  // Set only just after an insertion: a selection that is always controlled fights the keyboard.
  const [placedCaret, setPlacedCaret] = useState<{ start: number; end: number }>();
  const [triedToSave, setTriedToSave] = useState(false);

  const parsed = parsePattern(pattern);
  const error =
    'problem' in parsed && (triedToSave || !UNFINISHED.includes(parsed.problem))
      ? t(`metadata.rules.problem.${parsed.problem}`, { token: parsed.token ?? '' })
      : undefined;
  const match = matchRules({ fileName: sample }, [{ ...rule, pattern, enabled: true }]);
  const earlier = match && matchRules({ fileName: sample }, rules.slice(0, rule.order))?.rule;
  const verdict = 'problem' in parsed ? 'patternPending' : match ? 'patternMatches' : 'patternMisses';

  function insert(token: string) {
    const { start, end } = caret.current;
    setPattern(pattern.slice(0, start) + token + pattern.slice(end));
    caret.current = { start: start + token.length, end: start + token.length };
    setPlacedCaret(caret.current);
    input.current?.focus();
  }

  function save() {
    setTriedToSave(true);
    if ('problem' in parsed) return;
    dispatch(rulePlaced({ ...rule, pattern: pattern.trim() }));
    onClose();
  }

  async function close() {
    if (pattern === rule.pattern || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(rule.pattern === '' ? 'metadata.rules.add' : 'metadata.rules.edit')}
      onClose={close}
      testID="rule-sheet"
      action={<Button small label={t('common.save')} onPress={save} />}
    >
      <View style={styles.pattern}>
        <TextField
          ref={input}
          label={t('metadata.rules.pattern')}
          placeholder={t('metadata.rules.patternPlaceholder')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          error={error}
          value={pattern}
          selection={placedCaret}
          onChangeText={(text) => {
            caret.current = { start: text.length, end: text.length };
            setPlacedCaret(undefined);
            setPattern(text);
          }}
          onSelectionChange={({ nativeEvent }) => {
            caret.current = nativeEvent.selection;
            setPlacedCaret(undefined);
          }}
          onSubmitEditing={save}
        />
        <ChipRow>
          {PATTERN_TOKENS.map((name) => `{${name}}`).map((token) => (
            <Chip
              key={token}
              label={token}
              aria-label={t('metadata.rules.insert', { token })}
              onPress={() => insert(token)}
            />
          ))}
        </ChipRow>
      </View>
      <SampleField value={sample} onChange={onSample} />
      <View style={styles.result}>
        <Preview
          matched={match !== null}
          verdict={t(`metadata.rules.${verdict}`)}
          fields={match?.fields ?? {}}
        />
        {earlier && (
          <Text variant="note" tone="warning">
            {t('metadata.rules.shadowed', { number: earlier.order + 1 })}
          </Text>
        )}
      </View>
      <Text variant="note" tone="muted">
        {t('metadata.rules.help')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pattern: { gap: space.xs },
  // Room for a usual result, so that the sheet does not jump with each letter.
  result: { minHeight: 132, gap: space.sm },
});
