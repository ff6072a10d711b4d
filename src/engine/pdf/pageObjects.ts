import type { Size } from '../protocol/values';
import { boxAround, type PdfBox } from './pageGeometry';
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

const FORM_OBJECT = 5;

type Transform = (x: number, y: number) => [number, number];

/** Every image of a page, those inside forms too, with the box that it covers. */
export function imagesOn(pdfium: Pdfium, page: number): { image: number; box: PdfBox }[] {
  const { api } = pdfium;
  const within = (objects: number[], outer: Transform): ReturnType<typeof imagesOn> =>
    objects.flatMap((object) => {
      const type = api.FPDFPageObj_GetType(object);
      if (type !== IMAGE_OBJECT && type !== FORM_OBJECT) return [];
      api.FPDFPageObj_GetMatrix(object, pdfium.scratch);
      const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0] = pdfium.floats(6);
      const transform: Transform = (x, y) => outer(a * x + c * y + e, b * x + d * y + f);
      if (type === FORM_OBJECT) {
        const length = api.FPDFFormObj_CountObjects(object);
        return within(
          Array.from({ length }, (_, index) => api.FPDFFormObj_GetObject(object, index)),
          transform,
        );
      }
      const corners = [transform(0, 0), transform(0, 1), transform(1, 0), transform(1, 1)];
      return {
        image: object,
        box: boxAround(
          corners.map(([x]) => x),
          corners.map(([, y]) => y),
        ),
      };
    });
  return within(pageObjects(pdfium, page), (x, y) => [x, y]);
}

/** A few pixels each way are a rule or a letter of an old TeX font, and no picture. */
export function isStencil(pdfium: Pdfium, image: number): boolean {
  const { width, height } = imageSize(pdfium, image);
  return Math.min(width, height) < 16;
}

export async function annotationKinds(pdfium: Pdfium, page: number): Promise<Set<number>> {
  const { api } = pdfium;
  const kinds = new Set<number>();
  const count = await pdfium.run(() => api.FPDFPage_GetAnnotCount(page));
  for (let index = 0; index < count; index++) {
    const annotation = await pdfium.run(() => api.FPDFPage_GetAnnot(page, index));
    kinds.add(await pdfium.run(() => api.FPDFAnnot_GetSubtype(annotation)));
    api.FPDFPage_CloseAnnot(annotation);
  }
  return kinds;
}
