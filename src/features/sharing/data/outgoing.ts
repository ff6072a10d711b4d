import type { BookFormat } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { FileError, type StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import type { OutgoingFile } from '@/src/infrastructure/sharing/contract';
import { newId } from '@/src/infrastructure/store/id';
import { logged } from '@/src/shared/log';

const MIME_TYPES: Record<BookFormat, string> = {
  pdf: 'application/pdf',
  cbz: 'application/vnd.comicbook+zip',
  cbr: 'application/vnd.comicbook-rar',
};

const EXPORT_FOLDER = 'cache/exported';
// Sharp enough to print or to recognise, within the largest canvas that a phone's WebView allows.
const EXPORT_BOX = { width: 2400, height: 8192 };

export function outgoingBook({ localPath, fileName, format }: Book): OutgoingFile {
  if (localPath === null) throw new FileError('unreadable');
  return { path: localPath, name: fileName, mimeType: MIME_TYPES[format] };
}

let earlierExportsRemoved: Promise<void> | undefined;

/** The page as a JPEG. It lasts until the next launch, as its reader never says when it is done. */
export async function exportPage(file: BookFile, page: number): Promise<StoredPath> {
  await (earlierExportsRemoved ??= files.remove(EXPORT_FOLDER).catch(logged('Removing exported pages')));
  const path = `${EXPORT_FOLDER}/${newId()}.jpg`;
  await engineClient.saveJpeg(file, { page, box: EXPORT_BOX }, path, { priority: 'screen' });
  return path;
}
