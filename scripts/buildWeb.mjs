import { asCommand, run } from './run.mjs';
import { buildEngine, hasOptimisedPdfium, installPackages } from './setup.mjs';

export const DRAFT_SITE = '.cache/draft';

export const exportWeb = (folder) => run('expo', ['export', '--platform', 'web', '--output-dir', folder]);

/**
 * Builds the engine, and writes the static site to dist/. The first time, PDFium takes minutes of one core,
 * so a working draft of the site is made meanwhile, which also fills the bundler's cache.
 */
export async function buildWeb(onDraft = () => {}) {
  const drafting = !hasOptimisedPdfium();
  if (drafting) await buildEngine('--draft');
  await Promise.all([buildEngine(), drafting && exportWeb(DRAFT_SITE).then(onDraft)]);
  await exportWeb('dist');
}

void asCommand(import.meta.url, async () => {
  await installPackages();
  await buildWeb();
});
