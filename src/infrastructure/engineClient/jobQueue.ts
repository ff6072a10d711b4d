import { EngineError, engineErrorCode } from '@/src/engine/protocol/errors';
import { stopIfAborted } from '@/src/engine/protocol/peer';

import type { JobOptions, JobPriority } from './contract';

const PRIORITIES: JobPriority[] = ['screen', 'neighbour', 'visible', 'background'];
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
  priority: JobPriority;
  /** Set while it runs. */
  controller: AbortController | null;
}

/**
 * Orders the engine's work. A job starts only when nothing more urgent runs or waits, and never waits for
 * a less urgent one. Calls with one key share one job, at the priority of the most urgent caller.
 */
export function createJobQueue() {
  const jobs = new Map<string, Job>();
  const running = new Set<Job>();
  const waiting: Record<JobPriority, Set<Job>> = {
    screen: new Set(),
    neighbour: new Set(),
    visible: new Set(),
    background: new Set(),
  };
  let turnedAt = -Infinity;
  let quietTimer: ReturnType<typeof setTimeout> | null = null;

  function startNext() {
    for (const priority of PRIORITIES) {
      if (priority === 'background' && quietTimer) return;
      let count = [...running].filter((job) => job.priority === priority).length;
      for (const job of waiting[priority]) {
        if (count >= JOBS_AT_ONCE) break;
        count++;
        void start(job);
      }
      if (count > 0) return;
    }
  }

  async function start(job: Job) {
    waiting[job.priority].delete(job);
    running.add(job);
    const { signal } = (job.controller = new AbortController());
    const outcome = await job.work(signal).then(
      (value) => ({ value }),
      (error: unknown) => ({ error }),
    );
    running.delete(job);
    job.controller = null;
    const stoppedEarly = signal.aborted && 'error' in outcome && isCancellation(outcome.error);
    // A caller who joined a job that was already stopping gets a fresh run.
    if (!stoppedEarly) {
      for (const { resolve, reject } of job.waiters)
        if ('value' in outcome) resolve(outcome.value);
        else reject(outcome.error);
      job.waiters.clear();
    }
    reschedule(job);
  }

  function reschedule(job: Job) {
    const priorities = [...job.waiters].map((waiter) => waiter.priority);
    const priority = PRIORITIES.find((candidate) => priorities.includes(candidate));
    if (priority !== job.priority) waiting[job.priority].delete(job);
    // An abandoned job keeps its place until it stops, so that a fast scroll cannot flood the engine.
    job.priority = priority ?? job.priority;
    if (job.controller) {
      if (!priority) job.controller.abort();
    } else if (priority) waiting[priority].add(job);
    else jobs.delete(job.key);
    startNext();
  }

  return {
    async run<Result>(
      key: string,
      { priority, signal }: JobOptions,
      work: (signal: AbortSignal) => Promise<Result>,
    ): Promise<Result> {
      stopIfAborted(signal);
      const job = jobs.get(key) ?? { key, work, waiters: new Set(), priority, controller: null };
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
