import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PDFIUM_WASM, TEXT_WORKER } from '@/src/engine/pdf/assetNames';

import { pdfAssets } from './pdfAssets';

const ROOT = path.resolve(__dirname, '../..');
const inRoot = (...segments: string[]) => path.join(ROOT, ...segments);
const OUTPUT = inRoot('assets/engine');
const STAMP = path.join(OUTPUT, 'inputs.sha256');
const SOURCE_FOLDERS = ['src/engine', 'src/shared', 'scripts/engine'];

/** A draft does not wait for PDFium to be optimised. It does all the same things, but is slower to start. */
const DRAFT = process.argv.includes('--draft');

const DECODERS = {
  'unrar.wasm': 'node-unrar-js/esm/js/unrar.wasm',
  'jxl.wasm': '@jsquash/jxl/codec/dec/jxl_dec.wasm',
  'avif.wasm': '@jsquash/avif/codec/dec/avif_dec.wasm',
  'heif.wasm': 'libheif-js/libheif-wasm/libheif.wasm',
};

async function hashOfInputs(): Promise<string> {
  const hash = createHash('sha256').update(await readFile(inRoot('package-lock.json')));
  for (const folder of SOURCE_FOLDERS) {
    const names = await readdir(inRoot(folder), { recursive: true });
    for (const name of names.filter((entry) => entry.endsWith('.ts')).sort())
      hash.update(name).update(await readFile(inRoot(folder, name)));
  }
  return hash.digest('hex');
}

async function bundle(entry: string): Promise<string> {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    entryPoints: [inRoot(entry)],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    platform: 'browser',
    target: ['safari16.4', 'chrome100'],
    // The WASM loaders name these for Node, and are handed their binaries here.
    external: ['fs', 'path', 'crypto', 'module'],
    define: { 'import.meta.url': '""' },
    logLevel: 'error',
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** The page for the phones' WebView. Its policy lets it run its own script and reach nothing but files. */
async function selfContainedPage(code: string, binaries: [name: string, file: string][]): Promise<string> {
  const script = code.replaceAll('<!--', '\\x3C!--');
  const digest = createHash('sha256').update(script).digest('base64');
  // UnRAR's bindings build their functions from text.
  const policy = `default-src 'none'; script-src 'sha256-${digest}' 'unsafe-eval'; worker-src blob:; connect-src file:; base-uri 'none'; form-action 'none'`;
  const blocks = await Promise.all(
    binaries.map(
      async ([name, file]) =>
        `<script type="text/plain" id="${name}">${await readFile(file, 'base64')}</script>`,
    ),
  );
  return [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    ...blocks,
    `<script>${script}</script>`,
  ].join('\n');
}

/** Fonts are too large, and are loaded only by the books that need them. */
const isInlined = (name: string) => !/\.[ot]tf$/.test(name);

/** Metro finds assets only through literal requires. */
const assetList = (names: string[]) =>
  `module.exports = {\n${names.map((name) => `  '${name}': require('./${name}'),\n`).join('')}};\n`;

/** In one step, as the bundler may be reading the draft. */
async function publish(name: string, content: string | Buffer) {
  const partial = inRoot('.cache/engine', `${name}.partial`);
  await writeFile(partial, content);
  await rename(partial, path.join(OUTPUT, name));
}

async function buildEngine() {
  const forPdfs = await pdfAssets(inRoot('.cache/engine'), { draft: DRAFT });
  const inputs = `${await hashOfInputs()} ${forPdfs[PDFIUM_WASM]}`;
  if ((await readFile(STAMP, 'utf8').catch(() => null)) === inputs) return;

  const textWorker = inRoot('.cache/engine', TEXT_WORKER);
  const assets: [name: string, file: string][] = [
    [TEXT_WORKER, textWorker],
    ...Object.entries(DECODERS).map(([name, file]): [string, string] => [name, inRoot('node_modules', file)]),
    ...Object.entries(forPdfs),
  ];
  await mkdir(path.dirname(textWorker), { recursive: true });
  await writeFile(textWorker, await bundle('src/engine/hosts/textWorker.ts'));
  const binaries = assets.filter(([name]) => isInlined(name));
  const names = assets.map(([name]) => name);
  const [worker, webView] = await Promise.all([
    bundle('src/engine/hosts/worker.ts'),
    bundle('src/engine/hosts/webView.ts'),
  ]);
  const texts = {
    'script.worker': worker,
    'engine.html': await selfContainedPage(webView, binaries),
    'index.js': assetList(['engine.html', ...names.filter((name) => !isInlined(name))]),
    'index.web.js': assetList(['script.worker', ...names]),
  };

  await mkdir(OUTPUT, { recursive: true });
  await Promise.all([
    ...assets.map(async ([name, file]) => publish(name, await readFile(file))),
    ...Object.entries(texts).map(([name, text]) => publish(name, text)),
  ]);
  await writeFile(STAMP, inputs);
  console.log('Built the page engine.');
}

void buildEngine();
