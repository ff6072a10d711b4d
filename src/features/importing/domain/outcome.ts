import type { EngineErrorCode } from '@/src/engine/protocol/errors';

const IMPORT_RESULTS = ['imported', 'duplicate', 'failed', 'unchecked', 'cancelled'] as const;
type ImportResult = (typeof IMPORT_RESULTS)[number];

export type FailureCause = EngineErrorCode | 'unreadable' | 'incomplete' | 'not-saved';

export interface ImportOutcome {
  name: string;
  result: ImportResult;
  /** The book that holds the file. A book that will not open has failed and still has one. */
  bookId: string | null;
  cause: FailureCause | null;
}

/** The results that occurred, in the order that they are reported. */
export function countResults(outcomes: readonly ImportOutcome[]): { result: ImportResult; count: number }[] {
  return IMPORT_RESULTS.map((result) => ({
    result,
    count: outcomes.filter((outcome) => outcome.result === result).length,
  })).filter(({ count }) => count > 0);
}
