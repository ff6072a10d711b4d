import { useEffect, useEffectEvent } from 'react';

import { pushKeyLayer, type KeyHandler } from './keyStack';

/** Hears the hardware keyboard while active, before every layer that became active earlier. */
export function useKeys(handler: KeyHandler, active = true): void {
  const onKey = useEffectEvent(handler);
  useEffect(() => (active ? pushKeyLayer((press) => onKey(press)) : undefined), [active]);
}

/** Esc and Android's Back close the topmost thing. A modal one also keeps other keys from what it covers. */
export function useDismiss(onDismiss: () => void, { active = true, modal = false } = {}): void {
  useKeys(({ key }) => {
    if (key !== 'Escape') return modal ? 'blocked' : 'passed';
    onDismiss();
    return 'used';
  }, active);
}
