import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { setToastAside } from '@/components/ui/Toast';
import type { EngineErrorCode } from '@/src/engine/protocol/errors';
import { selectBook } from '@/src/features/books/data/booksSlice';
import type { Book } from '@/src/features/books/domain/book';
import { useBookActions } from '@/src/features/books/presentation/useBookActions';
import { fullName } from '@/src/features/books/presentation/wording';
import { CloudDownload } from '@/src/features/cloud/presentation/CloudDownload';
import { needsExamining } from '@/src/features/importing/data/examine';
import { useRelink } from '@/src/features/importing/presentation/useRelink';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { t } from '@/src/infrastructure/localization';
import { readsWholePdf } from '@/src/infrastructure/nativePdf/WholePdf';
import type { StackRoutes } from '@/src/infrastructure/navigation/routes';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { darkPalette } from '@/src/infrastructure/theme/palettes';
import { PaletteContext, usePalette } from '@/src/infrastructure/theme/theme';

import { OpenBook } from './OpenBook';
import { PlainPdf } from './PlainPdf';
import { useBookFile } from './useBookFile';

/** Any other failure lies in the file, and would only happen again. */
const MAY_PASS: EngineErrorCode[] = [
  'engine-stopped',
  'storage-failed',
  'disk-full',
  'unexpected',
  'cancelled',
  'file-gone',
];

type Destination = Omit<StackRoutes['Reader'], 'bookId'>;

export function ReaderScreen({ bookId, page, spot }: StackRoutes['Reader']) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const book = useAppSelector((state) => selectBook(state, bookId));
  useDismiss(navigation.goBack, { active: focused });
  useEffect(() => setToastAside(), []);

  const colors = usePalette();
  const night = useAppSelector((state) => state.appSettings.tone === 'night');

  const deleted = book === undefined;
  useEffect(() => {
    if (deleted && focused) navigation.goBack();
  }, [deleted, focused, navigation]);

  return (
    book && (
      <PaletteContext value={night ? darkPalette : colors}>
        <BookByState key={`${bookId} ${book.localPath} ${book.fileHash} ${page}`} {...{ book, page, spot }} />
      </PaletteContext>
    )
  );
}

function BookByState({ book, page, spot }: Destination & { book: Book }) {
  const navigation = useNavigation();
  const relink = useRelink();
  const { deleteBooks } = useBookActions();
  const { file, failure, retry } = useBookFile(book);
  const [plainFailed, setPlainFailed] = useState(false);

  if (book.storageState === 'cloudOnly' || book.storageState === 'downloading') {
    return (
      <Notice book={book}>
        <CloudDownload bookId={book.id} />
      </Notice>
    );
  }
  if (!file) {
    return (
      <Notice book={book}>
        <EmptyState
          icon="ghost"
          title={t('reader.absent.title')}
          message={t('reader.absent.message', { fileName: book.fileName })}
        >
          <Button icon="link" label={t('reader.absent.relink')} onPress={() => relink(book)} />
        </EmptyState>
      </Notice>
    );
  }
  if (failure === 'engine-stopped' && book.format === 'pdf' && readsWholePdf && !plainFailed) {
    return (
      <Notice book={book}>
        <PlainPdf
          {...{ book, file }}
          startPage={page}
          onRetry={retry}
          onFailed={() => setPlainFailed(true)}
        />
      </Notice>
    );
  }
  if (failure) {
    return (
      <Notice book={book}>
        <EmptyState danger icon="error" title={t('common.cantOpen')} message={t(`cause.${failure}`)}>
          {MAY_PASS.includes(failure) ? (
            <Button icon="refresh" label={t('common.retry')} onPress={retry} />
          ) : (
            <Button
              variant="danger"
              icon="delete"
              label={t('common.delete')}
              onPress={() => deleteBooks([book])}
            />
          )}
          <Button
            variant="secondary"
            label={t('reader.details')}
            onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}
          />
        </EmptyState>
      </Notice>
    );
  }
  // Examining may yet change its direction, or the number of the page that it was left on.
  if (book.pageCount === 0 || needsExamining(book)) {
    return (
      <Notice book={book}>
        <EmptyState icon="book" title={t('reader.opening')} />
      </Notice>
    );
  }
  return <OpenBook book={book} file={file} startPage={page} startSpot={spot} />;
}

function Notice({ book, children }: PropsWithChildren<{ book: Book }>) {
  const navigation = useNavigation();
  return (
    <Screen testID="reader">
      <ScreenHeader title={fullName(book)} maxWidth="100%" onBack={navigation.goBack} />
      {children}
    </Screen>
  );
}
