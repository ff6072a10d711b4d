import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Rect, Size } from '@/src/engine/protocol/values';
import { t } from '@/src/infrastructure/localization';
import { TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { createCell } from '@/src/shared/cell';

import type { Selecting } from './useSelection';

const KNOB = 14;

interface SelectionHandleProps {
  end: 'start' | 'end';
  /** The letter at this end of the selection. */
  letter: Rect;
  size: Size;
  zoom: number;
  selecting: Selecting;
}

export function SelectionHandle({ end, letter, size, zoom, selecting }: SelectionHandleProps) {
  const [grabbed] = useState(() => createCell({ x: 0, y: 0 }));
  // Window coordinates, as the handle's own move and are scaled with the page.
  const drag = Gesture.Pan()
    .withTestId(`selection-${end}`)
    .runOnJS(true)
    .minDistance(0)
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

  const outward = ((end === 'start' ? -1 : 1) * KNOB) / 2 / zoom;
  const left = (end === 'start' ? letter.x : letter.x + letter.w) * size.width - TOUCH_TARGET / 2;
  const top = (end === 'start' ? letter.y : letter.y + letter.h) * size.height - TOUCH_TARGET / 2 + outward;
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
        <View style={styles.knob} />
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
    backgroundColor: '#1467b3',
  },
});
