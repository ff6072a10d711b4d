import type { Unrar, UnrarArchive, UnrarFiles } from 'node-unrar-js/esm/js/unrar.js';

const ARCHIVE_HANDLE = 1;
const OUTPUT_HANDLE = 2;

/**
 * UnRAR going forward through a made-up archive: a preamble, then whichever file blocks it is given.
 * Only the current block is in memory.
 */
export class UnrarPass implements UnrarFiles {
  private archive?: UnrarArchive;
  private block: Uint8Array = new Uint8Array(0);
  private blockStart: number;
  private position = 0;
  private output: Uint8Array = new Uint8Array(0);
  private written = 0;

  constructor(
    private readonly unrar: Unrar,
    private readonly preamble: Uint8Array,
  ) {
    this.blockStart = preamble.length;
  }

  /** Unpacks a file header and its data, and keeps the first `keep` bytes of the result. */
  unpack(block: Uint8Array, keep: number): { bytes: Uint8Array; sound: boolean } {
    this.block = block;
    this.output = new Uint8Array(keep);
    this.written = 0;
    this.unrar.extractor = this;
    if (!this.archive) {
      this.archive = new this.unrar.RarArchive();
      if (this.archive.open('book.rar', '', false).state.errCode)
        throw new Error('UnRAR refused the archive');
    }
    if (this.archive.getFileHeader().state.errCode) throw new Error('UnRAR refused a header');
    const sound = this.archive.readFile(false).errCode === 0;
    const bytes = this.output.subarray(0, this.written);
    this.blockStart += block.length;
    this.block = this.output = new Uint8Array(0);
    return { bytes, sound };
  }

  end(): void {
    this.archive?.delete();
  }

  open(): number {
    return ARCHIVE_HANDLE;
  }

  create(): number {
    return OUTPUT_HANDLE;
  }

  close(): void {}

  read(_handle: number, address: number, length: number): number {
    const inPreamble = this.position < this.preamble.length;
    const start = inPreamble ? this.position : this.position - this.blockStart;
    if (start < 0) return -1;
    const bytes = (inPreamble ? this.preamble : this.block).subarray(start, start + length);
    this.unrar.HEAPU8.set(bytes, address);
    this.position += bytes.length;
    return bytes.length;
  }

  write(_handle: number, address: number, length: number): boolean {
    const kept = Math.min(length, this.output.length - this.written);
    this.output.set(this.unrar.HEAPU8.subarray(address, address + kept), this.written);
    this.written += kept;
    return true;
  }

  tell(handle: number): number {
    return handle === ARCHIVE_HANDLE ? this.position : this.written;
  }

  seek(handle: number, offset: number, from: 'SET' | 'CUR' | 'END'): boolean {
    const origin = { SET: 0, CUR: this.position, END: this.blockStart + this.block.length }[from];
    if (handle === ARCHIVE_HANDLE) this.position = origin + offset;
    return true;
  }
}
