import { z } from 'zod';

import { files } from '@/src/infrastructure/files/files';
import { FOLDERS, temporaryPath } from '@/src/infrastructure/files/paths';

import { FORMAT, parseJson, refuseNewerFormat, type Fields } from './format';
import { newId } from './id';

const GENERATIONS = 2;

const snapshotSchema = z.object({ format: z.number(), values: z.record(z.string(), z.unknown()) });

const pathOf = (generation: number) => `${FOLDERS.snapshots}/${generation}.json`;

async function newestFirst(): Promise<number[]> {
  const names = await files.list(FOLDERS.snapshots);
  return names
    .filter((name) => /^\d+\.json$/.test(name))
    .map((name) => parseInt(name, 10))
    .sort((a, b) => b - a);
}

/** Takes values as the JSON that is already stored, so a snapshot of any size stringifies nothing. */
export async function writeSnapshot(texts: readonly [key: string, json: string][]) {
  const values = texts.map(([key, json]) => `${JSON.stringify(key)}:${json}`).join(',\n');
  const older = await newestFirst();
  const draft = temporaryPath();
  try {
    await files.writeText(draft, `{"format":${FORMAT},"values":{\n${values}\n}}\n`);
    await files.move(draft, pathOf((older[0] ?? 0) + 1));
  } catch (error) {
    await files.remove(draft);
    throw error;
  }
  for (const generation of older.slice(GENERATIONS - 1)) await files.remove(pathOf(generation));
}

/** The newest snapshot that is whole, or null. A damaged one is set aside. */
export async function readSnapshot(): Promise<{ format: number; values: Fields } | null> {
  for (const generation of await newestFirst()) {
    const { data } = snapshotSchema.safeParse(parseJson(await files.readText(pathOf(generation))));
    if (data) {
      refuseNewerFormat(data.format);
      return data;
    }
    await files.move(pathOf(generation), `${FOLDERS.damaged}/snapshot-${newId()}.json`);
  }
  return null;
}
