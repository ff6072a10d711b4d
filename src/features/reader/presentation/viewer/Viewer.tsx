import type { ViewerProps } from './contract';

export function Viewer(_props: ViewerProps) {
  return null;
}
