import fs from 'node:fs';
import path from 'node:path';

import { device } from '../device';
import { cloneFile, fileUri, isAndroid } from '../disk';

const owner = device.process;

/** expo-asset in a release build: a path in the bundle on iOS, a copy in the cache on Android. */
export class Asset {
  downloaded = false;
  localUri: string | null = null;
  readonly name: string;
  readonly type: string;

  private constructor(private readonly file: string) {
    this.name = path.parse(file).name;
    this.type = path.extname(file).slice(1);
  }

  static fromModule(id: number) {
    return new Asset(globalThis.bundledAssets[id - 1]);
  }

  static loadAsync(ids: number | number[]) {
    return Promise.all([ids].flat().map((id) => Asset.fromModule(id).downloadAsync()));
  }

  downloadAsync() {
    return owner.queued(null, () => {
      const copy = path.join(device.disk.cache, `ExponentAsset-${this.name}.${this.type}`);
      if (isAndroid && !fs.existsSync(copy)) cloneFile(this.file, copy);
      this.localUri = fileUri(isAndroid ? copy : this.file);
      this.downloaded = true;
      return this;
    });
  }
}
