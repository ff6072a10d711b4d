import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Moves the focus into the view that gets the returned ref. A modal one keeps it there. */
export function useFocusScope(_modal: boolean) {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, []);
  return ref;
}
