import NativeSlider from '@react-native-community/slider';

import { TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';

import type { SliderProps } from './sliderContract';

// Native sliders work in 32-bit floats, and a neutral 1 must come back as exactly 1.
const rounded = (value: number) => Math.round(value * 1000) / 1000;

export function Slider({ label, min, max, onChange, onCommit, ...props }: SliderProps) {
  const colors = usePalette();
  return (
    <NativeSlider
      {...props}
      accessibilityLabel={label}
      minimumValue={min}
      maximumValue={max}
      onValueChange={(value) => onChange(rounded(value))}
      onSlidingComplete={(value) => onCommit?.(rounded(value))}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.primary}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
