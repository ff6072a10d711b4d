import appJson from '@/app.json';

import type { Access } from '../appProcess';
import { device } from '../device';
import { isAndroid } from '../disk';

const MB = 1024 ** 2;
/** Android reads a row through a window of this size. */
const ANDROID_VALUE_BYTES = 2 * MB;
const configured = appJson.expo.plugins?.flat().find((options) => options.asyncStorageMB);
const ANDROID_TOTAL_BYTES = (configured?.asyncStorageMB ?? 6) * MB;
/** iOS keeps shorter values in one manifest, and each longer one in a file. */
const IOS_INLINE_LENGTH = 1024;

type Pair = [key: string, value: string];

const { process: owner, values } = device;
const sizeOf = (pairs: Pair[]) => pairs.reduce((sum, pair) => sum + Buffer.byteLength(pair.join('')), 0);

let queue: Promise<unknown> = Promise.resolve();

/** Both platforms answer calls one at a time, in order. */
function call<Result>(kind: Access['kind'], name: string, keys: string[], work: () => Result) {
  const result = queue.then(() =>
    owner.async({ store: 'values', kind, call: name, target: keys.join() }, work),
  );
  queue = result.catch(() => {});
  return result;
}

function read(key: string) {
  const value = values.get(key) ?? null;
  if (isAndroid && value !== null && Buffer.byteLength(value) > ANDROID_VALUE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

function write(pairs: Pair[]) {
  const overLimit = isAndroid && sizeOf([...new Map([...values, ...pairs])]) > ANDROID_TOTAL_BYTES;
  if (overLimit || sizeOf(pairs) > device.disk.freeBytes) {
    throw new Error(isAndroid ? 'database or disk is full (code 13 SQLITE_FULL)' : 'Failed to write value.');
  }
  device.valueBytesWritten += sizeOf(pairs);
  for (const [key, value] of pairs) values.set(key, value);
}

async function multiSet(pairs: Pair[]) {
  if (pairs.length === 0 || pairs.flat().some((text) => typeof text !== 'string')) {
    throw new Error('[AsyncStorage] Expected array of key-value pairs of strings');
  }
  // iOS has no transaction: a value that keeps its own file is replaced at once, the manifest last.
  const inOwnFile = ([key, value]: Pair) =>
    !isAndroid && Math.min(value.length, values.get(key)?.length ?? 0) > IOS_INLINE_LENGTH;
  const steps = [...pairs.filter(inOwnFile).map((pair) => [pair]), pairs.filter((pair) => !inOwnFile(pair))];
  const keysOf = (step: Pair[]) => step.map(([key]) => key);
  await Promise.all(
    steps
      .filter((step) => step.length > 0)
      .map((step) => call('write', 'multiSet', keysOf(step), () => write(step))),
  );
}

async function multiRemove(keys: string[]) {
  if (keys.length === 0) throw new Error('[AsyncStorage] Expected a non-empty array of keys');
  await call('write', 'multiRemove', keys, () => keys.forEach((key) => values.delete(key)));
}

export default {
  getAllKeys: () => call('read', 'getAllKeys', [], () => [...values.keys()]),
  getItem: (key: string) => call('read', 'multiGet', [key], () => read(key)),
  multiGet: (keys: string[]) => call('read', 'multiGet', keys, () => keys.map((key) => [key, read(key)])),
  setItem: (key: string, value: string) => multiSet([[key, value]]),
  multiSet,
  removeItem: (key: string) => multiRemove([key]),
  multiRemove,
};
