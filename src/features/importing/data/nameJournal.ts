import { z } from 'zod';

import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { logged } from '@/src/shared/log';

/**
 * Book files are named by id, so a kill between placing a file and saving its record would lose its name.
 * The names of the files in that state, with their folders, are written here first.
 */
const JOURNAL_PATH = 'arrivals.json';
const journalSchema = z.record(z.string(), z.string());

const unsaved = new Map<StoredPath, string>();
let lastLaunch: Promise<Record<StoredPath, string>> | undefined;

function readLastLaunch(): Promise<Record<StoredPath, string>> {
  return (lastLaunch ??= files
    .readText(JOURNAL_PATH)
    .then((text) => journalSchema.parse(JSON.parse(text ?? '{}')))
    .catch(logged('Reading the name journal', {})));
}

export async function rememberNames(names: readonly (readonly [StoredPath, string])[]) {
  if (names.length === 0) return;
  await readLastLaunch();
  for (const [path, name] of names) unsaved.set(path, name);
  await files.writeText(JOURNAL_PATH, JSON.stringify(Object.fromEntries(unsaved)));
}

/** Every record so far is on disk, so the next write can leave their names out. */
export function namesSaved() {
  unsaved.clear();
}

export async function recallName(path: StoredPath): Promise<string | undefined> {
  return (await readLastLaunch())[path];
}
