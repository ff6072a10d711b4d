import { formatOfName } from '@/src/shared/fileName';
import { FileError } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { folderAccess } from '@/src/infrastructure/files/folderAccess';
import type { FolderGrant, GrantedFile, GrantedFolder } from '@/src/infrastructure/files/folderContract';
import { createPacer } from '@/src/infrastructure/files/pacer';
import { temporaryPath } from '@/src/infrastructure/files/paths';

import { GrantLapsedError, type CloudFile, type CloudFolder } from '../domain/cloudFolder';

/** A link that leads back to its own folder would otherwise never end. */
const MAX_DEPTH = 32;

const isFolder = (entry: GrantedFile | GrantedFolder) => 'children' in entry;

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
  // Some providers allow two files of one name, and iCloud may list a file beside its stub.
  const found = new Map<string, CloudFile>();
  const pace = createPacer();

  async function visit(folder: GrantedFolder, parents: readonly string[]) {
    for (const entry of await folder.children()) {
      const { name } = entry;
      const path = [...parents, name].join('/');
      const format = formatOfName(name);
      if (isFolder(entry)) {
        if (!name.startsWith('.') && parents.length < MAX_DEPTH) await visit(entry, [...parents, name]);
      } else if (format && !found.has(path)) {
        found.set(path, { path, name, format, size: (await entry.read()).size });
      }
      await pace();
    }
  }

  await visit(root, []);
  return [...found.values()];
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
      return { path: copy, size: await files.copyIn(outside, copy, { signal, onProgress }) };
    },
  };
}
