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
    await run('npm', [lock ? 'ci' : 'install', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund']);
  }
  await run('patch-package', ['--error-on-fail']);
}

export const buildEngine = (...flags) => run('tsx', ['scripts/engine/build.ts', ...flags]);

/** Builds the engine. The first time, that takes minutes of one core, so `bundle` runs on a draft meanwhile. */
export async function buildEngineBeside(bundle) {
  const cache = path.join(ROOT, '.cache/engine');
  const hasPdfium = existsSync(cache) && readdirSync(cache).some((name) => name.endsWith('.wasm'));
  if (!hasPdfium) await buildEngine('--draft');
  await Promise.all([buildEngine(), hasPdfium || bundle()]);
}

/** Whatever is already done is skipped. */
export async function setUp() {
  await installPackages();
  await buildEngine();
}

void asCommand(import.meta.url, setUp);
