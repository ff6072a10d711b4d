/** Fresh memory costs about a millisecond a megabyte to touch, and one page's pixels are the size of the next's. */
const MAX_SPARE_BYTES = 32 * 1024 ** 2;

let spare: ArrayBuffer | null = null;

export function copyIntoSpare(bytes: Uint8Array): Uint8ClampedArray<ArrayBuffer> {
  const copy = new Uint8ClampedArray(
    spare?.byteLength === bytes.length ? spare : new ArrayBuffer(bytes.length),
  );
  spare = null;
  new Uint8Array(copy.buffer).set(bytes);
  return copy;
}

/** For pixels that nothing will read again. */
export function recycle({ buffer }: Uint8ClampedArray<ArrayBuffer>): void {
  if (buffer.byteLength <= MAX_SPARE_BYTES) spare = buffer;
}
