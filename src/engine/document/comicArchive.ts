import { logged } from '@/src/shared/log';

import type { ArchiveEntry, ArchiveReader } from '../archive/ArchiveReader';
import { readComicInfo } from '../archive/comicInfo';
import { openArchive } from '../archive/openArchive';
import { listInnerBooks, listPages } from '../archive/pages';
import { readImageHeader } from '../image/header';
import { readAll, type BookSource, type EngineIo } from '../io';
import type { BookRef } from '../protocol/calls';
import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import { originalPath, type OpenDocument, type PageImage } from './OpenDocument';
import { createSolidPass } from './solidPass';

type ArchiveFormat = 'cbz' | 'cbr';

const QUICK_ZIP_ENTRIES = 100;

export async function openComicArchive(
  ref: BookRef,
  format: ArchiveFormat,
  source: BookSource,
  io: EngineIo,
): Promise<OpenDocument> {
  const reader = await openListed(ref, format, source, io);
  const pages = listPages(reader.entries);
  const innerBooks = listInnerBooks(reader.entries);
  const openSolidPage = reader.solid
    ? createSolidPass(reader, new Map(pages.map((entry, index) => [entry, originalPath(ref, index + 1)])), io)
    : null;

  async function imageOf(page: number, signal: AbortSignal): Promise<PageImage> {
    const entry = pages[page - 1];
    if (!entry) throw new EngineError('bad-page', `There is no page ${page}`);
    const path = originalPath(ref, page);

    if (openSolidPage) {
      const cached = await openSolidPage(path, signal);
      const header = await readImageHeader(entry.size, (length) => cached.read(0, length));
      const load = () => readAll(cached);
      return { header, path, load, store: () => io.store(path, load) };
    }

    const header = await readImageHeader(entry.size, (length) => reader.readStart(entry, length));
    let unpacked: Promise<Uint8Array> | undefined;
    const load = () => (unpacked ??= reader.read(entry));
    const store = async () => {
      const range = await reader.storedRange(entry);
      await (range ? source.storeRange(range, path) : io.store(path, load));
    };
    return { header, path, load, store };
  }

  return {
    index: {
      format,
      pageCount: pages.length,
      ...(innerBooks.length > 0 && { innerBooks: innerBooks.map(({ name, size }) => ({ name, size })) }),
    },
    pdf: null,
    search: null,
    metadata: async () => ({ title: null, author: null, comicInfo: await readComicInfo(reader) }),
    pageSize: async (page, signal) => (await imageOf(page, signal)).header.size,
    async page(page, signal) {
      const image = await imageOf(page, signal);
      return { size: image.header.size, image };
    },
    async unpackBook(position, path) {
      const entry = innerBooks[position];
      if (!entry?.size) throw new EngineError('empty');
      const range = await reader.storedRange(entry);
      if (!range && entry.size > LIMITS.pageBytes) throw new EngineError('inner-book-too-large');
      await (range ? source.storeRange(range, path) : io.store(path, () => reader.read(entry)));
    },
    close: async () => reader.close(),
  };
}

/** A listing is cached: a RAR takes a read for each entry, and a ZIP's directory 60 ms for each thousand. */
async function openListed(
  ref: BookRef,
  format: ArchiveFormat,
  source: BookSource,
  io: EngineIo,
): Promise<ArchiveReader> {
  const path = `${ref.folder}/entries.json`;
  const cached = await readListing(path, io).catch(logged('Reading a cached listing'));
  const reader = await openArchive(source, format, io.loadAsset, cached);
  // The book opens just as well when the listing cannot be kept.
  if (!cached && (format === 'cbr' || reader.entries.length > QUICK_ZIP_ENTRIES))
    await io
      .store(path, async () => new TextEncoder().encode(JSON.stringify(reader.entries)))
      .catch(logged('Caching a listing'));
  return reader;
}

async function readListing(path: string, io: EngineIo): Promise<ArchiveEntry[] | undefined> {
  const file = await io.openCached(path);
  return file ? JSON.parse(new TextDecoder().decode(await readAll(file))) : undefined;
}
