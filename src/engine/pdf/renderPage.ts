import { copyIntoSpare } from '../image/spareBuffer';
import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import type { Rect, Size } from '../protocol/values';
import { IMAGE_OBJECT, imageSize, pageObjects } from './pageObjects';
import type { RgbaPixels } from './PdfBook';
import type { Pdfium } from './Pdfium';

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const BITMAP_WITH_ALPHA = 4;

const isTooLarge = ({ width, height }: Size) => width * height > LIMITS.pagePixels;

export async function renderPage(
  pdfium: Pdfium,
  page: number,
  region: Rect,
  size: Size,
): Promise<RgbaPixels> {
  const { api } = pdfium;
  const images = pageObjects(pdfium, page).filter(
    (object) => api.FPDFPageObj_GetType(object) === IMAGE_OBJECT,
  );
  if (isTooLarge(size) || images.some((image) => isTooLarge(imageSize(pdfium, image)))) {
    throw new EngineError('page-too-many-pixels');
  }

  const width = Math.max(1, Math.round(size.width));
  const height = Math.max(1, Math.round(size.height));
  const pageWidth = Math.round(width / region.w);
  const pageHeight = Math.round(height / region.h);
  const left = -Math.round(region.x * pageWidth);
  const top = -Math.round(region.y * pageHeight);

  const buffer = pdfium.allocate(width * height * 4);
  pdfium.bytes(buffer, width * height * 4).fill(0xff);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, BITMAP_WITH_ALPHA, buffer, width * 4);
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
  await pdfium.run(() => api.FPDF_RenderPageBitmap(bitmap, page, left, top, pageWidth, pageHeight, 0, flags));

  const data = copyIntoSpare(pdfium.bytes(buffer, width * height * 4));
  api.FPDFBitmap_Destroy(bitmap);
  api.free(buffer);
  return { width, height, data };
}
