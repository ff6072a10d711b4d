import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import type { Book } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import type { BookHandlers } from '../BookTouchable';
import { SIDE_MENU_WIDTH } from '../grid/useGridLayout';
import { HistoryList, HistorySwitch } from '../history/HistoryList';
import { useHistory } from '../history/useHistory';
import type { Shelf } from '../useShelf';
import type { Listing } from './FacetList';
import { Filters } from './Filters';
import { Navigator } from './Navigator';

const PANES = ['filters', 'navigator', 'history'] as const;
const PANES_WITHOUT_NAVIGATOR = ['filters', 'history'] as const;

interface SideMenuProps {
  shelf: Shelf;
  /** Whether it has been slid over a narrow window. */
  open: boolean;
  handlers: BookHandlers;
  onJump: (books: readonly Book[]) => void;
  onClose: () => void;
}

/** Stands beside the grid in a wide window, and slides over it in a narrow one. */
export function SideMenu({ shelf, open, handlers, onJump, onClose }: SideMenuProps) {
  const styles = useStyles();
  const { wide, short } = useWindowClass();
  const tabClearance = useBottomClearance();
  const hasNavigator = useAppSelector((state) => state.appSettings.navigator);
  const history = useHistory();
  const [chosenPane, setPane] = useState<(typeof PANES)[number]>('filters');
  // Kept here, as the menu's contents are mounted anew when a resize makes it stand or slide.
  const [listing, setListing] = useState<Listing | null>(null);
  if (shelf.all.length === 0 || (!wide && !open)) return null;

  const pane = chosenPane === 'navigator' && !hasNavigator ? 'filters' : chosenPane;
  const clearance = wide ? tabClearance : space.lg;
  const closingFirst =
    <Target,>(act: (target: Target) => void) =>
    (target: Target) => {
      onClose();
      act(target);
    };
  const content = (
    <>
      <View style={styles.switches}>
        <Segments
          tabs
          testID="side-menu"
          label={t('library.sideMenu.title')}
          options={hasNavigator ? PANES : PANES_WITHOUT_NAVIGATOR}
          labelOf={(option) => t(`library.sideMenu.${option}`)}
          value={pane}
          onChange={setPane}
        />
        {pane === 'history' && <HistorySwitch kind={history.kind} onChange={history.setKind} />}
      </View>
      {pane === 'filters' && (
        <Filters shelf={shelf} listing={listing} onList={setListing} clearance={clearance} />
      )}
      {pane === 'navigator' && (
        <Navigator shelf={shelf} clearance={clearance} onJump={closingFirst(onJump)} />
      )}
      {pane === 'history' && (
        <HistoryList
          compact
          kind={history.kind}
          entries={history.entries}
          clearance={clearance}
          handlers={{
            ...handlers,
            onPress: closingFirst(handlers.onPress),
            onMenu: closingFirst(handlers.onMenu),
          }}
        />
      )}
    </>
  );

  if (wide)
    return (
      <View
        role="navigation"
        aria-label={t('library.sideMenu.title')}
        testID="side-menu"
        style={styles.standing}
      >
        {content}
      </View>
    );
  return (
    <Sheet
      drawer
      list
      testID="side-menu"
      title={t('library.sideMenu.title')}
      onClose={onClose}
      action={
        shelf.filters.length > 0 && (
          <Button
            small
            variant="ghost"
            label={t('library.sideMenu.clearFilters')}
            onPress={shelf.clearFilters}
          />
        )
      }
      footer={
        pane === 'filters' &&
        !short && (
          <Button label={t('library.sideMenu.show', { count: shelf.shown.length })} onPress={onClose} />
        )
      }
    >
      {content}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  standing: {
    width: SIDE_MENU_WIDTH,
    paddingTop: space.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  switches: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
}));
