import { rmSync } from 'node:fs';
import path from 'node:path';

import { buildWeb, DRAFT_SITE } from './buildWeb.mjs';
import { asCommand, ROOT } from './run.mjs';
import { installPackages } from './setup.mjs';

// A browser keeps one library for each port, so a busy port is an error and never a reason to take another.
const DEFAULT_PORT = 8081;
const SITE = path.join(ROOT, 'dist');

async function startServer() {
  // The server's package is there only after the set-up.
  const { serve } = await import('./serve.mjs');
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const { address } = await serve(SITE, port, path.join(ROOT, DRAFT_SITE)).catch((error) => {
    throw new Error(`Can't serve on port ${port} (${error.code}). Set PORT to another one.`);
  });
  return address;
}

void asCommand(import.meta.url, async () => {
  console.log('Step 1 of 2: packages');
  await installPackages();
  console.log('Step 2 of 2: the page engine and the app');
  rmSync(SITE, { recursive: true, force: true });
  let serving;
  const announce = async (note) =>
    console.log(`\nPDF Comic Ebook Reader is running at ${await (serving ??= startServer())}\n${note}\n`);
  await buildWeb(() =>
    announce('PDFium is still being optimised. Reload afterwards, and PDFs will open sooner.'),
  );
  await announce('Press Ctrl+C to stop it.');
});
