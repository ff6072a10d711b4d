import type { Rect } from '../protocol/values';
import type { Pdfium } from './Pdfium';

/** In PDF points, with y going up. */
export interface PdfBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The FS_RECTF that the last call left in the scratch area. */
export function scratchBox(pdfium: Pdfium): PdfBox {
  const [left = 0, top = 0, right = 0, bottom = 0] = pdfium.floats(4);
  return { left, top, right, bottom };
}

/** The part of the page that is shown: its CropBox within its MediaBox. */
export function croppedBounds(pdfium: Pdfium, page: number): PdfBox {
  pdfium.api.FPDF_GetPageBoundingBox(page, pdfium.scratch);
  return scratchBox(pdfium);
}

/** Where `box` is on a page that shows `visible`, turned clockwise by `quarterTurns`. */
export function displayedRect(box: PdfBox, visible: PdfBox, quarterTurns: number): Rect {
  const width = visible.right - visible.left;
  const height = visible.top - visible.bottom;
  let rect = {
    x: (box.left - visible.left) / width,
    y: (visible.top - box.top) / height,
    w: (box.right - box.left) / width,
    h: (box.top - box.bottom) / height,
  };
  for (let turn = 0; turn < quarterTurns; turn++) {
    rect = { x: 1 - rect.y - rect.h, y: rect.x, w: rect.h, h: rect.w };
  }
  return rect;
}

/** Gives the function that tells where a box shows on this page, whichever way round its corners are. */
export async function placerFor(pdfium: Pdfium, page: number): Promise<(box: PdfBox) => Rect> {
  const visible = croppedBounds(pdfium, page);
  const quarterTurns = await pdfium.run(() => pdfium.api.FPDFPage_GetRotation(page));
  return ({ left, top, right, bottom }) =>
    displayedRect(boxAround([left, right], [top, bottom]), visible, quarterTurns);
}

export const boxAround = (xs: number[], ys: number[]): PdfBox => ({
  left: Math.min(...xs),
  top: Math.max(...ys),
  right: Math.max(...xs),
  bottom: Math.min(...ys),
});
