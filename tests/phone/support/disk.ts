import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** Larger files are linked rather than copied, so that a sparse book of gigabytes takes no room. */
const LINK_ABOVE_BYTES = 1024 ** 3;

const NO_SPACE = isAndroid
  ? 'java.io.IOException: write failed: ENOSPC (No space left on device)'
  : 'You can’t save the file because the volume is out of space.';

export const isWithin = (file: string, folder: string) => `${file}${path.sep}`.startsWith(folder + path.sep);
export const statOf = (file: string) => fs.statSync(file, { throwIfNoEntry: false });

/** As the platforms write it, with everything that a URI parser could reject escaped. */
export const fileUri = (file: string) =>
  pathToFileURL(file).href.replace(/[[\]|^]/g, (character) => encodeURIComponent(character));

export function cloneFile(from: string, to: string) {
  if (fs.statSync(from).size > LINK_ABOVE_BYTES) return fs.linkSync(from, to);
  fs.copyFileSync(from, to);
  fs.chmodSync(to, 0o644);
}

/** The phone's storage, on a real temporary folder. */
export class Disk {
  readonly root = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'phone-')));
  /** How much more can be written to files. Set it to fill the disk; deleting gives nothing back. */
  freeBytes = 64 * 1024 ** 3;
  bytesWritten = 0;
  readonly excludedFromBackup = new Set<string>();
  private moves = 0;

  constructor() {
    for (const folder of [this.documents, this.cache]) fs.mkdirSync(folder, { recursive: true });
  }

  get appFolder() {
    return path.join(this.root, `app-${this.moves}`);
  }

  get documents() {
    return path.join(this.appFolder, isAndroid ? 'files' : 'Documents');
  }

  get cache() {
    return path.join(this.appFolder, isAndroid ? 'cache' : 'Library/Caches');
  }

  /** A new, empty folder; by default one that belongs to another app. */
  newFolder(parent = path.join(this.root, 'outside')) {
    fs.mkdirSync(parent, { recursive: true });
    return fs.mkdtempSync(parent + path.sep);
  }

  /** The files below a folder, as paths relative to it. */
  list(folder = this.documents) {
    if (!fs.existsSync(folder)) return [];
    const names = fs.readdirSync(folder, { recursive: true, encoding: 'utf8' });
    return names.filter((name) => statOf(path.join(folder, name))?.isFile()).sort();
  }

  /** As an update or a restore does. Call it while the app is not running. */
  moveAppFolder() {
    const before = this.appFolder;
    this.moves += 1;
    fs.renameSync(before, this.appFolder);
  }

  purgeCache() {
    for (const name of fs.readdirSync(this.cache))
      fs.rmSync(path.join(this.cache, name), { recursive: true });
  }

  /** Lets `write` store as many of `length` bytes as fit, and then fails as a full disk does. */
  spend(length: number, write: (fitting: number) => void) {
    const fitting = Math.min(length, this.freeBytes);
    write(fitting);
    this.freeBytes -= fitting;
    this.bytesWritten += fitting;
    if (fitting < length) throw new Error(NO_SPACE);
  }

  write(file: string, bytes: Uint8Array, append = false) {
    const flag = append ? 'a' : 'w';
    this.spend(bytes.length, (fitting) => fs.writeFileSync(file, bytes.subarray(0, fitting), { flag }));
  }

  copy(from: string, to: string) {
    const { size } = fs.statSync(from);
    this.spend(size, (fitting) => {
      if (fitting === size) cloneFile(from, to);
      else fs.writeFileSync(to, readRange(from, 0, fitting));
    });
  }
}

export function readRange(file: string, position: number, length: number): Buffer {
  const descriptor = fs.openSync(file, 'r');
  try {
    const bytes = Buffer.alloc(Math.max(0, Math.min(length, fs.fstatSync(descriptor).size - position)));
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, position));
  } finally {
    fs.closeSync(descriptor);
  }
}

export const listChildren = (folder: string) =>
  fs.readdirSync(folder).map((name) => {
    const stat = statOf(path.join(folder, name));
    return { name, isFolder: stat?.isDirectory() ?? false, size: stat?.size ?? 0 };
  });
