import fs from 'node:fs';
import { deflateRawSync } from 'node:zlib';

import { crc32 } from '@/src/engine/archive/guards';

const MAX_32 = 0xffffffff;

/** Little-endian numbers, each given as [bytes, value]. */
function fields(...values: [number, number][]): Buffer {
  return Buffer.concat(
    values.map(([length, value]) => {
      const bytes = Buffer.alloc(8);
      bytes.writeBigUInt64LE(BigInt(value));
      return bytes.subarray(0, length);
    }),
  );
}

/** An entry with `hole` is that many zeros, which take no room on the disk. */
export type SparseEntry = { name: string; bytes?: Uint8Array; deflated?: boolean; hole?: number };

/** Writes a ZIP64 archive, and returns its size. */
export function writeSparseZip(file: string, entries: SparseEntry[]): number {
  const descriptor = fs.openSync(file, 'w');
  const directory: Buffer[] = [];
  let offset = 0;
  const write = (bytes: Uint8Array) => (offset += fs.writeSync(descriptor, bytes, 0, bytes.length, offset));

  for (const { name, bytes = new Uint8Array(), deflated = false, hole = 0 } of entries) {
    const packed = deflated ? deflateRawSync(bytes) : bytes;
    const sizes = fields([8, bytes.length + hole], [8, packed.length + hole]);
    const method = fields([2, 45], [2, 0], [2, deflated ? 8 : 0], [4, 0x210000], [4, crc32(bytes)]);
    const common = Buffer.concat([method, fields([4, MAX_32], [4, MAX_32], [2, name.length])]);
    const placing = fields([2, 28], [6, 0], [4, 0], [4, MAX_32]);
    const extra = [fields([2, 1], [2, 24]), sizes, fields([8, offset])];
    directory.push(fields([4, 0x02014b50], [2, 45]), common, placing, Buffer.from(name), ...extra);
    const header = [fields([4, 0x04034b50]), common, fields([2, 20]), Buffer.from(name)];
    write(Buffer.concat([...header, fields([2, 1], [2, 16]), sizes, packed]));
    offset += hole;
  }

  const start = offset;
  write(Buffer.concat(directory));
  const end = offset;
  const counts = fields([8, entries.length], [8, entries.length], [8, end - start], [8, start]);
  write(Buffer.concat([fields([4, 0x06064b50], [8, 44], [2, 45], [2, 45], [8, 0]), counts]));
  write(fields([4, 0x07064b50], [4, 0], [8, end], [4, 1]));
  write(fields([4, 0x06054b50], [4, 0], [4, MAX_32], [4, MAX_32], [4, MAX_32], [2, 0]));
  fs.closeSync(descriptor);
  return offset;
}
