import { perObject } from '@/src/shared/memo';

import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import type { Size } from '../protocol/values';
import type { BlockCache } from './BlockCache';
import { annotationKinds } from './pageObjects';
import type { Pdfium } from './Pdfium';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
/** PDFium parses through a buffer of at most this size, and reads a stream's data in one piece. */
const PARSER_BUFFER = 4096;
const MAX_STREAM_BYTES = 32 * 1024 ** 2;
/** Walking past this many pages costs about as much as loading one. */
const SHORT_WALK = 8;

const WIDGET_ANNOTATION = 20;

/** It has no callbacks, so a form can run nothing. */
const formInfoFor = perObject(({ api }: Pdfium) => api.PDFiumExt_OpenFormFillInfo());

/** A PDF as loaded in one instance of PDFium. */
export class PdfDocument {
  handle = 0;
  /** What draws filled fields, ticks and signatures. 0 until a page of a form is loaded. */
  forms = 0;
  /** Where in the file the streams read so far start, by their length. */
  readonly streamOffsets = new Map<number, number[]>();
  private readonly readCallback: number;
  private readonly fileAccess: number;
  private streamBytes = 0;
  private filling = false;
  private walkedTo = 0;
  private readonly leaptTo = new Set<number>();
  private sizesInARow = 0;
  private loaded: { page: number; handle: number } | null = null;

  private constructor(
    readonly pdfium: Pdfium,
    readonly file: BlockCache,
    private readonly pageObjects: readonly number[],
  ) {
    // Offsets past 2 GB arrive as negative integers.
    this.readCallback = pdfium.callback(4, (_file, offset, buffer, length) =>
      this.read(offset >>> 0, buffer, length >>> 0),
    );
    this.fileAccess = pdfium.struct([file.source.size, this.readCallback, 0]);
  }

  static async load(pdfium: Pdfium, file: BlockCache, pageObjects: readonly number[]): Promise<PdfDocument> {
    const document = new PdfDocument(pdfium, file, pageObjects);
    document.handle = await pdfium.run(() => pdfium.api.FPDF_LoadCustomDocument(document.fileAccess, 0));
    if (document.handle !== 0) return document;
    const error = pdfium.api.FPDF_GetLastError();
    document.close();
    throw new EngineError(
      error === FPDF_ERR_PASSWORD || error === FPDF_ERR_SECURITY ? 'password' : 'corrupt',
    );
  }

  /** PDFium keeps every stream that it has read until the document is closed. */
  isWorthReloadingFor(page: number): boolean {
    return this.streamBytes > MAX_STREAM_BYTES && this.loaded?.page !== page;
  }

  async pageSize(page: number): Promise<Size> {
    const { api, scratch } = this.pdfium;
    // A survey of many sizes must not load every page's picture.
    await this.reach(page, ++this.sizesInARow <= SHORT_WALK);
    const found = await this.pdfium.run(() => api.FPDF_GetPageSizeByIndexF(this.handle, page - 1, scratch));
    const [width = 0, height = 0] = this.pdfium.floats(2);
    if (!found || !(width > 0 && height > 0)) throw new EngineError('bad-page');
    return { width, height };
  }

  /** The page's handle, valid until another page is asked for. */
  async page(page: number): Promise<number> {
    this.sizesInARow = 0;
    if (this.loaded?.page === page) return this.loaded.handle;
    await this.reach(page, true);
    const handle = await this.pdfium.run(() => this.pdfium.api.FPDF_LoadPage(this.handle, page - 1));
    if (handle === 0) throw new EngineError('bad-page');
    // Only now, because fonts and their drawn glyphs live just as long as a page that uses them is open.
    this.closePage();
    this.loaded = { page, handle };
    await this.loadFields(handle);
    return handle;
  }

  private async loadFields(page: number): Promise<void> {
    const { pdfium, handle } = this;
    const { api } = pdfium;
    if (this.forms === 0 && (await annotationKinds(pdfium, page)).has(WIDGET_ANNOTATION)) {
      const info = formInfoFor(pdfium);
      this.forms = await pdfium.run(() => api.PDFiumExt_InitFormFillEnvironment(handle, info));
    }
    if (this.forms !== 0) await pdfium.run(() => api.FORM_OnAfterLoadPage(page, this.forms));
  }

  close(): void {
    this.closePage();
    if (this.forms !== 0) this.pdfium.api.PDFiumExt_ExitFormFillEnvironment(this.forms);
    if (this.handle !== 0) this.pdfium.api.FPDF_CloseDocument(this.handle);
    this.pdfium.api.free(this.fileAccess);
    this.pdfium.releaseCallback(this.readCallback);
  }

  /**
   * PDFium finds page N by reading the N pages before it, one small read each. Once it has loaded a page by
   * its object number, it knows where that page is.
   */
  private async reach(page: number, mayLeap: boolean): Promise<void> {
    const { pdfium } = this;
    const object = this.pageObjects[page - 1];
    if (!object || !mayLeap || page <= this.walkedTo + SHORT_WALK) {
      this.walkedTo = Math.max(this.walkedTo, page);
    } else if (!this.leaptTo.has(page)) {
      this.leaptTo.add(page);
      const handle = await pdfium.run(() => pdfium.api.EPDFDoc_LoadPageByObjectNumber(this.handle, object));
      if (handle !== 0) pdfium.api.FPDF_ClosePage(handle);
    }
  }

  private read(offset: number, buffer: number, length: number): number | Promise<void> {
    if (offset + length > this.file.source.size) return 0;
    if (length > LIMITS.pageBytes) return Promise.reject(new EngineError('page-too-large'));
    const target = this.pdfium.bytes(buffer, length);
    // The heap cannot grow while PDFium is suspended, so the bytes go straight to their place.
    if (!this.filling && !this.file.copy(offset, target)) {
      this.filling = true;
      return this.file.fill(offset, target);
    }
    this.filling = false;
    if (length > PARSER_BUFFER) {
      this.streamBytes += length;
      this.streamOffsets.set(length, [...(this.streamOffsets.get(length) ?? []), offset]);
    }
    return 1;
  }

  private closePage(): void {
    if (this.loaded && this.forms !== 0)
      this.pdfium.api.FORM_OnBeforeClosePage(this.loaded.handle, this.forms);
    if (this.loaded) this.pdfium.api.FPDF_ClosePage(this.loaded.handle);
    this.loaded = null;
  }
}
