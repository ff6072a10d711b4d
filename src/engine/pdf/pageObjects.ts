import type { Size } from '../protocol/values';
import type { Pdfium } from './Pdfium';

const INVISIBLE_TEXT = 3;
const TEXT_OBJECT = 1;
export const IMAGE_OBJECT = 3;

export function pageObjects({ api }: Pdfium, page: number): number[] {
  return Array.from({ length: api.FPDFPage_CountObjects(page) }, (_, index) =>
    api.FPDFPage_GetObject(page, index),
  );
}

/** Recognised text under a scan is invisible. */
export function visibleObjects(pdfium: Pdfium, page: number): number[] {
  const { api } = pdfium;
  return pageObjects(pdfium, page).filter(
    (object) =>
      api.FPDFPageObj_GetType(object) !== TEXT_OBJECT ||
      api.FPDFTextObj_GetTextRenderMode(object) !== INVISIBLE_TEXT,
  );
}

export function imageSize(pdfium: Pdfium, image: number): Size {
  pdfium.api.FPDFImageObj_GetImagePixelSize(image, pdfium.scratch, pdfium.scratch + 4);
  const [width = 0, height = 0] = pdfium.words(pdfium.scratch, 2);
  return { width, height };
}
