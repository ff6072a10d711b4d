import { clamp } from '@/src/shared/numbers';

import { toBlob } from '../../shared/toBlob';
import { breathe } from '../breathing';
import type { AssetLoader, ByteRange, ByteSource } from '../byteSource';
import { EngineError } from '../protocol/errors';
import { createPeer, type Caller, type Message } from '../protocol/peer';
import { TEXT_WORKER } from './assetNames';
import { compiledPdfium } from './sharedPdfium';

/** What the engine asks of a text worker, which has one book open in a PDFium of its own. */
export interface TextWorkerCalls {
  open(params: { pdfium: WebAssembly.Module; size: number }): void;
  text(params: { page: number }): string;
}

export interface TextWorkerHostCalls {
  read(params: ByteRange): Uint8Array;
  loadAsset(params: { name: string }): Uint8Array;
}

interface TextWorker {
  call: Promise<Caller<TextWorkerCalls>>;
  pagesInHand: number;
}

/** Each holds a PDFium of its own. WebKit does not tell the device's memory. */
const GIGABYTES_PER_WORKER = 2;
const WORKERS = { fewest: 1, unknown: 2, most: 4 };
const PICTURE_PAGE_BYTES = 500_000;
const IDLE_MS = 2000;

export function workersFor({
  hardwareConcurrency,
  deviceMemory,
}: {
  hardwareConcurrency: number;
  deviceMemory?: number;
}): number {
  const borne =
    deviceMemory === undefined ? WORKERS.unknown : Math.floor(deviceMemory / GIGABYTES_PER_WORKER);
  return clamp(Math.min(borne, hardwareConcurrency), WORKERS.fewest, WORKERS.most);
}

/** Reads pages' text on all cores, which leaves the engine's thread to the pages being turned. */
export function createTextWorkers(source: ByteSource, pageCount: number, loadAsset: AssetLoader) {
  // A scan's pages wait on reading, not on a core, and each worker would hold its pictures.
  const most = () => (source.size / pageCount > PICTURE_PAGE_BYTES ? 1 : workersFor(navigator));
  let workers: TextWorker[] = [];
  let ending = new AbortController();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  async function start(ended: AbortSignal): Promise<Caller<TextWorkerCalls>> {
    const [script, pdfium] = await Promise.all([loadAsset(TEXT_WORKER), compiledPdfium(loadAsset)]);
    const url = URL.createObjectURL(new Blob([toBlob(script)], { type: 'text/javascript' }));
    const worker = new Worker(url);
    const peer = createPeer<TextWorkerHostCalls, TextWorkerCalls>((message) => worker.postMessage(message), {
      read: ({ offset, length }) => source.read(offset, length),
      loadAsset: ({ name }) => loadAsset(name),
    });
    worker.onmessage = ({ data }: MessageEvent<Message>) => peer.receive(data);
    worker.onerror = (event) => {
      event.preventDefault();
      peer.close(new EngineError('engine-stopped', event.message));
    };
    ended.addEventListener('abort', () => worker.terminate());
    await peer.call('open', { pdfium, size: source.size }).finally(() => URL.revokeObjectURL(url));
    return peer.call;
  }

  /** Only ending a worker gives its WASM memory back. */
  function end() {
    ending.abort();
    ending = new AbortController();
    workers = [];
  }

  return async function readText(page: number, gently: boolean): Promise<string> {
    clearTimeout(idleTimer);
    const count = gently ? 1 : most();
    while (workers.length < count) {
      workers.push({ call: start(ending.signal), pagesInHand: 0 });
    }
    const worker = workers
      .slice(0, count)
      .reduce((best, next) => (next.pagesInHand < best.pagesInHand ? next : best));
    worker.pagesInHand++;
    try {
      const call = await worker.call;
      return await call('text', { page }).finally(breathe);
    } finally {
      worker.pagesInHand--;
      if (workers.every(({ pagesInHand }) => pagesInHand === 0)) idleTimer = setTimeout(end, IDLE_MS);
    }
  };
}
