import type { AssetLoader } from '../byteSource';
import { CJK_FONTS } from './assetNames';
import type { Pdfium } from './Pdfium';

/** By Windows charset, which also serves as the font's handle. */
const FONT_OF_CHARSET: Record<number, string> = {
  128: CJK_FONTS.japanese,
  129: CJK_FONTS.korean,
  134: CJK_FONTS.simplifiedChinese,
  136: CJK_FONTS.traditionalChinese,
};
const WHOLE_FILE = 0;

/** Without system fonts, PDFium draws nothing for CJK text whose font is not embedded. */
export function installFallbackFonts(pdfium: Pdfium, loadAsset: AssetLoader): void {
  const loaded = new Map<string, Uint8Array>();

  const give = (data: Uint8Array, buffer: number, room: number) => {
    if (buffer !== 0 && room >= data.length) pdfium.bytes(buffer, data.length).set(data);
    return data.length;
  };
  const mapFont = pdfium.callback(7, (_info, _weight, _italic, charset) =>
    charset in FONT_OF_CHARSET ? charset : 0,
  );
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
