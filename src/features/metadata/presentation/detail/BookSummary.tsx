import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Book } from '@/src/features/books/domain/book';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { t } from '@/src/infrastructure/localization';
import { formatBytes } from '@/src/infrastructure/localization/format';
import { space } from '@/src/infrastructure/theme/scales';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { CoverSheet } from '../cover/CoverSheet';

export function BookSummary({ book, large }: { book: Book; large: boolean }) {
  const navigation = useNavigation();
  const { short } = useWindowClass();
  const [editingCover, setEditingCover] = useState(false);
  const stacked = large && !short;
  const facts = [
    book.format.toUpperCase(),
    book.pageCount > 0 && t('metadata.detail.pages', { count: book.pageCount }),
    formatBytes(book.fileSize),
  ];

  return (
    <View style={styles.summary}>
      <View style={stacked ? styles.stacked : styles.beside}>
        <BookCover book={book} width={stacked ? 180 : 96} />
        <View style={[styles.words, !stacked && styles.fill]}>
          <Text variant="subtitle" numberOfLines={3} style={stacked && styles.centred}>
            {book.title}
          </Text>
          {book.author.length > 0 && (
            <Text numberOfLines={2} style={stacked && styles.centred}>
              {book.author.join(', ')}
            </Text>
          )}
          <Text variant="small" tone="muted" style={stacked && styles.centred}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          small
          variant="secondary"
          icon="book"
          label={t('metadata.detail.open')}
          onPress={() => navigation.navigate('Reader', { bookId: book.id })}
          style={styles.button}
        />
        <Button
          small
          variant="secondary"
          icon="crop"
          label={t('metadata.cover.edit')}
          onPress={() => setEditingCover(true)}
          style={styles.button}
        />
      </View>
      {editingCover && <CoverSheet book={book} onClose={() => setEditingCover(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg },
  stacked: { alignItems: 'center', gap: space.lg },
  beside: { flexDirection: 'row', alignItems: 'flex-end', gap: space.lg },
  words: { gap: 2, maxWidth: '100%' },
  fill: { flex: 1 },
  centred: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
