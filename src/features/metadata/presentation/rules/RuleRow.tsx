import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SwitchMark } from '@/components/ui/SwitchMark';
import { Text } from '@/components/ui/Text';
import { offerUndo } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch } from '@/src/infrastructure/store/state';
import { space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { rulePlaced, ruleRemoved } from '../../data/rulesSlice';
import { sampleOf, type ExtractionRule } from '../../domain/rules';

interface RuleRowProps {
  rule: ExtractionRule;
  last: boolean;
  /** It is the rule that reads the sample name. */
  matches: boolean;
  /** Asked before a press that moves rows. */
  isMeant: () => boolean;
  onEdit: () => void;
}

function PatternText({ pattern, enabled }: ExtractionRule) {
  return (
    <Text tone={enabled ? 'text' : 'muted'}>
      {pattern.split(/(\{[^{}]*\})/).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} variant="strong" tone={enabled ? 'link' : 'muted'}>
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
}

export function RuleRow({ rule, last, matches, isMeant, onEdit }: RuleRowProps) {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { order, pattern, enabled } = rule;
  const names = { number: order + 1, pattern };
  const change = (changes: Partial<ExtractionRule>) => dispatch(rulePlaced({ ...rule, ...changes }));

  const sample = sampleOf(rule);

  function remove() {
    if (!isMeant()) return;
    dispatch(ruleRemoved(rule.id));
    offerUndo(t('metadata.rules.removed'), () => change({}));
  }

  return (
    <View testID="rule" style={styles.row}>
      <Touchable aria-label={t('metadata.rules.editNumbered', names)} onPress={onEdit} style={styles.pattern}>
        <View style={[styles.number, matches && styles.matching]}>
          <Text variant="caption" tone={matches ? 'surface' : 'primary'} maxFontSizeMultiplier={1.3}>
            {order + 1}
          </Text>
        </View>
        <View style={styles.words}>
          <PatternText {...rule} />
          {sample !== undefined && (
            <Text variant="note" tone="muted">
              {sample}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.controls}>
        <IconButton
          icon="arrowUp"
          label={t('metadata.rules.up', names)}
          disabled={order === 0}
          onPress={() => isMeant() && change({ order: order - 1 })}
        />
        <IconButton
          icon="arrowDown"
          label={t('metadata.rules.down', names)}
          disabled={last}
          onPress={() => isMeant() && change({ order: order + 1 })}
        />
        <IconButton icon="delete" tone="muted" label={t('metadata.rules.remove', names)} onPress={remove} />
        <Touchable
          role="switch"
          aria-checked={enabled}
          aria-label={t('metadata.rules.enabled', names)}
          onPress={() => change({ enabled: !enabled })}
          style={styles.switch}
        >
          <SwitchMark on={enabled} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
  },
  pattern: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  number: {
    minWidth: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  matching: { backgroundColor: colors.success },
  words: { flex: 1 },
  controls: { flexDirection: 'row', marginLeft: 'auto' },
  switch: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
}));
