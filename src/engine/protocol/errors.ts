export type EngineErrorCode =
  | 'empty'
  | 'unknown-format'
  | 'corrupt'
  | 'password'
  | 'no-images'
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
  return error instanceof EngineError ? error.code : 'engine-stopped';
}
