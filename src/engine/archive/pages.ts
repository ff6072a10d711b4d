import { formatOfName } from '@/src/shared/fileName';

import { compareKeys, naturalKey } from '../../shared/text';
import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import type { ArchiveEntry } from './ArchiveReader';

const IMAGE_EXTENSION = /\.(jpe?g|jpe|jfif|png|gif|hei[cf]|hif|webp|avif|jxl)\s*$/i;
/** Dot files, and what macOS and Synology drives leave beside real files. */
const JUNK = /(^|\/)(\.[^/]*\.[^/.]*$|__MACOSX\/|@eaDir\/)/i;
const HIDDEN_FOLDER = /(^|\/)\.[^./][^/]*\//;
const ASCII = /[ -~]/g;

/** The books in an archive that holds no more pictures than would serve as their covers. */
export function listInnerBooks<Entry extends ArchiveEntry>(entries: readonly Entry[]): Entry[] {
  const real = entries.filter(({ name }) => !JUNK.test(name));
  const books = real.filter(({ name }) => formatOfName(name.slice(name.lastIndexOf('/') + 1)));
  const images = real.filter(({ name }) => IMAGE_EXTENSION.test(name));
  return images.length <= books.length
    ? books.sort((a, b) => compareKeys(naturalKey(a.name), naturalKey(b.name)))
    : [];
}

/** The entries that are pages, in reading order. */
export function listPages<Entry extends ArchiveEntry>(entries: readonly Entry[]): Entry[] {
  const images = entries.filter(({ name }) => IMAGE_EXTENSION.test(name) && !JUNK.test(name));
  const visible = images.filter(({ name }) => !HIDDEN_FOLDER.test(name));
  // A book's own folder may start with a dot, as its title does.
  const pages = visible.length > 0 ? visible : images;
  if (pages.length === 0 && listInnerBooks(entries).length === 0) throw new EngineError('no-images');
  if (pages.length > LIMITS.pages) throw new EngineError('too-many-pages');
  const refusal = pages[0]?.refusal;
  if (refusal && pages.every((page) => page.refusal)) throw new EngineError(refusal);
  return pages
    .map((entry) => ({ entry, key: orderKey(entry.name) }))
    .sort((a, b) => compareKeys(a.key, b.key) || compareKeys(a.entry.name, b.entry.name))
    .map(({ entry }) => entry);
}

/** Puts `1/` before `1.5/` and `7.jpg` before `7-2.jpg`, whatever the separator's own place in Unicode. */
function orderKey(name: string): string {
  return (
    name
      .replace(IMAGE_EXTENSION, '')
      .split('/')
      // Two folders in a misread code page may differ only in accents, and must not be shuffled together.
      .map((part) => `${naturalKey(part)}\0${part.normalize().replace(ASCII, '')}`)
      .join('\0')
  );
}
