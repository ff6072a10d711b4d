import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { coverRadius } from '@/src/features/books/presentation/cover/BookCover';
import { darkPalette, lightPalette } from '@/src/infrastructure/theme/palettes';
import { font, radius } from '@/src/infrastructure/theme/scales';
import { clamp } from '@/src/shared/numbers';

import { SHADOW_ROOM } from './useGridLayout';

export interface CellProps {
  width: number;
  captioned: boolean;
  accessories: boolean;
  /** Undefined outside select mode. */
  selected: boolean | undefined;
}

export const cellStyle = (width: number) =>
  ({ width, borderRadius: radius.tile, outlineOffset: 2, userSelect: 'none' }) as const;

export const cellRole = (selected: boolean | undefined) =>
  ({ role: selected === undefined ? 'button' : 'checkbox', 'aria-checked': selected }) as const;

export function SelectionMark({ selected, width }: Pick<CellProps, 'selected' | 'width'>) {
  if (selected === undefined) return null;
  const size = clamp(width / 4, 16, 28);
  return (
    <View
      style={[
        styles.ring,
        selected && styles.selectedRing,
        { padding: size / 8, borderRadius: coverRadius(width) },
      ]}
    >
      <View style={[styles.mark, selected && styles.selectedMark, { width: size, height: size }]}>
        {selected && <Icon name="check" size={size * 0.66} color={darkPalette.onPrimary} />}
      </View>
    </View>
  );
}

/** The number leads its line, and the rest gives way to it. */
export function Caption({ name, number, rest = '' }: { name: string; number?: string; rest?: string }) {
  return (
    <>
      <Text variant="note" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1} style={styles.byline}>
        {[number, rest].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

/** Takes the caption's place on a small cover. */
export function CornerNumber({ number }: { number: number | string }) {
  return (
    <Text variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.corner}>
      {number}
    </Text>
  );
}

// What lies on the artwork has the same colours in both themes.
const styles = StyleSheet.create({
  name: { marginTop: SHADOW_ROOM + 2, fontFamily: font.semibold },
  byline: { fontFamily: font.regular },
  corner: {
    position: 'absolute',
    left: 0,
    bottom: 9,
    paddingHorizontal: 4,
    fontSize: 11,
    color: lightPalette.onPrimary,
    backgroundColor: darkPalette.background,
  },
  ring: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: lightPalette.accent },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: lightPalette.onPrimary,
    backgroundColor: `${darkPalette.background}59`,
  },
  selectedMark: { backgroundColor: lightPalette.accent },
});
