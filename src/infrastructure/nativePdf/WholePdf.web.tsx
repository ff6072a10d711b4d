import type { WholePdfProps } from './contract';

/** In a browser the engine is the only reader. */
export const readsWholePdf: boolean = false;

export function WholePdf(_props: WholePdfProps) {
  return null;
}
