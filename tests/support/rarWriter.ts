import { crc32 } from '@/src/engine/archive/guards';

export interface RarFile {
  name: string;
  data: Uint8Array;
  /** Makes the entry a link to this earlier, identical file. */
  sameAs?: string;
  /** The unpacked size to declare, in place of the true one. */
  claimedSize?: number;
}

export interface RarOptions {
  packing: 'stored' | 'compressed' | 'solid';
  volume?: boolean;
  /** The dictionary is 128 KB times two to this power. */
  dictionaryPower?: number;
}

function number(value: number): number[] {
  return value < 0x80 ? [value] : [(value % 0x80) + 0x80, ...number(Math.floor(value / 0x80))];
}

function uint32(value: number): number[] {
  return [0, 8, 16, 24].map((shift) => (value >>> shift) & 0xff);
}

function text(value: string): number[] {
  const bytes = Buffer.from(value);
  return [...number(bytes.length), ...bytes];
}

function header(fields: number[]): Uint8Array {
  const body = Uint8Array.of(...number(fields.length), ...fields);
  return Uint8Array.of(...uint32(crc32(body)), ...body);
}

/**
 * Huffman tables that give each byte its own value as an 8-bit code, and use no matches: what a packer
 * comes close to on JPEG. They fill exactly 129 bytes, so the data follows unchanged.
 */
function literalTables(): number[] {
  const lengthCodes = Array.from({ length: 20 }, (_, length) => ({ 0: '0100', 8: '0001' })[length] ?? '0000');
  const bits = lengthCodes.join('') + '0'.repeat(256) + '1000'.repeat(174);
  return (bits.match(/.{8}/g) ?? []).map((byte) => parseInt(byte, 2));
}

/** As in a real solid archive, a later file uses the first one's tables and cannot be unpacked alone. */
function compress(data: Uint8Array, withTables: boolean): Uint8Array {
  const tables = withTables ? literalTables() : [];
  const size = uint32(tables.length + data.length).slice(0, 3);
  // Last block, a three-byte size, and eight bits in the last byte.
  const flags = (withTables ? 0x80 : 0) | 0x57;
  const check = [flags, ...size].reduce((sum, byte) => sum ^ byte, 0x5a);
  return Buffer.concat([Uint8Array.of(flags, check, ...size, ...tables), data]);
}

/** A RAR5 archive in pieces, so that a large one need not fit in memory. Each file is under 16 MB. */
export function* rarPieces(
  files: Iterable<RarFile>,
  { packing, volume = false, dictionaryPower = 5 }: RarOptions,
): Generator<Uint8Array> {
  yield Buffer.from('Rar!\x1a\x07\x01\x00', 'latin1');
  yield header([1, 0, (packing === 'solid' ? 4 : 0) | (volume ? 1 : 0)]);
  let solid = false;
  for (const { name, data, sameAs, claimedSize = data.length } of files) {
    const stored = packing === 'stored' || sameAs !== undefined;
    const packed = sameAs ? new Uint8Array(0) : stored ? data : compress(data, !solid);
    const link = sameAs ? [5, 5, 0, ...text(sameAs)] : [];
    const extra = sameAs ? [...number(link.length), ...link] : [];
    const compression = stored ? 0 : (solid ? 0x40 : 0) | (3 << 7) | (dictionaryPower << 10);
    yield header(
      [
        [2, 3, ...number(extra.length), ...number(packed.length)],
        [4, ...number(claimedSize), 0x20, ...uint32(crc32(data))],
        [...number(compression), 0, ...text(name), ...extra],
      ].flat(),
    );
    yield packed;
    solid = packing === 'solid';
  }
  yield header([5, 0, 0]);
}
