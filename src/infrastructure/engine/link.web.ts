import type { EngineCalls, WorkerHostCalls } from '@/src/engine/protocol/calls';
import { createPeer, type Handlers, type Message } from '@/src/engine/protocol/peer';

import { engineAsset } from './assets';
import { cachedBlob, storeCached, writeBlob } from './cachedFiles.web';
import { isCachePath } from './createPageCache';
import { asEngineError } from './failures';
import { pageCache } from './pageCache';
import type { EngineLink, LinkEvents } from './supervisor';

const assetUrl = (name: string) => new URL(engineAsset(name).uri, location.href).href;

const handlers: Handlers<WorkerHostCalls> = {
  async cachedFile({ path }) {
    const bytes = await pageCache.fileBytes(path);
    return bytes === null ? null : cachedBlob(path, bytes);
  },

  async store({ path, blob }) {
    await (isCachePath(path) ? storeCached(path, blob) : writeBlob(path, blob).catch(asEngineError));
    await pageCache.addFile(path, blob.size);
  },

  assetUrl: async ({ name }) => assetUrl(name),
};

/** The script is not served as JavaScript, since the bundler would take a .js file for a module of the app. */
async function startWorker(): Promise<Worker> {
  const response = await fetch(assetUrl('script.worker'));
  const url = URL.createObjectURL(new Blob([await response.blob()], { type: 'text/javascript' }));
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
      onDeath();
    };
  });
  return { peer, terminate: () => withWorker((worker) => worker.terminate()) };
}
