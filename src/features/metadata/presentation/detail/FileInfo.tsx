import { StyleSheet, View } from 'react-native';

import { Row, RowGroup } from '@/components/ui/Row';
import { isFileAbsent, type Book } from '@/src/features/books/domain/book';
import { DragOut } from '@/src/features/sharing/presentation/DragOut';
import { shareBookFile } from '@/src/features/sharing/presentation/share';
import { t } from '@/src/infrastructure/localization';
import { formatDate } from '@/src/infrastructure/localization/format';
import { space } from '@/src/infrastructure/theme/scales';

import { Fact } from '../form/Fact';

export interface FileInfoProps {
  book: Book;
  onRelink: (book: Book) => void;
}

export function FileInfo({ book, onRelink }: FileInfoProps) {
  const local = book.storageState === 'local';
  return (
    <RowGroup title={t('metadata.detail.file')}>
      <View style={styles.facts}>
        <Fact name={t('library.field.fileName')} value={book.fileName} />
        {book.folder !== null && <Fact name={t('metadata.detail.folder')} value={book.folder} />}
        {book.failure && <Fact name={t('library.failed')} value={t(`cause.${book.failure}`)} />}
        <Fact name={t('metadata.detail.storage')} value={t(`library.storage.${book.storageState}`)} />
        <Fact name={t('library.field.addedAt')} value={formatDate(book.addedAt)} />
        <Fact
          name={t('library.field.openedAt')}
          value={book.openedAt ? formatDate(book.openedAt) : t('metadata.detail.never')}
        />
      </View>
      {local && <Row icon="share" title={t('metadata.detail.share')} onPress={() => shareBookFile(book)} />}
      {local && <DragOut book={book} />}
      {isFileAbsent(book) && (
        <Row icon="link" title={t('metadata.detail.relink')} onPress={() => onRelink(book)} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ facts: { padding: space.lg, gap: space.sm } });
