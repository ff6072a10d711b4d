import { Directory, File } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { logged } from '@/src/shared/log';

import { coordinatedFiles, type BookmarkedFolder } from './coordinatedFiles';
import { files } from './files';
import type { SystemFolders } from './folderContract';
import { FOLDERS } from './paths';
import { pickDirectory } from './pickDirectory';
import { sha256 } from './sha256';

/** iOS 16 lists a file that is not downloaded as a small stub with this name. */
const ICLOUD_STUB = /^\.(.+)\.icloud$/;

/** Where each picked folder is on this launch. */
const regained = new Map<string, string>();

const bookmarkPath = async (picked: string) =>
  `${FOLDERS.grants}/${await sha256(new TextEncoder().encode(picked))}`;

const childUri = (folder: string, name: string) => `${folder}/${encodeURIComponent(name)}`;

/** A bookmark goes stale as its folder moves, so the newest is kept. */
async function remember(picked: string, { uri, bookmark }: BookmarkedFolder): Promise<string> {
  regained.set(picked, uri);
  await files.writeText(await bookmarkPath(picked), bookmark).catch(logged('Keeping a folder’s grant'));
  return uri;
}

const listUncoordinated = async (folder: string) =>
  (await readDirectoryAsync(folder)).map((name) => {
    const isFolder = new Directory(childUri(folder, name)).exists;
    return { name, isFolder, size: isFolder ? 0 : new File(childUri(folder, name)).size };
  });

export const systemFolders: SystemFolders = {
  async pick() {
    if (!coordinatedFiles) return pickDirectory();
    const folder = await coordinatedFiles.pickFolder();
    return folder ? remember(folder.uri, folder) : null;
  },

  async regain(picked) {
    const bookmark = regained.has(picked) ? null : await files.readText(await bookmarkPath(picked));
    const folder =
      bookmark && (await coordinatedFiles?.resolve(bookmark).catch(logged('Regaining a folder')));
    return folder ? remember(picked, folder) : (regained.get(picked) ?? picked);
  },

  async list(folder) {
    const children = await (coordinatedFiles?.list(folder) ?? listUncoordinated(folder));
    return children.map((child) => {
      const name = child.name.replace(ICLOUD_STUB, '$1');
      return { ...child, name, uri: childUri(folder, name), size: name === child.name ? child.size : 0 };
    });
  },
};
