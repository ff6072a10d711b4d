import { Asset } from 'expo-asset';

import { EngineError } from '@/src/engine/protocol/errors';

/** Written by `npm run build:engine`, with a list for phones and one for the web. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- the file does not exist before the build
const modules: Record<string, number> = require('@/assets/engine/index');

export const ENGINE_ASSETS = Object.keys(modules);

export function engineAsset(name: string): Asset {
  const module = modules[name];
  if (module === undefined) throw new EngineError('engine-stopped', `${name} is missing from the build`);
  return Asset.fromModule(module);
}
