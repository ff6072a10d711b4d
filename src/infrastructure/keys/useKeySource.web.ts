import { useEffect } from 'react';

import { offerKey } from './keyStack';

const TEXT_FIELDS = 'textarea, input:not([type=range])';

export function useKeySource(): void {
  useEffect(() => {
    // A control that was merely clicked keeps the focus, but only one reached by Tab should keep the keys.
    let tabbed = false;
    const onPointerDown = () => {
      tabbed = false;
    };
    const belongsToFocus = ({ key, target }: KeyboardEvent) => {
      if (key === 'Escape' || !(target instanceof Element)) return false;
      if (target.matches(TEXT_FIELDS)) return true;
      return tabbed && (target.matches('input') ? key.length > 1 : key === ' ' && target.matches('button'));
    };
    const onKeyDown = (event: KeyboardEvent) => {
      if (event.key === 'Tab') tabbed = true;
      if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing || belongsToFocus(event))
        return;
      const key = event.key.length === 1 ? event.key.toLowerCase() : event.key;
      if (!offerKey({ key, shift: event.shiftKey })) return;
      event.preventDefault();
      event.stopPropagation();
    };

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('pointerdown', onPointerDown, options);
    return () => listening.abort();
  }, []);
}
