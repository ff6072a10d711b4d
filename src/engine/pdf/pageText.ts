import { EngineError } from '../protocol/errors';
import type { PageText, Rect } from '../protocol/values';
import { croppedBounds, displayedRect, scratchBox, type PdfBox } from './pageGeometry';
import type { Pdfium } from './Pdfium';
import { characterOfRadical, isRadical } from './radicals';
import { inWrittenOrder, SHAPED_SCRIPT, type Placed } from './shapedText';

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
  if (isRadical(code)) return characterOfRadical(code);
  if (code >= SPACE) return code === 0xfffe || code > 0x10ffff ? 0 : code;
  if (code === LINE_END_HYPHEN) return SOFT_HYPHEN;
  if (code === TAB) return SPACE;
  return code === LINE_FEED ? code : 0;
}

const rounded = (fraction: number) => Math.round(fraction * 1e5) / 1e5;

const isOffPage = ({ x, y, w, h }: Rect) => x > 1 || y > 1 || x + w < 0 || y + h < 0;

/** A whole-book search runs this loop millions of times, so it measures nothing. */
function plainText({ api }: Pdfium, textPage: number): string {
  const codeAt = api.FPDFText_GetUnicode;
  const count = Math.max(0, api.FPDFText_CountChars(textPage));
  const units = new Uint16Array(count * 2);
  let length = 0;
  for (let index = 0; index < count; index++) {
    const code = keptCode(codeAt(textPage, index));
    if (code > 0xffff) units[length++] = 0xd7c0 + (code >> 10);
    if (code !== 0) units[length++] = code > 0xffff ? 0xdc00 + (code & 0x3ff) : code;
  }
  return utf16.decode(units.subarray(0, length));
}

function placedCharacters(pdfium: Pdfium, textPage: number): Placed[] {
  const { api, scratch } = pdfium;
  const characters: Placed[] = [];
  for (let index = 0, count = api.FPDFText_CountChars(textPage); index < count; index++) {
    const code = keptCode(api.FPDFText_GetUnicode(textPage, index));
    if (code === 0) continue;
    api.FPDFText_GetLooseCharBox(textPage, index, scratch);
    const guessed = code <= SPACE && api.FPDFText_IsGenerated(textPage, index) === 1;
    characters.push({ letter: String.fromCodePoint(code), box: scratchBox(pdfium), guessed });
  }
  return characters;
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
  const { api } = pdfium;
  const textPage = await pdfium.run(() => api.FPDFText_LoadPage(page));
  if (textPage === 0) throw new EngineError('bad-page');

  const visible = croppedBounds(pdfium, page);
  const quarterTurns = await pdfium.run(() => api.FPDFPage_GetRotation(page));
  // Books made by cutting spreads in two keep the other half's text outside the CropBox.
  const isCropped = await isCutDown(pdfium, page, visible);
  const text = plainText(pdfium, textPage);
  const isShaped = SHAPED_SCRIPT.test(text);
  const characters = withBoxes || isCropped || isShaped ? placedCharacters(pdfium, textPage) : null;
  api.FPDFText_ClosePage(textPage);
  if (!characters) return { text, boxes: [] };

  const placed: PageText = { text: '', boxes: [] };
  for (const { letter, box } of isShaped ? inWrittenOrder(characters) : characters) {
    const rect = letter === '\n' ? null : displayedRect(box, visible, quarterTurns);
    if (isCropped && rect && isOffPage(rect)) continue;
    placed.text += letter;
    while (withBoxes && placed.boxes.length < placed.text.length * 4)
      placed.boxes.push(...(rect ? [rect.x, rect.y, rect.w, rect.h].map(rounded) : NO_BOX));
  }
  return placed;
}
