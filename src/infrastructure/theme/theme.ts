import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { lightPalette, type Palette } from './palettes';

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook that gives the styles for the current palette, built once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const built = new Map<Palette, Styles>();
  const stylesFor = (colors: Palette) => {
    const styles = built.get(colors) ?? StyleSheet.create(build(colors));
    built.set(colors, styles);
    return styles;
  };
  return function useStyles(): Styles {
    return stylesFor(usePalette());
  };
}
