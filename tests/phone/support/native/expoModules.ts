import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { device, type OfferedFile } from '../device';
import { cloneFile, fileUri, isAndroid } from '../disk';
import { decode } from '../views/ImageView';
import { FileSystem } from './fileSystem';
import { ExponentFileSystem } from './legacyFileSystem';

const owner = device.process;
const later = <Result>(work: () => Result) => owner.async(null, work);
const sizeOf = (file: OfferedFile) => fs.statSync(file.path).size;

/** A module that repeats one of the process's events under its own name. */
function emitting(event: string, name: string, payload: (value: never) => unknown, members: object) {
  const module = Object.assign(new globalThis.expo.NativeModule(), members);
  owner.subscribe(event, (value) => module.emit(name, payload(value)));
  return module;
}

function picked(describe: (file: OfferedFile) => object) {
  return later(() => {
    const files = device.nextPick;
    device.nextPick = [];
    return files.length > 0
      ? { canceled: false, assets: files.map(describe) }
      : { canceled: true, assets: null };
  });
}

const ExpoDocumentPicker = {
  getDocumentAsync({ copyToCacheDirectory, multiple }) {
    if (copyToCacheDirectory) device.violations.push('The picker was asked to copy on the UI thread');
    if (!multiple && device.nextPick.length > 1) device.violations.push('The picker allowed one file only');
    const inbox = path.join(device.disk.appFolder, 'tmp/Inbox');
    return picked((file) => ({
      uri: device.handOver(file, inbox, true),
      name: file.name,
      size: sizeOf(file),
    }));
  },
};

const ExponentImagePicker = {
  launchImageLibraryAsync: () =>
    picked((file) => {
      const copy = path.join(
        device.disk.newFolder(device.disk.cache),
        randomUUID() + path.extname(file.name),
      );
      cloneFile(file.path, copy);
      return { uri: fileUri(copy), fileName: file.name, fileSize: sizeOf(file), type: 'image' };
    }),
};

const sharePayload = (uri: string) => ({
  value: uri,
  shareType: 'file',
  mimeType: 'application/octet-stream',
});

const ExpoSharing = {
  shareAsync: (uri: string, options: object) =>
    later(() => {
      if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
      const file = device.pathOf(uri);
      device.shared.push({ name: path.basename(file), bytes: fs.readFileSync(file), options });
    }),
  getSharedPayloads: () => device.incomingShares.map(({ uri }) => sharePayload(uri)),
  getResolvedSharedPayloadsAsync: () =>
    later(() =>
      device.incomingShares.map(({ uri, file }) => ({
        ...sharePayload(uri),
        contentUri: uri,
        contentType: 'file',
        originalName: file.name,
        contentSize: sizeOf(file),
      })),
    ),
  clearSharedPayloads() {
    const cleared = device.incomingShares.splice(0);
    if (!isAndroid) for (const { uri } of cleared) fs.rmSync(device.locate(uri).path, { force: true });
  },
};

const hash = (algorithm: string, data: string | Uint8Array) =>
  createHash(algorithm.replace('-', '')).update(data);

const ExpoCrypto = {
  randomUUID,
  digest(algorithm: string, output: Uint8Array, data: Uint8Array) {
    output.set(hash(algorithm, data).digest());
  },
  digestStringAsync: async (algorithm: string, text: string, { encoding }) =>
    hash(algorithm, text).digest(encoding),
};

function networkState() {
  const isConnected = device.online && !device.claimsOffline;
  return { type: isConnected ? 'WIFI' : 'NONE', isConnected, isInternetReachable: isConnected };
}

const loadedFonts: string[] = [];

/** The native halves of Expo's modules, by the names that their JavaScript asks for. */
export const expoModules = {
  FileSystem,
  ExponentFileSystem,
  ExpoDocumentPicker,
  ExponentImagePicker,
  ExpoSharing,
  ExpoCrypto,
  ExpoNetwork: emitting('network', 'onNetworkStateChanged', networkState, {
    getNetworkStateAsync: () => owner.queued(null, networkState),
    isAirplaneModeEnabledAsync: isAndroid ? () => owner.queued(null, () => !device.online) : undefined,
  }),
  ExpoLinking: emitting('url', 'onURLReceived', (url) => ({ url }), {
    getLinkingURL: () => owner.latestUrl,
    clearInitialURL: () => void (owner.latestUrl = null),
  }),
  ExpoKeyEvent: emitting('key', 'onKeyPress', (press) => press, {
    startListening() {
      if (isAndroid && owner.hearsKeys) device.violations.push('Started the key listener twice');
      owner.hearsKeys = true;
    },
    stopListening() {
      owner.hearsKeys = false;
    },
  }),
  ExpoImage: {
    loadAsync: async ({ uri }) => ({ ...(await decode(uri)), release() {} }),
    clearMemoryCache: async () => true,
    configureCache: isAndroid
      ? undefined
      : ({ maxMemoryCost }) => void (device.imageMemoryLimit = maxMemoryCost),
  },
  ExpoClipboard: {
    setStringAsync: async (text: string) => Boolean((device.clipboard = text)),
  },
  ExpoKeepAwake: {
    activate: async (tag: string) => void device.process.keptAwakeBy.add(tag),
    deactivate: async (tag: string) => void device.process.keptAwakeBy.delete(tag),
  },
  ExpoFontLoader: {
    getLoadedFonts: () => loadedFonts,
    loadAsync: async (name: string) => void loadedFonts.push(name),
  },
};
