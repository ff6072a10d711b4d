import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { VELVET_SIGNAL } from './books';

/** Text that means something to HTML, to a script, to a replacement pattern and to a message template. */
export const MARKUP = `<img id=injected src=x onerror=injected=1>'"\`\${1} $& %{page} \\`;

/** Writes a comic with MARKUP in its title and in the name of its one page, which is Velvet Signal's first. */
export function writeMarkupBook(folder: string) {
  const [firstPage = ''] = VELVET_SIGNAL.expected.pages ?? [];
  const title = MARKUP.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const book = { ...VELVET_SIGNAL, name: 'markup.cbz', path: path.join(folder, 'markup.cbz') };
  const entries = {
    [`${MARKUP.replace('\\', '')}</script>.jpg`]: unzipSync(readFileSync(VELVET_SIGNAL.path))[firstPage],
    'ComicInfo.xml': strToU8(`<ComicInfo><Title>${title}</Title></ComicInfo>`),
  };
  writeFileSync(book.path, zipSync(entries));
  return book;
}
