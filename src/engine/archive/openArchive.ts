import type { AssetLoader, ByteSource } from '../byteSource';
import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import type { BookFormat } from '../protocol/values';
import type { RarEntry } from '../rar/entry';
import { openRar } from '../rar/openRar';
import type { ZipEntry } from '../zip/directory';
import { openZip } from '../zip/openZip';
import type { ArchiveEntry, ArchiveReader } from './ArchiveReader';
import { failingAs } from './guards';

/** Given the `entries` of an earlier reader of the same file, it reads nothing. */
export function openArchive(
  source: ByteSource,
  format: Exclude<BookFormat, 'pdf'>,
  loadAsset: AssetLoader,
  cachedEntries?: readonly ArchiveEntry[],
): Promise<ArchiveReader> {
  return failingAs<ArchiveReader>('corrupt', () => {
    if (source.size > LIMITS.archiveBytes) throw new EngineError('archive-too-large');
    return format === 'cbz'
      ? openZip(source, cachedEntries as readonly ZipEntry[] | undefined)
      : openRar(source, loadAsset, cachedEntries as readonly RarEntry[] | undefined);
  });
}
