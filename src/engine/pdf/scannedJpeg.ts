import type { ByteRange } from '../byteSource';
import { latin1 } from './BlockCache';
import { croppedBounds, displayedRect } from './pageGeometry';
import { annotationKinds, IMAGE_OBJECT, imageSize, visibleObjects } from './pageObjects';
import type { ScannedJpeg } from './PdfBook';
import type { PdfDocument } from './PdfDocument';
import type { Pdfium } from './Pdfium';

const LINK_ANNOTATION = 2;
/** DeviceGray, DeviceRGB, CalGray, CalRGB and ICCBased. */
const PLAIN_COLOR_SPACES = [1, 2, 4, 5, 7];
/** As a fraction of the page. */
const TOLERANCE = 0.004;
const MAX_DICTIONARY_BYTES = 1024;
const COMPARED_BYTES = 32;
const START_OF_IMAGE = 0xffd8;
const COMMENT_MARKER = 0xfe;
/** Entries that make an image look unlike its JPEG. Names with escapes could hide one. */
const ALTERING_ENTRY =
  /\/(S?Mask|OC|ColorTransform)\b|\/ImageMask\s*true|\/Decode\b(?!\s*\[(\s*0(\.0*)?\s+1(\.0*)?)+\s*\])|#/;

/** The page's one visible object, if that is an image. */
function soleImage(pdfium: Pdfium, page: number): number | null {
  const { api } = pdfium;
  const [image, other] = visibleObjects(pdfium, page);
  return image && !other && api.FPDFPageObj_GetType(image) === IMAGE_OBJECT ? image : null;
}

const hasDrawnAnnotations = async (pdfium: Pdfium, page: number) =>
  [...(await annotationKinds(pdfium, page))].some((kind) => kind !== LINK_ANNOTATION);

/** Upright, unstretched, unclipped and from edge to edge. */
function fillsPage(pdfium: Pdfium, page: number, image: number): boolean {
  const { api } = pdfium;
  const { width, height } = imageSize(pdfium, image);
  api.FPDFPageObj_GetMatrix(image, pdfium.scratch);
  const [a = 0, b = 0, c = 0, d = 0, left = 0, bottom = 0] = pdfium.floats(6);
  const box = { left, bottom, right: left + a, top: bottom + d };
  const { x, y, w, h } = displayedRect(box, croppedBounds(pdfium, page), 0);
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

/**
 * Where its EXIF and colour profile are marked, which a PDF ignores and an image view obeys. Null if it is no
 * JPEG.
 */
function metadataMarkers(jpeg: Uint8Array): number[] | null {
  const view = new DataView(jpeg.buffer);
  if (view.getUint16(0) !== START_OF_IMAGE) return null;
  const places: number[] = [];
  for (let at = 2; at + 4 <= jpeg.length && jpeg[at] === 0xff; at += 2 + view.getUint16(at + 2)) {
    const marker = jpeg[at + 1];
    if (marker === 0xda) return places;
    if (marker === 0xe1 || marker === 0xe2) places.push(at + 1);
  }
  return null;
}

/** Null when two streams could be meant, or the file holds other bytes, as an encrypted one does. */
async function placeInFile(
  { file, streamOffsets }: PdfDocument,
  jpeg: Uint8Array,
): Promise<ByteRange | null> {
  const [offset, another] = new Set(streamOffsets.get(jpeg.length));
  if (offset === undefined || another !== undefined) return null;
  const start = new Uint8Array(COMPARED_BYTES);
  await file.fill(offset, start);
  return start.every((byte, index) => byte === jpeg[index]) ? { offset, length: jpeg.length } : null;
}

/** The platform decodes a JPEG several times faster than PDFium draws it. */
export async function readScannedJpeg(document: PdfDocument, page: number): Promise<ScannedJpeg | null> {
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
  const markers = (await hasPlainDictionary(document, jpeg.length)) && metadataMarkers(jpeg);
  if (!markers) return null;
  for (const at of markers) jpeg[at] = COMMENT_MARKER;
  return { bytes: jpeg, range: markers.length === 0 ? await placeInFile(document, jpeg) : null };
}
