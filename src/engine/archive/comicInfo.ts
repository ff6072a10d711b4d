import { getEncoding } from 'encoding-sniffer/sniffer';
import { XMLParser } from 'fast-xml-parser';

import { EngineError } from '../protocol/errors';
import type { EmbeddedMetadata } from '../protocol/values';
import type { ArchiveReader } from './ArchiveReader';

type ComicInfo = EmbeddedMetadata['comicInfo'];

const COMIC_INFO = /(^|\/)comicinfo\.xml$/i;
/** Enough for a `<Page>` element for every page of the longest book, in UTF-16. */
const MAX_BYTES = 8 * 1024 ** 2;

/** Null when the archive has no ComicInfo.xml, or one that cannot be read: that never spoils the book. */
export async function readComicInfo(reader: ArchiveReader): Promise<ComicInfo> {
  const [entry] = reader.entries
    .filter(({ name, size }) => COMIC_INFO.test(name) && size <= MAX_BYTES)
    .sort((a, b) => a.name.length - b.name.length);
  if (!entry) return null;
  try {
    return parseComicInfo(await reader.read(entry));
  } catch (error) {
    if (error instanceof EngineError && error.code === 'file-gone') throw error;
    return null;
  }
}

function parseComicInfo(bytes: Uint8Array): ComicInfo {
  const xml = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' })).decode(bytes);
  const parser = new XMLParser({
    transformTagName: (name) => name.toLowerCase(),
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    stopNodes: ['comicinfo.pages'],
  });
  const root: unknown = parser.parse(xml).comicinfo;
  if (typeof root !== 'object' || root === null) return null;
  return Object.fromEntries(
    Object.entries(root).flatMap(([name, value]) => {
      const texts = [value].flat().filter((text) => typeof text === 'string' && text !== '');
      return name === 'pages' || texts.length === 0 ? [] : [[name, texts.join(', ')]];
    }),
  );
}
