import { AppState } from 'react-native';

/** Resolves once no other copy of the app can write to the store. A phone runs only one. */
export async function becomeSoleWriter(_onWaiting: () => void): Promise<void> {}

/** Calls back whenever the app may be about to end without further warning. */
export function onLeaving(listener: () => void) {
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
}
