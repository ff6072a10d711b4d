import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useEntrance } from '@/components/ui/entrances';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTabBarMetrics } from '@/components/ui/useBottomClearance';
import { t } from '@/src/infrastructure/localization';
import { shadow, space } from '@/src/infrastructure/theme/scales';

import type { ImportProgress } from '../data/importRun';

export function ProgressCard({ progress, onCancel }: { progress: ImportProgress; onCancel: () => void }) {
  const { total, copied, finished, fraction, currentName } = progress;
  const { totalHeight } = useTabBarMetrics();
  const entrance = useEntrance('fade');
  const copying = copied < total;
  const counts = { current: (copying ? copied : finished) + 1, total };
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.layer, { bottom: totalHeight + space.md }, entrance]}
    >
      <Card testID="import-progress" style={styles.card}>
        <View style={styles.words}>
          <Text variant="label" style={styles.count}>
            {t(copying ? 'importing.copying' : 'importing.examining', counts)}
          </Text>
          <ProgressBar label={t('importing.progress')} fraction={fraction} />
          <Text variant="note" tone="muted" numberOfLines={1}>
            {copying ? currentName : t('importing.examiningNote')}
          </Text>
        </View>
        <Button
          small
          variant="ghost"
          label={t('common.cancel')}
          aria-label={t('importing.cancel')}
          onPress={onCancel}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 440,
    paddingVertical: space.md,
    paddingRight: space.xs,
    boxShadow: shadow.floating,
  },
  words: { flex: 1, gap: 6 },
  count: { fontVariant: ['tabular-nums'] },
});
