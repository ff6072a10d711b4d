import { EngineError, engineErrorCode } from '@/src/engine/protocol/errors';
import { stopIfAborted } from '@/src/engine/protocol/peer';

import type { JobOptions, JobPriority } from './contract';

/** A job that has proved heavy goes last, unless the screen waits for it. */
type Rank = JobPriority | 'heavy';

const RANKS: Rank[] = ['screen', 'neighbour', 'visible', 'background', 'heavy'];
const TICK_MS = 50;
/** After this much work a job is stopped for a more urgent one; counts as heavy; and fails, if it is dispensable. */
const WORK_MS = { stoppable: 150, heavy: 1000, tooSlow: 8000 };
/** Two, so that one job can decode or cross the bridge while the other has the engine's thread. */
const JOBS_AT_ONCE = 2;
const QUIET_AFTER_TURN_MS = 300;
/** Someone who turned a page this recently is likely to turn another. */
const SKIMMING_MS = 800;

interface Waiter {
  priority: JobPriority;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Job {
  key: string;
  work(signal: AbortSignal): Promise<unknown>;
  waiters: Set<Waiter>;
  rank: Rank;
  dispensable: boolean;
  /** Over all its runs. */
  workedMs: number;
  /** Set while it runs. */
  controller: AbortController | null;
}

/**
 * Orders the engine's work. A job starts only when nothing more urgent runs or waits, and stops a less urgent
 * one that takes long. Calls with one key share one job, at the priority of the most urgent caller.
 */
export function createJobQueue(engineIsUp: () => boolean) {
  const jobs = new Map<string, Job>();
  const running = new Set<Job>();
  const waiting: Record<Rank, Set<Job>> = {
    screen: new Set(),
    neighbour: new Set(),
    visible: new Set(),
    background: new Set(),
    heavy: new Set(),
  };
  let turnedAt = -Infinity;
  let quietTimer: ReturnType<typeof setTimeout> | null = null;

  let ticking: ReturnType<typeof setTimeout> | null = null;

  const isTooSlow = ({ dispensable, workedMs }: Job) => dispensable && workedMs >= WORK_MS.tooSlow;

  function startNext() {
    for (const rank of RANKS) {
      if (rank === 'background' && quietTimer) return;
      let count = [...running].filter((job) => job.rank === rank).length;
      for (const job of waiting[rank]) {
        if (count >= JOBS_AT_ONCE) break;
        count++;
        void start(job);
      }
      if (count > 0) return stopBelow(rank);
    }
  }

  function stopBelow(rank: Rank) {
    for (const job of running) {
      const givesWay = job.rank === 'heavy' || (rank === 'screen' && job.workedMs >= WORK_MS.stoppable);
      if (job.rank !== rank && givesWay) job.controller?.abort();
    }
  }

  // Ticks, not the clock: neither a starting engine nor time in the background is a job's own work.
  function tick() {
    ticking = running.size > 0 ? setTimeout(tick, TICK_MS) : null;
    // The jobs behind the oldest may only be waiting for it.
    const [oldest] = running;
    if (!oldest || !engineIsUp()) return;
    oldest.workedMs += TICK_MS;
    if (isTooSlow(oldest)) oldest.controller?.abort();
    reschedule(oldest);
  }

  async function start(job: Job) {
    waiting[job.rank].delete(job);
    running.add(job);
    ticking ??= setTimeout(tick, TICK_MS);
    const { signal } = (job.controller = new AbortController());
    const outcome = await job.work(signal).then(
      (value) => ({ value }),
      (error: unknown) => ({ error }),
    );
    running.delete(job);
    job.controller = null;
    const stoppedEarly = signal.aborted && 'error' in outcome && isCancellation(outcome.error);
    // A caller who joined a job that was already stopping gets a fresh run.
    if (!stoppedEarly || isTooSlow(job)) {
      for (const { resolve, reject } of job.waiters)
        if ('value' in outcome) resolve(outcome.value);
        else reject(stoppedEarly ? new EngineError('too-slow') : outcome.error);
      job.waiters.clear();
    }
    reschedule(job);
  }

  function reschedule(job: Job) {
    const priorities = [...job.waiters].map((waiter) => waiter.priority);
    const priority = RANKS.find((candidate) => priorities.some((each) => each === candidate));
    // An abandoned job keeps its place until it stops, so that a fast scroll cannot flood the engine.
    const isHeavy = priority !== 'screen' && job.workedMs >= (priority ? WORK_MS.heavy : WORK_MS.stoppable);
    const rank = isHeavy ? 'heavy' : (priority ?? job.rank);
    if (rank !== job.rank || !priority) waiting[job.rank].delete(job);
    job.rank = rank;
    if (job.controller) {
      if (!priority) job.controller.abort();
    } else if (priority) waiting[rank].add(job);
    else jobs.delete(job.key);
    startNext();
  }

  return {
    async run<Result>(
      key: string,
      { priority, signal, dispensable = false }: JobOptions,
      work: (signal: AbortSignal) => Promise<Result>,
    ): Promise<Result> {
      stopIfAborted(signal);
      const job = jobs.get(key) ?? {
        key,
        work,
        waiters: new Set(),
        rank: priority,
        dispensable,
        workedMs: 0,
        controller: null,
      };
      jobs.set(key, job);
      let leave = () => {};
      return new Promise<Result>((resolve, reject) => {
        const waiter: Waiter = { priority, resolve, reject };
        leave = () => {
          if (!job.waiters.delete(waiter)) return;
          reject(new EngineError('cancelled'));
          reschedule(job);
        };
        signal?.addEventListener('abort', leave);
        job.waiters.add(waiter);
        reschedule(job);
      }).finally(() => signal?.removeEventListener('abort', leave));
    },

    has: (key: string) => jobs.has(key),

    screenIsWaiting: () =>
      waiting.screen.size > 0 ||
      [...running].some(({ rank, waiters }) => rank === 'screen' && waiters.size > 0),

    turnedLately: () => performance.now() - turnedAt < SKIMMING_MS,

    /** Holds background work back until pages have stopped turning. */
    noteTurn() {
      turnedAt = performance.now();
      if (quietTimer) clearTimeout(quietTimer);
      quietTimer = setTimeout(() => {
        quietTimer = null;
        startNext();
      }, QUIET_AFTER_TURN_MS);
    },
  };
}

const isCancellation = (error: unknown) => engineErrorCode(error) === 'cancelled';
