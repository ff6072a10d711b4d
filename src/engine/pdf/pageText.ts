import { EngineError } from '../protocol/errors';
import type { PageText } from '../protocol/values';
import { displayedRect, scratchBox, visibleBox } from './pageGeometry';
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

/** The text is the same with and without boxes, so a search hit's offsets find its boxes. */
export async function readPageText(pdfium: Pdfium, page: number, withBoxes: boolean): Promise<PageText> {
  const { api, scratch } = pdfium;
  const textPage = await pdfium.run(() => api.FPDFText_LoadPage(page));
  if (textPage === 0) throw new EngineError('bad-page');

  const visible = visibleBox(pdfium, page);
  const quarterTurns = await pdfium.run(() => api.FPDFPage_GetRotation(page));
  // Books made by cutting spreads in two keep the other half's text outside the CropBox.
  const isCropped = await pdfium.run(() => api.FPDFPage_GetCropBox(page, scratch, scratch, scratch, scratch));
  const rectOf = (index: number) => {
    api.FPDFText_GetLooseCharBox(textPage, index, scratch);
    return displayedRect(scratchBox(pdfium), visible, quarterTurns);
  };

  const count = Math.max(0, api.FPDFText_CountChars(textPage));
  const units = new Uint16Array(count * 2);
  const boxes: number[] = [];
  let length = 0;
  for (let index = 0; index < count; index++) {
    const code = keptCode(api.FPDFText_GetUnicode(textPage, index));
    if (code === 0) continue;
    const rect = code !== LINE_FEED && (withBoxes || isCropped) ? rectOf(index) : null;
    if (isCropped && rect && (rect.x > 1 || rect.y > 1 || rect.x + rect.w < 0 || rect.y + rect.h < 0))
      continue;

    if (code > 0xffff) units[length++] = 0xd7c0 + (code >> 10);
    units[length++] = code > 0xffff ? 0xdc00 + (code & 0x3ff) : code;
    while (withBoxes && boxes.length < length * 4) {
      boxes.push(...(rect ? [rect.x, rect.y, rect.w, rect.h].map(rounded) : NO_BOX));
    }
  }
  api.FPDFText_ClosePage(textPage);
  return { text: utf16.decode(units.subarray(0, length)), boxes };
}
