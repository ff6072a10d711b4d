import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Slider } from '@/components/form/Slider';
import { Text } from '@/components/ui/Text';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { t } from '@/src/infrastructure/localization';
import { radius, shadow, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { PageThumbnail } from '../thumbnails/PageThumbnail';

const PAUSE_MS = 80;

export interface PageSliderProps {
  file: BookFile;
  /** On screen, in reading order. */
  pages: readonly number[];
  pageCount: number;
  rtl: boolean;
  /** The thumb has paused on a page, which is likely to be the one chosen. */
  onPause: (page: number) => void;
  onJump: (page: number) => void;
}

export function PageSlider({ file, pages, pageCount, rtl, onPause, onJump }: PageSliderProps) {
  const styles = useStyles();
  const { short } = useWindowClass();
  const [dragged, setDragged] = useState<number | null>(null);
  // Kept so that one step onto the other page of a spread does not snap back and trap the arrow keys.
  const [chosen, setChosen] = useState(0);
  const [first = 1] = pages;
  const last = pages.at(-1) ?? first;
  const resting = pages.includes(chosen) ? chosen : last === pageCount ? last : first;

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
              onJump(page);
            }}
          />
        </View>
      )}
      <Text
        testID="page-indicator"
        variant="label"
        maxFontSizeMultiplier={1.4}
        style={[styles.indicator, { minWidth: 24 + 16 * String(pageCount).length }]}
      >
        {`${first === last ? first : `${first}–${last}`} / ${pageCount}`}
      </Text>
      {dragged !== null && (
        <View style={styles.previewAnchor}>
          <View testID="slider-preview" style={styles.preview}>
            <PageThumbnail file={file} page={dragged} width={short ? 80 : 128} priority="neighbour" />
            <Text variant="label">{t('common.page', { page: dragged })}</Text>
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
  indicator: { textAlign: 'center', fontVariant: ['tabular-nums'] },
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
