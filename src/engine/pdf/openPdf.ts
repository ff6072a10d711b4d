import { breathe } from '../breathing';
import type { AssetLoader, ByteSource } from '../byteSource';
import { memorySource } from '../io';
import { EngineError, engineErrorCode, type EngineErrorCode } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import { WHOLE_PAGE, type Destination, type PdfComment, type Rect, type Size } from '../protocol/values';
import { BlockCache } from './BlockCache';
import { readComments } from './comments';
import { declaresRightToLeft, readInfoField, readPageLabels } from './documentFacts';
import { flatPageObjects } from './flatPageTree';
import { readLinks, spotOnPage } from './links';
import { readOutline, readOutlineDestinations } from './outline';
import { placerFor } from './pageGeometry';
import { IMAGE_OBJECT, imagesOn, isStencil, visibleObjects } from './pageObjects';
import { readPageText } from './pageText';
import type { PdfBook } from './PdfBook';
import { PdfDocument } from './PdfDocument';
import type { Pdfium } from './Pdfium';
import { renderPage } from './renderPage';
import { readScannedJpeg } from './scannedJpeg';
import { withPdfium } from './sharedPdfium';

class PdfiumBook implements PdfBook {
  pageCount = 0;
  private document: PdfDocument | null = null;
  private readonly pageObjects: number[] = [];

  constructor(
    private readonly file: BlockCache,
    private readonly loadAsset: AssetLoader,
  ) {}

  async open(): Promise<void> {
    this.pageCount = await this.withDocument('corrupt', ({ pdfium, handle }) =>
      pdfium.run(() => pdfium.api.FPDF_GetPageCount(handle)),
    );
    if (this.pageCount < 1 || this.pageCount > LIMITS.pages) {
      await this.close();
      throw new EngineError(this.pageCount < 1 ? 'corrupt' : 'too-many-pages');
    }
    this.pageObjects.push(...flatPageObjects(this.file.fetchedText(), this.pageCount));
  }

  info() {
    return this.withDocument('corrupt', async (document) => ({
      title: await readInfoField(document, 'Title'),
      author: await readInfoField(document, 'Author'),
      rightToLeft: await declaresRightToLeft(document),
    }));
  }

  outline(signal?: AbortSignal) {
    return this.withDocument('corrupt', (document) => readOutline(document, signal));
  }

  destinations(positions: readonly number[], signal?: AbortSignal) {
    return this.withDocument('corrupt', (document) => readOutlineDestinations(document, positions, signal));
  }

  async spot(destination: Destination) {
    if (destination.top === undefined) return null;
    return this.withPage(destination.page, ({ pdfium }, handle) => spotOnPage(pdfium, handle, destination));
  }

  links(page: number, signal?: AbortSignal) {
    return this.withPage(page, (document, handle) => readLinks(document, handle, signal));
  }

  pageLabels(signal?: AbortSignal) {
    return this.withDocument('corrupt', (document) => readPageLabels(document, this.pageCount, signal));
  }

  async comments(signal?: AbortSignal) {
    const comments: PdfComment[] = [];
    for (let page = 1; page <= this.pageCount; page++) {
      await breathe(signal);
      const found = await this.withDocument('corrupt', (document) => readComments(document, page));
      // Only a page that has any is loaded, to learn where they show.
      const place =
        found.length > 0 && (await this.withPage(page, ({ pdfium }, handle) => placerFor(pdfium, handle)));
      if (place) comments.push(...found.map(({ box, ...words }) => ({ ...words, page, rect: place(box) })));
    }
    return comments;
  }

  pictureRects(page: number) {
    return this.withPage(page, async ({ pdfium }, handle) => {
      const place = await placerFor(pdfium, handle);
      return imagesOn(pdfium, handle)
        .filter(({ image }) => !isStencil(pdfium, image))
        .map(({ box }) => place(box));
    });
  }

  pageSize(page: number) {
    return this.withDocument('bad-page', (document) => document.pageSize(page));
  }

  render(page: number, region: Rect, size: Size, signal?: AbortSignal) {
    return this.withPage(page, (document, handle) =>
      renderPage(document, handle, { rect: region, size }, signal),
    );
  }

  scannedJpeg(page: number) {
    return this.withPage(page, readScannedJpeg);
  }

  isScan(page: number) {
    return this.withPage(page, async ({ pdfium }, handle) =>
      visibleObjects(pdfium, handle).every(
        (object) => pdfium.api.FPDFPageObj_GetType(object) === IMAGE_OBJECT,
      ),
    );
  }

  text(page: number) {
    return this.withPage(page, ({ pdfium }, handle) => readPageText(pdfium, handle, true));
  }

  async plainText(page: number): Promise<string> {
    try {
      return (await this.withPage(page, ({ pdfium }, handle) => readPageText(pdfium, handle, false))).text;
    } catch (error) {
      if (engineErrorCode(error) === 'bad-page') return '';
      throw error;
    }
  }

  close() {
    return withPdfium(this.loadAsset, 'corrupt', async (pdfium) => this.unload(pdfium));
  }

  private withPage<Result>(page: number, job: (document: PdfDocument, handle: number) => Promise<Result>) {
    return withPdfium(this.loadAsset, 'bad-page', async (pdfium) => {
      if (this.document?.isWorthReloadingFor(page)) this.unload(pdfium);
      const document = await this.load(pdfium);
      return job(document, await document.page(page));
    });
  }

  private withDocument<Result>(codeOfTrap: EngineErrorCode, job: (document: PdfDocument) => Promise<Result>) {
    return withPdfium(this.loadAsset, codeOfTrap, async (pdfium) => job(await this.load(pdfium)));
  }

  private async load(pdfium: Pdfium): Promise<PdfDocument> {
    if (this.document?.pdfium !== pdfium)
      this.document = await PdfDocument.load(pdfium, this.file, this.pageObjects);
    return this.document;
  }

  private unload(pdfium: Pdfium): void {
    if (this.document?.pdfium === pdfium) this.document.close();
    this.document = null;
  }
}

export async function openPdf(source: ByteSource, loadAsset: AssetLoader): Promise<PdfBook> {
  if (source.size >= LIMITS.pdfBytes) throw new EngineError('pdf-too-large');
  const book = new PdfiumBook(new BlockCache(source), loadAsset);
  await book.open();
  return book;
}

const WARM_UP_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count 1/Kids[3 0 R]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 64 64]/Contents 4 0 R>> endobj
4 0 obj <</Length 47>> stream
0 0 9 9 re f BT /F 12 Tf 9 9 Td (Warm up) Tj ET
endstream endobj
trailer <</Root 1 0 R>>`;

/** Starts PDFium and draws a tiny page, because browsers compile each WASM function on its first call. */
export async function warmUpPdf(loadAsset: AssetLoader): Promise<void> {
  const book = await openPdf(memorySource(new TextEncoder().encode(WARM_UP_PDF)), loadAsset);
  await book.render(1, WHOLE_PAGE, await book.pageSize(1));
  await book.close();
}
