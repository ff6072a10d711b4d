import { File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync, moveAsync, readDirectoryAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { logged } from '@/src/shared/log';

import { leaveOutOfBackups } from './backup';
import { FileError, type FileStore, type StoredPath } from './contract';
import { checkCopiedSize, withFileErrors } from './failures';
import { fileAt, folderAt, makeFolder } from './handles';
import { nativeUri } from './location';
import { copyNatively } from './nativeCopy';
import { FOLDERS, splitPath } from './paths';

function writableFileAt(path: StoredPath): File {
  makeFolder(splitPath(path).folder);
  return fileAt(path);
}

/** The legacy call wants to write in the source's folder, which iOS forbids in its Inbox. */
const moveIn = (source: File, target: File) =>
  Platform.OS === 'ios'
    ? source.move(target, { overwrite: true })
    : moveAsync({ from: source.uri, to: target.uri });

let excluding: Promise<void> | undefined;

// Listing, removing and writing use the legacy calls because only those leave the app's thread.
export const files: FileStore = withFileErrors({
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  list: async (folder) => (folderAt(folder).exists ? readDirectoryAsync(nativeUri(folder)) : []),

  remove: async (path) => deleteAsync(nativeUri(path), { idempotent: true }),

  // On Android the newer call fails if its File is collected while it waits.
  move: async (from, to) => moveAsync({ from: nativeUri(from), to: writableFileAt(to).uri }),

  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },

  writeText: async (path, text) => writeAsStringAsync(writableFileAt(path).uri, text),

  // iOS gives null when it cannot tell.
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

  async writeBytes(path, fill) {
    const file = writableFileAt(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    await fill(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  },

  async readBytes(path, offset, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async copyIn({ source: uri, size, disposable }, to, options = {}) {
    if (typeof uri !== 'string') throw new FileError('unreadable', 'A phone reads files by URI');
    const source = new File(uri);
    const target = writableFileAt(to);
    if (splitPath(to).folder === FOLDERS.temporary)
      await (excluding ??= leaveOutOfBackups(FOLDERS.temporary).catch(
        logged('Leaving copies out of backups'),
      ));
    if (disposable && uri.startsWith('file:')) await moveIn(source, target);
    else await copyNatively(source, target, options);

    checkCopiedSize(target.size, size);
    options.onProgress?.(target.size);
    return target.size;
  },

  uri: async (path) => nativeUri(path),
});
