import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { WheelTick } from './contract';

/** A tablet's trackpad and wheel arrive as a pan gesture instead. */
export const wheelIsPan: boolean = true;

export function useWheel(_view: RefObject<View | null>, _onTick: (tick: WheelTick) => void): void {}
