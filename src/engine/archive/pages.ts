import { formatOfName } from '@/src/shared/fileName';

import { compareKeys, naturalKey } from '../../shared/text';
import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import type { ArchiveEntry } from './ArchiveReader';
import { orderKeys, pathKey, sortedByKeys } from './pageOrder';

/** With kinds that cannot be drawn, which are pages that say so. */
const IMAGE_EXTENSION =
  /\.(jpe?g|jpe|jfif|png|gif|hei[cf]|hif|webp|avif|jxl|bmp|dib|tiff?|jp2|j2k|jpx|jxr|tga|pcx|p[bgpn]m|qoi)\s*$/i;
/** Dot files, and what macOS and Synology drives leave beside real files. */
const JUNK = /(^|\/)(\.[^/]*\.[^/.]*$|__MACOSX\/|@eaDir\/)/i;
const HIDDEN_FOLDER = /(^|\/)\.[^./][^/]*\//;
/** What a ZIP is that only holds its pictures as part of a document. */
export function documentKind(entries: readonly ArchiveEntry[]): 'epub' | 'office-document' | undefined {
  const has = (wanted: string) => entries.some(({ name }) => name === wanted);
  if (has('META-INF/container.xml')) return 'epub';
  return has('[Content_Types].xml') || (has('mimetype') && has('content.xml'))
    ? 'office-document'
    : undefined;
}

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
  if (pages.length === 0 && listInnerBooks(entries).length === 0)
    throw new EngineError(documentKind(entries) ?? 'no-images');
  if (pages.length > LIMITS.pages) throw new EngineError('too-many-pages');
  const refusal = pages[0]?.refusal;
  if (refusal && pages.every((page) => page.refusal)) throw new EngineError(refusal);
  return sortedByKeys(pages, orderKeys(pages.map(({ name }) => name.replace(IMAGE_EXTENSION, ''))));
}

const FIRST_RELEASE_EXTENSION = /\.(jpe?g|jpe|jfif|png|gif|hei[cf]|hif|webp|avif|jxl)\s*$/i;

/** Today's number for each page as the first release, with its plain natural order, counted them. */
export function renumbering(pages: readonly ArchiveEntry[]): number[] {
  const counted = pages
    .map(({ name }, index) => ({ name, page: index + 1 }))
    .filter(({ name }) => FIRST_RELEASE_EXTENSION.test(name));
  const keys = counted.map(({ name }) => pathKey(name.replace(IMAGE_EXTENSION, '').split('/')));
  return sortedByKeys(counted, keys).map(({ page }) => page);
}
