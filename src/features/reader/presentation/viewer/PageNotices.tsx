import { useEffect, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { EngineErrorCode } from '@/src/engine/protocol/errors';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import type { Box } from '../../domain/geometry';
import { positioned } from './Tiles';
import { useSettled } from './useSettled';

/** Most pages arrive sooner, and a spinner would only flicker. */
const SPINNER_AFTER_MS = 350;
/** Shows on every background. */
const SPINNER_COLOR = '#8a8a8e';

/** The part of a page's frame that is on screen when the page is reached. */
function useFirstScreenful(box: Box) {
  const { height } = useWindowDimensions();
  return positioned({ ...box, height: Math.min(box.height, height) });
}

export function PageWaiting({ page, box }: { page: number; box: Box }) {
  const styles = useStyles();
  const place = useFirstScreenful(box);
  const overdue = useSettled(true, SPINNER_AFTER_MS, false);
  if (!overdue) return null;
  return (
    <View style={[styles.centred, styles.untouchable, place]}>
      <ActivityIndicator aria-label={t('viewer.loading', { page })} size="large" color={SPINNER_COLOR} />
      <TimeTaken />
    </View>
  );
}

const LONG_SECONDS = 2;

/** PDFium does not tell how much of a page is left. */
function TimeTaken() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((before) => before + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="small" style={{ color: SPINNER_COLOR, marginTop: space.md }}>
      {seconds < LONG_SECONDS ? ' ' : t('viewer.stillDrawing', { seconds })}
    </Text>
  );
}

interface PageFailureProps {
  page: number;
  cause: EngineErrorCode;
  box: Box;
  onScreen: boolean;
  onRetry(): void;
}

export function PageFailure({ page, cause, box, onScreen, onRetry }: PageFailureProps) {
  const styles = useStyles();
  const place = useFirstScreenful(box);
  // The button claims its tap, which the viewer around it would otherwise take for its own.
  const claim = Gesture.Tap().runOnJS(true).onStart(onRetry);
  if (!onScreen) return null;
  return (
    <View testID={`page-error-${page}`} style={[styles.centred, styles.passing, place]}>
      <Card style={[styles.card, styles.passing]}>
        <View role="alert" style={[styles.words, styles.untouchable]}>
          <Text variant="heading" style={styles.text}>
            {t('viewer.failed', { page })}
          </Text>
          <Text variant="small" tone="muted" style={styles.text}>
            {t(`cause.${cause}`)}
          </Text>
        </View>
        <GestureDetector gesture={claim}>
          <View collapsable={false}>
            <Button small variant="secondary" label={t('common.retry')} onPress={onRetry} />
          </View>
        </GestureDetector>
      </Card>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.md },
  untouchable: { pointerEvents: 'none' },
  passing: { pointerEvents: 'box-none' },
  card: { alignItems: 'center', gap: space.lg, maxWidth: 320, padding: space.xl },
  words: { gap: space.xs },
  text: { textAlign: 'center' },
}));
