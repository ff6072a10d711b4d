import { delay } from '@/src/shared/delay';

const BURST_MS = 6;

/** For long loops on the app's thread: await the result at each step, and it gives way every few milliseconds. */
export function createPacer(onPause?: () => void) {
  let burstStart = performance.now();
  return async () => {
    if (performance.now() - burstStart < BURST_MS) return;
    onPause?.();
    await delay(0);
    burstStart = performance.now();
  };
}
