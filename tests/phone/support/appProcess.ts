import { EventEmitter } from 'node:events';

/** One native call that reads or writes. Its target is a file's path, or keys joined by commas. */
export interface Access {
  store: 'files' | 'values';
  kind: 'read' | 'write';
  call: string;
  target: string;
}

/** May throw to fail the call, kill the app, or return a promise that holds an asynchronous call back. */
export type AccessHook = (access: Access) => unknown;

const never = () => new Promise<never>(() => {});

/** One run of the app. Each stand-in belongs to one, so a killed app never reaches the disk again. */
export class AppProcess {
  alive = true;
  /** What the system tells the app: `appState`, `memoryWarning`, `url`, `network`, `key` and `killed`. */
  readonly events = new EventEmitter().setMaxListeners(0);
  /** Files and folders outside the app's own that it may read until it ends. */
  readonly grants = new Set<string>();
  /** What Expo has been told, until it is cleared. */
  latestUrl: string | null = null;
  /** Android draws no frames and runs no timers for an app in the background. */
  paused = false;
  private expoQueue: Promise<unknown> = Promise.resolve();
  hearsKeys = false;
  readonly keptAwakeBy = new Set<string>();

  constructor(private readonly onAccess: AccessHook) {}

  kill() {
    this.alive = false;
    this.events.emit('killed');
    this.events.removeAllListeners();
  }

  subscribe(event: string, listener: (...values: never[]) => void) {
    this.events.on(event, listener);
    return { remove: () => void this.events.off(event, listener) };
  }

  /** A native call on the app's own thread. */
  sync<Result>(access: Access, work: () => Result): Result {
    if (this.alive) this.onAccess(access);
    if (!this.alive) throw new Error(globalThis.testHost.killedMessage);
    return work();
  }

  whenResumed(work: () => void) {
    if (this.paused) this.events.once('appState', () => this.whenResumed(work));
    else work();
  }

  /** A call on the one queue that Expo's modules share, where a slow call holds up all the others. */
  queued<Result>(access: Access | null, work: () => Result): Promise<Result> {
    const result = this.expoQueue.then(() => this.async(access, work));
    this.expoQueue = result.catch(() => {});
    return result;
  }

  /** A native call on another thread. It never settles once the app is killed. */
  async async<Result>(access: Access | null, work: () => Result): Promise<Result> {
    await new Promise((resolve) => setImmediate(resolve));
    try {
      if (this.alive && access) await this.onAccess(access);
      return this.alive ? await work() : undefined;
    } finally {
      if (!this.alive) await never();
    }
  }
}
