import { View } from 'react-native';

import type { Palette } from '@/src/infrastructure/theme/palettes';
import { radius, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: keyof Palette;
  /** Sits on a tint, as when its panel is open. */
  active?: boolean;
  /** It has little to offer here, and steps back. */
  quiet?: boolean;
  /** A small count in the corner; hidden at 0. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'primary',
  active,
  quiet,
  count = 0,
  style,
  ...props
}: IconButtonProps) {
  const colors = usePalette();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, active && styles.active, style]}>
      <Icon name={icon} size={quiet ? 18 : 22} color={quiet ? `${colors.muted}b0` : colors[tone]} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="caption" tone="onPrimary" maxFontSizeMultiplier={1}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.primaryTint },
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
