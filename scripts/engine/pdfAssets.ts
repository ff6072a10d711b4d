import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { CJK_FONTS, PDFIUM_WASM } from '../../src/engine/pdf/assetNames';

const inPackages = (file: string) => path.resolve(__dirname, '../../node_modules', file);

const WASM_OPT_FLAGS = [
  '--asyncify',
  // Only calls through a function pointer can reach our callbacks, so all other code stays at full speed.
  '--pass-arg=asyncify-imports@env.invoke_*',
  '-O1',
  '--enable-bulk-memory',
  '--enable-sign-ext',
  '--enable-mutable-globals',
  '--enable-nontrapping-float-to-int',
  '--enable-simd',
];

/** PDFium reads synchronously. Asyncify rewrites the binary so that it can wait for a book's bytes. */
async function suspendablePdfium(cacheFolder: string): Promise<string> {
  const stock = inPackages('@embedpdf/pdfium/dist/pdfium.wasm');
  const hash = createHash('sha256')
    .update(await readFile(stock))
    .update(WASM_OPT_FLAGS.join(' '))
    .digest('hex');
  const built = path.join(cacheFolder, `pdfium-${hash.slice(0, 16)}.wasm`);
  if (existsSync(built)) return built;

  console.log('Preparing PDFium. This takes about two minutes, once.');
  await mkdir(cacheFolder, { recursive: true });
  const partial = `${built}.${process.pid}.partial`;
  const wasmOpt = inPackages('binaryen/bin/wasm-opt');
  await promisify(execFile)(process.execPath, [wasmOpt, stock, ...WASM_OPT_FLAGS, '-o', partial]);
  await rename(partial, built);
  return built;
}

/** The files that the PDF engine asks its AssetLoader for, as paths by asset name. */
export async function pdfAssets(cacheFolder: string): Promise<Record<string, string>> {
  return {
    [PDFIUM_WASM]: await suspendablePdfium(cacheFolder),
    [CJK_FONTS.japanese]: inPackages('@embedpdf/fonts-jp/fonts/NotoSansJP-Regular.otf'),
    [CJK_FONTS.korean]: inPackages('@embedpdf/fonts-kr/fonts/NotoSansKR-Regular.otf'),
    [CJK_FONTS.simplifiedChinese]: inPackages('@embedpdf/fonts-sc/fonts/NotoSansHans-Regular.otf'),
    [CJK_FONTS.traditionalChinese]: inPackages('@embedpdf/fonts-tc/fonts/NotoSansHant-Regular.otf'),
  };
}
