import type { ByteSource } from '../byteSource';
import { parseImageHeader } from '../image/header';
import type { EngineIo } from '../io';
import { openPdf } from '../pdf/openPdf';
import type { BookRef } from '../protocol/calls';
import { originalPath, type Book, type PageImage } from './Book';

export async function openPdfDocument(ref: BookRef, source: ByteSource, io: EngineIo): Promise<Book> {
  const pdf = await openPdf(source, io.loadAsset);

  async function scanOf(page: number): Promise<PageImage | null> {
    const jpeg = await pdf.scannedJpeg(page);
    const header = jpeg && parseImageHeader(jpeg);
    if (!header || header === 'incomplete') return null;
    const load = async () => jpeg;
    const path = originalPath(ref, page);
    return { header, path, load, store: () => io.store(path, load) };
  }

  return {
    index: { format: 'pdf', pageCount: pdf.pageCount },
    pdf,
    metadata: async () => ({ ...(await pdf.info()), comicInfo: null }),
    pageSize: (page) => pdf.pageSize(page),
    async page(page) {
      const size = await pdf.pageSize(page);
      const image = await scanOf(page);
      return image ? { size, image } : { size, render: (region, pixels) => pdf.render(page, region, pixels) };
    },
    close: () => pdf.close(),
  };
}
