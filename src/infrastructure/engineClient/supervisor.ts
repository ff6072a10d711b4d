import type { EngineCalls } from '@/src/engine/protocol/calls';
import { EngineError, engineErrorCode } from '@/src/engine/protocol/errors';
import { stopIfAborted, type Caller, type Peer } from '@/src/engine/protocol/peer';
import { logError, logged } from '@/src/shared/log';
import { createLock } from '@/src/shared/slots';

/** How long a working engine may say nothing. A WASM decoder may need much of it for a very large page. */
export const SILENCE_LIMIT_SECONDS = 30;

const TICK_MS = 50;
/** How long unwanted work may keep the screen waiting. Where a start takes longer, so may that. */
const LEAST_PATIENCE_MS = 400;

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
export function createSupervisor(
  openLink: (events: LinkEvents) => EngineLink,
  app: { inForeground(): boolean; screenIsWaiting(): boolean },
) {
  let link: EngineLink | null = null;
  const inFlight = new Set<{ signal?: AbortSignal }>();
  /** Engines that were ended only to be rid of unwanted work. */
  const interrupted = new WeakSet<EngineLink>();
  let silentMs = 0;
  /** Null until this engine has first spoken. */
  let startMs: number | null = null;
  let watchdog: ReturnType<typeof setInterval> | undefined;
  const inTurn = createLock();

  function start(): EngineLink {
    silentMs = 0;
    startMs = null;
    const started: EngineLink = openLink({
      onMessage() {
        startMs ??= silentMs;
        silentMs = 0;
      },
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

  // Ticks, not the clock: a WebView is paused in the background, and so is this timer.
  function watch() {
    if (!link || !app.inForeground()) return;
    silentMs += TICK_MS;
    const isStuck =
      silentMs >= Math.max(LEAST_PATIENCE_MS, startMs ?? Infinity) &&
      [...inFlight].some(({ signal }) => signal?.aborted);
    if (isStuck && app.screenIsWaiting()) interrupted.add(link);
    if (interrupted.has(link) || silentMs >= SILENCE_LIMIT_SECONDS * 1000) stop(link);
  }

  const attempt: Caller<EngineCalls> = async (method, params, signal) => {
    stopIfAborted(signal);
    const used = (link ??= start());
    const flight = { signal };
    if (inFlight.add(flight).size === 1) {
      silentMs = 0;
      watchdog = setInterval(watch, TICK_MS);
    }
    try {
      return await used.peer.call(method, params, signal);
    } catch (error) {
      if (interrupted.has(used)) return attempt(method, params, signal);
      logError(`The engine's ${method}`, error);
      // A page that was too large leaves a full heap behind.
      if (hasStopped(error) || (engineErrorCode(error) === 'page-too-large' && inFlight.size === 1))
        stop(used);
      throw error;
    } finally {
      inFlight.delete(flight);
      if (inFlight.size === 0) clearInterval(watchdog);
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
    releaseMemory: () => (inFlight.size === 0 ? stop(link) : void close(null)),
    stop: () => stop(link),
    isUp: () => link !== null && startMs !== null && app.inForeground(),
  };
}

const hasStopped = (error: unknown) => engineErrorCode(error) === 'engine-stopped';
