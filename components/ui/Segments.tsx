import { View } from 'react-native';

import { radius, shadow, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  /** Null selects nothing, as for books that differ. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** Each option gets `<testID>-<value>`. */
  testID?: string;
}

export function Segments<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
  testID,
  tabs = false,
}: ChoiceProps<Value> & { /** They switch views rather than set a value. */ tabs?: boolean }) {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            aria-label={labelOf(option)}
            testID={testID && `${testID}-${option}`}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant={chosen ? 'label' : 'small'}
                tone={chosen ? 'text' : 'muted'}
                style={styles.label}
              >
                {labelOf(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, minWidth: 72, padding: space.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: 10 },
  chosen: { backgroundColor: colors.raised, boxShadow: shadow.card },
  label: { textAlign: 'center' },
}));
