import { Inflate, inflateSync } from 'fflate';

import type { ByteRange, ByteSource } from '../byteSource';

/** Deflate grows at most 1,032 times, so this also bounds what a lying entry can make us hold. */
const STEP_BYTES = 64 * 1024;
/** One call is twice as fast as a stream, but cannot be stopped if the entry lies about its size. */
const ONE_CALL_BYTES = 3 * 1024 ** 2;

/** The first `length` bytes of a deflate stream, or fewer if it ends before. */
export async function inflate(source: ByteSource, packed: ByteRange, length: number): Promise<Uint8Array> {
  const output = new Uint8Array(length);
  if (packed.length <= Math.min(ONE_CALL_BYTES, length + STEP_BYTES)) {
    return inflateSync(await source.read(packed.offset, packed.length), { out: output });
  }
  let filled = 0;
  const stream = new Inflate((chunk) => {
    const wanted = chunk.subarray(0, length - filled);
    output.set(wanted, filled);
    filled += wanted.length;
  });
  for (let done = 0; done < packed.length && filled < length; done += STEP_BYTES) {
    stream.push(await source.read(packed.offset + done, Math.min(STEP_BYTES, packed.length - done)));
  }
  return output.subarray(0, filled);
}
