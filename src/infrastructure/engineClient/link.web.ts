import type { EngineCalls } from '@/src/engine/protocol/calls';
import { createPeer, type Handlers, type Message } from '@/src/engine/protocol/peer';
import type { WorkerHostCalls } from '@/src/engine/protocol/workerCalls.web';
import { logError } from '@/src/shared/log';

import { ENGINE_ASSETS, engineAsset } from './assets';
import { storeBlob } from './cachedBlobs.web';
import { asEngineError } from './failures';
import { keepBitmap } from './pageBitmaps.web';
import { makingRoom, pageCache } from './pageCache';
import type { EngineLink, LinkEvents } from './supervisor';

const assetUrl = (name: string) => new URL(engineAsset(name).uri, location.href).href;

const handlers: Handlers<WorkerHostCalls> = {
  async store({ path, blob }) {
    await Promise.all([makingRoom(() => storeBlob(path, blob)), pageCache.addFile(path, blob.size)]).catch(
      asEngineError,
    );
  },
  show: async ({ path, eighths, bitmap }) => keepBitmap(path, eighths, bitmap),
};

/** The script is not served as JavaScript, since the bundler would take a .js file for a module of the app. */
async function startWorker(): Promise<Worker> {
  const urls = Object.fromEntries(ENGINE_ASSETS.map((name) => [name, assetUrl(name)]));
  const script = await (await fetch(assetUrl('script.worker'))).blob();
  const parts = [`const ASSET_URLS = ${JSON.stringify(urls)};`, script];
  const url = URL.createObjectURL(new Blob(parts, { type: 'text/javascript' }));
  const worker = new Worker(url);
  URL.revokeObjectURL(url);
  return worker;
}

export function openLink({ onMessage, onDeath }: LinkEvents): EngineLink {
  const starting = startWorker();
  const withWorker = (work: (worker: Worker) => void) => void starting.then(work).catch(onDeath);
  const peer = createPeer<WorkerHostCalls, EngineCalls>(
    (message) => withWorker((worker) => worker.postMessage(message)),
    handlers,
  );
  withWorker((worker) => {
    worker.onmessage = ({ data }: MessageEvent<Message>) => {
      onMessage();
      peer.receive(data);
    };
    worker.onerror = (event) => {
      event.preventDefault();
      logError('Running the engine', event.message);
      onDeath();
    };
  });
  return { peer, terminate: () => withWorker((worker) => worker.terminate()) };
}
