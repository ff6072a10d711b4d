import type { NativePdfPagesProps } from './contract';

/** In a browser the engine's picture is the only one. */
export const hasNativePdf: boolean = false;

export function NativePdfPages(_props: NativePdfPagesProps) {
  return null;
}
