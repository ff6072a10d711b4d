import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/src/infrastructure/localization';
import { shadow, space } from '@/src/infrastructure/theme/scales';
import { createCell } from '@/src/shared/cell';

import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { setToastAside } from './Toast';
import { useTabBarMetrics } from './useBottomClearance';

export interface Progress {
  title: string;
  note?: string;
  fraction: number;
  testID?: string;
  cancelLabel?: string;
  onCancel?: () => void;
}

const cards = createCell<ReadonlyMap<unknown, Progress>>(new Map());

/** Shows how far some long work has come. Null takes its card away. */
export function showProgress(work: unknown, progress: Progress | null): void {
  const next = new Map(cards.get());
  // The last toast stands where the card goes.
  if (progress && !next.has(work)) setToastAside();
  if (progress) next.set(work, progress);
  else next.delete(work);
  cards.set(next);
}

export function withProgress<Result>(
  work: (show: (progress: Progress) => void) => Promise<Result>,
): Promise<Result> {
  return work((progress) => showProgress(work, progress)).finally(() => showProgress(work, null));
}

export function ProgressHost() {
  const shown = useSyncExternalStore(cards.subscribe, cards.get);
  const { totalHeight } = useTabBarMetrics();
  return (
    <View style={[styles.layer, { bottom: totalHeight + space.md }]}>
      {[...shown.values()].map((progress, index) => (
        <ProgressCard key={index} {...progress} />
      ))}
    </View>
  );
}

function ProgressCard({
  title,
  note,
  fraction,
  testID = 'progress',
  cancelLabel = t('common.cancel'),
  onCancel,
}: Progress) {
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.words}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <ProgressBar label={title} fraction={fraction} />
        {note !== undefined && (
          <Text variant="note" tone="muted" numberOfLines={1}>
            {note}
          </Text>
        )}
      </View>
      {onCancel && (
        <Button
          small
          variant="ghost"
          label={t('common.cancel')}
          aria-label={cancelLabel}
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 440,
    paddingVertical: space.md,
    boxShadow: shadow.floating,
  },
  words: { flex: 1, gap: 6 },
  title: { fontVariant: ['tabular-nums'] },
  cancel: { marginRight: -space.md },
});
