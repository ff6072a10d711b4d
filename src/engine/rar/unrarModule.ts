import createUnrar, { type Unrar } from 'node-unrar-js/esm/js/unrar.js';

import type { AssetLoader } from '../byteSource';

let spare: Promise<Unrar> | undefined;

const start = async (loadAsset: AssetLoader) => createUnrar({ wasmBinary: await loadAsset('unrar.wasm') });

/** Starts an instance for the next archive, which would otherwise wait for it. */
export async function warmUpUnrar(loadAsset: AssetLoader): Promise<void> {
  await (spare ??= start(loadAsset));
}

/** An instance for the caller alone, so that its heap goes when the archive is closed. */
export function takeUnrar(loadAsset: AssetLoader): Promise<Unrar> {
  const taken = spare ?? start(loadAsset);
  spare = undefined;
  return taken;
}
