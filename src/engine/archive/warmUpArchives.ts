import { zipSync } from 'fflate';

import type { AssetLoader } from '../byteSource';
import { memorySource } from '../io';
import { warmUpUnrar } from '../rar/unrarModule';
import { openZip } from '../zip/openZip';
import { listPages } from './pages';

// A browser optimises a function only after many calls.
const ENTRIES = 200;
const READS = 16;

/** Starts UnRAR and exercises the ZIP code, so that the first book waits for neither. */
export async function warmUpArchives(loadAsset: AssetLoader): Promise<void> {
  // Like a JPEG, it deflates to nearly all literals.
  const page = Uint8Array.from({ length: 48 * 1024 }, () => Math.random() * 200);
  const blanks = Array.from({ length: ENTRIES }, (_, index) => [
    `${index + 1}.jpg`,
    [new Uint8Array(), { level: 0 }],
  ]);
  const reader = await openZip(
    memorySource(zipSync({ '0.jpg': page, ...Object.fromEntries(blanks) }, { level: 1 })),
  );
  const [first] = listPages(reader.entries);
  for (let count = 0; first && count < READS; count++) await reader.read(first);
  await warmUpUnrar(loadAsset);
}
