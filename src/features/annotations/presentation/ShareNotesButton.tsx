import { IconButton } from '@/components/ui/IconButton';
import { fileOf, type Book } from '@/src/features/books/domain/book';
import { NO_LABELS, pageName } from '@/src/features/books/domain/pageLabels';
import { fullName } from '@/src/features/books/presentation/wording';
import { shareOnce } from '@/src/features/sharing/presentation/share';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { files } from '@/src/infrastructure/files/files';
import { t } from '@/src/infrastructure/localization';
import { shareFile } from '@/src/infrastructure/sharing/share';
import { useAppDispatch, type AppThunk } from '@/src/infrastructure/store/state';
import { logged } from '@/src/shared/log';

import { bookmarks, highlights } from '../data/annotationSlices';
import { openContents } from '../data/contents';
import { spotOf } from '../domain/annotation';
import { notesAsMarkdown } from '../domain/markdown';

const NOTES_PATH = 'cache/notes.md';

const shareNotes =
  (book: Book): AppThunk<Promise<void>> =>
  async (_dispatch, getState) => {
    const job = { priority: 'screen' } as const;
    const file = book.format === 'pdf' ? fileOf(book) : null;
    // The notes are worth having without their sections and printed pages.
    const contents = file && (await openContents(file, job).catch(logged('Reading the contents')));
    const labels = file
      ? await engineClient.pageLabels(file, job).catch(logged('Reading page labels', NO_LABELS))
      : NO_LABELS;
    const inOrder = [
      ...bookmarks.selectOfBook(getState(), book.id),
      ...highlights.selectOfBook(getState(), book.id),
    ].sort((a, b) => a.page - b.page || (spotOf(a)?.y ?? 0) - (spotOf(b)?.y ?? 0));
    const placed = inOrder.map(async (note) => ({
      note,
      place: t('common.page', { page: pageName(note.page, labels) }),
      section: contents?.entries[await contents.sectionAt(note.page)]?.title,
    }));
    await files.writeText(NOTES_PATH, notesAsMarkdown(fullName(book), await Promise.all(placed)));
    await shareFile({
      path: NOTES_PATH,
      name: t('annotations.list.fileName', { title: fullName(book) }),
      mimeType: 'text/markdown',
    });
  };

export function ShareNotesButton({ book }: { book: Book }) {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon="share"
      testID="share-notes"
      label={t('annotations.list.share')}
      onPress={() => shareOnce(() => dispatch(shareNotes(book)))}
    />
  );
}
