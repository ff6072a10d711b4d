import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Palette } from '@/src/infrastructure/theme/palettes';
import { radius, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'primaryTint', ink: 'primary' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  ghost: { fill: null, ink: 'link' },
} as const satisfies Record<string, { fill: keyof Palette | null; ink: keyof Palette }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  small,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = usePalette();
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        styles.button,
        small && styles.small,
        small && !fill && styles.tight,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={colors[ink]} />
      )}
      <Text variant={small ? 'label' : 'strong'} tone={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 50,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
  tight: { paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
