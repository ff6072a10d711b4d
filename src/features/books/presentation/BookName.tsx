import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { useAppSelector } from '@/src/infrastructure/store/state';

import { selectSeriesOf } from '../data/seriesIndex';
import type { Book } from '../domain/book';
import { bookNumbers, namesOf } from './wording';

export const useInSeries = (book: Book) =>
  useAppSelector((state) => selectSeriesOf(state, book) !== undefined);

/** A book's name and number on one line. A long name gives way to the number. */
export function BookName({ book, role, ...text }: Omit<TextProps, 'style'> & { book: Book }) {
  const { name } = namesOf(book, useInSeries(book));
  const numbers = bookNumbers(book).join(' ');
  return (
    <View style={styles.line}>
      <Text {...text} role={role} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {numbers !== '' && (
        <Text {...text} tone="muted">
          {numbers}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  name: { flexShrink: 1 },
});
