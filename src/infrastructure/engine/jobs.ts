import { AppState } from 'react-native';

import type { BookRef, EngineCalls } from '@/src/engine/protocol/calls';
import { stopIfAborted, type ParamsOf } from '@/src/engine/protocol/peer';

import type { BookFile, JobOptions } from './contract';
import { cacheFolder } from './createPageCache';
import { asEngineError } from './failures';
import { createJobQueue } from './jobQueue';
import { openLink } from './link';
import { createSupervisor } from './supervisor';

export const supervisor = createSupervisor(openLink, () => AppState.currentState !== 'background');

export const queue = createJobQueue();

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

/** A job that is one call to the engine. */
export function ask<Method extends keyof EngineCalls>(
  method: Method,
  params: ParamsOf<EngineCalls[Method]>,
  job: JobOptions,
) {
  return schedule([method, params], job, (signal) => supervisor.call(method, params, signal));
}
