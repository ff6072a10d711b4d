import { zipSync } from 'fflate';

import type { AssetLoader } from '../byteSource';
import { warmUpUnrar } from '../rar/unrarModule';
import { openZip } from '../zip/openZip';

/** Starts UnRAR and runs the ZIP code once, so that the first book waits for neither. */
export async function warmUpArchives(loadAsset: AssetLoader): Promise<void> {
  const zip = zipSync({ page: Uint8Array.from({ length: 32 * 1024 }, (_, index) => index ** 2 % 251) });
  const reader = await openZip({
    size: zip.length,
    read: async (offset, length) => zip.slice(offset, offset + length),
  });
  await Promise.all([...reader.entries.map(reader.read), warmUpUnrar(loadAsset)]);
}
