export type EngineErrorCode =
  | 'empty'
  | 'unknown-format'
  | 'corrupt'
  | 'password'
  | 'no-images'
  | 'holds-books'
  | 'epub'
  | 'office-document'
  | '7z'
  | 'tar'
  | 'too-slow'
  | 'unsupported-picture'
  | 'inner-book-too-large'
  | 'multi-volume'
  | 'unsupported-compression'
  | 'pdf-too-large'
  | 'archive-too-large'
  | 'too-many-pages'
  | 'page-too-large'
  | 'page-too-many-pixels'
  | 'bad-page'
  | 'file-gone'
  | 'disk-full'
  | 'engine-stopped'
  | 'storage-failed'
  | 'unexpected'
  | 'cancelled';

export class EngineError extends Error {
  constructor(
    readonly code: EngineErrorCode,
    detail: string = code,
  ) {
    super(detail);
    this.name = 'EngineError';
  }
}

/** The cause to show for anything that an engine call rejects with. */
export function engineErrorCode(error: unknown): EngineErrorCode {
  return error instanceof EngineError ? error.code : 'unexpected';
}

/** An error as it crosses between the engine and the app. */
export interface SentError {
  code: EngineErrorCode;
  detail: string;
  stack?: string;
}

export function toSentError(error: unknown): SentError {
  const code = engineErrorCode(error);
  if (!(error instanceof Error)) return { code, detail: String(error) };
  return { code, detail: error instanceof EngineError ? error.message : String(error), stack: error.stack };
}

export const fromSentError = ({ code, detail, stack }: SentError) =>
  Object.assign(new EngineError(code, detail), { stack });
