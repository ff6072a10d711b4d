import { asCommand, run } from './run.mjs';
import { buildEngineBeside, installPackages } from './setup.mjs';

const exportWeb = (folder) => run('expo', ['export', '--platform', 'web', '--output-dir', folder]);

/** Builds the engine, and writes the static site to dist/. */
export async function buildWeb() {
  // The draft only fills the bundler's cache.
  await buildEngineBeside(() => exportWeb('.cache/draft'));
  await exportWeb('dist');
}

void asCommand(import.meta.url, async () => {
  await installPackages();
  await buildWeb();
});
