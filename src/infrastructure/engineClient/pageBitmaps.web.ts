/** Decoded pages on their way to a canvas. */
import type { PageTile } from '@/src/engine/protocol/calls';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { decodeStill } from '@/src/shared/decoding';
import { logged } from '@/src/shared/log';
import { RecentMap } from '@/src/shared/RecentMap';

import { cachedBlob } from './cachedBlobs.web';

type Decoding = ImageBitmap | Promise<ImageBitmap | null>;

const MOST_WAITING = 4;

const waiting = new RecentMap<string, Decoding>();

const keyOf = (path: StoredPath, eighths: number | null) => `${path} ${eighths}`;

function take(key: string): Decoding | undefined {
  const bitmap = waiting.get(key);
  waiting.delete(key);
  return bitmap;
}

const discard = async (key: string) => (await take(key))?.close();

export function keepBitmap(path: StoredPath, eighths: number | null, bitmap: Decoding): void {
  const key = keyOf(path, eighths);
  void discard(key);
  waiting.set(key, bitmap);
  for (const oldest of waiting.keys()) if (waiting.size > MOST_WAITING) void discard(oldest);
}

/** True of a picture that the engine has just drawn, whose JPEG may be still to come. */
export const isDrawn = (path: StoredPath): boolean => waiting.has(keyOf(path, null));

/** A cached picture at some eighths of its size, for the caller to own. Null if it is gone or damaged. */
export function takeBitmap({ path, header }: PageTile, eighths: number): Decoding {
  const load = async () => new Uint8Array(await (await cachedBlob(path)).arrayBuffer());
  return (
    take(keyOf(path, null)) ??
    take(keyOf(path, eighths)) ??
    decodeStill(load, header, eighths).catch(logged('Decoding a page', null))
  );
}
