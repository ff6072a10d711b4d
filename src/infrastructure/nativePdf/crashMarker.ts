/**
 * react-native-pdf can take the whole process down as a view comes or goes. A file marks those moments: if it
 * is found at launch the app died in one, and the file stays so that this device never tries again.
 */
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { logError } from '@/src/shared/log';

import { nativeUri } from '../files/location';

const DANGER_MS = 1500;

const marker = () => new File(nativeUri('native-pdf-crashed'));

let trusted: boolean | undefined;
let endDanger: (() => void) | undefined;

export function trustsNativePdf(): boolean {
  return (trusted ??= !marker().exists);
}

/** Synchronous, so that the file is there before the native view changes. */
export function markDanger(): void {
  endDanger?.();
  try {
    marker().create({ overwrite: true });
  } catch (error) {
    logError('Marking a PDF view', error);
    // With a full disk a crash could not be remembered, so none is risked from here on.
    trusted = false;
    return;
  }
  const clear = () => {
    endDanger?.();
    if (marker().exists) marker().delete();
  };
  const timer = setTimeout(clear, DANGER_MS);
  // Timers stop in the background, where being killed is no crash.
  const leaving = AppState.addEventListener('change', clear);
  endDanger = () => {
    clearTimeout(timer);
    leaving.remove();
  };
}
