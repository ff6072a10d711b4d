import type { ArchiveReader } from '../archive/ArchiveReader';
import { checkReadable, failingAs, verified } from '../archive/guards';
import type { AssetLoader, ByteSource } from '../byteSource';
import { EngineError } from '../protocol/errors';
import type { RarEntry } from './entry';
import { listRar4, RAR4_SIGNATURE } from './rar4';
import { listRar5, RAR5_SIGNATURE } from './rar5';
import { Unpacker } from './Unpacker';

async function listRar(source: ByteSource): Promise<RarEntry[]> {
  const start = await source.read(0, RAR5_SIGNATURE.length);
  const startsWith = (signature: number[]) => signature.every((byte, index) => start[index] === byte);
  if (!startsWith(RAR4_SIGNATURE) && !startsWith(RAR5_SIGNATURE)) throw new EngineError('corrupt');
  const entries = await (startsWith(RAR5_SIGNATURE) ? listRar5(source) : listRar4(source));
  if (entries.some(({ dataOffset, packedSize }) => dataOffset + packedSize > source.size)) {
    throw new EngineError('corrupt', 'The archive is cut short');
  }
  return entries;
}

const isStored = ({ method, size, packedSize }: RarEntry) => method === 'stored' && packedSize === size;

export async function openRar(
  source: ByteSource,
  loadAsset: AssetLoader,
  cachedEntries?: readonly RarEntry[],
): Promise<ArchiveReader<RarEntry>> {
  const entries = cachedEntries ?? (await listRar(source));
  const unpacker = new Unpacker(source, entries, loadAsset);

  function withEntry<Result>(entry: RarEntry, work: () => Promise<Result>): Promise<Result> {
    return failingAs('bad-page', () => {
      checkReadable(entry);
      return work();
    });
  }

  return {
    entries,
    solid: unpacker.solid,
    read: (entry) =>
      withEntry(entry, async () =>
        entry.method === 'stored'
          ? verified(await source.read(entry.dataOffset, entry.size), entry)
          : unpacker.whole(entry),
      ),
    readStart: (entry, length) =>
      withEntry(entry, () =>
        entry.method === 'stored'
          ? source.read(entry.dataOffset, Math.min(length, entry.size))
          : unpacker.start(entry, length),
      ),
    isStored,
    async storedRange(entry) {
      if (entry.refusal) throw new EngineError(entry.refusal);
      return isStored(entry) ? { offset: entry.dataOffset, length: entry.size } : null;
    },
    close: () => unpacker.release(),
  };
}
