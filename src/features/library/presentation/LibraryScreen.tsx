import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { BackgroundCovers } from '@/src/features/books/presentation/cover/BackgroundCovers';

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

export function LibraryScreen() {
  const shelf = useShelf();
  const picking = usePicking();
  const { handlers, menu } = useBookMenu();
  const grid = useRef<BookGridHandle>(null);
  const { sheet, openSheet, closeSheet } = useOpenSheet<LibrarySheet>();
  const { toggle } = picking;
  const selectingHandlers = { onPress: toggle, onMenu: toggle };

  return (
    <Screen testID="library">
      <View style={styles.columns}>
        <SideMenu
          shelf={shelf}
          open={sheet === 'sideMenu'}
          handlers={handlers}
          onJump={(book) => grid.current?.jumpTo(book)}
          onClose={closeSheet}
        />
        <View style={styles.main}>
          <LibraryHeader shelf={shelf} picking={picking} onOpen={openSheet} />
          {shelf.all.length === 0 ? (
            <EmptyLibrary />
          ) : (
            <BookGrid
              ref={grid}
              whenEmpty={<NoResults shelf={shelf} />}
              books={shelf.shown}
              sort={shelf.sort}
              request={JSON.stringify([shelf.query, shelf.filters, shelf.sort])}
              selectedIds={picking.ids}
              handlers={picking.ids ? selectingHandlers : handlers}
            />
          )}
        </View>
      </View>
      {sheet === 'sort' && <SortSheet sort={shelf.sort} onClose={closeSheet} />}
      {sheet === 'gridSize' && <GridSizeSheet onClose={closeSheet} />}
      {menu}
      <BackgroundCovers />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, minWidth: 0 },
});
