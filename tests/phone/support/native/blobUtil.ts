import fs from 'node:fs';

import { device } from '../device';
import { fileUri, isAndroid, readRange } from '../disk';
import { threadCall } from './fileCalls';

/** The library takes plain paths, and decodes nothing in them. */
function uriOf(plainPath: string) {
  if (!plainPath.startsWith('/')) throw new Error(`No such file '${plainPath}'`);
  return fileUri(plainPath);
}

async function slice(from: string, to: string, start: number, end: number) {
  const source = await threadCall('read', 'slice', uriOf(from), () => device.pathOf(uriOf(from)));
  return threadCall('write', 'slice', uriOf(to), () => {
    const bytes = readRange(source, start, (end || Infinity) - start);
    const target = device.pathOf(uriOf(to), 'writable');
    fs.writeFileSync(target, '');
    try {
      device.disk.write(target, bytes);
    } catch (error) {
      // iOS does not look at the result of its writes.
      if (isAndroid) throw error;
    }
    return to;
  });
}

async function excludeFromBackupKey(plainPath: string) {
  if (isAndroid) throw new Error('excludeFromBackupKey is for iOS only');
  return threadCall('write', 'excludeFromBackup', uriOf(plainPath), () => {
    fs.statSync(plainPath);
    device.disk.excludedFromBackup.add(device.pathOf(uriOf(plainPath), 'writable'));
  });
}

export default { fs: { slice }, ios: { excludeFromBackupKey } };
