import type { AssetLoader } from '../byteSource';
import { CJK_FONTS, LETTER_FONTS } from './assetNames';
import { readPageText } from './pageText';
import type { Pdfium } from './Pdfium';

/** By Windows charset, which also serves as the font's handle. */
const FONT_OF_CHARSET: Record<number, string> = {
  128: CJK_FONTS.japanese,
  129: CJK_FONTS.korean,
  134: CJK_FONTS.simplifiedChinese,
  136: CJK_FONTS.traditionalChinese,
  177: LETTER_FONTS.hebrew,
  178: LETTER_FONTS.arabic,
  238: LETTER_FONTS.european,
};
const WHOLE_FILE = 0;
const SCRIPTS: [letter: RegExp, charset: number][] = [
  [/\p{sc=Arabic}/u, 178],
  [/\p{sc=Hebrew}/u, 177],
  [/[\u0100-\u052f\u1e00-\u1fff]/, 238],
];

/** The instances that have met a font that is not embedded. */
const substituting = new WeakSet<Pdfium>();
let charsetBeingDrawn = 0;

/**
 * A PDF seldom names the charset of a font. But when a stand-in lacks a letter, PDFium asks for a second font
 * while it draws, and the page's text tells which one it needs.
 */
export async function withLettersOf(pdfium: Pdfium, page: number, draw: () => Promise<void>): Promise<void> {
  const text = substituting.has(pdfium) ? (await readPageText(pdfium, page, false)).text : '';
  charsetBeingDrawn = SCRIPTS.find(([letter]) => letter.test(text))?.[1] ?? 0;
  await draw().finally(() => (charsetBeingDrawn = 0));
}

/** Without system fonts, PDFium draws only Western European text whose font is not embedded. */
export function installFallbackFonts(pdfium: Pdfium, loadAsset: AssetLoader): void {
  const loaded = new Map<string, Uint8Array>();

  const give = (data: Uint8Array, buffer: number, room: number) => {
    if (buffer !== 0 && room >= data.length) pdfium.bytes(buffer, data.length).set(data);
    return data.length;
  };
  const mapFont = pdfium.callback(7, (_info, _weight, _italic, charset) => {
    substituting.add(pdfium);
    return charset in FONT_OF_CHARSET ? charset : charsetBeingDrawn;
  });
  const getFontData = pdfium.callback(5, (_info, charset, table, buffer, room) => {
    const name = FONT_OF_CHARSET[charset];
    if (name === undefined || table !== WHOLE_FILE) return 0;
    const font = loaded.get(name);
    return font ? give(font, buffer, room) : loadAsset(name).then((bytes) => loaded.set(name, bytes));
  });
  // PDFium caches a loaded font under this name.
  const getFaceName = pdfium.callback(4, (_info, charset, buffer, room) =>
    give(new TextEncoder().encode(`Fallback${charset}\0`), buffer, room),
  );

  // FPDF_SYSFONTINFO, version 1. The callbacks left out are optional.
  pdfium.api.FPDF_SetSystemFontInfo(pdfium.struct([1, 0, 0, mapFont, 0, getFontData, getFaceName, 0, 0]));
}
