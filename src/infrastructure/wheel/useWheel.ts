import { useEffect, useEffectEvent, type RefObject } from 'react';
import { DeviceEventEmitter, type View } from 'react-native';

import { offerKey } from '@/src/infrastructure/keys/keyStack';
import { useKeys } from '@/src/infrastructure/keys/useKeys';

import { WHEEL_NOTCH, type WheelTick } from './contract';

/** A trackpad, and the wheel on an iPad, arrive as a pan gesture instead. */
export const wheelIsPan: boolean = true;

/** What `plugins/withMouseWheel.js` sends, in points of the window. */
interface AndroidWheel extends Pick<WheelTick, 'x' | 'y' | 'time'> {
  notchesRight: number;
  notchesUp: number;
  control: boolean;
}

/** The wheel passes through the key layers, so that a sheet or dialog over the view keeps it out. */
const WHEEL_KEY = { key: 'Wheel', shift: false };

/** For a view at the window's top left. */
export function useWheel(_view: RefObject<View | null>, onTick: (tick: WheelTick) => void): void {
  useKeys((press) => (press === WHEEL_KEY ? 'used' : 'passed'));
  const report = useEffectEvent(({ notchesRight, notchesUp, control, ...at }: AndroidWheel) => {
    if (!offerKey(WHEEL_KEY)) return;
    onTick({ ...at, byX: notchesRight * WHEEL_NOTCH, byY: -notchesUp * WHEEL_NOTCH, zoom: control });
  });
  useEffect(() => {
    const listener = DeviceEventEmitter.addListener('mouseWheel', (wheel: AndroidWheel) => report(wheel));
    return () => listener.remove();
  }, []);
}
