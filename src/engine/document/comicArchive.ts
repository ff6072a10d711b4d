import { logged } from '@/src/shared/log';

import type { ArchiveEntry, ArchiveReader } from '../archive/ArchiveReader';
import { readComicTags } from '../archive/comicInfo';
import { openArchive } from '../archive/openArchive';
import { documentKind, listInnerBooks, listPages, renumbering } from '../archive/pages';
import { readImageHeader } from '../image/header';
import { readAll, type BookSource, type EngineIo } from '../io';
import type { BookRef } from '../protocol/calls';
import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import type { Size } from '../protocol/values';
import { originalPath, type OpenDocument, type PageImage } from './OpenDocument';
import { createSolidPass } from './solidPass';

type ArchiveFormat = 'cbz' | 'cbr';

const QUICK_ZIP_ENTRIES = 100;
const SAMPLED_PAGES = 5;
/** Up to this size a page that has to be unpacked anyway is read once, and not for its header first. */
const SMALL_PAGE_BYTES = 3 * 1024 ** 2;

export async function openComicArchive(
  ref: BookRef,
  format: ArchiveFormat,
  source: BookSource,
  io: EngineIo,
): Promise<OpenDocument> {
  const reader = await openListed(ref, format, source, io);
  const pages = listPages(reader.entries);
  const innerBooks = listInnerBooks(reader.entries);
  const solidPass = reader.solid
    ? createSolidPass(reader, new Map(pages.map((entry, index) => [entry, originalPath(ref, index + 1)])), io)
    : null;

  const passedSize = (page: number) => solidPass?.sizes.get(originalPath(ref, page));

  const unpacking = new Map<ArchiveEntry, Promise<Uint8Array>>();

  /** Two views of one page that are asked for together share the work. */
  function unpack(entry: ArchiveEntry) {
    const bytes = unpacking.get(entry) ?? reader.read(entry).finally(() => unpacking.delete(entry));
    unpacking.set(entry, bytes);
    return bytes;
  }

  async function imageOf(page: number, signal: AbortSignal, toShow = false): Promise<PageImage> {
    const entry = pages[page - 1];
    if (!entry) throw new EngineError('bad-page', `There is no page ${page}`);
    const path = originalPath(ref, page);

    if (solidPass) {
      const cached = await solidPass.openPage(path, signal);
      const header = await readImageHeader(entry.size, (length) => cached.read(0, length));
      const load = () => readAll(cached);
      return { header, path, load, store: () => io.store(path, load) };
    }

    let unpacked: Promise<Uint8Array> | undefined;
    const load = () => (unpacked ??= unpack(entry));
    const readsWhole = toShow && entry.size <= SMALL_PAGE_BYTES && !reader.isStored(entry);
    const header = await readImageHeader(
      entry.size,
      readsWhole ? load : (length) => reader.readStart(entry, length),
    );
    const store = async () => {
      const range = await reader.storedRange(entry);
      await (range ? source.storeRange(range, path) : io.store(path, load));
    };
    return { header, path, load, store };
  }

  const pageSize = async (page: number, signal: AbortSignal) =>
    passedSize(page) ?? (await imageOf(page, signal)).header.size;

  /** Enough to tell a book of strips or of double pages. Most books show after two that they are neither. */
  async function sampleSizes(): Promise<Size[]> {
    const count = Math.min(SAMPLED_PAGES, pages.length);
    const spread = Array.from(
      { length: count },
      (_, index) => 1 + Math.floor(((index + 0.5) * pages.length) / count),
    ).reverse();
    const firstPacked = () =>
      reader.entries.slice(0, SAMPLED_PAGES).flatMap((entry) => pages.indexOf(entry) + 1 || []);
    const sizes: Size[] = [];
    for (const page of solidPass ? firstPacked() : spread) {
      const size = await pageSize(page, new AbortController().signal).catch(logged('Sampling a page'));
      if (size) sizes.push(size);
      if (sizes.length === 2 && sizes.every(({ width, height }) => width < height && height < 2 * width))
        break;
    }
    return sizes;
  }

  return {
    index: {
      objection: innerBooks.length > 0 ? 'holds-books' : documentKind(reader.entries),
      format,
      pageCount: pages.length,
      ...(innerBooks.length > 0 && { innerBooks: innerBooks.map(({ name, size }) => ({ name, size })) }),
    },
    pdf: null,
    search: null,
    metadata: async () => ({
      title: null,
      author: null,
      ...(await readComicTags(reader)),
      sampleSizes: await sampleSizes(),
    }),
    pageSize,
    isCostly: (page) => solidPass !== null && !passedSize(page),
    renumbering: () => renumbering(pages),
    async page(page, signal) {
      const image = await imageOf(page, signal, true);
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
    void io
      .store(path, async () => new TextEncoder().encode(JSON.stringify(reader.entries)))
      .catch(logged('Caching a listing'));
  return reader;
}

async function readListing(path: string, io: EngineIo): Promise<ArchiveEntry[] | undefined> {
  const file = await io.openCached(path);
  return file ? JSON.parse(new TextDecoder().decode(await readAll(file))) : undefined;
}
