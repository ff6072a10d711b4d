import path from 'node:path';

import { buildWeb } from './buildWeb.mjs';
import { asCommand, ROOT } from './run.mjs';
import { installPackages } from './setup.mjs';

// A browser keeps one library for each port, so a busy port is an error and never a reason to take another.
const DEFAULT_PORT = 8081;

void asCommand(import.meta.url, async () => {
  console.log('Step 1 of 2: packages');
  await installPackages();
  console.log('Step 2 of 2: the page engine and the app');
  await buildWeb();
  // The server's package is there only after the set-up.
  const { serve } = await import('./serve.mjs');
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const { address } = await serve(path.join(ROOT, 'dist'), port).catch((error) => {
    throw new Error(`Can't serve on port ${port} (${error.code}). Set PORT to another one.`);
  });
  console.log(`\nPDF Comic Ebook Reader is running at ${address}\nPress Ctrl+C to stop it.`);
});
