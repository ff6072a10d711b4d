import { AppState } from 'react-native';

const BURST_MS = 6;

/** Leaves the thread to the user for a while. With nobody looking it does not wait: Android stops timers then. */
export async function giveWay(milliseconds = 0): Promise<void> {
  if (AppState.currentState !== 'active') return;
  await new Promise<void>((resolve) => {
    const end = () => {
      clearTimeout(timer);
      leaving.remove();
      resolve();
    };
    const timer = setTimeout(end, milliseconds);
    const leaving = AppState.addEventListener('change', end);
  });
}

/** For long loops on the app's thread: await the result at each step, and it gives way every few milliseconds. */
export function createPacer(onPause?: () => void) {
  let burstStart = performance.now();
  return async () => {
    if (performance.now() - burstStart < BURST_MS) return;
    onPause?.();
    await giveWay();
    burstStart = performance.now();
  };
}
