import { createLock } from '@/src/shared/slots';

import type { AssetLoader } from '../byteSource';
import { EngineError, type EngineErrorCode } from '../protocol/errors';
import { PDFIUM_WASM } from './assetNames';
import { installFallbackFonts } from './fallbackFonts';
import { Pdfium } from './Pdfium';

/** A WASM heap never shrinks, so an instance that one huge page has blown up is replaced. */
const MAX_HEAP_BYTES = 256 * 1024 ** 2;

/** No heap grows past these. A page that is too much for a text worker is read by the engine itself. */
const HEAP_LIMITS = { engine: 448 * 1024 ** 2, textWorker: 96 * 1024 ** 2 };

let heapLimit = HEAP_LIMITS.engine;
let compiled: WebAssembly.Module | null = null;
let current: Pdfium | null = null;
const inTurn = createLock();

export async function compiledPdfium(loadAsset: AssetLoader): Promise<WebAssembly.Module> {
  return (compiled ??= await WebAssembly.compile((await loadAsset(PDFIUM_WASM)) as Uint8Array<ArrayBuffer>));
}

/** Threads that share a module share the browser's work in optimising it. */
export function adoptPdfium(module: WebAssembly.Module): void {
  compiled = module;
  heapLimit = HEAP_LIMITS.textWorker;
}

async function start(loadAsset: AssetLoader): Promise<Pdfium> {
  try {
    const pdfium = await Pdfium.start(await compiledPdfium(loadAsset), heapLimit);
    installFallbackFonts(pdfium, loadAsset);
    return pdfium;
  } catch (error) {
    throw new EngineError('engine-stopped', `PDFium did not start: ${String(error)}`);
  }
}

/**
 * Runs `job` alone on the PDFium that all books share. A trap, reported as `codeOfTrap`, or a failed read
 * leaves the instance in mid-call, so the next job gets a new one.
 */
export function withPdfium<Result>(
  loadAsset: AssetLoader,
  codeOfTrap: EngineErrorCode,
  job: (pdfium: Pdfium) => Promise<Result>,
): Promise<Result> {
  return inTurn(async () => {
    const pdfium = (current ??= await start(loadAsset));
    try {
      return await job(pdfium);
    } catch (error) {
      if (error instanceof EngineError) throw error;
      current = null;
      throw new EngineError(codeOfTrap, String(error));
    } finally {
      if (pdfium.inMidCall || pdfium.heapBytes > MAX_HEAP_BYTES) current = null;
    }
  });
}
