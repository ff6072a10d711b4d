import type { ArchiveEntry } from '../archive/ArchiveReader';

export interface RarEntry extends ArchiveEntry {
  headerOffset: number;
  dataOffset: number;
  packedSize: number;
  method: 'stored' | 'rar4' | 'rar5';
  /** Unpacking needs the state that the compressed entry before it leaves behind. */
  solid: boolean;
  crc: number | null;
}
