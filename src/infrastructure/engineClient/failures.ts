import { EngineError } from '@/src/engine/protocol/errors';
import { toFileError } from '@/src/infrastructure/files/failures';

/** Rethrows a failure to write as the engine's callers expect it. */
export function asEngineError(error: unknown): never {
  if (error instanceof EngineError) throw error;
  const { code, message } = toFileError(error);
  throw new EngineError(code === 'disk-full' ? 'disk-full' : 'storage-failed', message);
}
