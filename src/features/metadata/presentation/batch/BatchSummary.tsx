import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Book } from '@/src/features/books/domain/book';
import { BookName } from '@/src/features/books/presentation/BookName';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';

const SHOWN = 4;
const NAMED = 3;

/** A reminder of which books are being edited. */
export function BatchSummary({ books }: { books: readonly Book[] }) {
  const shown = books.slice(0, SHOWN);
  return (
    <View style={styles.selection}>
      <View aria-hidden style={styles.covers}>
        {shown.map((book) => (
          <View key={book.id} style={styles.cover}>
            <BookCover book={book} width={48} />
          </View>
        ))}
      </View>
      <View style={styles.words}>
        {books.slice(0, NAMED).map((book) => (
          <BookName key={book.id} book={book} variant="label" />
        ))}
        <Text variant="note" tone="muted">
          {books.length > NAMED && t('metadata.batch.more', { count: books.length - NAMED })}
          {t('metadata.batch.intro')}
        </Text>
      </View>
    </View>
  );
}

const OVERLAP = 26;

const styles = StyleSheet.create({
  selection: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  covers: { flexDirection: 'row', paddingRight: OVERLAP },
  cover: { marginRight: -OVERLAP },
  words: { flex: 1, gap: 2 },
});
