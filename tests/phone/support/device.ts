import fs from 'node:fs';
import path from 'node:path';

import { WINDOWS } from '@/tests/support/windows';

import { AppProcess, type AccessHook } from './appProcess';
import { cloneFile, Disk, fileUri, isAndroid, isWithin, statOf } from './disk';
import { Providers, type Content } from './providers';

/** A file in another app. On Android, `piped` makes its provider stream it. */
export interface OfferedFile {
  name: string;
  path: string;
  piped?: boolean;
}

export type Location = Pick<Content, 'path' | 'name'> &
  Partial<Content> & { readable: boolean; writable: boolean };

/** Everything about the phone that outlives the app's process. Each test gets a new one. */
export class Device {
  readonly disk = new Disk();
  readonly providers = new Providers();
  /** AsyncStorage's contents. */
  readonly values = new Map<string, string>();
  valueBytesWritten = 0;
  /** Folders that stay granted across restarts: on iOS, to an app that resolves their bookmark. */
  readonly lastingGrants = new Set<string>();
  /** Called before each read or write of a file or a stored value. */
  onAccess: AccessHook | null = null;
  process = this.newProcess();

  window = { ...WINDOWS.phone, scale: 2, fontScale: 1 };
  appState = 'active';
  online = true;
  /** Android may say so for good to an app that has no network permission. */
  claimsOffline = false;
  /** Their files are fetched when they are read. */
  private readonly cloudFolders = new Set<string>();
  /** Native modules that this build of the app lacks. */
  readonly absentModules = new Set<string>();
  keyboardHeight = 0;
  imageMemoryLimit = Infinity;
  /** A WebView does not load, as in Lockdown Mode or when the system's is broken. */
  webViewsFail = false;
  /** A WebView gets no messages, as when its thread is busy. */
  webViewsStall = false;

  /** What the user will choose in the next picker; nothing means backing out. */
  nextPick: OfferedFile[] = [];
  nextFolder: { path: string; opaqueIds?: boolean; onDevice?: boolean } | null = null;
  incomingShares: { uri: string; file: OfferedFile }[] = [];
  /** What the share sheet was opened with, as the receiver got it. */
  readonly shared: { name: string; bytes: Buffer; options: object }[] = [];
  clipboard = '';
  /** Answers ML Kit's and Vision's calls. Set it to null before the launch for a device without text recognition. */
  recognizeText: ((file: string, script: string) => string | Promise<string>) | null = () => '';

  /** What has crossed the WebView's bridge, in how many of Android's frames, and the workers that its page began. */
  readonly bridge = { toEngine: 0, fromEngine: 0, messages: 0, frames: 0, workersStarted: 0 };
  /** Whatever the app did that a phone would not forgive. Anything left here fails the test. */
  readonly violations: string[] = [];

  newProcess() {
    return new AppProcess((access) => this.onAccess?.(access));
  }

  /** Where a URI leads, and what the app may do there. */
  locate(uri: string): Location {
    const granted = [...this.process.grants, ...this.lastingGrants];
    if (isAndroid && uri.startsWith('content://')) {
      const content = this.providers.find(uri) ?? { path: '', name: '', grant: '' };
      return { ...content, readable: granted.includes(content.grant), writable: false };
    }
    if (!uri.startsWith('file:///')) throw new Error(`Unsupported scheme for location '${uri}'`);
    const file = path.resolve(decodeURIComponent(uri.slice('file://'.length).replace(/[?#].*/, '')));
    const writable = isWithin(file, this.disk.appFolder);
    const inBundle = !isAndroid && globalThis.bundledAssets.includes(file);
    const readable = writable || inBundle || granted.some((folder) => isWithin(file, folder));
    return { path: file, name: path.basename(file), readable, writable };
  }

  isInCloud(file: string) {
    return [...this.cloudFolders].some((folder) => isWithin(file, folder)) && statOf(file)?.isFile();
  }

  /** The path of a file that the app may read or write. iCloud gives its files only to a coordinated read. */
  pathOf(uri: string, need: 'readable' | 'writable' = 'readable'): string {
    const location = this.locate(uri);
    if (location.readable && this.isInCloud(location.path) && !(isAndroid && this.online))
      throw new Error(`'${uri}' is not on this device`);
    if (location[need]) return location.path;
    if (need === 'writable' && location.readable) this.violations.push(`Tried to change ${uri}`);
    throw new Error(`Missing permission: '${uri}' is not ${need}`);
  }

  /** Hands a file to the app: as a copy in `iosFolder` on iOS, through a provider on Android. */
  handOver(file: OfferedFile, iosFolder: string, isDocument = false): string {
    if (isAndroid) {
      const uri = this.providers.offerFile(file, isDocument);
      this.process.grants.add(uri);
      return uri;
    }
    fs.mkdirSync(iosFolder, { recursive: true });
    const { name, ext } = path.parse(file.name);
    let copy = path.join(iosFolder, file.name);
    for (let count = 1; fs.existsSync(copy); count++) copy = path.join(iosFolder, `${name}-${count}${ext}`);
    cloneFile(file.path, copy);
    return fileUri(copy);
  }

  grantFolder({ path: folder, opaqueIds, onDevice }: NonNullable<Device['nextFolder']>): string {
    if (!onDevice) this.cloudFolders.add(folder);
    if (!isAndroid) {
      this.process.grants.add(folder);
      this.lastingGrants.add(`bookmark ${folder}`);
      return `${fileUri(folder)}/`;
    }
    const uri = this.providers.offerFolder(folder, !opaqueIds);
    this.lastingGrants.add(uri);
    return uri;
  }

  setOnline(online: boolean) {
    this.online = online;
    this.process.events.emit('network');
  }

  setAppState(state: 'active' | 'inactive' | 'background') {
    this.appState = state;
    this.process.paused = isAndroid && state === 'background';
    this.process.events.emit('appState', state);
  }

  warnOfMemory() {
    this.process.events.emit('memoryWarning');
  }

  /** Ends the process behind every WebView, as the system does when memory is short. */
  killWebViews() {
    this.process.events.emit('webViewKilled');
  }

  /** Kills the app just before its nth write from now. Resolves when that happens. */
  killAtWrite(nth: number): Promise<void> {
    let writes = 0;
    return new Promise((resolve) => {
      this.onAccess = ({ kind }) => {
        if (kind !== 'write' || ++writes < nth) return;
        this.onAccess = null;
        this.process.kill();
        resolve();
      };
    });
  }
}

export let device: Device;

export function newDevice() {
  device = new Device();
}

export function discardDevice() {
  device.process.kill();
  fs.rmSync(device.disk.root, { recursive: true, force: true });
}
