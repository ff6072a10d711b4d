import type { BookFormat } from '@/src/engine/protocol/values';

const EXTENSION = /(?!^)\.([a-z][a-z\d]{0,4})$/i;
const FORMATS = new Map<string, BookFormat>([
  ['pdf', 'pdf'],
  ['cbz', 'cbz'],
  ['zip', 'cbz'],
  ['cbr', 'cbr'],
  ['rar', 'cbr'],
]);

export function withoutExtension(fileName: string): string {
  return fileName.replace(EXTENSION, '');
}

/** What a name claims to be. Hidden files, such as the `._Book.cbz` that macOS leaves, claim nothing. */
export function formatOfName(fileName: string): BookFormat | null {
  if (fileName.startsWith('.')) return null;
  return FORMATS.get(EXTENSION.exec(fileName)?.[1]?.toLowerCase() ?? '') ?? null;
}

/** Folder names joined for a book's record, or null if there are none. */
export const folderOf = (...names: (string | null | undefined)[]) => names.filter(Boolean).join('/') || null;
