import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palettes';
import { applySystemColors } from './systemColors';

export type ColorChoice = 'system' | 'light' | 'dark';

export function useSystemPalette(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}

/** The chosen palette, which the keyboard, the pickers and the window behind the app follow too. */
export function useColorChoice(choice: ColorChoice): Palette {
  const colors = { system: useSystemPalette(), light: lightPalette, dark: darkPalette }[choice];
  useEffect(
    () => applySystemColors(choice === 'system' ? null : choice, colors.background),
    [choice, colors],
  );
  return colors;
}
