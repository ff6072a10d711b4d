export const PDFIUM_WASM = 'pdfium.wasm';

export const TEXT_WORKER = 'text.worker';

/** For the letters that PDFium's own stand-in fonts lack. The first has Latin, Greek and Cyrillic. */
export const LETTER_FONTS = { european: 'european.ttf', hebrew: 'hebrew.ttf', arabic: 'arabic.ttf' } as const;

/** Drawn in place of CJK fonts that a PDF names but does not embed. */
export const CJK_FONTS = {
  japanese: 'cjk-jp.otf',
  korean: 'cjk-kr.otf',
  simplifiedChinese: 'cjk-sc.otf',
  traditionalChinese: 'cjk-tc.otf',
} as const;
