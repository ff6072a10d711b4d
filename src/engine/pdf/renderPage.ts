import { perObject } from '@/src/shared/memo';

import { breathe, isOutOfBreath } from '../breathing';
import type { Drawing } from '../image/plan';
import { copyIntoSpare } from '../image/spareBuffer';
import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import { stopIfAborted } from '../protocol/peer';
import type { Size } from '../protocol/values';
import { withLettersOf } from './fallbackFonts';
import { imageSize, imagesOn } from './pageObjects';
import type { RgbaPixels } from './PdfBook';
import type { PdfDocument } from './PdfDocument';
import type { Pdfium } from './Pdfium';

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const BITMAP_WITH_ALPHA = 4;
const TO_BE_CONTINUED = 1;

const isTooLarge = ({ width, height }: Size) => width * height > LIMITS.pagePixels;

/** IFSDK_PAUSE, version 1. */
const pauseFor = perObject((pdfium: Pdfium) =>
  pdfium.struct([1, pdfium.callback(1, () => Number(isOutOfBreath())), 0]),
);

/** Draws in short stretches, so that a heavy page shows life and can be abandoned. */
export async function renderPage(
  { pdfium, forms }: PdfDocument,
  page: number,
  { rect, size }: Drawing,
  signal?: AbortSignal,
): Promise<RgbaPixels> {
  const { api } = pdfium;
  await breathe(signal);
  if (isTooLarge(size) || imagesOn(pdfium, page).some(({ image }) => isTooLarge(imageSize(pdfium, image))))
    throw new EngineError('page-too-many-pixels');

  const width = Math.max(1, Math.round(size.width));
  const height = Math.max(1, Math.round(size.height));
  const pageWidth = Math.round(width / rect.w);
  const pageHeight = Math.round(height / rect.h);
  const placing = [
    -Math.round(rect.x * pageWidth),
    -Math.round(rect.y * pageHeight),
    pageWidth,
    pageHeight,
    0,
    FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER,
  ];

  const buffer = pdfium.allocate(width * height * 4);
  pdfium.bytes(buffer, width * height * 4).fill(0xff);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, BITMAP_WITH_ALPHA, buffer, width * 4);
  const pause = pauseFor(pdfium);
  await withLettersOf(pdfium, page, async () => {
    let status = await pdfium.run(() => api.FPDF_RenderPageBitmap_Start(bitmap, page, ...placing, pause));
    while (status === TO_BE_CONTINUED) {
      await breathe();
      if (signal?.aborted) break;
      status = await pdfium.run(() => api.FPDF_RenderPage_Continue(page, pause));
    }
  });
  api.FPDF_RenderPage_Close(page);
  if (forms !== 0) await pdfium.run(() => api.FPDF_FFLDraw(forms, bitmap, page, ...placing));

  const data = copyIntoSpare(pdfium.bytes(buffer, width * height * 4));
  api.FPDFBitmap_Destroy(bitmap);
  api.free(buffer);
  stopIfAborted(signal);
  return { width, height, data };
}
