import NativeSlider from '@react-native-community/slider';
import { useRef } from 'react';

import { TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';

import type { SliderProps } from './sliderContract';

// Native sliders work in 32-bit floats, and a neutral 1 must come back as exactly 1.
const rounded = (value: number) => Math.round(value * 1000) / 1000;

export function Slider({ label, min, max, onChange, onCommit, ...props }: SliderProps) {
  const colors = usePalette();
  const held = useRef(false);
  return (
    <NativeSlider
      {...props}
      accessibilityLabel={label}
      minimumValue={min}
      maximumValue={max}
      onSlidingStart={() => (held.current = true)}
      onValueChange={(value) => {
        onChange(rounded(value));
        // TalkBack moves the thumb without taking or leaving it.
        if (!held.current) onCommit?.(rounded(value));
      }}
      onSlidingComplete={(value) => {
        if (held.current) onCommit?.(rounded(value));
        held.current = false;
      }}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.primary}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
