/** Sheets and the toast tell each other where they are, so that neither covers the other. */

import { useLayoutEffect, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import { createCell } from '@/src/shared/cell';

export const PANEL_WIDTH = 380;
const NARROWEST_TOAST = 360;

export type SheetEdge = 'left' | 'right' | 'bottom';

const sheetEdges = createCell<readonly SheetEdge[]>([]);

/** How far down the window a toast at its top reaches. */
export const toastReach = createCell(0);

/** For a sheet: gives the room to leave above it. */
export function useRoomForToast(edge: SheetEdge): number {
  useLayoutEffect(() => {
    sheetEdges.set([...sheetEdges.get(), edge]);
    return () => sheetEdges.set(sheetEdges.get().toSpliced(sheetEdges.get().indexOf(edge), 1));
  }, [edge]);
  return useSyncExternalStore(toastReach.subscribe, toastReach.get);
}

export function useToastPlace(): 'foot' | 'besidePanel' | 'top' {
  const { width } = useWindowDimensions();
  const edges = useSyncExternalStore(sheetEdges.subscribe, sheetEdges.get);
  if (edges.length === 0) return 'foot';
  const fitsBeside = edges.every((edge) => edge === 'right') && width - PANEL_WIDTH >= NARROWEST_TOAST;
  return fitsBeside ? 'besidePanel' : 'top';
}
