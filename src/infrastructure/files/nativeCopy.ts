import type { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import type { CopyOptions } from './contract';
import { coordinatedFiles } from './coordinatedFiles';
import { unlessCancelled } from './failures';

const POLL_MS = 200;

/** No byte passes through the app's thread, so progress is read from the growing copy. */
export async function copyNatively(source: File, target: File, options: CopyOptions) {
  const copy = async () => {
    try {
      await (coordinatedFiles?.copy(source.uri, target.uri) ?? source.copy(target, { overwrite: true }));
      // A provider that streams through a pipe reports no size, and yields an empty file with no error.
      if (source.uri.startsWith('content:') && target.exists && target.size === 0)
        await copyAsync({ from: source.uri, to: target.uri });
    } finally {
      if (options.signal?.aborted && target.exists) target.delete();
    }
  };
  const cancel = () => coordinatedFiles?.cancel(target.uri);
  const poll = setInterval(() => options.onProgress?.(target.exists ? target.size : 0), POLL_MS);
  options.signal?.addEventListener('abort', cancel);
  try {
    await unlessCancelled(copy(), options);
  } finally {
    clearInterval(poll);
    options.signal?.removeEventListener('abort', cancel);
  }
}
