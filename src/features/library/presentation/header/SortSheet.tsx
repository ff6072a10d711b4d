import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { sortChosen } from '../../data/libraryViewSlice';
import { SORT_DIRECTIONS, SORT_FIELDS, usualSort, type Sort } from '../../domain/sort';

export function SortSheet({ sort, onClose }: { sort: Sort; onClose: () => void }) {
  const dispatch = useAppDispatch();
  return (
    <Sheet peek compact title={t('library.sort.title')} onClose={onClose}>
      <ChoiceChips
        testID="sort"
        label={t('library.sort.field')}
        options={SORT_FIELDS}
        labelOf={(field) => t(`library.field.${field}`)}
        value={sort.field}
        onChange={(field) => field !== sort.field && dispatch(sortChosen(usualSort(field)))}
      />
      <Segments
        testID="sort"
        label={t('library.sort.direction')}
        options={SORT_DIRECTIONS}
        labelOf={(direction) => t(`library.sort.${direction}`)}
        value={sort.direction}
        onChange={(direction) => dispatch(sortChosen({ ...sort, direction }))}
      />
    </Sheet>
  );
}
