import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import type { WheelTick } from './contract';

export const wheelIsPan: boolean = false;

export function useWheel(view: RefObject<View | null>, onTick: (tick: WheelTick) => void): void {
  const report = useEffectEvent(onTick);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listen = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      report({
        byX: event.deltaX,
        byY: event.deltaY,
        x: event.clientX - left,
        y: event.clientY - top,
        zoom: event.ctrlKey || event.metaKey,
        time: event.timeStamp,
      });
    };
    // React's own wheel listener is passive, and could not stop the browser from zooming the whole app.
    element.addEventListener('wheel', listen, { passive: false });
    return () => element.removeEventListener('wheel', listen);
  }, [view]);
}
