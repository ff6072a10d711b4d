import { createHandlers } from '../handlers';
import { jpegBlob } from '../image/canvas';
import { blobSource, type EngineIo } from '../io';
import type { EngineCalls, WorkerHostCalls } from '../protocol/calls';
import { EngineError } from '../protocol/errors';
import { createPeer, type Message } from '../protocol/peer';
import { openOpfsBook, unlockBooks } from './opfsBooks';

const HEARTBEAT_MS = 1000;

let lastSentAt = 0;

function send(message: Message) {
  lastSentAt = performance.now();
  unlockBooks();
  postMessage(message);
}

const io: EngineIo = {
  async openBook({ path }) {
    const { file, read } = await openOpfsBook(path);
    return {
      size: file.size,
      read(offset, length) {
        // The app sees none of these reads, and would take a long job for a hang.
        if (performance.now() - lastSentAt > HEARTBEAT_MS) send({ kind: 'alive' });
        return read(offset, length);
      },
      storeRange: ({ offset, length }, to) => io.store(to, file.slice(offset, offset + length)),
    };
  },

  async openCached(path) {
    const blob = await app.call('cachedFile', { path });
    return blob && blobSource(blob);
  },

  store: (path, blob) => app.call('store', { path, blob }),

  storeJpeg: async (path, pixels) => io.store(path, await jpegBlob(pixels)),

  async loadAsset(name) {
    const response = await fetch(await app.call('assetUrl', { name }));
    if (!response.ok) throw new EngineError('engine-stopped', `${name} is missing from the build`);
    return new Uint8Array(await response.arrayBuffer());
  },
};

const app = createPeer<EngineCalls, WorkerHostCalls>(send, createHandlers(io));
addEventListener('message', ({ data }: MessageEvent<Message>) => app.receive(data));
