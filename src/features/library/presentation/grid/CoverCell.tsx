import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Book } from '@/src/features/books/domain/book';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { darkPalette, lightPalette } from '@/src/infrastructure/theme/palettes';
import { font, radius } from '@/src/infrastructure/theme/scales';
import { clamp } from '@/src/shared/numbers';

import { BookTouchable, type BookHandlers } from '../BookTouchable';
import { Accessories } from '../cover/Accessories';
import { byline } from '../wording';
import { SHADOW_ROOM } from './useGridLayout';

interface CoverCellProps {
  book: Book;
  width: number;
  captioned: boolean;
  accessories: boolean;
  /** Undefined outside select mode. */
  selected: boolean | undefined;
  handlers: BookHandlers;
}

function SelectionMark({ selected, coverWidth }: { selected: boolean; coverWidth: number }) {
  const size = clamp(coverWidth / 4, 16, 28);
  return (
    <View style={[styles.veil, selected && styles.selectedVeil, { padding: size / 4 }]}>
      <View style={[styles.mark, selected && styles.selectedMark, { width: size, height: size }]}>
        {selected && <Icon name="check" size={size * 0.66} color={darkPalette.onPrimary} />}
      </View>
    </View>
  );
}

export function CoverCell({ book, width, captioned, accessories, selected, handlers }: CoverCellProps) {
  return (
    <BookTouchable
      testID="book-cover"
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      book={book}
      handlers={handlers}
      style={[styles.cell, { width }]}
    >
      <BookCover book={book} width={width}>
        {accessories && selected === undefined && <Accessories book={book} width={width} />}
        {!captioned && book.volume !== null && (
          <Text variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.volume}>
            {book.volume}
          </Text>
        )}
        {selected !== undefined && <SelectionMark selected={selected} coverWidth={width} />}
      </BookCover>
      {captioned && (
        <>
          <Text variant="note" numberOfLines={1} style={styles.title}>
            {book.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.byline}>
            {byline(book)}
          </Text>
        </>
      )}
    </BookTouchable>
  );
}

// What lies on the artwork has the same colours in both themes.
const styles = StyleSheet.create({
  cell: { borderRadius: radius.tile, outlineOffset: 2, userSelect: 'none' },
  title: { marginTop: SHADOW_ROOM + 2, fontFamily: font.semibold },
  byline: { fontFamily: font.regular },
  volume: {
    position: 'absolute',
    left: 0,
    bottom: 9,
    paddingHorizontal: 4,
    fontSize: 11,
    color: lightPalette.onPrimary,
    backgroundColor: darkPalette.background,
  },
  veil: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', justifyContent: 'flex-end' },
  selectedVeil: { backgroundColor: `${lightPalette.primary}73` },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: lightPalette.onPrimary,
    backgroundColor: '#12121259',
  },
  selectedMark: { backgroundColor: lightPalette.accent },
});
