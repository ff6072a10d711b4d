import { AppState } from 'react-native';

import type { BookRef, EngineCalls } from '@/src/engine/protocol/calls';
import { EngineError } from '@/src/engine/protocol/errors';
import { stopIfAborted, type ParamsOf } from '@/src/engine/protocol/peer';

import type { BookFile, JobOptions } from './contract';
import { cacheFolder } from './createPageCache';
import { asEngineError } from './failures';
import { createJobQueue } from './jobQueue';
import { openLink } from './link';
import { createSupervisor } from './supervisor';

export const supervisor = createSupervisor(openLink, {
  inForeground: () => AppState.currentState !== 'background',
  screenIsWaiting: (): boolean => queue.screenIsWaiting(),
});

export const queue = createJobQueue(supervisor.isUp);

export const bookRef = ({ path, size, hash }: BookFile): BookRef => ({
  path,
  size,
  folder: cacheFolder(hash),
});

/** Runs `work` in its turn, once for all callers who give the same `identity`. */
export function schedule<Result>(
  identity: unknown[],
  job: JobOptions,
  work: (signal: AbortSignal) => Promise<Result>,
) {
  return queue.run(JSON.stringify(identity), job, work).catch(asEngineError);
}

/** A look in the cache skips the queue, and is cancelled like a job all the same. */
export async function fromCache<Result>(lookUp: Promise<Result>, { signal }: JobOptions): Promise<Result> {
  const result = await lookUp;
  stopIfAborted(signal);
  return result;
}

/** Joins a job that is under way before any wait, so that a caller who is about to cancel cannot end it. */
export async function cachedOrScheduled<Result>(
  identity: unknown[],
  job: JobOptions,
  lookUp: () => Promise<Result | null>,
  make: (signal: AbortSignal) => Promise<Result | null>,
): Promise<Result> {
  const cached = queue.has(JSON.stringify(identity)) ? null : await fromCache(lookUp(), job);
  return (
    cached ??
    schedule(identity, job, async (signal) => {
      // Twice, because the system may purge the cache between the making of a file and its use.
      const result = (await lookUp()) ?? (await make(signal)) ?? (await make(signal));
      if (result === null) throw new EngineError('disk-full', 'The page cache keeps nothing');
      return result;
    })
  );
}

/** A job that is one call to the engine. */
export function ask<Method extends keyof EngineCalls>(
  method: Method,
  params: ParamsOf<EngineCalls[Method]>,
  job: JobOptions,
) {
  return schedule([method, params], job, (signal) => supervisor.call(method, params, signal));
}
