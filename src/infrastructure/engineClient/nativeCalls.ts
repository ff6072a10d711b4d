import { File } from 'expo-file-system';
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import {
  ASSET_ROOT,
  BRIDGE_CHUNK_BYTES,
  isCachePath,
  type FileRange,
  type WebViewHostCalls,
} from '@/src/engine/protocol/calls';
import { EngineError } from '@/src/engine/protocol/errors';
import type { Handlers } from '@/src/engine/protocol/peer';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { makeFolder } from '@/src/infrastructure/files/handles';
import { nativeUri } from '@/src/infrastructure/files/location';
import { splitPath, temporaryPath } from '@/src/infrastructure/files/paths';
import { createLock } from '@/src/shared/slots';

import { engineAsset } from './assets';
import { asEngineError } from './failures';
import { isCached, makingRoom, pageCache } from './pageCache';

/** Android's ranged read takes a 32-bit position, and clamps a larger one without a word. */
const MAX_READ_POSITION = 2 ** 31 - 1;

const plainPath = (path: StoredPath) => decodeURIComponent(nativeUri(path).replace(/^file:\/\//, ''));

const readBase64 = (uri: string, position: number, length: number) =>
  readAsStringAsync(uri, { encoding: 'base64', position, length });

/** Only Android's WebView is known to read a range of a file, and only there does each message wait for a frame. */
export const ENGINE_READS_FILES = Platform.OS === 'android';

/** Android unpacks an asset into its cache folder, which may be purged, and hashes all of it each time it is asked. */
export async function localAssetUri(name: string): Promise<string> {
  const asset = engineAsset(name);
  if (asset.localUri?.startsWith('file:') && new File(asset.localUri).exists) return asset.localUri;
  asset.downloaded = false;
  return (await asset.downloadAsync()).localUri ?? asset.uri;
}

/** Checks for room first: on a full disk iOS crashes in an append, and cuts a range copy short unannounced. */
async function prepareToWrite(path: StoredPath, bytes: number) {
  if ((await files.freeBytes()) < bytes) throw new EngineError('disk-full');
  makeFolder(splitPath(path).folder);
}

const retryingWithRoom = (write: () => Promise<void>) => makingRoom(write).catch(asEngineError);

function copyRange(from: StoredPath, offset: number, length: number, to: StoredPath) {
  return retryingWithRoom(async () => {
    await prepareToWrite(to, length);
    await ReactNativeBlobUtil.fs.slice(plainPath(from), plainPath(to), offset, offset + length);
    if ((await files.size(to)) !== length) throw new EngineError('disk-full');
  });
}

const uriOf = async (path: string) =>
  path.startsWith(ASSET_ROOT) ? localAssetUri(path.slice(ASSET_ROOT.length)) : nativeUri(path);

async function readRange({ path, offset, length }: FileRange): Promise<string> {
  if (offset <= MAX_READ_POSITION) return readBase64(await uriOf(path), offset, length);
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

/** One at a time, so that a file's chunks land in order. */
const inTurn = createLock();
/** How much of each file that is being written is there. */
const written = new Map<StoredPath, number>();

/** The phone's answers to the engine. Base64 is made and undone natively, and Hermes only hands it on. */
export const nativeCalls: Handlers<WebViewHostCalls> = {
  async locate({ path }) {
    if (isCachePath(path) && !(await isCached(path))) return null;
    const file = new File(await uriOf(path));
    return file.exists ? { size: file.size, url: ENGINE_READS_FILES ? file.uri : null } : null;
  },

  async read({ ranges }) {
    const texts = await Promise.all(ranges.map((range) => orFileGone(range.path, () => readRange(range))));
    return { base64: texts.join() };
  },

  store: ({ path, offset, size, base64 }) =>
    inTurn(async () => {
      // A second write would empty the file under a view that is reading it.
      if (offset === 0 && !(await isCached(path))) written.set(path, 0);
      if (written.get(path) !== offset) return;
      written.delete(path);
      await retryingWithRoom(async () => {
        if (offset === 0) await prepareToWrite(path, size);
        // Making room has taken the earlier chunks, so the job is to run again.
        else if ((await files.size(path)) !== offset) throw new EngineError('storage-failed');
        await writeAsStringAsync(nativeUri(path), base64, { encoding: 'base64', append: offset > 0 });
      });
      if (offset + BRIDGE_CHUNK_BYTES < size) written.set(path, offset + BRIDGE_CHUNK_BYTES);
      // Until its last chunk the file is shorter than this, and so does not count as cached.
      await pageCache.addFile(path, size);
    }),

  storeRange: ({ path, from, offset, length }) => {
    const copy = async () => {
      if (await isCached(path)) return;
      await orFileGone(from, () => copyRange(from, offset, length, path));
      await pageCache.addFile(path, length);
    };
    // A whole book out of an archive must not keep pages waiting.
    return isCachePath(path) ? inTurn(copy) : copy();
  },
};
