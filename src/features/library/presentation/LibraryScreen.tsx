import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import type { Book } from '@/src/features/books/domain/book';
import { BackgroundCovers } from '@/src/features/books/presentation/cover/BackgroundCovers';
import { ImportSheet } from '@/src/features/importing/presentation/ImportSheet';
import type { TabRoutes } from '@/src/infrastructure/navigation/routes';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { viewChosen } from '../data/libraryViewSlice';
import { ContinueRow } from './ContinueRow';
import { EmptyLibrary } from './EmptyLibrary';
import { BookGrid, type BookGridHandle } from './grid/BookGrid';
import { GridSizeSheet } from './header/GridSizeSheet';
import { LibraryHeader, type LibrarySheet } from './header/LibraryHeader';
import { SortSheet } from './header/SortSheet';
import { useBookMenu } from './menu/useBookMenu';
import { NoResults } from './NoResults';
import { SideMenu } from './sideMenu/SideMenu';
import { useOpenSheet } from './useOpenSheet';
import { usePicking } from './usePicking';
import { useShelf } from './useShelf';

export function LibraryScreen({ imported }: NonNullable<TabRoutes['Library']>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const shelf = useShelf();
  const picking = usePicking();
  const { handlers, menu } = useBookMenu();
  const grid = useRef<BookGridHandle>(null);
  const { sheet, openSheet, closeSheet } = useOpenSheet<LibrarySheet>();
  const { toggle } = picking;
  const toggleBook = (book: Book) => toggle([book]);
  const selectingHandlers = { onPress: toggleBook, onMenu: toggleBook };

  const showImported = useEffectEvent(shelf.showImported);
  useEffect(() => {
    if (!imported) return;
    showImported(imported.bookIds);
    if (imported.asSeries) dispatch(viewChosen('series'));
  }, [imported, dispatch]);

  return (
    <Screen testID="library">
      <View style={styles.columns}>
        <SideMenu
          shelf={shelf}
          open={sheet === 'sideMenu'}
          handlers={handlers}
          onJump={(books) => grid.current?.jumpTo(books)}
          onClose={closeSheet}
        />
        <View style={styles.main}>
          <LibraryHeader shelf={shelf} picking={picking} onOpen={openSheet} />
          {!picking.ids && shelf.query === '' && <ContinueRow books={shelf.inProgress} handlers={handlers} />}
          {shelf.all.length === 0 ? (
            <EmptyLibrary />
          ) : (
            <BookGrid
              ref={grid}
              whenEmpty={<NoResults shelf={shelf} />}
              shelf={shelf}
              onStack={({ series, books }) =>
                picking.ids ? toggle(books) : navigation.navigate('Series', { name: series.name })
              }
              selectedIds={picking.ids}
              handlers={picking.ids ? selectingHandlers : handlers}
            />
          )}
        </View>
      </View>
      {sheet === 'sort' && <SortSheet sort={shelf.sort} onClose={closeSheet} />}
      {sheet === 'gridSize' && <GridSizeSheet onClose={closeSheet} />}
      {sheet === 'import' && <ImportSheet onClose={closeSheet} />}
      {menu}
      <BackgroundCovers />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, minWidth: 0 },
});
