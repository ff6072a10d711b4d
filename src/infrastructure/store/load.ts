import { z } from 'zod';

import { files } from '@/src/infrastructure/files/files';
import { FOLDERS } from '@/src/infrastructure/files/paths';

import {
  FORMAT,
  INDEX_KEY,
  keyOf,
  parseJson,
  refuseNewerFormat,
  REMOVED,
  splitKey,
  type Slices,
} from './format';
import { newId } from './id';
import { keyValues } from './keyValues';
import { allFitShape, fitsInitial, isFields, soundRows } from './shapes';
import { readSnapshot } from './snapshots';
import { upgrade, type StoredSchema } from './upgrade';

interface KnownSlices extends StoredSchema {
  /** The initial state of every stored slice. */
  initial: Slices;
}

/** 'restored': what was unreadable came back from a snapshot. 'damaged': some of it could not. */
export type Repair = 'restored' | 'damaged';

export interface LoadedLibrary {
  state: Slices;
  /** The stored text of each value that was sound. */
  texts: Map<string, string>;
  /** Values that must replace what is stored; undefined where nothing could be recovered. */
  repairs: Map<string, unknown>;
  /** Empty when the index has to be written again. */
  indexedKeys: Set<string>;
  repair: Repair | null;
}

const indexSchema = z.object({ format: z.number(), keys: z.array(z.string()).catch([]) });

function isSound(key: string, value: unknown, { initial, rowShapes }: KnownSlices): boolean {
  const { slice, field } = splitKey(key);
  const shape = rowShapes[slice];
  if (!shape) return fitsInitial(value, initial[slice]?.[field]);
  return isFields(value) && allFitShape(Object.values(value), shape);
}

/** The best value to be had from what is left of the stored one and from the snapshot's. */
function salvage(key: string, remains: unknown, backup: unknown, known: KnownSlices): unknown {
  const shape = known.rowShapes[splitKey(key).slice];
  if (!shape) return isSound(key, backup, known) ? backup : undefined;
  if (!isFields(remains)) return soundRows(backup, shape);
  // The shard still says which rows exist, so a row deleted since the snapshot stays deleted.
  const rows = Object.entries({ ...soundRows(backup, shape), ...soundRows(remains, shape) });
  return Object.fromEntries(rows.filter(([id]) => id in remains));
}

async function setAside(stored: Map<string, string>, keys: string[]) {
  const found = keys.filter((key) => stored.has(key)).map((key) => [key, stored.get(key)]);
  if (found.length > 0)
    await files.writeText(
      `${FOLDERS.damaged}/values-${newId()}.json`,
      JSON.stringify(Object.fromEntries(found)),
    );
}

/** Reads the library without writing to the store. Rejects if any read fails: that is not an empty library. */
export async function loadLibrary(known: KnownSlices): Promise<LoadedLibrary> {
  const stored = await keyValues.readAll();
  const index = indexSchema.safeParse(parseJson(stored.get(INDEX_KEY))).data;
  if (index) refuseNewerFormat(index.format);

  const state: Slices = {};
  const texts = new Map<string, string>();
  const isOurs = (key: string) => splitKey(key).slice in known.initial;
  const put = (key: string, value: unknown) => {
    const { slice, field } = splitKey(key);
    if (value !== undefined) (state[slice] ??= {})[field] = value;
  };

  for (const [key, text] of stored) {
    if (!isOurs(key)) continue;
    const value = parseJson(text);
    if (text !== REMOVED && !isSound(key, value, known)) continue;
    texts.set(key, text);
    put(key, value);
  }

  const isLacking = (key: string) => isOurs(key) && !texts.has(key);
  const damaged = [...stored.keys(), ...(index?.keys ?? [])].filter(isLacking);
  // Without an index the store is new, or the system has discarded it. Only a snapshot can tell which.
  const { format: snapshotFormat = FORMAT, values: snapshot = {} } =
    ((!index || damaged.length > 0) && (await readSnapshot())) || {};
  const lacking = [...new Set([...damaged, ...(index ? [] : Object.keys(snapshot).filter(isLacking))])];
  await setAside(stored, lacking);

  const repairs = new Map(
    lacking.map((key) => [key, salvage(key, parseJson(stored.get(key)), snapshot[key], known)]),
  );
  repairs.forEach((value, key) => put(key, value));
  const repair = lacking.every((key) => key in snapshot) ? 'restored' : 'damaged';
  const format = Math.min(index?.format ?? 1, snapshotFormat);
  const upgraded = upgrade(state, format, known);
  for (const [slice, fields] of Object.entries(upgraded))
    for (const [field, value] of Object.entries(fields))
      if (value !== state[slice]?.[field]) repairs.set(keyOf(slice, field), value);
  return {
    state: upgraded,
    texts,
    repairs,
    indexedKeys: new Set(format === FORMAT ? index?.keys : []),
    repair: lacking.length > 0 ? repair : null,
  };
}
