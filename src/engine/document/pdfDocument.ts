import { logged } from '@/src/shared/log';

import { parseImageHeader } from '../image/header';
import type { BookSource, EngineIo } from '../io';
import { createBookSearch } from '../pdf/bookSearch';
import { openPdf } from '../pdf/openPdf';
import { createTextWorkers } from '../pdf/textWorkers';
import type { BookRef } from '../protocol/calls';
import { originalPath, type OpenDocument, type PageImage } from './OpenDocument';

/** Its text is read in the time that workers take to start. */
const SHORT_BOOK = 24;

export async function openPdfDocument(ref: BookRef, source: BookSource, io: EngineIo): Promise<OpenDocument> {
  const pdf = await openPdf(source, io.loadAsset);

  const readAside = createTextWorkers(source, pdf.pageCount, io.loadAsset);
  const readHere = (page: number) => pdf.plainText(page);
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
    async page(page) {
      const size = await pdf.pageSize(page);
      const image = await scanOf(page);
      return image
        ? { size, image }
        : {
            size,
            render: (region, pixels) => pdf.render(page, region, pixels),
            isScan: () => pdf.isScan(page),
          };
    },
    close: () => pdf.close(),
  };
}
