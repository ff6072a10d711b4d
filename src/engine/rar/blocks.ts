import { checkEntryCount } from '../archive/guards';
import { readAhead } from '../archive/readAhead';
import type { ByteSource } from '../byteSource';

/** Either format's shortest header, and enough of any header to tell its length. */
const PREFIX_BYTES = 7;
const HEADER_WINDOW = 1024;
/** Below this size, reading through the entries costs less than a trip for each header. */
const SMALL_BLOCK = 16 * 1024;
const SMALL_BLOCKS_WINDOW = 128 * 1024;

export interface BlockFormat {
  headerLength(prefix: Uint8Array): number;
  /** The length of the data that follows the header, or 'end' after the archive's last block. */
  visit(header: Uint8Array, offset: number): number | 'end';
}

/** A RAR has no directory: each header tells where the next one is. */
export async function walkBlocks(source: ByteSource, start: number, format: BlockFormat): Promise<void> {
  const sparse = readAhead(source, HEADER_WINDOW);
  const dense = readAhead(sparse, SMALL_BLOCKS_WINDOW);
  let smallInARow = 0;
  for (let offset = start, count = 0; offset < source.size; count++) {
    checkEntryCount(count);
    const from = smallInARow > 2 ? dense : sparse;
    const length = format.headerLength(await from.read(offset, PREFIX_BYTES));
    if (length < PREFIX_BYTES || offset + length > source.size) throw new Error('A header is cut short');
    const dataLength = format.visit(await from.read(offset, length), offset);
    if (dataLength === 'end') return;
    smallInARow = dataLength < SMALL_BLOCK ? smallInARow + 1 : 0;
    offset += length + dataLength;
  }
}
