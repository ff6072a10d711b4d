import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import type { HistoryEntry } from '@/src/features/books/data/historySlice';
import { t } from '@/src/infrastructure/localization';
import { formatDate } from '@/src/infrastructure/localization/format';
import { space } from '@/src/infrastructure/theme/scales';

import { dayOf } from '../../domain/navigator';
import type { BookHandlers } from '../BookTouchable';
import { HistoryRow } from './HistoryRow';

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
    return { bookId, heading: previous && dayOf(previous.at) === dayOf(at) ? null : formatDate(at) };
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
