/** A backup is a title line, and then parts: each a line with its length and SHA-256, and its bytes. */

import { makingRoom } from '@/src/infrastructure/engineClient/pageCache';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { createPacer } from '@/src/infrastructure/files/pacer';
import { sha256 } from '@/src/infrastructure/files/sha256';
import { FORMAT } from '@/src/infrastructure/store/format';
import { inSteps } from '@/src/shared/inSteps';

const TITLE = 'PDF Comic Ebook Reader backup, format ';
const MAX_LINE_BYTES = 96;
export const PARTS_AT_ONCE = 16;
/** Hermes cannot hold a longer text. */
const MAX_PART_BYTES = 250 * 1024 ** 2;

export class BackupError extends Error {
  constructor(readonly problem: 'foreign' | 'damaged' | 'newer') {
    super(`The backup is ${problem}`);
    this.name = 'BackupError';
  }
}

export interface Part {
  offset: number;
  length: number;
}

type Bytes = Uint8Array<ArrayBuffer>;

const encode = (text: string) => new TextEncoder().encode(text);

export function writeParts(
  path: StoredPath,
  parts: readonly (() => Promise<Bytes>)[],
  onProgress: (fraction: number) => void,
) {
  return files.writeBytes(path, async (append) => {
    await append(encode(`${TITLE}${FORMAT}\n`));
    let done = 0;
    const pace = createPacer(() => onProgress(done / parts.length));
    for (const step of inSteps(parts, PARTS_AT_ONCE)) {
      const loaded = await Promise.all(
        step.map(async (load) => {
          const bytes = await load();
          return [encode(`${bytes.length} ${await sha256(bytes)}\n`), bytes];
        }),
      );
      for (const bytes of loaded.flat()) await append(bytes);
      done += step.length;
      await pace();
    }
  });
}

async function readLine(path: StoredPath, offset: number): Promise<string> {
  return String.fromCharCode(...(await files.readBytes(path, offset, MAX_LINE_BYTES))).split('\n')[0] ?? '';
}

/** Checks every part, and tells where each lies. */
export async function readParts(path: StoredPath, size: number, onProgress: (fraction: number) => void) {
  const title = await readLine(path, 0);
  if (!title.startsWith(TITLE)) throw new BackupError('foreign');
  const format = Number(title.slice(TITLE.length));
  if (!(format <= FORMAT)) throw new BackupError(format ? 'newer' : 'damaged');

  const parts: Part[] = [];
  let offset = title.length + 1;
  const pace = createPacer(() => onProgress(offset / size));
  while (offset < size) {
    const line = await readLine(path, offset);
    const length = parseInt(line, 10);
    offset += line.length + 1;
    if (!(length >= 0 && length <= MAX_PART_BYTES && offset + length <= size))
      throw new BackupError('damaged');
    if (line !== `${length} ${await sha256(await files.readBytes(path, offset, length))}`)
      throw new BackupError('damaged');
    parts.push({ offset, length });
    offset += length;
    await pace();
  }
  return { format, parts };
}

export const copyPart = (from: StoredPath, { offset, length }: Part, to: StoredPath) =>
  makingRoom(() =>
    files.writeBytes(to, async (append) => append(await files.readBytes(from, offset, length))),
  );
