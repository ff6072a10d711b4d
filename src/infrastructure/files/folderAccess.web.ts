import { createStore, get, set } from 'idb-keyval';

import { newId } from '@/src/infrastructure/store/id';
import { logged } from '@/src/shared/log';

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

export const folderAccess: FolderAccess = {
  available: 'showDirectoryPicker' in window,

  async pick() {
    const handle = await window.showDirectoryPicker?.(READ).catch(logged('Picking a folder'));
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
