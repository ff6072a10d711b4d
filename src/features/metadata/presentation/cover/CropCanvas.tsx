import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PagePicture } from '@/src/engine/protocol/calls';
import type { Rect, Size } from '@/src/engine/protocol/values';
import { TileView } from '@/src/infrastructure/drawing/TileView';
import { shadow, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { CORNERS, dragCrop, isLeft, isTop, type CropDrag } from '../../domain/crop';

interface CropCanvasProps {
  picture: PagePicture;
  /** The page's size on screen. */
  size: Size;
  rect: Rect;
  onChange: (rect: Rect) => void;
}

// Android does not deliver touches outside a parent, so the canvas reaches this far beyond the page.
const MARGIN = TOUCH_TARGET / 2;

/** The first page under a rectangle that is moved by its middle and resized by its corners. */
export function CropCanvas({ picture, size: { width, height }, rect, onChange }: CropCanvasProps) {
  const styles = useStyles();
  const [drag, setDrag] = useState<CropDrag | null>(null);
  const shown = drag ? dragCrop(rect, drag) : rect;
  const { x, y, w, h } = shown;

  const frameOf = (part: Rect) => ({
    left: MARGIN + part.x * width,
    top: MARGIN + part.y * height,
    width: part.w * width,
    height: part.h * height,
  });

  function dragBy(grip: CropDrag['grip']) {
    const dragOf = (event: { translationX: number; translationY: number }) => ({
      grip,
      dx: event.translationX / width,
      dy: event.translationY / height,
    });
    return Gesture.Pan()
      .withTestId(`crop-${grip}`)
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((event) => setDrag(dragOf(event)))
      .onEnd((event) => onChange(dragCrop(rect, dragOf(event))))
      .onFinalize(() => setDrag(null));
  }

  const outside = [
    { x: 0, y: 0, w: 1, h: y },
    { x: 0, y: y + h, w: 1, h: 1 - y - h },
    { x: 0, y, w: x, h },
    { x: x + w, y, w: 1 - x - w, h },
  ];

  return (
    <View style={{ width: width + TOUCH_TARGET, height: height + TOUCH_TARGET }}>
      {picture.tiles.map((tile) => (
        <TileView key={tile.path} tile={tile} style={{ position: 'absolute', ...frameOf(tile.rect) }} />
      ))}
      {outside.map((part, side) => (
        <View key={side} style={[styles.placed, styles.dimmed, frameOf(part)]} />
      ))}
      <GestureDetector gesture={dragBy('whole')}>
        <View testID="crop-area" style={[styles.placed, styles.area, frameOf(shown)]} />
      </GestureDetector>
      {CORNERS.map((corner) => (
        <GestureDetector key={corner} gesture={dragBy(corner)}>
          <View
            testID={`crop-${corner}`}
            collapsable={false}
            style={[
              styles.handle,
              { left: (isLeft(corner) ? x : x + w) * width, top: (isTop(corner) ? y : y + h) * height },
            ]}
          >
            <View style={styles.knob} />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  placed: { position: 'absolute' },
  dimmed: { backgroundColor: colors.scrim },
  area: { borderWidth: 2, borderColor: colors.accent },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadow.floating,
  },
}));
