import { logError } from '@/src/shared/log';
import { createLock } from '@/src/shared/slots';

import { REMOVED } from './format';
import { writeSnapshot } from './snapshots';

const IDLE_MS = 15_000;

/** Takes a snapshot once the store has changed and then been left alone, or when asked. */
export function createSnapshotKeeper(texts: Map<string, string>, isKept: (key: string) => boolean) {
  let stale = false;
  let idle: ReturnType<typeof setTimeout> | undefined;
  const inTurn = createLock();

  async function write() {
    if (!stale) return;
    stale = false;
    try {
      await writeSnapshot([...texts].filter(([key, text]) => isKept(key) && text !== REMOVED));
    } catch (error) {
      logError('Taking a snapshot', error);
      // The store itself is intact, and the older snapshots stand until the next try.
      stale = true;
    }
  }

  function take() {
    clearTimeout(idle);
    return inTurn(write);
  }

  function noteSaved(keys: readonly string[]) {
    stale ||= keys.some(isKept);
    clearTimeout(idle);
    if (stale) idle = setTimeout(take, IDLE_MS);
  }

  return { noteSaved, take };
}
