import { EngineError } from '../protocol/errors';
import type { PageText, Rect } from '../protocol/values';
import { displayedRect, scratchBox, visibleBox, type PdfBox } from './pageGeometry';
import type { Pdfium } from './Pdfium';

const LINE_FEED = 0x0a;
const TAB = 0x09;
const SPACE = 0x20;
/** PDFium joins a word broken across lines, and leaves this in place of its hyphen. */
const LINE_END_HYPHEN = 0x02;
const SOFT_HYPHEN = 0xad;
const NO_BOX = [0, 0, 0, 0];

const utf16 = new TextDecoder('utf-16le', { ignoreBOM: true });

/** The code point to keep for one of PDFium's characters, or 0 for none. */
function keptCode(code: number): number {
  if (code >= SPACE) return code === 0xfffe || code > 0x10ffff ? 0 : code;
  if (code === LINE_END_HYPHEN) return SOFT_HYPHEN;
  if (code === TAB) return SPACE;
  return code === LINE_FEED ? code : 0;
}

const rounded = (fraction: number) => Math.round(fraction * 1e5) / 1e5;

const isOffPage = ({ x, y, w, h }: Rect) => x > 1 || y > 1 || x + w < 0 || y + h < 0;

/** A whole-book search runs this loop millions of times, so it measures characters only when it must. */
function collectText(
  { api }: Pdfium,
  textPage: number,
  rectOf: ((index: number) => Rect) | null,
  isCropped: boolean,
): PageText {
  const codeAt = api.FPDFText_GetUnicode;
  const count = Math.max(0, api.FPDFText_CountChars(textPage));
  const units = new Uint16Array(count * 2);
  const boxes: number[] = [];
  let length = 0;
  for (let index = 0; index < count; index++) {
    const code = keptCode(codeAt(textPage, index));
    if (code === 0) continue;
    const rect = rectOf && code !== LINE_FEED ? rectOf(index) : null;
    if (isCropped && rect && isOffPage(rect)) continue;

    if (code > 0xffff) units[length++] = 0xd7c0 + (code >> 10);
    units[length++] = code > 0xffff ? 0xdc00 + (code & 0x3ff) : code;
    while (rectOf && boxes.length < length * 4) {
      boxes.push(...(rect ? [rounded(rect.x), rounded(rect.y), rounded(rect.w), rounded(rect.h)] : NO_BOX));
    }
  }
  return { text: utf16.decode(units.subarray(0, length)), boxes };
}

/** Many PDFs have a CropBox that is merely their MediaBox again. */
async function isCutDown(pdfium: Pdfium, page: number, visible: PdfBox): Promise<boolean> {
  const { api, scratch } = pdfium;
  const read = (getBox: typeof api.FPDFPage_GetCropBox) =>
    pdfium.run(() => getBox(page, scratch, scratch + 12, scratch + 8, scratch + 4));
  if (!(await read(api.FPDFPage_GetCropBox))) return false;
  return (
    !(await read(api.FPDFPage_GetMediaBox)) || JSON.stringify(scratchBox(pdfium)) !== JSON.stringify(visible)
  );
}

/** The text is the same with and without boxes, so a search hit's offsets find its boxes. */
export async function readPageText(pdfium: Pdfium, page: number, withBoxes: boolean): Promise<PageText> {
  const { api, scratch } = pdfium;
  const textPage = await pdfium.run(() => api.FPDFText_LoadPage(page));
  if (textPage === 0) throw new EngineError('bad-page');

  const visible = visibleBox(pdfium, page);
  const quarterTurns = await pdfium.run(() => api.FPDFPage_GetRotation(page));
  // Books made by cutting spreads in two keep the other half's text outside the CropBox.
  const isCropped = await isCutDown(pdfium, page, visible);
  const rectOf = (index: number) => {
    api.FPDFText_GetLooseCharBox(textPage, index, scratch);
    return displayedRect(scratchBox(pdfium), visible, quarterTurns);
  };

  const text = collectText(pdfium, textPage, withBoxes || isCropped ? rectOf : null, isCropped);
  api.FPDFText_ClosePage(textPage);
  return text;
}
