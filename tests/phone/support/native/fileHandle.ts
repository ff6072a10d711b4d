import fs from 'node:fs';

import { device } from '../device';
import { isAndroid } from '../disk';
import { owner, syncCall } from './fileCalls';

/** expo-file-system's handle. Its modes are r, rw, w (from the start), wa (append) and wt (truncate). */
export class FileHandle {
  offset = 0;
  private descriptor: number | null;

  constructor(
    private readonly uri: string,
    file: string,
    private readonly mode: string,
  ) {
    const { O_RDONLY, O_RDWR, O_CREAT } = fs.constants;
    // Only Android makes a missing file.
    this.descriptor = fs.openSync(file, mode === 'r' ? O_RDONLY : O_RDWR | (isAndroid ? O_CREAT : 0));
    if (mode === 'wt') fs.ftruncateSync(this.descriptor);
    if (mode === 'wa') this.offset = this.size;
    owner.events.once('killed', this.close);
  }

  get size() {
    return this.descriptor === null ? null : fs.fstatSync(this.descriptor).size;
  }

  readBytes(length: number) {
    return syncCall('read', 'readBytes', this.uri, () => {
      if (!this.mode.includes('r')) throw new Error('File opened write-only');
      const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
      this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
      return bytes;
    });
  }

  writeBytes(bytes: Uint8Array) {
    syncCall('write', 'writeBytes', this.uri, () =>
      device.disk.spend(bytes.length, (fitting) => {
        this.offset += fs.writeSync(this.descriptor, bytes, 0, fitting, this.offset);
      }),
    );
  }

  close = () => {
    if (this.descriptor !== null) fs.closeSync(this.descriptor);
    this.descriptor = null;
    owner.events.off('killed', this.close);
  };
}
