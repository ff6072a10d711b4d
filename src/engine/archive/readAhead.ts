import type { ByteSource } from '../byteSource';

/** Reads at least `windowLength` bytes at a time, and answers from the last read when it can. */
export function readAhead(source: ByteSource, windowLength: number): ByteSource {
  let last: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array(0) };
  return {
    size: source.size,
    async read(offset, length) {
      const end = Math.min(offset + length, source.size);
      if (end <= offset) return new Uint8Array(0);
      let window = last;
      if (offset < window.start || end > window.start + window.bytes.length) {
        const windowEnd = Math.min(Math.max(end, offset + windowLength), source.size);
        window = last = { start: offset, bytes: await source.read(offset, windowEnd - offset) };
      }
      return window.bytes.subarray(offset - window.start, end - window.start);
    },
  };
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
