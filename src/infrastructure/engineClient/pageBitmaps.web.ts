/** Decoded pages on their way to a canvas. */
import type { Size } from '@/src/engine/protocol/values';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { decodeStill, eighthsFor, type StillImage } from '@/src/shared/decoding';
import { RecentMap } from '@/src/shared/RecentMap';

import { cachedBlob } from './cachedFiles';
import type { PagePicture } from './contract';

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
export function takeBitmap(path: StoredPath, image: StillImage, eighths: number): Decoding {
  const load = async () => new Uint8Array(await (await cachedBlob(path)).arrayBuffer());
  return (
    take(keyOf(path, null)) ??
    take(keyOf(path, eighths)) ??
    decodeStill(load, image, eighths).catch(() => null)
  );
}

/** Starts to decode a picture for the view that is about to fit it into `box`. */
export function decodeAhead({ tiles: [tile, another] }: PagePicture, box: Size): void {
  if (!tile?.still || another || isDrawn(tile.path)) return;
  const eighths = eighthsFor(Math.min(box.width / tile.still.width, box.height / tile.still.height));
  keepBitmap(tile.path, eighths, takeBitmap(tile.path, tile.still, eighths));
}
