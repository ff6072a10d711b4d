import { crc32, refusalOf } from '../archive/guards';
import { withForwardSlashes } from '../archive/names';
import { viewOf } from '../archive/readAhead';
import type { ByteSource } from '../byteSource';
import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import { walkBlocks } from './blocks';
import type { RarEntry } from './entry';

export const RAR5_SIGNATURE = [0x52, 0x61, 0x72, 0x21, 0x1a, 0x07, 0x01, 0x00];

const CRC_BYTES = 4;
const BLOCK = { main: 1, file: 2, encryption: 4, end: 5 };
const HAS = { extra: 0x01, data: 0x02 };
const MAIN = { volume: 0x01, solid: 0x04 };
const FILE = { folder: 0x01, time: 0x02, crc: 0x04 };
const COMPRESSION = { version: 0x3f, solid: 0x40, method: 0x380 };
const RECORD = { encryption: 1, link: 5 };
const LINK = { hard: 4, copy: 5 };
const SMALLEST_DICTIONARY = 128 * 1024;

/** Reads a header's fields in order, and throws past its end. */
class Fields {
  position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get done(): boolean {
    return this.position >= this.bytes.length;
  }

  take(length: number): Uint8Array {
    if (!(this.position + length <= this.bytes.length)) throw new Error('A field ends past its header');
    return this.bytes.subarray(this.position, (this.position += length));
  }

  uint32(): number {
    return viewOf(this.take(4)).getUint32(0, true);
  }

  /** Seven bits to a byte, lowest first, in at most ten bytes. */
  number(): number {
    let value = 0;
    for (let shift = 0; shift < 70; shift += 7) {
      const [byte = 0] = this.take(1);
      value += (byte & 0x7f) * 2 ** shift;
      if (byte < 0x80) return value;
    }
    throw new Error('A number is too long');
  }

  name(): string {
    return withForwardSlashes(new TextDecoder().decode(this.take(this.number())));
  }
}

export async function listRar5(source: ByteSource): Promise<RarEntry[]> {
  const entries: RarEntry[] = [];
  const byName = new Map<string, RarEntry>();
  await walkBlocks(source, RAR5_SIGNATURE.length, {
    headerLength(prefix) {
      const fields = new Fields(prefix);
      fields.uint32();
      return fields.number() + fields.position;
    },
    visit(header, offset) {
      const fields = new Fields(header);
      if (fields.uint32() !== crc32(header.subarray(CRC_BYTES))) {
        throw new Error('A header does not match its checksum');
      }
      fields.number(); // The header's length.
      const type = fields.number();
      const flags = fields.number();
      const extraLength = flags & HAS.extra ? fields.number() : 0;
      const packedSize = flags & HAS.data ? fields.number() : 0;
      if (type === BLOCK.end) return 'end';
      if (type === BLOCK.encryption) throw new EngineError('password');
      if (type === BLOCK.main && fields.number() & MAIN.volume) throw new EngineError('multi-volume');
      if (type === BLOCK.file) {
        const { folder, compression, ...file } = parseFile(fields);
        const { encrypted, link } = parseExtra(new Fields(header.subarray(header.length - extraLength)));
        const stored = !(compression & COMPRESSION.method);
        const own: RarEntry = {
          ...file,
          refusal: refusalOf(encrypted, stored || canUnpack(compression)),
          headerOffset: offset,
          dataOffset: offset + header.length,
          packedSize,
          method: stored ? 'stored' : 'rar5',
          solid: (compression & COMPRESSION.solid) !== 0,
        };
        // RAR can keep identical pages once, and the others as links to the first.
        const content = link ? link.sameAs !== null && byName.get(link.sameAs) : own;
        if (content && !folder) {
          const entry = { ...content, name: file.name };
          entries.push(entry);
          byName.set(entry.name, entry);
        }
      }
      return packedSize;
    },
  });
  return entries;
}

function parseFile(fields: Fields) {
  const flags = fields.number();
  const size = fields.number();
  fields.number(); // Attributes.
  if (flags & FILE.time) fields.uint32();
  const crc = flags & FILE.crc ? fields.uint32() : null;
  const compression = fields.number();
  fields.number(); // The host system.
  return { name: fields.name(), size, crc, compression, folder: (flags & FILE.folder) !== 0 };
}

function canUnpack(compression: number): boolean {
  // UnRAR allocates the whole dictionary, however small the entry.
  const dictionary = SMALLEST_DICTIONARY * 2 ** ((compression >> 10) & 0x1f);
  return !(compression & COMPRESSION.version) && dictionary <= LIMITS.pageBytes;
}

function parseExtra(records: Fields): { encrypted: boolean; link: { sameAs: string | null } | null } {
  let encrypted = false;
  let link = null;
  while (!records.done) {
    const record = new Fields(records.take(records.number()));
    const type = record.number();
    if (type === RECORD.encryption) encrypted = true;
    if (type === RECORD.link) {
      const kind = record.number();
      record.number(); // Flags.
      link = { sameAs: kind === LINK.hard || kind === LINK.copy ? record.name() : null };
    }
  }
  return { encrypted, link };
}

/** The start of a solid archive with no comment and no other extras. */
export function rar5Preamble(): Uint8Array {
  const header = Uint8Array.of(0, 0, 0, 0, 3, BLOCK.main, 0, MAIN.solid);
  viewOf(header).setUint32(0, crc32(header.subarray(CRC_BYTES)), true);
  return Uint8Array.of(...RAR5_SIGNATURE, ...header);
}
