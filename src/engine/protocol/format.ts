import type { BookFormat } from './values';

/** PDF readers accept this much junk before the header, and files in the wild rely on it. */
export const FORMAT_HEAD_BYTES = 1024;

/** A book's format by its first bytes, whatever its name says. */
export function sniffFormat(head: Uint8Array): BookFormat | null {
  const text = String.fromCharCode(...head.subarray(0, FORMAT_HEAD_BYTES));
  if (/^PK(\x03\x04|\x05\x06|\x06\x06|\x07\x08|00PK)/.test(text)) return 'cbz';
  if (text.startsWith('Rar!\x1a\x07')) return 'cbr';
  return text.includes('%PDF-') ? 'pdf' : null;
}
