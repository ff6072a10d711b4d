import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { selectBook } from '@/src/features/books/data/booksSlice';
import type { Book } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';
import { formatBytes } from '@/src/infrastructure/localization/format';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { usePalette } from '@/src/infrastructure/theme/theme';

import { cloudEvents, type DownloadFailure } from '../data/cloudEvents';
import { cancelDownload } from '../data/download';
import { connect, download } from './cloudActions';

/** Stands in for the pages of a book that is only in the cloud, and downloads it. */
export function CloudDownload({ bookId }: { bookId: string }) {
  const dispatch = useAppDispatch();
  const book = useAppSelector((state) => selectBook(state, bookId));
  const [failure, setFailure] = useState<DownloadFailure | null>(null);

  useEffect(() => {
    const onFailed = (id: string, cause: DownloadFailure) => id === bookId && setFailure(cause);
    cloudEvents.on('failed', onFailed);
    void dispatch(download(bookId));
    return () => void cloudEvents.off('failed', onFailed);
  }, [bookId, dispatch]);

  async function retry() {
    if (failure === 'lapsed' && !(await dispatch(connect()))) return;
    setFailure(null);
    await dispatch(download(bookId));
  }

  if (!book) return null;
  if (!failure || book.storageState === 'downloading') return <DownloadProgress book={book} />;
  return (
    <EmptyState
      icon="cloudOff"
      title={t(`cloud.failure.${failure}.title`)}
      message={t(`cloud.failure.${failure}.message`)}
    >
      <Button label={t(failure === 'lapsed' ? 'cloud.reconnect' : 'common.retry')} onPress={retry} />
    </EmptyState>
  );
}

function DownloadProgress({ book: { id, fileSize } }: { book: Book }) {
  const colors = usePalette();
  const navigation = useNavigation();
  const [copied, setCopied] = useState(0);

  useEffect(() => {
    const onProgress = (bookId: string, bytes: number) => bookId === id && setCopied(bytes);
    cloudEvents.on('progress', onProgress);
    return () => void cloudEvents.off('progress', onProgress);
  }, [id]);

  function cancel() {
    cancelDownload(id);
    navigation.goBack();
  }

  return (
    <EmptyState icon="download" title={t('cloud.downloading')}>
      {fileSize > 0 ? (
        <>
          <ProgressBar label={t('cloud.downloading')} fraction={copied / fileSize} />
          <Text variant="note" tone="muted" style={{ textAlign: 'center' }}>
            {t('cloud.progress', { copied: formatBytes(copied), total: formatBytes(fileSize) })}
          </Text>
        </>
      ) : (
        <ActivityIndicator aria-label={t('cloud.downloading')} color={colors.primary} />
      )}
      <Button variant="secondary" label={t('cloud.cancelDownload')} onPress={cancel} />
    </EmptyState>
  );
}
