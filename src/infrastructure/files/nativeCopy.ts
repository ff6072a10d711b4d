import { FileMode, type File } from 'expo-file-system';
import { copyAsync, readAsStringAsync } from 'expo-file-system/legacy';

import { logged } from '@/src/shared/log';

import type { CopyOptions } from './contract';
import { stopIfCancelled, unlessCancelled } from './failures';
import { createPacer } from './pacer';

const CHUNK_BYTES = 1024 * 1024;
const POLL_MS = 200;

/** For file:// sources. iOS's own copy has no progress or cancel, and stalls the queue that pages use. */
export async function copyInChunks(source: File, target: File, options: CopyOptions) {
  // The first read of a file that is still in the cloud waits for its download, so it must be asynchronous.
  const firstByte = readAsStringAsync(source.uri, { encoding: 'base64', position: 0, length: 1 });
  await unlessCancelled(firstByte.catch(logged('Waking a cloud file')), options);

  target.create({ overwrite: true });
  const input = source.open(FileMode.ReadOnly);
  try {
    const output = target.open(FileMode.WriteOnly);
    try {
      let copied = 0;
      const pace = createPacer(() => options.onProgress?.(copied));
      for (let chunk = input.readBytes(CHUNK_BYTES); chunk.length > 0; chunk = input.readBytes(CHUNK_BYTES)) {
        output.writeBytes(chunk);
        copied += chunk.length;
        await pace();
        stopIfCancelled(options);
      }
    } finally {
      output.close();
    }
  } finally {
    input.close();
  }
}

/** For Android's content:// sources, which have no dependable handle. The copy runs on an IO thread. */
export async function copyFromProvider(source: File, target: File, options: CopyOptions) {
  const copy = async () => {
    try {
      await source.copy(target, { overwrite: true });
      // A provider that streams through a pipe reports no size, and yields an empty file with no error.
      if (target.exists && target.size === 0) await copyAsync({ from: source.uri, to: target.uri });
    } finally {
      if (options.signal?.aborted && target.exists) target.delete();
    }
  };
  const poll = setInterval(() => options.onProgress?.(target.exists ? target.size : 0), POLL_MS);
  try {
    await unlessCancelled(copy(), options);
  } finally {
    clearInterval(poll);
  }
}
