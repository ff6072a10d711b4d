import { createStore, get, set } from 'idb-keyval';

import { newId } from '@/src/infrastructure/store/id';
import { logError } from '@/src/shared/log';

import type { FolderAccess, GrantedFile, GrantedFolder } from './folderContract';

declare global {
  interface Window {
    showDirectoryPicker?(options: { mode: 'read' }): Promise<FileSystemDirectoryHandle>;
  }
  interface FileSystemHandle {
    queryPermission(options: { mode: 'read' }): Promise<PermissionState>;
  }
}

const READ = { mode: 'read' } as const;
const handles = createStore('folders', 'handles');

const grantedFile = (handle: FileSystemFileHandle): GrantedFile => ({
  name: handle.name,
  read: () => handle.getFile().then((file) => ({ source: file, size: file.size })),
});

const grantedFolder = (handle: FileSystemDirectoryHandle): GrantedFolder => ({
  name: handle.name,
  children: () =>
    Array.fromAsync(handle.values(), (child) =>
      child.kind === 'file' ? grantedFile(child) : grantedFolder(child),
    ),
});

function nullIfBackedOut(error: unknown): null {
  if (!(error instanceof DOMException && error.name === 'AbortError')) logError('Picking a folder', error);
  return null;
}

const pickHandle = async () => window.showDirectoryPicker?.(READ).catch(nullIfBackedOut);

export const folderAccess: FolderAccess = {
  available: 'showDirectoryPicker' in window,
  failsWhenOffline: false,

  pickOnce: () => pickHandle().then((handle) => (handle ? grantedFolder(handle) : null)),

  async pick() {
    const handle = await pickHandle();
    if (!handle) return null;
    const location = newId();
    await set(location, handle, handles);
    return { location, name: handle.name };
  },

  async open({ location }) {
    const handle = await get<FileSystemDirectoryHandle>(location, handles);
    return handle && (await handle.queryPermission(READ)) === 'granted' ? grantedFolder(handle) : null;
  },
};
