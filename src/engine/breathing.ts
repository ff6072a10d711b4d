import { stopIfAborted } from './protocol/peer';

const BREATH_MS = 40;

let sayAlive = () => {};
let breathedAt = 0;

/** The host's way to tell the app that the engine is at work. */
export function showLifeBy(say: () => void): void {
  sayAlive = say;
}

/** For the host to call on each message: the thread was free just now. */
export function noteBreath(): void {
  breathedAt = performance.now();
}

/** Long work calls this between its steps. Now and then it shows life and lets messages in, a cancellation among them. */
export async function breathe(signal?: AbortSignal): Promise<void> {
  if (isOutOfBreath()) {
    sayAlive();
    // A hidden WebView slows its timers to one a second, but not its messages.
    const { port1, port2 } = new MessageChannel();
    await new Promise((resolve) => {
      port1.onmessage = resolve;
      port2.postMessage(null);
    });
    port1.close();
    noteBreath();
  }
  stopIfAborted(signal);
}

export const isOutOfBreath = () => performance.now() - breathedAt > BREATH_MS;
