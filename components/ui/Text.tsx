import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Palette } from '@/src/infrastructure/theme/palettes';
import { typeScale } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof Palette;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: TextProps) {
  const colors = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // As on phones. In a browser a drag would otherwise select labels.
      selectable={false}
      {...props}
      style={[typeScale[variant], { color: colors[tone] }, style]}
    />
  );
}
