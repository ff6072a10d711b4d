import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { logErrorsTo } from '@/src/shared/log';
import { createLock } from '@/src/shared/slots';

import { describeError } from './describeError';
import { onUncaughtError } from './uncaught';

const LOG_PATH = 'errors.txt';
const MAX_ENTRIES = 200;
const SAVE_DELAY_MS = 1000;
const SEPARATOR = '\n\n';

const inTurn = createLock();
let unsaved: string[] = [];
let latest = '';
let timer: ReturnType<typeof setTimeout> | undefined;

/** Resolves to the log's file, or to null while nothing has gone wrong. */
export const saveErrorLog = (): Promise<StoredPath | null> =>
  inTurn(async () => {
    clearTimeout(timer);
    timer = undefined;
    const saved = (await files.readText(LOG_PATH))?.split(SEPARATOR) ?? [];
    const added = unsaved;
    if (added.length > 0)
      await files.writeText(LOG_PATH, [...saved, ...added].slice(-MAX_ENTRIES).join(SEPARATOR));
    unsaved = unsaved.filter((entry) => !added.includes(entry));
    return saved.length + added.length > 0 ? LOG_PATH : null;
  });

function note(during: string, error: unknown) {
  const entry = `${during}\n${describeError(error)}`;
  // A write that is retried every few seconds would push everything else out.
  if (entry !== latest) unsaved = [...unsaved, `${new Date().toISOString()} ${entry}`].slice(-MAX_ENTRIES);
  latest = entry;
}

const saveQuietly = () => saveErrorLog().catch((error: unknown) => note('Saving this log', error));

/** Keeps the latest errors in a file on the device. Call it once. */
export function startErrorLog(): void {
  logErrorsTo((during, error) => {
    note(during, error);
    timer ??= setTimeout(saveQuietly, SAVE_DELAY_MS);
  });
  onUncaughtError((error) => {
    note('Uncaught', error);
    return saveQuietly();
  });
}
