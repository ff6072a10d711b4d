type Sink = (during: string, error: unknown) => void;

let sink: Sink | undefined;

/** The app keeps errors in a file, and the engine sends them to the app. */
export function logErrorsTo(next: Sink): void {
  sink = next;
}

/** `during` is a few fixed words, never text from a user or a book. */
export function logError(during: string, error: unknown): void {
  const cancelled = error instanceof Error && 'code' in error && error.code === 'cancelled';
  if (!cancelled) sink?.(during, error);
}

/** For `catch`, where the work goes on: logs the error and gives the fallback. */
export function logged(during: string): (error: unknown) => undefined;
export function logged<Fallback>(during: string, fallback: Fallback): (error: unknown) => Fallback;
export function logged(during: string, fallback?: unknown) {
  return (error: unknown) => {
    logError(during, error);
    return fallback;
  };
}
