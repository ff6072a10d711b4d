import { Directory, File } from 'expo-file-system';
import { readDirectoryAsync, StorageAccessFramework } from 'expo-file-system/legacy';

import type { FolderAccess, GrantedFile, GrantedFolder } from './folderContract';
import { createPacer } from './pacer';

interface Child {
  name: string;
  uri: string;
}

/** The one Android provider whose document ids are paths, and that the asynchronous listing accepts. */
const DEVICE_STORAGE = 'content://com.android.externalstorage';

/** iOS 16 lists a file that is not downloaded as a small stub with this name. */
const ICLOUD_STUB = /^\.(.+)\.icloud$/;

const hasOpaqueIds = (uri: string) => uri.startsWith('content:') && !uri.startsWith(DEVICE_STORAGE);

function lastName(uri: string): string {
  const id = decodeURIComponent(uri.replace(/\/$/, '').replace(/.*\//, ''));
  return id.replace(/.*\/|^[^/]*?:(?=[^/]+$)/, '');
}

async function listChildren(uri: string): Promise<Child[]> {
  if (uri.startsWith('file:')) {
    const names = (await readDirectoryAsync(uri)).map((name) => name.replace(ICLOUD_STUB, '$1'));
    return names.map((name) => ({ name, uri: `${uri.replace(/\/$/, '')}/${encodeURIComponent(name)}` }));
  }
  if (!hasOpaqueIds(uri)) {
    const uris = await StorageAccessFramework.readDirectoryAsync(uri.replace(/\/$/, ''));
    return uris.map((child) => ({ name: lastName(child), uri: child }));
  }
  // Other providers have opaque ids. Only `info` gives their names, in the order of `list`.
  const directory = new Directory(uri);
  const entries = directory.list();
  const names = directory.info().files ?? [];
  if (names.length !== entries.length) throw new Error('The folder changed while it was being read');
  return entries.map((entry, index) => ({ name: names[index] ?? '', uri: entry.uri }));
}

const grantedFile = ({ name, uri }: Child): GrantedFile => ({
  name,
  // A provider that does not know the size says 0, as does a file that is only a stub.
  read: async () => ({ source: uri, size: new File(uri).size || null }),
});

const grantedFolder = ({ name, uri }: Child): GrantedFolder => ({
  name,
  async children() {
    const pace = createPacer();
    const children: (GrantedFile | GrantedFolder)[] = [];
    for (const child of await listChildren(uri)) {
      children.push(new Directory(child.uri).exists ? grantedFolder(child) : grantedFile(child));
      await pace();
    }
    return children;
  },
});

export const folderAccess: FolderAccess = {
  available: true,
  // Backing out rejects, and so does a folder that the system will not hand over.
  pick: () =>
    Directory.pickDirectoryAsync().then(
      ({ uri }) => ({ location: uri, name: hasOpaqueIds(uri) ? '' : lastName(uri) }),
      () => null,
    ),
  pickOnce: () => folderAccess.pick().then((grant) => grant && folderAccess.open(grant)),
  // Android lists a folder that it may not read as empty, so this check must come first.
  open: async ({ location: uri, name }) => (new Directory(uri).exists ? grantedFolder({ name, uri }) : null),
};
