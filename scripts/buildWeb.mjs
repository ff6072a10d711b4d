import { asCommand, run } from './run.mjs';
import { setUp } from './setup.mjs';

/** Writes the static site to dist/. */
export function exportWeb() {
  return run('expo', ['export', '--platform', 'web', '--output-dir', 'dist']);
}

void asCommand(import.meta.url, async () => {
  await setUp();
  await exportWeb();
});
