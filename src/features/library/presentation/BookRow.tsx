import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Book } from '@/src/features/books/domain/book';
import { BookName, useInSeries } from '@/src/features/books/presentation/BookName';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { bookState, byline, fullName } from '@/src/features/books/presentation/wording';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';

import { BookTouchable, type BookHandlers } from './BookTouchable';

interface BookRowProps {
  book: Book;
  compact?: boolean;
  handlers: BookHandlers;
  testID: string;
}

export function BookRow({ book, compact = false, handlers, testID }: BookRowProps) {
  const state = bookState(book).join(' · ');
  const details = byline(book, useInSeries(book));
  return (
    <View style={styles.row}>
      <BookTouchable testID={testID} book={book} handlers={handlers} style={styles.book}>
        <BookCover book={book} width={compact ? 36 : 52} />
        <View style={styles.words}>
          <BookName book={book} variant={compact ? 'label' : 'strong'} />
          {details !== '' && (
            <Text variant="note" tone="muted" numberOfLines={1}>
              {details}
            </Text>
          )}
          {state !== '' && (
            <Text variant="caption" tone="link" numberOfLines={1}>
              {state}
            </Text>
          )}
        </View>
      </BookTouchable>
      {!compact && (
        <IconButton
          icon="more"
          tone="muted"
          label={t('library.history.more', { title: fullName(book) })}
          onPress={() => handlers.onMenu(book)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.sm },
  book: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
