import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { booksChanged, selectBook } from '@/src/features/books/data/booksSlice';
import type { Book } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { t } from '@/src/infrastructure/localization';
import { WholePdf } from '@/src/infrastructure/nativePdf/WholePdf';
import { useAppDispatch, useGetState } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';
import { logError } from '@/src/shared/log';

import { useSession } from './useSession';

interface PlainPdfProps {
  book: Book;
  file: BookFile;
  startPage?: number;
  onRetry(): void;
  onFailed(): void;
}

/** Reads a PDF, and keeps its place, while the engine cannot. */
export function PlainPdf({ book, file, startPage, onRetry, onFailed }: PlainPdfProps) {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const { initialPlace, onNavigate, onSight } = useSession(book, startPage);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function onPage(page: number, pageCount: number) {
    if (selectBook(getState(), book.id)?.pageCount === 0)
      dispatch(booksChanged([{ id: book.id, changes: { pageCount } }]));
    if (page !== getState().session.current?.page) onNavigate({ page, offset: 0 });
    onSight({ pages: [page], page, atEnd: page === pageCount });
  }

  return (
    <>
      <View testID="plain-pdf" style={styles.notice}>
        <Text variant="caption" tone="muted" style={styles.words}>
          {t('reader.plainPdf')}
        </Text>
        <Button small variant="secondary" label={t('common.retry')} onPress={onRetry} />
      </View>
      <WholePdf
        path={file.path}
        firstShown={initialPlace.page}
        onPage={onPage}
        onError={(error) => {
          logError('Reading a PDF without the engine', error);
          onFailed();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  words: { flex: 1 },
});
