import { logError } from '@/src/shared/log';

export const FORMAT = 2;

/** Holds the format and every key in use, so that a value or a whole store that vanishes is noticed. */
export const INDEX_KEY = 'index';

/** Stands for a field that its slice no longer has. Keys are never deleted. */
export const REMOVED = 'removed';

export type Fields = Record<string, unknown>;
export type Slices = Record<string, Fields>;

/**
 * One step towards a format. It leaves alone whatever is converted already, so that it can be repeated after
 * a kill, and gives back the very same value for each field that it does not change.
 */
export interface Migration {
  to: number;
  convert(slices: Slices): Slices;
}

export interface KeyValues {
  readAll(): Promise<Map<string, string>>;
  write(pairs: [key: string, text: string][]): Promise<void>;
}

export const keyOf = (slice: string, field: string) => `${slice}/${field}`;

export function splitKey(key: string): { slice: string; field: string } {
  const slash = key.indexOf('/');
  return { slice: key.slice(0, Math.max(slash, 0)), field: key.slice(slash + 1) };
}

/** Undefined for anything that is not JSON. */
export function parseJson(text: string | null | undefined): unknown {
  if (typeof text !== 'string' || text === REMOVED) return undefined;
  try {
    return JSON.parse(text);
  } catch (error) {
    logError('Reading a stored value', error);
    return undefined;
  }
}

export class NewerFormatError extends Error {
  constructor(format: number) {
    super(`The library is stored in format ${format}, and this version reads up to format ${FORMAT}`);
    this.name = 'NewerFormatError';
  }
}

export function refuseNewerFormat(format: number) {
  if (format > FORMAT) throw new NewerFormatError(format);
}
