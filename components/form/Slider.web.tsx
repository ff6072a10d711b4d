import { useEffect, useEffectEvent, useRef } from 'react';

import { TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';

import type { SliderProps } from './sliderContract';

// The community slider's web version cannot be used with a keyboard.
export function Slider({ label, inverted, onChange, onCommit, testID, ...range }: SliderProps) {
  const colors = usePalette();
  const ref = useRef<HTMLInputElement>(null);
  const commit = useEffectEvent((value: number) => onCommit?.(value));

  // React's onChange is the DOM's `input`; the DOM's `change` is the end of a drag.
  useEffect(() => {
    const input = ref.current;
    if (!input) return;
    const listening = new AbortController();
    let moved = false;
    input.addEventListener('input', () => (moved = true), listening);
    // A drag that ends where it began has no `change`.
    for (const ending of ['change', 'mouseup', 'touchend', 'touchcancel'])
      input.addEventListener(
        ending,
        () => {
          if (moved) commit(input.valueAsNumber);
          moved = false;
        },
        listening,
      );
    return () => listening.abort();
  }, []);

  return (
    <input
      ref={ref}
      type="range"
      aria-label={label}
      data-testid={testID}
      dir={inverted ? 'rtl' : 'ltr'}
      {...range}
      onChange={(event) => onChange(event.currentTarget.valueAsNumber)}
      style={{
        width: '100%',
        height: TOUCH_TARGET,
        margin: 0,
        accentColor: colors.primary,
        cursor: 'pointer',
      }}
    />
  );
}
