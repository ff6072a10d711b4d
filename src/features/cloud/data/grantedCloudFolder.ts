import { makingRoom } from '@/src/infrastructure/engineClient/pageCache';
import { FileError } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { findBookFiles, isFolder } from '@/src/infrastructure/files/findBookFiles';
import { folderAccess } from '@/src/infrastructure/files/folderAccess';
import type { FolderGrant, GrantedFile, GrantedFolder } from '@/src/infrastructure/files/folderContract';
import { temporaryPath } from '@/src/infrastructure/files/paths';
import { folderOf } from '@/src/shared/fileName';
import { groupBy } from '@/src/shared/groupBy';

import { GrantLapsedError, type CloudFile, type CloudFolder } from '../domain/cloudFolder';

async function findFile(folder: GrantedFolder, path: string): Promise<GrantedFile | null> {
  for (const entry of await folder.children()) {
    if (!isFolder(entry)) {
      if (entry.name === path) return entry;
    } else if (path.startsWith(`${entry.name}/`)) {
      const found = await findFile(entry, path.slice(entry.name.length + 1));
      if (found) return found;
    }
  }
  return null;
}

async function listBooks(root: GrantedFolder): Promise<CloudFile[]> {
  const { found, unreadable } = await findBookFiles(root);
  if (unreadable.length > 0) throw new FileError('unreadable', 'A folder could not be listed');
  const listing = found.map(({ file: { name }, parents, format, size }) => ({
    path: [...parents, name].join('/'),
    folder: folderOf(root.name, ...parents),
    ...{ name, format, size },
  }));
  // Some providers allow two files of one name, and iCloud may list a file beside its stub.
  return [...groupBy(listing, ({ path }) => path).values()].flatMap((files) => files.slice(0, 1));
}

/** The folder that the user granted, read through the system's document provider. */
export function grantedCloudFolder(grant: FolderGrant | null): CloudFolder {
  async function root() {
    const folder = grant && (await folderAccess.open(grant));
    if (!folder) throw new GrantLapsedError();
    return folder;
  }

  return {
    list: async () => listBooks(await root()),

    exists: async (path) => (await findFile(await root(), path)) !== null,

    async download(path, onProgress, signal) {
      const file = await findFile(await root(), path);
      if (!file) throw new FileError('unreadable', 'The cloud folder has no such file');
      const copy = temporaryPath();
      const outside = { ...(await file.read()), name: file.name, disposable: false };
      return {
        path: copy,
        size: await makingRoom(() => files.copyIn(outside, copy, { signal, onProgress })),
      };
    },
  };
}
