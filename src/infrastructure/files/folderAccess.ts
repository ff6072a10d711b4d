import { Directory } from 'expo-file-system';

import type { FolderAccess, GrantedFile, GrantedFolder, ListedChild } from './folderContract';
import { systemFolders } from './systemFolders';

/** The one Android provider whose document ids are paths. */
const DEVICE_STORAGE = 'content://com.android.externalstorage';

function nameIn(uri: string): string {
  if (uri.startsWith('content:') && !uri.startsWith(DEVICE_STORAGE)) return '';
  const id = decodeURIComponent(uri.replace(/\/$/, '').replace(/.*\//, ''));
  return id.replace(/.*\/|^[^/]*?:(?=[^/]+$)/, '');
}

const grantedFile = ({ name, uri, size }: ListedChild): GrantedFile => ({
  name,
  read: async () => ({ source: uri, size: size || null }),
});

const grantedFolder = (name: string, uri: string): GrantedFolder => ({
  name,
  children: async () =>
    (await systemFolders.list(uri.replace(/\/$/, ''))).map((child) =>
      child.isFolder ? grantedFolder(child.name, child.uri) : grantedFile(child),
    ),
});

export const folderAccess: FolderAccess = {
  available: true,
  failsWhenOffline: true,
  pick: () => systemFolders.pick().then((uri) => (uri ? { location: uri, name: nameIn(uri) } : null)),
  pickOnce: () => folderAccess.pick().then((grant) => grant && folderAccess.open(grant)),
  async open({ location, name }) {
    const uri = await systemFolders.regain(location);
    return new Directory(uri).exists ? grantedFolder(name, uri) : null;
  },
};
