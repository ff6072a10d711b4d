import { Directory, Paths, type File } from 'expo-file-system';

import { delay } from '@/src/shared/delay';
import { formatOfName } from '@/src/shared/fileName';

import { MANAGED_FOLDER } from '../files/location';
import type { Deliver } from './contract';

const SETTLE_MS = 2000;

function filesIn(entries: (File | Directory)[]): File[] {
  return entries
    .filter(({ name }) => !name.startsWith('.'))
    .flatMap((entry) =>
      entry instanceof Directory ? filesIn(entry.list()) : formatOfName(entry.name) ? [entry] : [],
    );
}

/**
 * Imports what a desktop computer copied into Documents, once each file has stopped growing, and any file
 * in its Inbox whose announcement was missed.
 */
export async function takeDesktopFiles(
  deliver: Deliver,
  isBeingOpened: (name: string) => boolean,
): Promise<void> {
  const offered = new Set<string>();
  let earlierSizes = new Map<string, number>();
  for (;;) {
    const waiting = filesIn(Paths.document.list().filter(({ name }) => name !== MANAGED_FOLDER))
      .filter(({ uri, name }) => !offered.has(uri) && !isBeingOpened(name))
      .map((file) => ({ file, size: file.size }))
      .filter(({ size }) => size > 0);
    if (waiting.length === 0) return;

    const settled = waiting.filter(({ file, size }) => earlierSizes.get(file.uri) === size);
    earlierSizes = new Map(waiting.map(({ file, size }) => [file.uri, size]));
    if (settled.length > 0) {
      const kept = await deliver(
        settled.map(({ file, size }) => ({ name: file.name, size, source: file.uri, disposable: false })),
        'copied',
      );
      settled.forEach(({ file, size }, index) => {
        // One that grew meanwhile had only paused, and gets another turn.
        if (file.exists && file.size !== size) return;
        offered.add(file.uri);
        if (kept[index] && file.exists) file.delete();
      });
    }
    await delay(SETTLE_MS);
  }
}
