import { StyleSheet, View } from 'react-native';

import { Row, RowGroup } from '@/components/ui/Row';
import { useRelink } from '@/src/features/importing/presentation/useRelink';
import type { Book } from '@/src/features/library/domain/book';
import { DragOut } from '@/src/features/sharing/presentation/DragOut';
import { shareBookFile } from '@/src/features/sharing/presentation/share';
import { t } from '@/src/infrastructure/localization';
import { formatDate } from '@/src/infrastructure/localization/format';
import { space } from '@/src/infrastructure/theme/scales';

import { Fact } from '../form/Fact';

export function FileInfo({ book }: { book: Book }) {
  const relink = useRelink();
  const local = book.storageState === 'local';
  return (
    <RowGroup title={t('metadata.detail.file')}>
      <View style={styles.facts}>
        <Fact name={t('library.field.fileName')} value={book.fileName} />
        <Fact name={t('metadata.detail.storage')} value={t(`library.storage.${book.storageState}`)} />
        <Fact name={t('library.field.addedAt')} value={formatDate(book.addedAt)} />
        <Fact
          name={t('library.field.openedAt')}
          value={book.openedAt ? formatDate(book.openedAt) : t('metadata.detail.never')}
        />
      </View>
      {local && <Row icon="share" title={t('metadata.detail.share')} onPress={() => shareBookFile(book)} />}
      {local && <DragOut book={book} />}
      {(book.storageState === 'ghost' || book.storageState === 'missing') && (
        <Row icon="link" title={t('metadata.detail.relink')} onPress={() => relink(book)} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ facts: { padding: space.lg, gap: space.sm } });
