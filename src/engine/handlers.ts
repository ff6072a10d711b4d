import { inSteps } from '@/src/shared/inSteps';

import { failingAs } from './archive/guards';
import { breathe } from './breathing';
import type { OpenDocument, Page } from './document/OpenDocument';
import { createOpenDocuments } from './document/openDocuments';
import { createBitmaps } from './image/bitmaps';
import { createPictures } from './image/pictures';
import type { EngineIo } from './io';
import { warmUpPdf } from './pdf/openPdf';
import type { PdfBook } from './pdf/PdfBook';
import type { BookRef, EngineCalls, PageRef } from './protocol/calls';
import { EngineError, engineErrorCode, type EngineErrorCode } from './protocol/errors';
import { LIMITS } from './protocol/limits';
import { stopIfAborted, type Handlers } from './protocol/peer';
import type { Size } from './protocol/values';
import { warmUpUnrar } from './rar/unrarModule';

/** Failures that say nothing about the page that met them. */
const NOT_THE_PAGE: EngineErrorCode[] = ['file-gone', 'disk-full', 'engine-stopped', 'cancelled'];

const SIZES_AT_ONCE = 8;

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

  const withPdf = <Result>(
    book: BookRef,
    forImages: NoInfer<Result>,
    work: (pdf: PdfBook) => Promise<Result>,
  ) => documents.using(book, async ({ pdf }) => (pdf ? work(pdf) : forImages));

  return {
    async warmUp({ formats }) {
      await Promise.all([
        formats.includes('cbr') && warmUpUnrar(io.loadAsset),
        formats.includes('pdf') && warmUpPdf(io.loadAsset),
      ]);
    },
    index: ({ book }) => documents.using(book, async ({ index }) => index),
    metadata: ({ book }) => documents.using(book, (open) => open.metadata()),
    renumbering: ({ book }) => documents.using(book, async (open) => open.renumbering?.() ?? []),
    pageSizes: ({ book, pages, survey }, signal) =>
      documents.using(book, (open) => sizesOf(open, pages, survey, signal)),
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
    regions: (request, signal) =>
      withPage(request, signal, (page) => pictures.regions(page, request.rightToLeft)),
    outline: ({ book }, signal) => withPdf(book, [], (pdf) => pdf.outline(signal)),
    destinations: ({ book, positions }, signal) =>
      withPdf(book, [], (pdf) => pdf.destinations(positions, signal)),
    spot: ({ book, destination }) => withPdf(book, null, (pdf) => pdf.spot(destination)),
    links: ({ book, page }, signal) => withPdf(book, [], (pdf) => pdf.links(page, signal)),
    pageLabels: ({ book }, signal) => withPdf(book, [], (pdf) => pdf.pageLabels(signal)),
    comments: ({ book }, signal) => withPdf(book, [], (pdf) => pdf.comments(signal)),
    pageText: ({ book, page }) => withPdf(book, { text: '', boxes: [] }, (pdf) => pdf.text(page)),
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

async function sizesOf(
  book: OpenDocument,
  pages: number[],
  survey: boolean,
  signal: AbortSignal,
): Promise<(Size | null)[]> {
  const sizeOf = async (page: number) =>
    survey && book.isCostly?.(page)
      ? null
      : book.pageSize(page, signal).catch((error: unknown) => {
          if (NOT_THE_PAGE.includes(engineErrorCode(error))) throw error;
          return null;
        });
  const sizes: (Size | null)[] = [];
  // Several at once, so that their reads share trips over the bridge.
  for (const step of inSteps(pages, SIZES_AT_ONCE)) {
    await breathe(signal);
    sizes.push(...(await Promise.all(step.map(sizeOf))));
  }
  return sizes;
}
