import { logged } from '@/src/shared/log';
import { createLock } from '@/src/shared/slots';

import { breathe } from '../breathing';
import { parseImageHeader } from '../image/header';
import type { BookSource, EngineIo } from '../io';
import { createBookSearch } from '../pdf/bookSearch';
import { openPdf } from '../pdf/openPdf';
import { createTextWorkers } from '../pdf/textWorkers';
import type { BookRef } from '../protocol/calls';
import { engineErrorCode } from '../protocol/errors';
import { originalPath, type OpenDocument, type PageImage } from './OpenDocument';

/** Its text is read in the time that workers take to start. */
const SHORT_BOOK = 24;

function emptyIfTooLarge(error: unknown): string {
  if (engineErrorCode(error) !== 'page-too-large') throw error;
  return '';
}

export async function openPdfDocument(ref: BookRef, source: BookSource, io: EngineIo): Promise<OpenDocument> {
  const pdf = await openPdf(source, io.loadAsset);

  const readAside = createTextWorkers(source, pdf.pageCount, io.loadAsset);
  // One at a time, so that a page to be drawn waits behind one page's text and not the whole book's.
  const inTurn = createLock();
  const readHere = (page: number) =>
    inTurn(() => breathe().then(() => pdf.plainText(page).catch(emptyIfTooLarge)));
  // A worker that the system refuses or ends costs only time.
  const readText =
    pdf.pageCount <= SHORT_BOOK
      ? readHere
      : async (page: number, gently: boolean) =>
          (await readAside(page, gently).catch(logged('Reading text in a worker'))) ?? readHere(page);

  async function scanOf(page: number): Promise<PageImage | null> {
    const jpeg = await pdf.scannedJpeg(page);
    const header = jpeg && parseImageHeader(jpeg.bytes);
    if (!header || header === 'incomplete') return null;
    const load = async () => jpeg.bytes;
    const path = originalPath(ref, page);
    return {
      header,
      path,
      load,
      store: () => (jpeg.range ? source.storeRange(jpeg.range, path) : io.store(path, load)),
    };
  }

  return {
    index: { format: 'pdf', pageCount: pdf.pageCount },
    pdf,
    search: createBookSearch(pdf.pageCount, readText),
    metadata: async () => ({ ...(await pdf.info()), comicInfo: null }),
    pageSize: (page) => pdf.pageSize(page),
    async page(page, signal) {
      const size = await pdf.pageSize(page);
      const image = await scanOf(page);
      return image
        ? { size, image }
        : {
            size,
            render: (region, pixels) => pdf.render(page, region, pixels, signal),
            pictureRects: () => pdf.pictureRects(page),
            isScan: () => pdf.isScan(page),
          };
    },
    close: () => pdf.close(),
  };
}
