import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { selectBook } from '@/src/features/books/data/booksSlice';
import type { HistoryEntry } from '@/src/features/books/data/historySlice';
import { t } from '@/src/infrastructure/localization';
import { formatDate } from '@/src/infrastructure/localization/format';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { dayOf } from '../../domain/navigator';
import { BookRow } from '../BookRow';
import type { BookHandlers } from '../BookTouchable';

type Kind = HistoryEntry['kind'];

const KINDS = ['opened', 'added'] as const;

export function HistorySwitch({ kind, onChange }: { kind: Kind; onChange: (kind: Kind) => void }) {
  return (
    <Segments
      tabs
      testID="history"
      label={t('tabs.History')}
      options={KINDS}
      labelOf={(option) => t(`library.history.${option}`)}
      value={kind}
      onChange={onChange}
    />
  );
}

interface HistoryListProps {
  kind: Kind;
  entries: readonly HistoryEntry[];
  /** For the narrow Side Menu. */
  compact?: boolean;
  clearance: number;
  handlers: BookHandlers;
}

const DAY_MS = 24 * 60 * 60 * 1000;

function dayName(at: string): string {
  const daysAgo = Math.round((dayOf(new Date().toISOString()) - dayOf(at)) / DAY_MS);
  return [t('library.history.today'), t('library.history.yesterday')][daysAgo] ?? formatDate(at);
}

function HistoryRow({ bookId, ...row }: { bookId: string; compact: boolean; handlers: BookHandlers }) {
  const book = useAppSelector((state) => selectBook(state, bookId));
  return book && <BookRow testID="history-row" book={book} {...row} />;
}

/** The newest first, under a heading for each day. */
export function HistoryList({ kind, entries, compact = false, clearance, handlers }: HistoryListProps) {
  if (entries.length === 0)
    return (
      <EmptyState
        icon="history"
        title={t(`library.history.none.${kind}`)}
        message={t(`library.history.about.${kind}`)}
      />
    );
  const rows = entries.map(({ bookId, at }, index) => {
    const previous = entries[index - 1];
    return { bookId, heading: previous && dayOf(previous.at) === dayOf(at) ? null : dayName(at) };
  });
  return (
    <FlashList
      key={kind}
      data={rows}
      contentContainerStyle={{ paddingBottom: clearance }}
      renderItem={({ item: { bookId, heading } }) => (
        <View>
          {heading !== null && (
            <Text role="heading" variant="overline" tone="muted" style={styles.day}>
              {heading}
            </Text>
          )}
          <HistoryRow bookId={bookId} compact={compact} handlers={handlers} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});
