import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { clipped } from '@/src/infrastructure/drawing/layerStyles';
import { useFocusScope } from '@/src/infrastructure/keys/useFocusScope';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { t } from '@/src/infrastructure/localization';
import { radius, shadow, space } from '@/src/infrastructure/theme/scales';
import { PaletteContext, themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { useEntrance } from './entrances';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { PANEL_WIDTH, useRoomForToast } from './overlayRoom';
import { Portal } from './Portal';
import { Scrim } from './Scrim';
import { SheetScroll } from './SheetScroll';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Beside the title, before Close. */
  action?: ReactNode;
  /** Pinned beneath the content. */
  footer?: ReactNode;
  /** The content is a list that scrolls itself: it gets all the height, and no padding. */
  list?: boolean;
  /** It stays low and dims nothing, so that the effect of a change can be seen behind it. */
  peek?: boolean;
  /** Where there is room it stands beside the screen, which stays usable and leaves it PANEL_WIDTH. */
  beside?: boolean;
  /** It slides over from the left in every window. */
  drawer?: boolean;
  /** Where it would be a panel, it is a card only as tall as its content. */
  compact?: boolean;
  /** That card stands in the middle of the window, as it belongs to no button of the toolbar. */
  centred?: boolean;
  testID?: string;
}

/** Open while it is mounted: a bottom sheet, or a side panel in a wide or short window. */
export function Sheet(props: SheetProps) {
  return (
    <Portal>
      <PaletteContext value={usePalette()}>
        <SheetLayer {...props} />
      </PaletteContext>
    </Portal>
  );
}

/** Controls that stay put above a sheet's list. */
export function SheetHead({ children }: PropsWithChildren) {
  return <View style={useStyles().head}>{children}</View>;
}

// One tree serves every shape, so a resize keeps whatever the sheet holds.
function SheetLayer({
  title,
  onClose,
  action,
  footer,
  list,
  peek,
  beside,
  drawer,
  compact,
  centred,
  testID,
  children,
}: SheetProps) {
  const styles = useStyles();
  const { bottom, left, right, ...insets } = useSafeAreaInsets();
  const { wide, short, landscape, roomForPanel, height } = useWindowClass();
  const edge = drawer ? 'left' : wide || (short && landscape) ? 'right' : 'bottom';
  const modal = !(beside && roomForPanel);
  const top = Math.max(insets.top, useRoomForToast(centred ? 'bottom' : edge));
  const entrance = useEntrance(centred ? 'bottom' : edge);
  const scope = useFocusScope(modal);
  useDismiss(onClose, { modal });

  const pulled = useSharedValue(0);
  const pulledStyle = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const pull = Gesture.Pan()
    .enabled(edge === 'bottom')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY + velocityY / 10 > DISMISS_DISTANCE) scheduleOnRN(onClose);
      pulled.set(withTiming(0));
    });

  const shape = compact && edge === 'right' ? 'card' : edge;
  const clearOfEdges = {
    bottom: {
      frame: { [list ? 'height' : 'maxHeight']: height * (peek ? 0.52 : 0.88), marginTop: top + space.sm },
      surface: { paddingBottom: bottom },
    },
    left: { frame: {}, surface: { paddingTop: top, paddingBottom: bottom, paddingLeft: left } },
    right: { frame: {}, surface: { paddingTop: top, paddingBottom: bottom, paddingRight: right } },
    card: {
      frame: { marginTop: top + space.md, marginBottom: bottom + space.md, marginRight: right + space.md },
      surface: { borderRadius: radius.sheet },
    },
  }[shape] satisfies Record<string, ViewStyle>;

  return (
    <Layer modal={modal} style={styles.layer}>
      {modal && <Scrim clear={peek} onPress={onClose} />}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the room kept for that is not needed twice.
        keyboardVerticalOffset={-bottom}
        // A prop, because an animated view's styles are inlined on the web, where only classes can express it.
        pointerEvents="box-none"
        style={[styles.anchor, shape === 'bottom' ? styles.low : centred && styles.middle]}
      >
        <Animated.View
          style={[styles[shape], clearOfEdges.frame, centred && shape === 'card' && styles.centred, entrance]}
        >
          <Animated.View
            style={[styles.surface, edge === 'bottom' && styles.rounded, clearOfEdges.surface, pulledStyle]}
          >
            <View
              ref={scope}
              role="dialog"
              aria-modal={modal}
              aria-label={title}
              testID={testID}
              style={styles.fill}
            >
              <GestureDetector gesture={pull}>
                <View collapsable={false} style={styles.header}>
                  {edge === 'bottom' && <View style={styles.handle} />}
                  <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                  {action}
                  <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
                </View>
              </GestureDetector>
              {list ? (
                <View style={styles.list}>{children}</View>
              ) : (
                <SheetScroll style={styles.content}>{children}</SheetScroll>
              )}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, ...clipped, pointerEvents: 'box-none' },
  anchor: { flex: 1 },
  middle: { justifyContent: 'center' },
  centred: { alignSelf: 'center' },
  low: { justifyContent: 'flex-end' },
  bottom: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: 640 },
  left: { flex: 1, alignSelf: 'flex-start', width: 340, maxWidth: '88%' },
  right: { flex: 1, alignSelf: 'flex-end', width: PANEL_WIDTH, maxWidth: '88%' },
  card: { flexShrink: 1, alignSelf: 'flex-end', width: PANEL_WIDTH, maxWidth: '88%' },
  surface: { flexGrow: 1, flexShrink: 1, backgroundColor: colors.surface, boxShadow: shadow.sheet },
  rounded: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  fill: { flexGrow: 1, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  handle: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: -20,
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
  title: { flex: 1, marginVertical: space.sm },
  list: { flex: 1 },
  head: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
  footer: {
    padding: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
