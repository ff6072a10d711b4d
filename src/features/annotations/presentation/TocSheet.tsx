import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { SearchBar } from '@/components/form/SearchBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet, SheetHead } from '@/components/ui/Sheet';
import type { BookFormat, Destination } from '@/src/engine/protocol/values';
import type { PageLabels } from '@/src/features/books/domain/pageLabels';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { useAnswer } from '@/src/infrastructure/engineClient/useAnswer';
import { t } from '@/src/infrastructure/localization';

import { openContents, type Contents } from '../data/contents';
import { outlineRows, unfoldedAround } from '../domain/outline';
import { NotForImages } from './NotForImages';
import { TocEntry } from './TocEntry';

const ROWS_ABOVE_CURRENT = 4;

interface TocProps {
  file: BookFile;
  page: number;
  labels: PageLabels;
  onFollow: (destination: Destination) => void;
}

export function TocSheet({
  format,
  onClose,
  ...toc
}: TocProps & { format: BookFormat; onClose: () => void }) {
  return (
    <Sheet list beside title={t('annotations.toc.title')} onClose={onClose}>
      {format === 'pdf' ? <Toc {...toc} /> : <NotForImages />}
    </Sheet>
  );
}

function Toc(props: TocProps) {
  const { answer, failure } = useAnswer(props.file.hash, async (signal) => {
    const contents = await openContents(props.file, { priority: 'screen', signal });
    return { contents, openedAt: await contents.sectionAt(props.page) };
  });
  if (failure)
    return (
      <EmptyState danger icon="error" title={t('annotations.unreadable')} message={t(`cause.${failure}`)} />
    );
  if (!answer) return <ActivityIndicator aria-label={t('annotations.toc.title')} style={{ flex: 1 }} />;
  if (answer.contents.entries.length === 0)
    return <EmptyState icon="contents" title={t('annotations.toc.empty')} />;
  return <Entries {...props} {...answer} />;
}

function Entries({
  contents,
  openedAt,
  page,
  labels,
  onFollow,
}: TocProps & { contents: Contents; openedAt: number }) {
  const [filter, setFilter] = useState('');
  const [unfolded, setUnfolded] = useState(() => unfoldedAround(contents.entries, openedAt));
  const current = useAnswer(String(page), () => contents.sectionAt(page)).answer;
  const rows = outlineRows(contents.entries, unfolded, filter);
  const openingRow = filter ? 0 : rows.findIndex(({ position }) => position === openedAt);

  function toggle(position: number) {
    const next = new Set(unfolded);
    if (!next.delete(position)) next.add(position);
    setUnfolded(next);
  }

  return (
    <>
      <SheetHead>
        <SearchBar
          testID="toc-filter"
          label={t('annotations.toc.filter')}
          value={filter}
          onChangeText={setFilter}
        />
      </SheetHead>
      {rows.length === 0 ? (
        <EmptyState icon="search" title={t('annotations.search.none')} />
      ) : (
        <FlashList
          key={filter}
          data={rows}
          keyExtractor={({ position }) => String(position)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => (
            <TocEntry
              row={item}
              isCurrent={item.position === current}
              {...{ contents, labels, onFollow }}
              onToggle={toggle}
            />
          )}
          initialScrollIndex={
            openingRow > 2 * ROWS_ABOVE_CURRENT ? openingRow - ROWS_ABOVE_CURRENT : undefined
          }
        />
      )}
    </>
  );
}
