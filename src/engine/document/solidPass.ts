import { createLock } from '@/src/shared/slots';

import type { ArchiveEntry, ArchiveReader } from '../archive/ArchiveReader';
import { breathe } from '../breathing';
import type { ByteSource } from '../byteSource';
import { parseImageHeader } from '../image/header';
import { memorySource, type EngineIo } from '../io';
import { engineErrorCode } from '../protocol/errors';
import type { Size } from '../protocol/values';

/**
 * Reads the pages of a solid archive, where reaching one means unpacking all before it. Each page that the
 * pass goes by is put in the cache, so that going back starts no second pass. Jobs take turns entry by entry.
 */
export function createSolidPass(reader: ArchiveReader, paths: Map<ArchiveEntry, string>, io: EngineIo) {
  const stops = reader.entries.flatMap((entry) => {
    const path = paths.get(entry);
    return path ? [{ entry, path }] : [];
  });
  /** Of the pages that the pass has gone by. */
  const sizes = new Map<string, Size>();
  let next = 0;
  const inTurn = createLock();

  async function unpack(entry: ArchiveEntry, path: string): Promise<ByteSource> {
    const bytes = await reader.read(entry);
    const header = parseImageHeader(bytes);
    if (header && header !== 'incomplete') sizes.set(path, header.size);
    await io.store(path, async () => bytes);
    return memorySource(bytes);
  }

  async function step(target: number, targetPath: string): Promise<ByteSource | null> {
    if (target < next) {
      const cached = await io.openCached(targetPath);
      if (cached) return cached;
      next = 0;
    }
    const position = next++;
    const stop = stops[position];
    if (!stop) throw new RangeError('The pass ran past the last page');
    if (position === target) return unpack(stop.entry, stop.path);
    try {
      if (!(await io.openCached(stop.path))) await unpack(stop.entry, stop.path);
    } catch (error) {
      // A page on the way fails alone, when it is asked for.
      if (engineErrorCode(error) === 'file-gone') throw error;
    }
    return null;
  }

  async function openPage(path: string, signal: AbortSignal): Promise<ByteSource> {
    const target = stops.findIndex((stop) => stop.path === path);
    let page = await io.openCached(path);
    while (!page) {
      await breathe(signal);
      page = await inTurn(() => step(target, path));
    }
    return page;
  }

  return { openPage, sizes };
}
