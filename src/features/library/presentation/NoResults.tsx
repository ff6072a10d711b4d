import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/src/infrastructure/localization';

import type { Shelf } from './useShelf';

export function NoResults({ shelf }: { shelf: Shelf }) {
  const cause = shelf.filters.length > 0 ? 'filters' : 'search';
  return (
    <EmptyState icon="search" title={t('library.noResults.title')} message={t(`library.noResults.${cause}`)}>
      <Button
        variant="secondary"
        label={t('library.noResults.clear')}
        onPress={() => {
          shelf.setQuery('');
          shelf.clearFilters();
        }}
      />
    </EmptyState>
  );
}
