import { zipSync } from 'fflate';

import type { AssetLoader } from '../byteSource';
import { memorySource } from '../io';
import { warmUpUnrar } from '../rar/unrarModule';
import { openZip } from '../zip/openZip';
import { listPages } from './pages';

// A browser optimises a function in stages, each after many calls and a wait for its compiler.
const ENTRIES = 200;
const READS = 24;
const PAUSE_MS = 10;

/** Nearly all literals, with a few repeats and a stretch that won't pack. An unseen branch undoes the optimising. */
function likeAJpeg(): Uint8Array {
  const page = Uint8Array.from({ length: 130_003 }, (_, at) => Math.random() * (at < 90_000 ? 200 : 256));
  for (let at = 4096; at < 60_000; at += 512) page.copyWithin(at, at / 2, at / 2 + (at % 300));
  return page;
}

async function exerciseZip() {
  const blanks = Array.from({ length: ENTRIES }, (_, index) => [
    `${index + 1}.jpg`,
    [new Uint8Array(), { level: 0 }],
  ]);
  const reader = await openZip(
    memorySource(zipSync({ '0.jpg': likeAJpeg(), ...Object.fromEntries(blanks) }, { level: 1 })),
  );
  const [first] = listPages(reader.entries);
  for (let count = 0; first && count < READS; count++) {
    await reader.readStart(first, 4096);
    await reader.read(first);
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
}

/** Starts UnRAR and exercises the ZIP code, so that the first book waits for neither. */
export function warmUpArchives(loadAsset: AssetLoader): Promise<void> {
  // Not awaited: a hidden WebView may hold its timers back.
  void exerciseZip();
  return warmUpUnrar(loadAsset);
}
