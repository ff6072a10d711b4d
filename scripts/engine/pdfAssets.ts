import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { CJK_FONTS, LETTER_FONTS, PDFIUM_WASM } from '../../src/engine/pdf/assetNames';

const inPackages = (file: string) => path.resolve(__dirname, '../../node_modules', file);

const STOCK_PDFIUM = inPackages('@embedpdf/pdfium/dist/pdfium.wasm');

const wasmOptFlags = (draft: boolean) => [
  '--asyncify',
  // Only calls through a function pointer can reach our callbacks, so all other code stays at full speed.
  '--pass-arg=asyncify-imports@env.invoke_*',
  ...(draft ? [] : ['-O1']),
  '--enable-bulk-memory',
  '--enable-sign-ext',
  '--enable-mutable-globals',
  '--enable-nontrapping-float-to-int',
  '--enable-simd',
];

async function builtPath(cacheFolder: string, draft: boolean): Promise<string> {
  const hash = createHash('sha256')
    .update(await readFile(STOCK_PDFIUM))
    .update(wasmOptFlags(draft).join(' '))
    .digest('hex');
  return path.join(cacheFolder, `pdfium-${hash.slice(0, 16)}.${draft ? 'draft' : 'wasm'}`);
}

/** PDFium reads synchronously. Asyncify rewrites the binary so that it can wait for a book's bytes. */
async function suspendablePdfium(cacheFolder: string, draft: boolean): Promise<string> {
  const built = await builtPath(cacheFolder, draft);
  const best = [await builtPath(cacheFolder, false), built].find(existsSync);
  if (best) return best;

  const work = draft ? 'Preparing PDFium' : 'Optimising PDFium';
  console.log(`${work}. This takes about ${draft ? '20 seconds' : 'two minutes'}, once.`);
  await mkdir(cacheFolder, { recursive: true });
  const partial = `${built}.${process.pid}.partial`;
  const wasmOpt = inPackages('binaryen/bin/wasm-opt');
  const started = Date.now();
  const progress = setInterval(
    () => console.log(`${work}: ${Math.round((Date.now() - started) / 1000)} s`),
    15_000,
  );
  await promisify(execFile)(process.execPath, [
    wasmOpt,
    STOCK_PDFIUM,
    ...wasmOptFlags(draft),
    '-o',
    partial,
  ]).finally(() => clearInterval(progress));
  await rename(partial, built);
  return built;
}

/** The files that the PDF engine asks its AssetLoader for, as paths by asset name. */
export async function pdfAssets(
  cacheFolder: string,
  { draft }: { draft: boolean },
): Promise<Record<string, string>> {
  return {
    [PDFIUM_WASM]: await suspendablePdfium(cacheFolder, draft),
    [LETTER_FONTS.european]: inPackages('@embedpdf/fonts-latin/fonts/NotoSans-Regular.ttf'),
    [LETTER_FONTS.hebrew]: inPackages('@embedpdf/fonts-hebrew/fonts/NotoSansHebrew-Regular.ttf'),
    [LETTER_FONTS.arabic]: inPackages('@embedpdf/fonts-arabic/fonts/NotoNaskhArabic-Regular.ttf'),
    [CJK_FONTS.japanese]: inPackages('@embedpdf/fonts-jp/fonts/NotoSansJP-Regular.otf'),
    [CJK_FONTS.korean]: inPackages('@embedpdf/fonts-kr/fonts/NotoSansKR-Regular.otf'),
    [CJK_FONTS.simplifiedChinese]: inPackages('@embedpdf/fonts-sc/fonts/NotoSansHans-Regular.otf'),
    [CJK_FONTS.traditionalChinese]: inPackages('@embedpdf/fonts-tc/fonts/NotoSansHant-Regular.otf'),
  };
}
