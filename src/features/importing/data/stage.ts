import { EngineError } from '@/src/engine/protocol/errors';
import { LIMITS } from '@/src/engine/protocol/limits';
import type { Book } from '@/src/features/books/domain/book';
import { makingRoom } from '@/src/infrastructure/engineClient/pageCache';
import type { CopyOptions, OutsideFile, StoredPath } from '@/src/infrastructure/files/contract';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { files } from '@/src/infrastructure/files/files';
import { temporaryPath } from '@/src/infrastructure/files/paths';
import { t } from '@/src/infrastructure/localization';
import { formatOfName } from '@/src/shared/fileName';

import { identifyFile } from './identify';

/** A whole, identified file in the app's folder that no record points at yet. */
export interface StagedFile extends Pick<Book, 'fileName' | 'fileSize' | 'fileHash' | 'format' | 'folder'> {
  path: StoredPath;
}

/** Taken out of an archive, and so already under a temporary name. */
export interface UnpackedFile {
  name: string;
  size: number;
  path: StoredPath;
}

function refuseOversized({ name, size }: OutsideFile | UnpackedFile) {
  if (size === null) return;
  if (formatOfName(name) === 'pdf' && size > LIMITS.pdfBytes) throw new EngineError('pdf-too-large');
  if (size > LIMITS.archiveBytes) throw new EngineError('archive-too-large');
}

/** Copies a file in under a temporary name. A failure leaves nothing behind. */
export async function stageFile(
  file: OutsideFile | UnpackedFile,
  folder: string | null,
  options: CopyOptions,
): Promise<StagedFile> {
  refuseOversized(file);
  const path = 'source' in file ? temporaryPath() : file.path;
  const fileSize = 'source' in file ? await makingRoom(() => files.copyIn(file, path, options)) : file.size;
  try {
    const { fileHash, format, refusal } = await identifyFile(path, fileSize, file.name);
    if (!format) throw new EngineError(refusal);
    const fileName = file.name.trim() || `${t('importing.unnamed')}.${format}`;
    return { path, fileName, fileSize, fileHash, format, folder };
  } catch (error) {
    await discardFile(path);
    throw error;
  }
}
