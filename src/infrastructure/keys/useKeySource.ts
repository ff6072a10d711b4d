import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';
import { BackHandler, TextInput } from 'react-native';

import { keyEvents, offerKey } from './keyStack';

// Long enough for focus to pass from one text field to the next.
const RECLAIM_DELAY_MS = 150;
const NAMED_KEYS = /^(Arrow|Page|Home$|End$|Escape$)/;

/** Feeds the hardware keyboard and Android's Back to the key layers. Mount it once. */
export function useKeySource(): void {
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, character, shiftKey = false, ctrlKey, metaKey, altKey }) => {
      if (ctrlKey || metaKey || altKey || TextInput.State.currentlyFocusedInput()) return;
      // The character follows the user's keyboard layout, which the key's code does not.
      offerKey({ key: NAMED_KEYS.test(key) ? key : (character ?? '').toLowerCase(), shift: shiftKey });
    },
    { listenOnMount: false, preventReload: true, captureModifiers: true },
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let back: { remove(): void } | undefined;
    const reclaim = () => {
      // The newest Back listener is asked first, so this keeps ours ahead of the navigator's.
      back?.remove();
      back = BackHandler.addEventListener('hardwareBackPress', () =>
        offerKey({ key: 'Escape', shift: false, systemBack: true }),
      );

      // The module hears keys only while its own view has focus, and takes that focus when started.
      clearTimeout(timer);
      timer = setTimeout(() => {
        stopListening();
        if (!TextInput.State.currentlyFocusedInput()) startListening();
      }, RECLAIM_DELAY_MS);
    };
    reclaim();
    keyEvents.on('reclaim', reclaim);
    return () => {
      keyEvents.off('reclaim', reclaim);
      clearTimeout(timer);
      back?.remove();
    };
  }, [startListening, stopListening]);
}
