import {
  Fragment,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { createCell } from '@/src/shared/cell';

const layers = createCell<ReadonlyMap<string, ReactNode>>(new Map());

/**
 * Draws its children above the screens and the tab bar, where only the root's contexts reach them.
 * A native Modal would take the hardware keys, hide toasts and not stack on iOS.
 */
export function Portal({ children }: PropsWithChildren) {
  const id = useId();
  useLayoutEffect(() => layers.set(new Map(layers.get()).set(id, children)), [id, children]);
  useLayoutEffect(() => () => layers.set(new Map([...layers.get()].filter(([key]) => key !== id))), [id]);
  return null;
}

export function PortalHost() {
  const current = useSyncExternalStore(layers.subscribe, layers.get);
  return [...current].map(([id, layer]) => <Fragment key={id}>{layer}</Fragment>);
}
