import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test } from './test';

/** A book that the running test made, as a file to import. */
export function writtenBook(name: string, bytes: Uint8Array) {
  const file = test.info().outputPath(name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, bytes);
  return { name, path: file };
}
