import type { ByteSource } from '../byteSource';
import { EngineError } from '../protocol/errors';

const KB = 1024;
const BLOCK = 8 * KB;
const MAX_BLOCKS = 2048;
const MAX_READ_AHEAD = 512 * KB;
/** A read this long is a picture or a font, which PDFium keeps itself. */
const LONG_READ = 128 * KB;
const MAX_FETCH = 4096 * KB;

export const latin1 = new TextDecoder('latin1');

/** Turns PDFium's many 512-byte reads into few reads of the source. */
export class BlockCache {
  /** By block number, the least recently fetched first. */
  private readonly blocks = new Map<number, Uint8Array>();
  private readAhead = BLOCK;
  private fetchedUpTo = -1;

  constructor(readonly source: ByteSource) {}

  /** Copies the bytes at `offset` into `target`. False if some are not here. */
  copy(offset: number, target: Uint8Array): boolean {
    for (let done = 0; done < target.length;) {
      const position = offset + done;
      const start = position % BLOCK;
      const part = this.blocks
        .get(Math.floor(position / BLOCK))
        ?.subarray(start, start + target.length - done);
      if (!part?.length) return false;
      target.set(part, done);
      done += part.length;
    }
    return true;
  }

  /** Fills `target` with the bytes at `offset`, fetching what is missing. */
  async fill(offset: number, target: Uint8Array): Promise<void> {
    if (this.copy(offset, target)) return;
    if (target.length < LONG_READ) {
      const { start, bytes } = await this.fetchAround(offset, target.length);
      target.set(bytes.subarray(offset - start, offset - start + target.length));
      return;
    }
    for (let done = 0; done < target.length; done += MAX_FETCH) {
      target.set(await this.fetch(offset + done, Math.min(MAX_FETCH, target.length - done)), done);
    }
  }

  /** What has been fetched so far, in file order, with the gaps closed. */
  fetchedText(): string {
    const inOrder = [...this.blocks].sort(([a], [b]) => a - b);
    return inOrder.map(([, bytes]) => latin1.decode(bytes)).join('');
  }

  private async fetchAround(offset: number, length: number) {
    const { size } = this.source;
    const start = size <= MAX_READ_AHEAD ? 0 : offset - (offset % BLOCK);
    const continues = Math.abs(start - this.fetchedUpTo) <= BLOCK;
    this.readAhead = continues ? Math.min(this.readAhead * 4, MAX_READ_AHEAD) : BLOCK;
    const wanted = size <= MAX_READ_AHEAD ? size : Math.max(offset + length, start + this.readAhead);
    this.fetchedUpTo = Math.min(size, Math.ceil(wanted / BLOCK) * BLOCK);

    const bytes = await this.fetch(start, this.fetchedUpTo - start);
    for (let at = 0; at < bytes.length; at += BLOCK) {
      this.blocks.set((start + at) / BLOCK, bytes.slice(at, at + BLOCK));
    }
    for (const oldest of this.blocks.keys()) {
      if (this.blocks.size <= MAX_BLOCKS) break;
      this.blocks.delete(oldest);
    }
    return { start, bytes };
  }

  private async fetch(offset: number, length: number): Promise<Uint8Array> {
    const bytes = await this.source.read(offset, length);
    if (bytes.length < length) throw new EngineError('corrupt', 'The file is shorter than it was');
    return bytes;
  }
}
