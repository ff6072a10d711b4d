import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/src/infrastructure/localization';
import { darkPalette } from '@/src/infrastructure/theme/palettes';
import { radius, shadow, space } from '@/src/infrastructure/theme/scales';
import { PaletteContext, themedStyles } from '@/src/infrastructure/theme/theme';
import { createCell } from '@/src/shared/cell';

import { Button } from './Button';
import { useEntrance } from './entrances';
import { IconButton } from './IconButton';
import { PANEL_WIDTH, toastReach, useToastPlace } from './overlayRoom';
import { Text } from './Text';
import { useTabBarMetrics } from './useBottomClearance';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Notice {
  message: string;
  actions: ToastAction[];
  lasting: boolean;
}

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;

const current = createCell<Notice | null>(null);

const showing =
  (lasting: boolean) =>
  (message: string, ...actions: (ToastAction | false)[]): void =>
    current.set({ message, lasting, actions: actions.filter((action) => action !== false) });

/** Replaces the toast on screen, if there is one. */
export const showToast = showing(false);

/** It waits to be acted on or closed, for a user who may have walked away. */
export const showLastingToast = showing(true);

export const offerUndo = (message: string, undo: () => void) =>
  showToast(message, { label: t('common.undo'), onPress: undo });

/** Clears the screen for reading. The returned function brings back a toast that was waiting for an answer. */
export function setToastAside(): () => void {
  const waiting = current.get();
  current.set(null);
  return () => current.set(waiting?.lasting ? waiting : current.get());
}

export function ToastHost() {
  const notice = useSyncExternalStore(current.subscribe, current.get);
  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    if (notice.lasting) return;
    const timer = setTimeout(
      () => current.set(null),
      notice.actions.length > 0 ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [notice]);
  return notice && <Toast notice={notice} />;
}

function Toast({ notice }: { notice: Notice }) {
  const styles = useStyles();
  const entrance = useEntrance('fade');
  const bottom = useTabBarMetrics().totalHeight + space.md;
  const top = useSafeAreaInsets().top + space.sm;
  const place = useToastPlace();
  const [height, setHeight] = useState(0);
  useLayoutEffect(() => {
    toastReach.set(place === 'top' ? top + height : 0);
    return () => toastReach.set(0);
  }, [place, top, height]);

  const frame = { top: { top }, foot: { bottom }, besidePanel: { bottom, right: PANEL_WIDTH + space.xl } }[
    place
  ];
  return (
    <Animated.View pointerEvents="box-none" style={[styles.layer, frame, entrance]}>
      <PaletteContext value={darkPalette}>
        <View
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          role="status"
          style={styles.toast}
        >
          <View style={styles.words}>
            <Text testID="toast" variant="label">
              {notice.message}
            </Text>
          </View>
          {notice.actions.map((action, index) => (
            <Button
              key={action.label}
              small
              variant="ghost"
              label={action.label}
              testID={index === 0 ? 'toast-action' : undefined}
              style={styles.action}
              onPress={() => {
                current.set(null);
                action.onPress();
              }}
            />
          ))}
          {notice.lasting && (
            <IconButton
              icon="close"
              tone="muted"
              label={t('common.dismiss')}
              onPress={() => current.set(null)}
            />
          )}
        </View>
      </PaletteContext>
    </Animated.View>
  );
}

// Taps pass through to what lies beneath, except on the action.
const useStyles = themedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadow.floating,
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    maxWidth: 480,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    pointerEvents: 'none',
  },
  action: { marginLeft: -space.sm, marginRight: space.xs },
}));
