import type { EngineErrorCode } from './errors';
import type { BookFormat } from './values';

/** Enough for a book that starts where its file does, and for one after a mail or web header. */
export const HEAD_BYTES = { usual: 1024, most: 64 * 1024 };

const SIGNATURE = /^PK(\x05\x06|\x06\x06|\x07\x08|00PK)|PK\x03\x04|Rar!\x1a\x07|%PDF-/;
const latin1 = (bytes: Uint8Array, length: number) =>
  bytes.subarray(0, length).reduce((text, byte) => text + String.fromCharCode(byte), '');

/** Why bytes that `findBook` makes nothing of are refused. */
export function foreignFormat(head: Uint8Array): EngineErrorCode {
  const text = latin1(head, HEAD_BYTES.usual);
  if (text.startsWith('7z\xbc\xaf\x27\x1c')) return '7z';
  return text.startsWith('ustar', 257) ? 'tar' : text === '' ? 'empty' : 'unknown-format';
}

/** A book's format by its first bytes, whatever its name says, and how many stray bytes come before it. */
export function findBook(head: Uint8Array): { format: BookFormat; start: number } | null {
  if (foreignFormat(head) !== 'unknown-format') return null;
  const found =
    SIGNATURE.exec(latin1(head, HEAD_BYTES.usual)) ?? SIGNATURE.exec(latin1(head, HEAD_BYTES.most));
  return (
    found && {
      format: found[0].startsWith('PK') ? 'cbz' : found[0].startsWith('Rar') ? 'cbr' : 'pdf',
      start: found.index,
    }
  );
}
