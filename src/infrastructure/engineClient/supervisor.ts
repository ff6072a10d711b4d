import type { EngineCalls } from '@/src/engine/protocol/calls';
import { EngineError, engineErrorCode } from '@/src/engine/protocol/errors';
import { stopIfAborted, type Caller, type Peer } from '@/src/engine/protocol/peer';
import { logError, logged } from '@/src/shared/log';
import { createLock } from '@/src/shared/slots';

/** How long a working engine may say nothing. A WASM decoder may need much of it for a very large page. */
export const SILENCE_LIMIT_SECONDS = 30;

export interface LinkEvents {
  onMessage(): void;
  onDeath(): void;
}

/** A started engine: a Worker on the web, a WebView on a phone. */
export interface EngineLink {
  peer: Peer<EngineCalls>;
  terminate(): void;
}

/** Starts the engine when it is first needed, and again when it dies or hangs. */
export function createSupervisor(openLink: (events: LinkEvents) => EngineLink, inForeground: () => boolean) {
  let link: EngineLink | null = null;
  let callsInFlight = 0;
  let silentSeconds = 0;
  let watchdog: ReturnType<typeof setInterval> | undefined;
  const inTurn = createLock();

  function start(): EngineLink {
    silentSeconds = 0;
    const started: EngineLink = openLink({
      onMessage: () => void (silentSeconds = 0),
      onDeath: () => stop(started),
    });
    return started;
  }

  function stop(stopping: EngineLink | null) {
    if (!stopping || stopping !== link) return;
    link = null;
    stopping.terminate();
    stopping.peer.close(new EngineError('engine-stopped'));
  }

  function watch() {
    silentSeconds = 0;
    // Ticks, not the clock: a WebView is paused in the background, and so is this timer.
    watchdog = setInterval(() => {
      if (inForeground() && ++silentSeconds >= SILENCE_LIMIT_SECONDS) stop(link);
    }, 1000);
  }

  const attempt: Caller<EngineCalls> = async (method, params, signal) => {
    stopIfAborted(signal);
    const used = (link ??= start());
    if (callsInFlight++ === 0) watch();
    try {
      return await used.peer.call(method, params, signal);
    } catch (error) {
      logError(`The engine's ${method}`, error);
      if (hasStopped(error)) stop(used);
      throw error;
    } finally {
      if (--callsInFlight === 0) clearInterval(watchdog);
    }
  };

  const call: Caller<EngineCalls> = (method, params, signal) =>
    attempt(method, params, signal).catch((error: unknown) => {
      // A cached file may vanish while it is read, which a second attempt mends too.
      if (!hasStopped(error) && engineErrorCode(error) !== 'storage-failed') throw error;
      // One at a time, so that the job that killed the engine takes no other with it again.
      return inTurn(() => attempt(method, params, signal));
    });

  /** Closes one book, or with null all of them. An engine that is not running has none open. */
  async function close(folder: string | null) {
    if (link) await attempt('close', { folder }).catch(logged('Closing a book'));
  }

  return {
    call,
    close,
    /** Only ending the engine gives its WASM memory back. */
    releaseMemory: () => (callsInFlight === 0 ? stop(link) : void close(null)),
    stop: () => stop(link),
  };
}

const hasStopped = (error: unknown) => engineErrorCode(error) === 'engine-stopped';
