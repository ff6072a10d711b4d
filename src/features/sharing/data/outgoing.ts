import type { BookFormat } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/library/domain/book';
import type { BookFile } from '@/src/infrastructure/engine/contract';
import { engine } from '@/src/infrastructure/engine/engine';
import { FileError, type StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import type { OutgoingFile } from '@/src/infrastructure/sharing/contract';
import { newId } from '@/src/infrastructure/store/id';

const MIME_TYPES: Record<BookFormat, string> = {
  pdf: 'application/pdf',
  cbz: 'application/vnd.comicbook+zip',
  cbr: 'application/vnd.comicbook-rar',
};

// Sharp enough to print or to recognise, and tall enough for a strip.
const EXPORT_BOX = { width: 2400, height: 8192 };

export function outgoingBook({ localPath, fileName, format }: Book): OutgoingFile {
  if (localPath === null) throw new FileError('unreadable');
  return { path: localPath, name: fileName, mimeType: MIME_TYPES[format] };
}

/** Lends the page to `task` as a JPEG file. */
export async function withExportedPage<Result>(
  file: BookFile,
  page: number,
  task: (jpeg: StoredPath) => Promise<Result>,
): Promise<Result> {
  const path = `cache/exported/${newId()}.jpg`;
  await engine.saveJpeg(file, { page, box: EXPORT_BOX }, path, { priority: 'screen' });
  return task(path).finally(() => files.remove(path));
}
