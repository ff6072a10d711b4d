import { Directory } from 'expo-file-system';
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { isCachePath, type WebViewHostCalls } from '@/src/engine/protocol/calls';
import { EngineError } from '@/src/engine/protocol/errors';
import type { Handlers } from '@/src/engine/protocol/peer';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { nativeUri } from '@/src/infrastructure/files/location';
import { splitPath, temporaryPath } from '@/src/infrastructure/files/paths';

import { engineAsset } from './assets';
import { asEngineError } from './failures';
import { isCached, makingRoom, pageCache } from './pageCache';

/** Android's ranged read takes a 32-bit position, and clamps a larger one without a word. */
const MAX_READ_POSITION = 2 ** 31 - 1;

const plainPath = (path: StoredPath) => decodeURIComponent(nativeUri(path).replace(/^file:\/\//, ''));

const readBase64 = (uri: string, position: number, length: number) =>
  readAsStringAsync(uri, { encoding: 'base64', position, length });

/** Android unpacks an asset into its cache folder, so it is looked for again each time it is opened. */
export async function localAssetUri(name: string): Promise<string> {
  const asset = engineAsset(name);
  asset.downloaded = false;
  return (await asset.downloadAsync()).localUri ?? asset.uri;
}

/** Checks for room first: on a full disk iOS crashes in an append, and cuts a range copy short unannounced. */
async function prepareToWrite(path: StoredPath, bytes: number) {
  if ((await files.freeBytes()) < bytes) throw new EngineError('disk-full');
  new Directory(nativeUri(splitPath(path).folder)).create({ intermediates: true, idempotent: true });
}

const retryingWithRoom = (write: () => Promise<void>) => makingRoom(write).catch(asEngineError);

function copyRange(from: StoredPath, offset: number, length: number, to: StoredPath) {
  return retryingWithRoom(async () => {
    await prepareToWrite(to, length);
    await ReactNativeBlobUtil.fs.slice(plainPath(from), plainPath(to), offset, offset + length);
    if ((await files.size(to)) !== length) throw new EngineError('disk-full');
  });
}

async function readRange(path: StoredPath, offset: number, length: number): Promise<string> {
  if (offset <= MAX_READ_POSITION) return readBase64(nativeUri(path), offset, length);
  const copy = temporaryPath();
  try {
    await copyRange(path, offset, length, copy);
    return await readBase64(nativeUri(copy), 0, length);
  } finally {
    await files.remove(copy);
  }
}

/** A book that is gone is reported as such. A cached file that is gone only costs a second attempt. */
async function orFileGone<Result>(path: StoredPath, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (!isCachePath(path) && (await files.size(path)) === null) throw new EngineError('file-gone');
    return asEngineError(error);
  }
}

/** The phone's answers to the engine. Base64 is made and undone natively, and Hermes only hands it on. */
export const nativeCalls: Handlers<WebViewHostCalls> = {
  read: async ({ path, offset, length }) => ({
    base64: await orFileGone(path, () => readRange(path, offset, length)),
  }),

  async readAsset({ name, offset, length }) {
    const uri = (offset > 0 && engineAsset(name).localUri) || (await localAssetUri(name));
    return { base64: await readBase64(uri, offset, length) };
  },

  cachedSize: async ({ path }) => ((await isCached(path)) ? pageCache.fileBytes(path) : null),

  async store({ path, offset, size, base64 }) {
    if (offset === 0) await retryingWithRoom(() => prepareToWrite(path, size));
    await writeAsStringAsync(nativeUri(path), base64, { encoding: 'base64', append: offset > 0 }).catch(
      asEngineError,
    );
    // Until its last chunk the file is shorter than this, and so does not count as cached.
    await pageCache.addFile(path, size);
  },

  async storeRange({ path, from, offset, length }) {
    await orFileGone(from, () => copyRange(from, offset, length, path));
    await pageCache.addFile(path, length);
  },
};
