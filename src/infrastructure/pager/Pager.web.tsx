import type { PagerProps } from './contract';

/** A browser has no pager, so the caller follows the drag itself. */
export const hasPager: boolean = false;

export function Pager(_props: PagerProps) {
  return null;
}
