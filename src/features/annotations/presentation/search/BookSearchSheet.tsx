import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { View } from 'react-native';

import { SearchBar } from '@/components/form/SearchBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet, SheetHead } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BookFormat, SearchHit } from '@/src/engine/protocol/values';
import { pageName, type PageLabels } from '@/src/features/books/domain/pageLabels';
import { t } from '@/src/infrastructure/localization';
import { radius, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { prepareSearch } from '../../data/searchBook';
import { NotForImages } from '../NotForImages';
import type { BookSearch } from './useBookSearch';

interface SearchProps {
  search: BookSearch;
  labels: PageLabels;
  onChoose: (index: number) => void;
}

export function BookSearchSheet({
  format,
  onClose,
  ...props
}: SearchProps & { format: BookFormat; onClose: () => void }) {
  return (
    <Sheet list beside title={t('annotations.search.title')} onClose={onClose}>
      {format === 'pdf' ? <Search {...props} /> : <NotForImages />}
    </Sheet>
  );
}

function Search({ search, labels, onChoose }: SearchProps) {
  const styles = useStyles();
  const { query, hits, running, current, searchedPages, file, pageCount } = search;
  const matches = t('annotations.search.matches', { count: hits.length });
  const cutShort = !running && searchedPages < pageCount;

  // Each keystroke ends a search, and the reading goes on in the gaps.
  const needsText = query === '' || running;
  useEffect(() => {
    if (!needsText) return;
    const job = new AbortController();
    prepareSearch(file, pageCount, job.signal);
    return () => job.abort();
  }, [file, pageCount, needsText]);

  const renderHit = ({ item: { page, before, match, after }, index }: { item: SearchHit; index: number }) => (
    <Touchable
      testID="search-hit"
      aria-label={t('annotations.search.hit', {
        page: pageName(page, labels),
        context: before + match + after,
      })}
      onPress={() => onChoose(index)}
      style={[styles.hit, index === current && styles.current]}
    >
      <Text variant="caption" tone={index === current ? 'primary' : 'link'}>
        {t('common.page', { page: pageName(page, labels) })}
      </Text>
      <Text variant="small" numberOfLines={3}>
        {before}
        <Text variant="label" style={styles.match}>
          {match}
        </Text>
        {after}
      </Text>
    </Touchable>
  );

  return (
    <>
      <SheetHead>
        <SearchBar
          testID="book-search"
          label={t('annotations.search.title')}
          placeholder={t('annotations.search.placeholder')}
          autoFocus={hits.length === 0}
          value={query}
          onChangeText={search.setQuery}
          onSubmitEditing={() => hits.length > 0 && onChoose(((current ?? -1) + 1) % hits.length)}
        />
        {query.trim() !== '' && (
          <View style={styles.status}>
            <Text testID="search-count" role="status" variant="small" tone="muted">
              {cutShort
                ? t('annotations.search.partial', { matches, page: pageName(searchedPages, labels) })
                : matches}
            </Text>
            {running && (
              <>
                <View style={styles.progress}>
                  <ProgressBar
                    label={t('annotations.search.searching')}
                    fraction={searchedPages / pageCount}
                  />
                </View>
                <Button small variant="ghost" label={t('annotations.search.stop')} onPress={search.stop} />
              </>
            )}
          </View>
        )}
      </SheetHead>
      {hits.length > 0 ? (
        <FlashList
          data={hits}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={renderHit}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      ) : (
        !running && <NoHits search={search} />
      )}
    </>
  );
}

function NoHits({ search: { query, failure, hasText, searchedPages, pageCount } }: { search: BookSearch }) {
  if (failure)
    return (
      <EmptyState danger icon="error" title={t('annotations.unreadable')} message={t(`cause.${failure}`)} />
    );
  const state = query.trim() === '' ? 'prompt' : hasText || searchedPages < pageCount ? 'none' : 'noText';
  return (
    <EmptyState
      icon="search"
      title={t(`annotations.search.${state}`)}
      message={t(`annotations.search.${state}Hint`)}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    marginVertical: -space.sm,
  },
  progress: { flex: 1 },
  hit: { gap: 2, marginHorizontal: space.sm, padding: space.sm, borderRadius: radius.control },
  current: { backgroundColor: colors.primaryTint },
  match: { backgroundColor: '#ffd60a47' },
}));
