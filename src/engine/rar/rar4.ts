import { crc32 } from '../archive/guards';
import { legacyNameDecoder, withForwardSlashes } from '../archive/names';
import { viewOf } from '../archive/readAhead';
import type { ByteSource } from '../byteSource';
import { EngineError } from '../protocol/errors';
import { walkBlocks } from './blocks';
import type { RarEntry } from './entry';
import { unpackRar4Name } from './rar4Name';

export const RAR4_SIGNATURE = [0x52, 0x61, 0x72, 0x21, 0x1a, 0x07, 0x00];

const BLOCK = { main: 0x73, file: 0x74, end: 0x7b };
const HAS_DATA = 0x8000;
const MAIN = { volume: 0x01, solid: 0x08, encrypted: 0x80 };
const FILE = { encrypted: 0x04, comment: 0x08, solid: 0x10, folder: 0xe0, large: 0x100, unicode: 0x200 };
const METHOD_STORED = 0x30;
const HOST_UNIX = 3;
const UNIX_TYPE = { mask: 0xf000, link: 0xa000 };
/** Before this version, only the archive's own header says that it is solid. */
const VERSION_WITH_SOLID_FLAG = 20;

interface Rar4File extends Omit<RarEntry, 'name'> {
  /** Bytes when the name is in an unknown code page. */
  name: string | Uint8Array;
}

export async function listRar4(source: ByteSource): Promise<RarEntry[]> {
  const files: Rar4File[] = [];
  let solidArchive = false;
  await walkBlocks(source, RAR4_SIGNATURE.length, {
    headerLength: (prefix) => viewOf(prefix).getUint16(5, true),
    visit(header, offset) {
      const view = viewOf(header);
      const type = view.getUint8(2);
      const flags = view.getUint16(3, true);
      if (type === BLOCK.end) return 'end';
      if (type === BLOCK.file) {
        const file = parseFile(header, offset, solidArchive);
        if (isRegularFile(view)) files.push(file);
        return file.packedSize;
      }
      if (type === BLOCK.main) {
        if (flags & MAIN.encrypted) throw new EngineError('password');
        if (flags & MAIN.volume) throw new EngineError('multi-volume');
        solidArchive = (flags & MAIN.solid) !== 0;
      }
      if (type < BLOCK.main || type > BLOCK.end) throw new Error('Unknown block');
      return flags & HAS_DATA ? view.getUint32(7, true) : 0;
    },
  });
  const decode = legacyNameDecoder(files.flatMap(({ name }) => (typeof name === 'string' ? [] : [name])));
  return files.map((file) => ({
    ...file,
    name: withForwardSlashes(typeof file.name === 'string' ? file.name : decode(file.name)),
  }));
}

function isRegularFile(view: DataView): boolean {
  const folder = (view.getUint16(3, true) & FILE.folder) === FILE.folder;
  const link =
    view.getUint8(15) === HOST_UNIX && (view.getUint32(28, true) & UNIX_TYPE.mask) === UNIX_TYPE.link;
  return !folder && !link;
}

function parseFile(header: Uint8Array, offset: number, solidArchive: boolean): Rar4File {
  const view = viewOf(header);
  const flags = view.getUint16(3, true);
  // An old-style comment sits inside the header but outside its checksum.
  if (!(flags & FILE.comment) && (crc32(header.subarray(2)) & 0xffff) !== view.getUint16(0, true)) {
    throw new Error('A header does not match its checksum');
  }
  const large = (flags & FILE.large) !== 0;
  const size = (low: number, high: number) =>
    view.getUint32(low, true) + (large ? view.getUint32(high, true) * 2 ** 32 : 0);
  const nameStart = large ? 40 : 32;
  const name = header.slice(nameStart, nameStart + view.getUint16(26, true));
  return {
    name: flags & FILE.unicode ? unpackRar4Name(name) : name,
    size: size(11, 36),
    refusal: flags & FILE.encrypted ? 'password' : null,
    headerOffset: offset,
    dataOffset: offset + header.length,
    packedSize: size(7, 32),
    method: view.getUint8(25) === METHOD_STORED ? 'stored' : 'rar4',
    solid: view.getUint8(24) < VERSION_WITH_SOLID_FLAG ? solidArchive : (flags & FILE.solid) !== 0,
    crc: view.getUint32(16, true),
  };
}

/** The start of a solid archive with no comment and no other extras. */
export function rar4Preamble(): Uint8Array {
  const header = Uint8Array.of(0, 0, BLOCK.main, MAIN.solid, 0, 13, 0, 0, 0, 0, 0, 0, 0);
  viewOf(header).setUint16(0, crc32(header.subarray(2)), true);
  return Uint8Array.of(...RAR4_SIGNATURE, ...header);
}
