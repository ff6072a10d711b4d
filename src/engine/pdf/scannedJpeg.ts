import { latin1 } from './BlockCache';
import { displayedRect, visibleBox } from './pageGeometry';
import { IMAGE_OBJECT, imageSize, pageObjects, TEXT_OBJECT } from './pageObjects';
import type { PdfDocument } from './PdfDocument';
import type { Pdfium } from './Pdfium';

const INVISIBLE_TEXT = 3;
const LINK_ANNOTATION = 2;
/** DeviceGray, DeviceRGB, CalGray, CalRGB and ICCBased. */
const PLAIN_COLOR_SPACES = [1, 2, 4, 5, 7];
/** As a fraction of the page. */
const TOLERANCE = 0.004;
const MAX_DICTIONARY_BYTES = 1024;
/** Entries that make an image look unlike its JPEG. Names with escapes could hide one. */
const ALTERING_ENTRY =
  /\/(S?Mask|OC|ColorTransform)\b|\/ImageMask\s*true|\/Decode\b(?!\s*\[(\s*0(\.0*)?\s+1(\.0*)?)+\s*\])|#/;

/** The page's one visible object, if that is an image. Recognised text under a scan is invisible. */
function soleImage(pdfium: Pdfium, page: number): number | null {
  const { api } = pdfium;
  const [image, other] = pageObjects(pdfium, page).filter(
    (object) =>
      api.FPDFPageObj_GetType(object) !== TEXT_OBJECT ||
      api.FPDFTextObj_GetTextRenderMode(object) !== INVISIBLE_TEXT,
  );
  return image && !other && api.FPDFPageObj_GetType(image) === IMAGE_OBJECT ? image : null;
}

async function hasDrawnAnnotations(pdfium: Pdfium, page: number): Promise<boolean> {
  const { api } = pdfium;
  const count = await pdfium.run(() => api.FPDFPage_GetAnnotCount(page));
  for (let index = 0; index < count; index++) {
    const annotation = await pdfium.run(() => api.FPDFPage_GetAnnot(page, index));
    const subtype = await pdfium.run(() => api.FPDFAnnot_GetSubtype(annotation));
    api.FPDFPage_CloseAnnot(annotation);
    if (subtype !== LINK_ANNOTATION) return true;
  }
  return false;
}

/** Upright, unstretched, unclipped and from edge to edge. */
function fillsPage(pdfium: Pdfium, page: number, image: number): boolean {
  const { api } = pdfium;
  const { width, height } = imageSize(pdfium, image);
  api.FPDFPageObj_GetMatrix(image, pdfium.scratch);
  const [a = 0, b = 0, c = 0, d = 0, left = 0, bottom = 0] = pdfium.floats(6);
  const box = { left, bottom, right: left + a, top: bottom + d };
  const { x, y, w, h } = displayedRect(box, visibleBox(pdfium, page), 0);
  const errors = [x, y, w - 1, h - 1, b / d, c / a, (a * height) / (d * width) - 1];
  return (
    errors.every((error) => Math.abs(error) <= TOLERANCE) &&
    api.FPDFClipPath_CountPaths(api.FPDFPageObj_GetClipPath(image)) <= 0
  );
}

async function isGrayOrRgbJpeg(pdfium: Pdfium, page: number, image: number): Promise<boolean> {
  const { api, scratch } = pdfium;
  const filter = await pdfium.output((buffer, length) =>
    api.FPDFImageObj_GetImageFilter(image, 0, buffer, length),
  );
  if (latin1.decode(filter) !== 'DCTDecode\0') return false;
  await pdfium.run(() => api.FPDFImageObj_GetImageMetadata(image, page, scratch));
  const [bitsPerPixel, colorSpace = 0] = pdfium.words(scratch + 16, 2);
  return (bitsPerPixel === 8 || bitsPerPixel === 24) && PLAIN_COLOR_SPACES.includes(colorSpace);
}

/** PDFium does not tell of an image's masks or Decode array, so read the dictionary before its data. */
async function hasPlainDictionary({ file, streamOffsets }: PdfDocument, length: number): Promise<boolean> {
  const offsets = streamOffsets.get(length) ?? [];
  for (const offset of offsets) {
    const bytes = new Uint8Array(Math.min(offset, MAX_DICTIONARY_BYTES));
    await file.fill(offset - bytes.length, bytes);
    const text = latin1.decode(bytes);
    const start = [...text.matchAll(/\d\s+obj\b/g)].at(-1)?.index;
    if (start === undefined || ALTERING_ENTRY.test(text.slice(start))) return false;
  }
  return offsets.length > 0;
}

/** A PDF ignores the EXIF rotation and the colour profile of a JPEG, while an image view obeys them. */
function withoutMetadata(jpeg: Uint8Array): Uint8Array | null {
  const view = new DataView(jpeg.buffer);
  if (view.getUint16(0) !== 0xffd8) return null;
  for (let at = 2; at + 4 <= jpeg.length && jpeg[at] === 0xff; at += 2 + view.getUint16(at + 2)) {
    const marker = jpeg[at + 1];
    if (marker === 0xda) return jpeg;
    if (marker === 0xe1 || marker === 0xe2) jpeg[at + 1] = 0xfe; // Now a comment.
  }
  return null;
}

/** The platform decodes a JPEG several times faster than PDFium draws it. */
export async function readScannedJpeg(document: PdfDocument, page: number): Promise<Uint8Array | null> {
  const { pdfium } = document;
  const { api } = pdfium;
  const image = soleImage(pdfium, page);
  if (image === null || !fillsPage(pdfium, page, image) || api.FPDFPageObj_HasTransparency(image))
    return null;
  if ((await pdfium.run(() => api.FPDFPage_GetRotation(page))) !== 0) return null;
  if ((await hasDrawnAnnotations(pdfium, page)) || !(await isGrayOrRgbJpeg(pdfium, page, image))) return null;

  const jpeg = await pdfium.output((buffer, length) =>
    api.FPDFImageObj_GetImageDataRaw(image, buffer, length),
  );
  return (await hasPlainDictionary(document, jpeg.length)) ? withoutMetadata(jpeg) : null;
}
