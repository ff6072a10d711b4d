import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { asCommand, ROOT, run } from './run.mjs';

function readJson(...segments) {
  const file = path.join(ROOT, ...segments);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
}

function isInstalled(lock) {
  return Object.entries(lock.packages).every(
    ([folder, { version, optional, devOptional }]) =>
      folder === '' || optional || devOptional || readJson(folder, 'package.json')?.version === version,
  );
}

export async function installPackages() {
  // An `npm pack` archive has no lock file.
  const lock = readJson('package-lock.json');
  if (!lock || !isInstalled(lock)) {
    // Our own install script would build the engine with nothing else running beside it.
    await run('npm', [
      lock ? 'ci' : 'install',
      '--include=dev',
      '--ignore-scripts',
      '--no-audit',
      '--no-fund',
    ]);
  }
  await run('patch-package', ['--error-on-fail']);
}

export const buildEngine = (...flags) => run('tsx', ['scripts/engine/build.ts', ...flags]);

export function hasOptimisedPdfium() {
  const cache = path.join(ROOT, '.cache/engine');
  return existsSync(cache) && readdirSync(cache).some((name) => name.endsWith('.wasm'));
}

/** Whatever is already done is skipped. */
export async function setUp() {
  await installPackages();
  await buildEngine();
}

void asCommand(import.meta.url, setUp);
