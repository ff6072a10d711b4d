import { zipSync } from 'fflate';

import type { AssetLoader } from '../byteSource';
import { warmUpUnrar } from '../rar/unrarModule';
import { openZip } from '../zip/openZip';

/** Starts UnRAR and runs the ZIP code once, so that the first book waits for neither. */
export async function warmUpArchives(loadAsset: AssetLoader): Promise<void> {
  // Like a JPEG, it is nearly all literals, and long enough for the inflater to be compiled.
  const page = Uint8Array.from({ length: 128 * 1024 }, () => Math.random() * 200);
  const zip = zipSync({ page }, { level: 1 });
  const reader = await openZip({
    size: zip.length,
    read: async (offset, length) => zip.slice(offset, offset + length),
  });
  await Promise.all([...reader.entries.map(reader.read), warmUpUnrar(loadAsset)]);
}
