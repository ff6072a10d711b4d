import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { booksChanged, selectBook } from '@/src/features/books/data/booksSlice';
import { isFileAbsent, READING_STATUSES, type Book } from '@/src/features/books/domain/book';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { useBookActions } from '@/src/features/books/presentation/useBookActions';
import { bookState, fullName } from '@/src/features/books/presentation/wording';
import { cancelDownload } from '@/src/features/cloud/data/download';
import { isDownload } from '@/src/features/cloud/domain/eviction';
import { useCloudActions } from '@/src/features/cloud/presentation/useCloudActions';
import { useRelink } from '@/src/features/importing/presentation/useRelink';
import { shareBookFile } from '@/src/features/sharing/presentation/share';
import { t } from '@/src/infrastructure/localization';
import { formatBytes } from '@/src/infrastructure/localization/format';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

interface BookMenuProps {
  bookId: string;
  onOpen: (book: Book) => void;
  onClose: () => void;
}

function Summary({ book }: { book: Book }) {
  const file = [book.format.toUpperCase(), ...(book.fileSize > 0 ? [formatBytes(book.fileSize)] : [])];
  return (
    <View style={styles.summary}>
      <BookCover book={book} width={36} />
      <View style={styles.words}>
        <Text variant="small" numberOfLines={2}>
          {book.author.join(', ') || book.fileName}
        </Text>
        <Text variant="note" tone="muted">
          {[...file, ...bookState(book)].join(' · ')}
        </Text>
      </View>
    </View>
  );
}

export function BookMenu({ bookId, onOpen, onClose }: BookMenuProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cloud = useCloudActions();
  const relink = useRelink();
  const { deleteBooks, makeGhosts } = useBookActions();
  const book = useAppSelector((state) => selectBook(state, bookId));
  if (!book) return null;

  const entry = (title: string, icon: IconName, act: () => unknown, note?: string) => (
    <Row
      flush
      title={title}
      note={note}
      icon={icon}
      danger={icon === 'delete'}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );
  return (
    <Sheet compact centred testID="book-menu" title={fullName(book)} onClose={onClose}>
      <Summary book={book} />
      <View>
        {entry(t('library.menu.open'), 'book', () => onOpen(book))}
        {entry(t('library.menu.edit'), 'info', () => navigation.navigate('BookDetail', { bookId }))}
        {book.localPath !== null && entry(t('library.menu.share'), 'share', () => shareBookFile(book))}
        {book.storageState === 'cloudOnly' &&
          entry(t('library.menu.download'), 'download', () => cloud.download(bookId))}
        {book.storageState === 'downloading' &&
          entry(t('cloud.cancelDownload'), 'close', () => cancelDownload(bookId))}
        {isDownload(book) &&
          entry(t('library.menu.removeDownload'), 'cloudOff', () => cloud.removeDownload(bookId))}
        {isFileAbsent(book) && entry(t('library.menu.relink'), 'link', () => relink(book))}
        {book.storageState !== 'ghost' &&
          entry(t('library.menu.ghost'), 'ghost', () => makeGhosts([book]), t('library.menu.ghostNote'))}
        {entry(t('common.delete'), 'delete', () => deleteBooks([book]))}
      </View>
      <View style={styles.status}>
        <Text variant="overline" tone="muted">
          {t('library.menu.status')}
        </Text>
        <Segments
          testID="status"
          label={t('library.menu.status')}
          options={READING_STATUSES}
          labelOf={(status) => t(`library.status.${status}`)}
          value={book.status}
          onChange={(status) => {
            onClose();
            dispatch(booksChanged([{ id: bookId, changes: { status } }]));
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  status: { gap: space.sm },
});
