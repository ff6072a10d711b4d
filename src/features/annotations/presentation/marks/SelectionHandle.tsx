import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/src/engine/protocol/values';
import { t } from '@/src/infrastructure/localization';
import { pageHold } from '@/src/infrastructure/pointer/pageHold';
import { TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { createCell } from '@/src/shared/cell';

import type { Grip } from '../../domain/selection';
import type { Selecting } from './useSelection';

const KNOB = 16;
/** How far a handle's target overlaps its letter. */
const INSET = 8;

interface SelectionHandleProps extends Grip {
  end: 'start' | 'end';
  size: Size;
  zoom: number;
  selecting: Selecting;
}

export function SelectionHandle({ end, letter, outward, size, zoom, selecting }: SelectionHandleProps) {
  const [grabbed] = useState(() => createCell({ x: 0, y: 0 }));
  // Window coordinates, as the handle's own move and are scaled with the page.
  const drag = Gesture.Pan()
    .withTestId(`selection-${end}`)
    .runOnJS(true)
    .minDistance(0)
    .blocksExternalGesture(pageHold)
    .onBegin(({ absoluteX, absoluteY }) => {
      grabbed.set({
        x: letter.x + letter.w / 2 - absoluteX / (size.width * zoom),
        y: letter.y + letter.h / 2 - absoluteY / (size.height * zoom),
      });
      selecting.grab(end);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y } = grabbed.get();
      selecting.extend(x + absoluteX / (size.width * zoom), y + absoluteY / (size.height * zoom), 'letter');
    });

  // Each target reaches away from the selection, so that those of a short word do not cover each other.
  const reach = (TOUCH_TARGET / 2 - INSET) / zoom;
  const left =
    (letter.x + (letter.w * (1 + outward.x)) / 2) * size.width + outward.x * reach - TOUCH_TARGET / 2;
  const top =
    (letter.y + (letter.h * (1 + outward.y)) / 2) * size.height + outward.y * reach - TOUCH_TARGET / 2;
  const towardLetter = INSET + KNOB / 4 - TOUCH_TARGET / 2;
  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={t(`annotations.selection.${end}`)}
        testID={`selection-${end}`}
        style={[styles.target, { left, top, transform: [{ scale: 1 / zoom }] }]}
      >
        <View style={[styles.knob, { left: outward.x * towardLetter, top: outward.y * towardLetter }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 1.5,
    borderColor: '#ffffff',
    backgroundColor: '#0F5CA3',
  },
});
