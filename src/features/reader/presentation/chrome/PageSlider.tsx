import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Slider } from '@/components/form/Slider';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { pageName, printedNumber, type PageLabels } from '@/src/features/books/domain/pageLabels';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { t } from '@/src/infrastructure/localization';
import { radius, shadow, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { PageThumbnail } from '../thumbnails/PageThumbnail';
import { GoToPageSheet } from './GoToPageSheet';

const PAUSE_MS = 80;

export interface PageSliderProps {
  file: BookFile;
  /** On screen, in reading order. */
  pages: readonly number[];
  pageCount: number;
  labels: PageLabels;
  rtl: boolean;
  /** The thumb has paused on a page, which is likely to be the one chosen. */
  onPause: (page: number) => void;
  onJump: (page: number) => void;
}

export function PageSlider({ file, pages, pageCount, labels, rtl, onPause, onJump }: PageSliderProps) {
  const styles = useStyles();
  const { short } = useWindowClass();
  const [dragged, setDragged] = useState<number | null>(null);
  // Kept so that one step onto the other page of a spread does not snap back and trap the arrow keys.
  const [chosen, setChosen] = useState(0);
  const [first = 1] = pages;
  const last = pages.at(-1) ?? first;
  const resting = pages.includes(chosen) ? chosen : last === pageCount ? last : first;

  const [typing, setTyping] = useState(false);
  const range = (name: (page: number) => string) =>
    first === last ? name(first) : `${name(first)}–${name(last)}`;
  const printed = range((page) => printedNumber(page, labels));
  const position = `${range(String)} / ${pageCount}`;
  const indicator = printed === range(String) ? position : `${printed} (${position})`;

  const pause = useEffectEvent(onPause);
  useEffect(() => {
    if (dragged === null) return;
    const timer = setTimeout(() => pause(dragged), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dragged]);

  return (
    <View style={[styles.row, rtl && styles.rtl]}>
      {pageCount > 1 && (
        <View style={styles.slider}>
          <Slider
            testID="page-slider"
            label={t('reader.slider')}
            min={1}
            max={pageCount}
            step={1}
            inverted={rtl}
            value={dragged ?? resting}
            onChange={setDragged}
            onCommit={(page) => {
              setDragged(null);
              setChosen(page);
              if (page !== resting) onJump(page);
            }}
          />
        </View>
      )}
      <Touchable
        aria-label={`${indicator}, ${t('reader.goTo.title')}`}
        onPress={() => setTyping(true)}
        style={styles.target}
      >
        <Text
          testID="page-indicator"
          variant="label"
          maxFontSizeMultiplier={1.4}
          style={[styles.indicator, { minWidth: 24 + 16 * String(pageCount).length }]}
        >
          {indicator}
        </Text>
      </Touchable>
      {typing && <GoToPageSheet {...{ labels, pageCount, onJump }} onClose={() => setTyping(false)} />}
      {dragged !== null && (
        <View style={styles.previewAnchor}>
          <View testID="slider-preview" style={styles.preview}>
            <PageThumbnail file={file} page={dragged} width={short ? 80 : 128} priority="neighbour" />
            <Text variant="label">{t('common.page', { page: pageName(dragged, labels) })}</Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
  },
  rtl: { flexDirection: 'row-reverse' },
  slider: { flex: 1 },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  indicator: {
    padding: 6,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.input,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  previewAnchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: TOUCH_TARGET + space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  preview: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
}));
