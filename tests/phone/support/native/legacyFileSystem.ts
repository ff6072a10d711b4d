import fs from 'node:fs';
import path from 'node:path';

import { device } from '../device';
import { isAndroid, readRange, statOf } from '../disk';
import { asyncCall } from './fileCalls';
import { FileSystem } from './fileSystem';

const INT_MAX = 2 ** 31 - 1;

interface TextOptions {
  encoding?: 'utf8' | 'base64';
  position?: number;
  length?: number;
  append?: boolean;
}

function localPath(uri: string, { orLocalDocument = false } = {}) {
  if (uri.startsWith('content:') && !(orLocalDocument && device.locate(uri).isLocal)) {
    throw new Error(`Unsupported scheme for location '${uri}'`);
  }
  return device.pathOf(uri);
}

function readBytes(file: string, { position, length }: TextOptions) {
  if (!isAndroid) return readRange(file, position ?? 0, length ?? Infinity);
  if (position === undefined || length === undefined) return fs.readFileSync(file);
  return readRange(file, Math.min(position, INT_MAX), length);
}

function writeBytes(file: string, bytes: Buffer, append = false) {
  if (isAndroid || append) return device.disk.write(file, bytes, append);
  // iOS writes a whole file atomically.
  device.disk.spend(bytes.length, (fitting) => fitting === bytes.length && fs.writeFileSync(file, bytes));
}

/** The native half of expo-file-system/legacy. */
export const ExponentFileSystem = {
  documentDirectory: FileSystem.documentDirectory,
  cacheDirectory: FileSystem.cacheDirectory,

  getInfoAsync: (uri: string) =>
    asyncCall('read', 'stat', uri, () => {
      const file = device.pathOf(uri);
      const stat = statOf(file);
      if (!stat) return { exists: false, isDirectory: false };
      const size = stat.isDirectory() ? new FileSystem.FileSystemDirectory(uri).size : stat.size;
      return {
        exists: true,
        uri,
        size,
        isDirectory: stat.isDirectory(),
        modificationTime: stat.mtimeMs / 1000,
      };
    }),

  readAsStringAsync: (uri: string, options: TextOptions) =>
    asyncCall('read', 'readAsString', uri, () =>
      readBytes(localPath(uri, { orLocalDocument: true }), options).toString(options.encoding),
    ),

  writeAsStringAsync: (uri: string, text: string, { encoding, append }: TextOptions) =>
    asyncCall('write', 'writeAsString', uri, () =>
      writeBytes(device.pathOf(uri, 'writable'), Buffer.from(text, encoding), append),
    ),

  deleteAsync: (uri: string, { idempotent = false }) =>
    asyncCall('write', 'delete', uri, () =>
      fs.rmSync(device.pathOf(uri, 'writable'), { recursive: true, force: idempotent }),
    ),

  moveAsync: ({ from, to }: { from: string; to: string }) =>
    asyncCall('write', 'move', to, () =>
      fs.renameSync(device.pathOf(from, 'writable'), device.pathOf(to, 'writable')),
    ),

  copyAsync: async ({ from, to }: { from: string; to: string }) => {
    const source = await asyncCall('read', 'copy', from, () => device.pathOf(from));
    await asyncCall('write', 'copy', to, () => device.disk.copy(source, device.pathOf(to, 'writable')));
  },

  makeDirectoryAsync: (uri: string, { intermediates = false }) =>
    asyncCall('write', 'mkdir', uri, () => {
      fs.mkdirSync(device.pathOf(uri, 'writable'), { recursive: intermediates });
    }),

  readDirectoryAsync: (uri: string) => asyncCall('read', 'list', uri, () => fs.readdirSync(localPath(uri))),

  getFreeDiskStorageAsync: async () => device.disk.freeBytes,

  getContentUriAsync: (uri: string) =>
    asyncCall('read', 'stat', uri, () => {
      fs.statSync(path.dirname(localPath(uri)));
      return new FileSystem.FileSystemFile(uri).contentUri;
    }),
};
