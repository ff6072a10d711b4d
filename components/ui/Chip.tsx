import { View, type ViewProps } from 'react-native';

import { radius, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  count?: number;
  /** After the label, such as `close` on a chip that a tap removes. */
  icon?: IconName;
}

/** With the role `radio` or `checkbox`, `selected` is announced too. */
export function Chip({ label, selected = false, count, icon, role = 'button', style, ...props }: ChipProps) {
  const colors = usePalette();
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="small" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone={selected ? 'onPrimary' : 'muted'}>
            {count}
          </Text>
        )}
        {icon && <Icon name={icon} size={16} color={colors[tone]} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().row, style]} />;
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
