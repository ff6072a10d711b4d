import { getEncoding } from 'encoding-sniffer/sniffer';
import { XMLParser } from 'fast-xml-parser';

import { logError } from '@/src/shared/log';

import { EngineError } from '../protocol/errors';
import type { EmbeddedMetadata } from '../protocol/values';
import type { ArchiveReader } from './ArchiveReader';
import { parseComicBookInfo } from './comicBookInfo';

type ComicTags = Pick<EmbeddedMetadata, 'comicInfo' | 'coverPage'>;

const COMIC_INFO = /(^|\/)comicinfo\.xml$/i;
/** Enough for a `<Page>` element for every page of the longest book, in UTF-16. */
const MAX_BYTES = 8 * 1024 ** 2;

const NO_TAGS: ComicTags = { comicInfo: null };

/** From ComicInfo.xml, else from ComicBookInfo. Tags that cannot be read never spoil the book. */
export async function readComicTags(reader: ArchiveReader): Promise<ComicTags> {
  const [entry] = reader.entries
    .filter(({ name, size }) => COMIC_INFO.test(name) && size <= MAX_BYTES)
    .sort((a, b) => a.name.length - b.name.length);
  try {
    return entry
      ? parseComicInfo(await reader.read(entry))
      : { comicInfo: parseComicBookInfo((await reader.comment?.()) ?? '') };
  } catch (error) {
    if (error instanceof EngineError && error.code === 'file-gone') throw error;
    logError('Reading a comic’s tags', error);
    return NO_TAGS;
  }
}

function frontCoverIn(pages: string): number | undefined {
  const [element = ''] = pages.split('<').filter((tag) => /\btype\s*=\s*["']frontcover["']/i.test(tag));
  const index = /\bimage\s*=\s*["'](\d{1,5})["']/i.exec(element)?.[1];
  return index === undefined ? undefined : Number(index) + 1;
}

/** Text in another encoding than the file declares has lost letters, and gives way to the next source. */
const isSoundText = (text: unknown) => typeof text === 'string' && text !== '' && !text.includes('\ufffd');

function parseComicInfo(bytes: Uint8Array): ComicTags {
  const xml = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' })).decode(bytes);
  const parser = new XMLParser({
    transformTagName: (name) => name.toLowerCase(),
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    stopNodes: ['comicinfo.pages'],
  });
  const root: unknown = parser.parse(xml).comicinfo;
  if (typeof root !== 'object' || root === null) return NO_TAGS;
  const comicInfo = Object.fromEntries(
    Object.entries(root).flatMap(([name, value]) => {
      const texts = [value].flat().filter(isSoundText);
      return name === 'pages' || texts.length === 0 ? [] : [[name, texts.join(', ')]];
    }),
  );
  return { comicInfo, coverPage: 'pages' in root ? frontCoverIn(String(root.pages)) : undefined };
}
