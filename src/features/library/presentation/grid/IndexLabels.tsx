import { selectionAsync } from 'expo-haptics';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { useTabBarMetrics } from '@/components/ui/useBottomClearance';
import type { Book } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';
import { font, shadow, space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { clamp } from '@/src/shared/numbers';

import { indexLabels, type IndexLabel } from '../../domain/indexLabels';
import type { Shelf } from '../useShelf';
import { INDEX_WIDTH } from './useGridLayout';

const LABEL_HEIGHT = { min: 12, max: 20 };
const BUBBLE_SIZE = 56;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

interface IndexLabelsProps {
  shelf: Shelf;
  onChoose: (books: readonly Book[]) => void;
}

export function IndexLabels({ shelf, onChoose }: IndexLabelsProps) {
  // Gathering them waits until the grid has shown a keystroke.
  const { cells, sort, seriesOf } = useDeferredValue(shelf);
  const labels = useMemo(() => indexLabels(cells.leads, sort.field, seriesOf), [cells, sort, seriesOf]);
  return labels.length > 1 && <LabelStrip labels={labels} onChoose={onChoose} />;
}

/** The letters at the grid's edge, to tap or drag along. A short window prints only some, and reaches all. */
function LabelStrip({ labels, onChoose }: Pick<IndexLabelsProps, 'onChoose'> & { labels: IndexLabel[] }) {
  const styles = useStyles();
  const { barHeight } = useTabBarMetrics();
  const [room, setRoom] = useState(Infinity);
  const [current, setCurrent] = useState(0);
  const [held, setHeld] = useState(false);
  const step = Math.min(room / labels.length, LABEL_HEIGHT.max);
  const printedEvery = Math.ceil(LABEL_HEIGHT.min / step);

  const indexAt = (y: number) => clamp(Math.floor(y / step), 0, labels.length - 1);
  const choose = (index: number) => {
    const label = labels[index];
    if (label === undefined) return;
    setCurrent(index);
    void selectionAsync();
    onChoose(label.books);
  };
  const drag = Gesture.Pan()
    .withTestId('index-drag')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ y }) => {
      setHeld(true);
      choose(indexAt(y));
    })
    .onUpdate(({ y }) => indexAt(y) !== current && choose(indexAt(y)))
    .onFinalize(() => setHeld(false));

  return (
    <View
      style={[styles.edge, { bottom: barHeight + space.sm }]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout.height)}
    >
      <GestureDetector gesture={drag}>
        <View
          accessible
          testID="index-labels"
          role="slider"
          // iOS has no trait for that role.
          accessibilityRole="adjustable"
          aria-label={t('library.indexLabels')}
          aria-valuemin={0}
          aria-valuemax={labels.length - 1}
          aria-valuenow={Math.min(current, labels.length - 1)}
          aria-valuetext={labels[current]?.label}
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={({ nativeEvent }) =>
            choose(current + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={[styles.labels, { height: step * labels.length }]}
        >
          {labels.map(
            ({ label }, index) =>
              index % printedEvery === 0 && (
                <Text
                  key={label}
                  tone="link"
                  allowFontScaling={false}
                  style={[styles.label, { top: (index + 0.5) * step - LABEL_HEIGHT.min / 2 }]}
                >
                  {label}
                </Text>
              ),
          )}
          {held && (
            <View style={[styles.bubble, { top: Math.max(0, (current + 0.5) * step - BUBBLE_SIZE / 2) }]}>
              <Text variant="title" tone="onPrimary" allowFontScaling={false}>
                {labels[current]?.label}
              </Text>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  edge: {
    position: 'absolute',
    top: space.xs,
    right: 0,
    width: INDEX_WIDTH,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  labels: { cursor: 'pointer', userSelect: 'none' },
  label: {
    position: 'absolute',
    left: 0,
    right: 0,
    textAlign: 'center',
    fontFamily: font.semibold,
    fontSize: 11,
    lineHeight: LABEL_HEIGHT.min,
  },
  bubble: {
    position: 'absolute',
    right: INDEX_WIDTH + space.xl,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: BUBBLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadow.floating,
    pointerEvents: 'none',
  },
}));
