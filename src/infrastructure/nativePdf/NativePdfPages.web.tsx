import type { NativePdfPagesProps } from './contract';

/** In a browser the engine's picture is the only one. */
export const drawsRestingPages: boolean = false;

export function NativePdfPages(_props: NativePdfPagesProps) {
  return null;
}
