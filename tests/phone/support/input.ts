import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, processColor, StyleSheet } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { device } from './device';
import { isAndroid } from './disk';
import { hostOf, windowFrame } from './layout';

export const frameOf = (element) => windowFrame(hostOf(element));

/** Sends a key, named as the DOM's `code` names it, as the platform's own key code. */
export function sendKey(code: string, shiftKey: boolean) {
  const platform = isAndroid ? 'android' : 'ios';
  const { KeyCodeMapping } = require(`expo-key-event/build/constants/KeyCodeMapping.${platform}`);
  const key = Object.keys(KeyCodeMapping).find((number) => KeyCodeMapping[number] === code);
  if (!key) throw new Error(`expo-key-event has no ${platform} key for ${code}`);
  const character = code === 'Space' ? ' ' : /^Key(.)$/.exec(code)?.[1].toLowerCase();
  device.process.events.emit('key', { key, character, shiftKey });
}

export interface Point {
  x: number;
  y: number;
}

/** On Android, Gesture Handler looks through a scrim that has no background. */
function stopsGestures(element) {
  if (element.props.testID !== 'scrim' || typeof element.type !== 'string') return false;
  let painted = element.parent;
  while (typeof painted.type !== 'string') painted = painted.parent;
  return !isAndroid || processColor(StyleSheet.flatten(painted.props.style).backgroundColor) !== 0;
}

/** The enabled gestures of one kind under a point of the window, topmost first. */
export function gesturesAt(point: Point, kind: 'Tap' | 'LongPress' | 'Pan' | 'Pinch') {
  const layers = screen.UNSAFE_root.findAll(
    (element) => element.type === GestureDetector || stopsGestures(element),
  );
  return layers
    .slice(layers.findLastIndex(stopsGestures) + 1)
    .map((detector) => ({ detector, frame: frameOf(detector) }))
    .filter(({ frame }) => point.x >= frame.x && point.x <= frame.x + frame.width)
    .filter(({ frame }) => point.y >= frame.y && point.y <= frame.y + frame.height)
    .reverse()
    .flatMap(({ detector, frame }) =>
      detector.props.gesture.toGestureArray().map((gesture) => ({ gesture, frame })),
    )
    .filter(
      ({ gesture }) => gesture.handlerName === `${kind}GestureHandler` && gesture.config.enabled !== false,
    );
}

/** A gesture in progress, which has begun and become active at a point. */
export function beginGesture({ gesture, frame }, point: Point) {
  let state = State.UNDETERMINED;
  let values = {
    ...{ x: point.x - frame.x, y: point.y - frame.y, absoluteX: point.x, absoluteY: point.y },
    ...{ translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, numberOfPointers: 1 },
    ...{ scale: 1, velocity: 0, focalX: point.x - frame.x, focalY: point.y - frame.y },
  };
  const send = (next: number, changes?: object) => {
    values = { ...values, ...changes };
    const event = { ...values, handlerTag: gesture.handlerTag, state: next };
    if (next === state) DeviceEventEmitter.emit('onGestureHandlerEvent', event);
    else DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState: state });
    state = next;
  };
  send(State.BEGAN);
  send(State.ACTIVE);
  return {
    update: (changes: object) => send(State.ACTIVE, changes),
    end: (changes?: object) => send(State.END, changes),
  };
}

/** Touches down, lifts and presses, as a finger does. */
export function pressElement(element) {
  fireEvent(element, 'pressIn');
  fireEvent(element, 'pressOut');
  if (element.props.onChange && element.props.accessibilityRole === 'switch') {
    fireEvent(element, 'valueChange', !(element.props.value ?? element.props.on));
  } else fireEvent.press(element);
}
