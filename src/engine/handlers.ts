import { failingAs } from './archive/guards';
import type { OpenDocument, Page } from './document/OpenDocument';
import { createOpenDocuments } from './document/openDocuments';
import { createBitmaps } from './image/bitmaps';
import { createPictures } from './image/pictures';
import type { EngineIo } from './io';
import { warmUpPdf } from './pdf/openPdf';
import type { EngineCalls, PageRef } from './protocol/calls';
import { EngineError, engineErrorCode, type EngineErrorCode } from './protocol/errors';
import { LIMITS } from './protocol/limits';
import { stopIfAborted, type Handlers } from './protocol/peer';
import type { Size } from './protocol/values';
import { warmUpUnrar } from './rar/unrarModule';

/** Failures that say nothing about the page that met them. */
const NOT_THE_PAGE: EngineErrorCode[] = ['file-gone', 'disk-full', 'engine-stopped', 'cancelled'];

/** The engine itself: the answer to each of the app's calls, on any host. */
export function createHandlers(io: EngineIo): Handlers<EngineCalls> {
  const documents = createOpenDocuments(io);
  const bitmaps = createBitmaps(io.loadAsset);
  const pictures = createPictures(io, bitmaps);

  function withPage<Result>(ref: PageRef, signal: AbortSignal, work: (page: Page) => Promise<Result>) {
    return documents.using(ref.book, (book) =>
      failingAs('bad-page', async () => {
        const page = await book.page(ref.page, signal);
        if ('image' in page) checkPixels(page.image.header.size);
        stopIfAborted(signal);
        return work(page);
      }),
    );
  }

  return {
    async warmUp({ formats }) {
      await Promise.all([
        formats.includes('cbr') && warmUpUnrar(io.loadAsset),
        formats.includes('pdf') && warmUpPdf(io.loadAsset),
      ]);
    },
    index: ({ book }) => documents.using(book, async ({ index }) => index),
    metadata: ({ book }) => documents.using(book, (open) => open.metadata()),
    pageSizes: ({ book, pages }, signal) => documents.using(book, (open) => sizesOf(open, pages, signal)),
    picture(request, signal) {
      documents.markAsBeingRead(request.book);
      return withPage(request, signal, (page) => pictures.picture(page, request, signal));
    },
    jpeg: (request, signal) => withPage(request, signal, (page) => pictures.jpeg(page, request)),
    contentRect: (request, signal) => withPage(request, signal, pictures.contentRect),
    artworkRect: (request, signal) => withPage(request, signal, pictures.artworkRect),
    unpackBook: ({ book, position, path }) =>
      documents.using(book, async (open) => open.unpackBook?.(position, path)),
    edgeColor: (request, signal) => withPage(request, signal, (page) => pictures.edgeColor(page, request)),
    outline: ({ book }) => documents.using(book, async ({ pdf }) => pdf?.outline() ?? []),
    pageText: ({ book, page }) =>
      documents.using(book, async ({ pdf }) => pdf?.text(page) ?? { text: '', boxes: [] }),
    search: (request) =>
      documents.using(request.book, async ({ search }) => search?.(request) ?? { hits: [], hasText: false }),
    close({ folder }) {
      bitmaps.clear();
      return documents.close(folder);
    },
  };
}

function checkPixels({ width, height }: Size) {
  if (width * height > LIMITS.pagePixels) throw new EngineError('page-too-many-pixels');
}

async function sizesOf(book: OpenDocument, pages: number[], signal: AbortSignal): Promise<(Size | null)[]> {
  const sizes: (Size | null)[] = [];
  for (const page of pages) {
    stopIfAborted(signal);
    const size = await book.pageSize(page, signal).catch((error: unknown) => {
      if (NOT_THE_PAGE.includes(engineErrorCode(error))) throw error;
      return null;
    });
    sizes.push(size);
  }
  return sizes;
}
