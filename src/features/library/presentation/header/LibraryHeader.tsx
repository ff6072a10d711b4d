import { Pressable, StyleSheet, View } from 'react-native';

import { SearchBar } from '@/components/form/SearchBar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch } from '@/src/infrastructure/store/state';
import { radius, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { LIBRARY_VIEWS, viewChosen } from '../../data/libraryViewSlice';
import type { Sort } from '../../domain/sort';
import type { Picking } from '../usePicking';
import type { Shelf } from '../useShelf';
import { FilterChips } from './FilterChips';

export type LibrarySheet = 'sideMenu' | 'sort' | 'gridSize' | 'import';

interface LibraryHeaderProps {
  shelf: Shelf;
  picking: Picking;
  onOpen: (sheet: LibrarySheet) => void;
}

/** From these widths, a short window saves a line by moving the summary, then the search, beside the title. */
const INLINE_FROM = { summary: 640, search: 800 };

function SelectionActions({ shelf, picking }: Omit<LibraryHeaderProps, 'onOpen'>) {
  const { ids } = picking;
  const everyPicked = shelf.shown.length > 0 && shelf.shown.every(({ id }) => ids?.has(id));
  return (
    <View style={styles.group}>
      <Button
        small
        variant="ghost"
        label={t(everyPicked ? 'library.select.none' : 'library.select.all')}
        onPress={everyPicked ? picking.start : () => picking.add(shelf.shown)}
      />
      <Chip
        selected
        label={t('library.select.batchEdit')}
        disabled={!ids?.size}
        onPress={picking.batchEdit}
      />
    </View>
  );
}

function SortButton({ sort, flush, onPress }: { sort: Sort; flush: boolean; onPress: () => void }) {
  const colors = usePalette();
  return (
    <View style={[styles.sort, flush && styles.flush]}>
      <Text variant="small" tone="primary" numberOfLines={1} style={styles.shrinking}>
        {t(`library.field.${sort.field}`)}
      </Text>
      <Icon
        name={sort.direction === 'ascending' ? 'arrowUp' : 'arrowDown'}
        size={18}
        color={colors.primary}
      />
      <Pressable
        role="button"
        aria-label={t('library.sort.title')}
        onPress={onPress}
        style={({ pressed }) => [styles.sortTarget, pressed && { backgroundColor: colors.primaryTint }]}
      />
    </View>
  );
}

export function LibraryHeader({ shelf, picking, onOpen }: LibraryHeaderProps) {
  const { width, wide, short, fontScale } = useWindowClass();
  const dispatch = useAppDispatch();
  const { sort, filters } = shelf;
  const hasBooks = shelf.all.length > 0;
  const summaryInline = short && !picking.ids && width >= INLINE_FROM.summary * fontScale;
  const searchInline = short && width >= INLINE_FROM.search * fontScale;

  const search = (
    <View style={[styles.search, searchInline && styles.inlineSearch]}>
      {!wide && hasBooks && (
        <IconButton
          active
          icon="filter"
          label={t('library.sideMenu.open')}
          count={filters.length}
          onPress={() => onOpen('sideMenu')}
        />
      )}
      <SearchBar
        testID="library-search"
        label={t('library.search')}
        value={shelf.query}
        onChangeText={shelf.setQuery}
        style={styles.field}
      />
    </View>
  );
  const views = shelf.view && !picking.ids && (
    <Segments
      tabs
      testID="view"
      label={t('library.view.label')}
      options={LIBRARY_VIEWS}
      labelOf={(view) => t(`library.view.${view}`)}
      value={shelf.view}
      onChange={(view) => dispatch(viewChosen(view))}
    />
  );
  const count = (
    <View style={styles.search}>
      {views}
      <Text testID="library-count" aria-live="polite" variant="small" tone="muted">
        {t('library.count', { count: shelf.shown.length })}
      </Text>
    </View>
  );
  const shelfActions = picking.ids ? (
    <SelectionActions shelf={shelf} picking={picking} />
  ) : (
    <SortButton sort={sort} flush={!summaryInline} onPress={() => onOpen('sort')} />
  );
  const tools = picking.ids ? (
    <Button small variant="ghost" label={t('common.done')} onPress={picking.end} style={styles.flush} />
  ) : (
    <View style={[styles.group, styles.flush]}>
      <IconButton icon="grid" label={t('library.gridSize.title')} onPress={() => onOpen('gridSize')} />
      <IconButton icon="select" label={t('library.select.start')} onPress={picking.start} />
      <IconButton
        testID="library-import"
        icon="import"
        label={t('tabs.import')}
        onPress={() => onOpen('import')}
      />
    </View>
  );

  return (
    <View>
      <ScreenHeader
        maxWidth="100%"
        title={picking.ids ? t('library.select.count', { count: picking.ids.size }) : t('tabs.Library')}
        actions={
          <>
            {summaryInline && count}
            {searchInline && search}
            {summaryInline && hasBooks && shelfActions}
            {hasBooks && tools}
          </>
        }
      >
        {!searchInline && search}
      </ScreenHeader>
      {!summaryInline && (
        <View style={[styles.summary, !short && styles.tucked]}>
          {count}
          {hasBooks && shelfActions}
        </View>
      )}
      <FilterChips shelf={shelf} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center' },
  sort: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
  },
  sortTarget: { ...StyleSheet.absoluteFill, borderRadius: radius.control },
  shrinking: { flexShrink: 1 },
  search: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  field: { flex: 1 },
  flush: { marginRight: -space.md },
  inlineSearch: { flex: 2, marginLeft: space.md, marginRight: space.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
  },
  tucked: { marginTop: -space.xs, marginBottom: space.sm },
});
