import { createBook, type Book } from '@/src/features/books/domain/book';
import { selectRules } from '@/src/features/metadata/data/rulesSlice';
import { automaticMetadata } from '@/src/features/metadata/domain/sources';
import { newId } from '@/src/infrastructure/store/id';
import type { RootState } from '@/src/infrastructure/store/state';

import type { CloudFile } from '../domain/cloudFolder';

export const cloudBook = (
  { path, name: fileName, folder, format, size }: CloudFile,
  state: RootState,
): Book =>
  createBook({
    ...automaticMetadata({ fileName, folder, format }, selectRules(state)),
    ...{ fileName, folder, format },
    id: newId(),
    fileSize: size ?? 0,
    cloudPath: path,
    storageState: 'cloudOnly',
    importedDirectly: false,
    addedAt: new Date().toISOString(),
  });
