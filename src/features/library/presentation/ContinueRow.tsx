import { FlatList, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Book } from '@/src/features/books/domain/book';
import { BookName } from '@/src/features/books/presentation/BookName';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { bookState } from '@/src/features/books/presentation/wording';
import { t } from '@/src/infrastructure/localization';
import { radius, space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { BookTouchable, type BookHandlers } from './BookTouchable';

const ENTRY_WIDTH = 208;

function Entry({ book, handlers }: { book: Book; handlers: BookHandlers }) {
  const styles = useStyles();
  return (
    <BookTouchable testID="continue-book" book={book} handlers={handlers} style={styles.entry}>
      <BookCover book={book} width={26} />
      <View style={styles.words}>
        <BookName book={book} variant="label" maxFontSizeMultiplier={1.2} />
        <Text variant="caption" tone="link" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {[t('library.series.continue'), ...bookState(book)].join(' · ')}
        </Text>
      </View>
    </BookTouchable>
  );
}

export function ContinueRow({ books, handlers }: { books: readonly Book[]; handlers: BookHandlers }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  if (books.length === 0) return null;
  return (
    <View role="group" aria-label={t('library.continueReading')}>
      <FlatList
        horizontal
        data={books}
        renderItem={({ item }) => <Entry book={item} handlers={handlers} />}
        initialNumToRender={Math.ceil(width / ENTRY_WIDTH)}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: ENTRY_WIDTH,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
