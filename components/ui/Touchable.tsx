import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

import { HOVERED_OPACITY } from '@/src/infrastructure/theme/scales';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A button that dims when pressed, hovered or disabled. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed, hovered }) => [
        style,
        { opacity: disabled ? 0.45 : pressed ? 0.6 : hovered ? HOVERED_OPACITY : 1 },
      ]}
    />
  );
}
