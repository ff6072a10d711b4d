import { useEffect, useRef, useState } from 'react';

const TAB_STOPS = ':is(input, textarea, [tabindex="0"]):not(:disabled, [aria-disabled="true"])';

export function useFocusScope(modal: boolean) {
  const ref = useRef<HTMLElement>(null);
  // Read while rendering, as a field with autoFocus has taken the focus by the time effects run.
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const scope = ref.current;
    if (!scope) return;
    scope.tabIndex = -1;
    scope.style.outline = 'none';
    if (!scope.contains(document.activeElement)) scope.focus({ preventScroll: true });
    return () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    };
  }, [opener]);

  useEffect(() => {
    const scope = ref.current;
    if (!scope || !modal) return;
    const wrapTab = (event: KeyboardEvent) => {
      if (event.key !== 'Tab') return;
      const stops = [...scope.querySelectorAll<HTMLElement>(TAB_STOPS)];
      if (event.shiftKey) stops.reverse();
      if (event.target !== stops.at(-1) && !(event.shiftKey && event.target === scope)) return;
      event.preventDefault();
      stops[0]?.focus();
    };
    scope.addEventListener('keydown', wrapTab, true);
    return () => scope.removeEventListener('keydown', wrapTab, true);
  }, [modal]);

  return ref;
}
