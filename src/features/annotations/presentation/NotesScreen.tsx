import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SearchBar } from '@/components/form/SearchBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenColumn, ScreenHeader } from '@/components/ui/Screen';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import type { Book } from '@/src/features/books/domain/book';
import { fullName } from '@/src/features/books/presentation/wording';
import { t } from '@/src/infrastructure/localization';
import { useWhileFocused } from '@/src/infrastructure/navigation/useWhileFocused';
import { getRow, type Table } from '@/src/infrastructure/store/table';
import { groupBy } from '@/src/shared/groupBy';
import { compareKeys, wordMatcher } from '@/src/shared/text';

import { bookmarks, highlights } from '../data/annotationSlices';
import { isHighlight, type Bookmark, type Highlight } from '../domain/annotation';
import { AnnotationList, KindSwitch, type NoteRow } from './AnnotationList';
import { useKind } from './useKind';

/** Each book's heading and then its notes in page order, from the book that was noted in last. */
function byBook(notes: readonly (Bookmark | Highlight)[], books: Table<Book>, query: string): NoteRow[] {
  const matches = wordMatcher(query);
  const newestFirst = [...notes].sort((a, b) => compareKeys(b.createdAt, a.createdAt));
  return [...groupBy(newestFirst, ({ bookId }) => bookId)].flatMap(([id, own]) => {
    const book = getRow(books, id);
    if (!book) return [];
    const found = own.filter((note) =>
      matches([fullName(book), isHighlight(note) ? note.text : note.title, note.note].join('\n')),
    );
    return found.length === 0
      ? []
      : [{ book }, ...found.sort((a, b) => a.page - b.page).map((note) => ({ book, note }))];
  });
}

export function NotesScreen() {
  const navigation = useNavigation();
  const clearance = useBottomClearance();
  const books = useWhileFocused((state) => state.books);
  const notes = {
    bookmarks: useWhileFocused(bookmarks.selectAll),
    highlights: useWhileFocused(highlights.selectAll),
  };
  const [query, setQuery] = useState('');
  const [chosen, setKind] = useKind(notes);
  const rows = {
    bookmarks: byBook(notes.bookmarks, books, query),
    highlights: byBook(notes.highlights, books, query),
  };
  const other = chosen === 'bookmarks' ? 'highlights' : 'bookmarks';
  // A search goes through both kinds.
  const kind = query !== '' && rows[chosen].length === 0 && rows[other].length > 0 ? other : chosen;
  return (
    <Screen testID="notes">
      <ScreenHeader title={t('tabs.Notes')}>
        {notes.bookmarks.length + notes.highlights.length > 0 && (
          <SearchBar
            testID="notes-search"
            label={t('annotations.list.search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
        <KindSwitch kind={kind} onChange={setKind} />
      </ScreenHeader>
      <ScreenColumn>
        {rows[kind].length === 0 && notes[kind].length > 0 ? (
          <EmptyState
            icon="search"
            title={t('annotations.search.none')}
            message={t('annotations.search.noneHint')}
          />
        ) : (
          <AnnotationList
            {...{ kind, clearance }}
            rows={rows[kind]}
            onJump={({ id }, page, spot) => navigation.navigate('Reader', { bookId: id, page, spot })}
          />
        )}
      </ScreenColumn>
    </Screen>
  );
}
