import type { StoredPath } from '../files/contract';

export interface OutgoingFile {
  path: StoredPath;
  /** What the receiver sees. It may hold any text: see `safeFileName`. */
  name: string;
  mimeType: string;
}

// File systems allow 255 bytes, and a character takes up to four.
const MAX_NAME_BYTES = 240;

/** Keeps a name from becoming a path, hiding the file or being too long, and keeps its extension. */
export function safeFileName(name: string): string {
  const characters = [...name.replace(/[\p{Cc}\p{Cs}/\\:*?"<>|]/gu, '_').replace(/^\./, '_')];
  const extension = characters.splice(Math.max(characters.length - 5, 0)).join('');
  const stem = characters.slice(0, MAX_NAME_BYTES);
  const encoder = new TextEncoder();
  while (encoder.encode(stem.join('') + extension).length > MAX_NAME_BYTES) stem.pop();
  return stem.join('') + extension || '_';
}
