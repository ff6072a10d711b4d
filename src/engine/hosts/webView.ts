import { logErrorsTo } from '@/src/shared/log';

import { toBlob } from '../../shared/toBlob';
import type { ByteSource } from '../byteSource';
import { createHandlers } from '../handlers';
import { jpegDataUrl } from '../image/canvas';
import { recycle } from '../image/spareBuffer';
import type { EngineIo } from '../io';
import { BRIDGE_CHUNK_BYTES, type EngineCalls, type WebViewHostCalls } from '../protocol/calls';
import { EngineError, toSentError } from '../protocol/errors';
import { fromFrame, toFrame } from '../protocol/frames';
import { createPeer, type Message } from '../protocol/peer';

declare const ReactNativeWebView: { postMessage(frame: string): void };

function fromBase64(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

const base64Of = (dataUrl: string) => dataUrl.slice(dataUrl.indexOf(',') + 1);

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(base64Of(String(reader.result)));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function bridgedSource(path: string, size: number): ByteSource {
  return {
    size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      for (let done = 0; done < bytes.length; done += BRIDGE_CHUNK_BYTES) {
        const wanted = Math.min(BRIDGE_CHUNK_BYTES, bytes.length - done);
        const { base64 } = await app.call('read', { path, offset: offset + done, length: wanted });
        const chunk = fromBase64(base64);
        if (chunk.length !== wanted) throw new EngineError('corrupt', 'The file is shorter than it was');
        bytes.set(chunk, done);
      }
      return bytes;
    },
  };
}

async function write(path: string, blob: Blob) {
  for (let offset = 0; offset < blob.size; offset += BRIDGE_CHUNK_BYTES) {
    const base64 = await toBase64(blob.slice(offset, offset + BRIDGE_CHUNK_BYTES));
    await app.call('store', { path, offset, size: blob.size, base64 });
  }
}

const storing = new Map<string, Promise<void>>();

/** A second write would empty the file under a view that is reading it. */
function unlessCached(path: string, store: () => Promise<void>): Promise<void> {
  const stored =
    storing.get(path) ??
    io
      .openCached(path)
      .then((cached) => (cached ? undefined : store()))
      .finally(() => storing.delete(path));
  storing.set(path, stored);
  return stored;
}

const io: EngineIo = {
  openBook: async ({ path: from, size }) => ({
    ...bridgedSource(from, size),
    storeRange: (range, path) => unlessCached(path, () => app.call('storeRange', { path, from, ...range })),
  }),

  async openCached(path) {
    const size = await app.call('cachedSize', { path });
    return size === null ? null : bridgedSource(path, size);
  },

  store: (path, load) => unlessCached(path, async () => write(path, toBlob(await load()))),

  storeJpeg: (path, pixels) => write(path, toBlob(fromBase64(base64Of(jpegDataUrl(pixels))))),

  deliverUntouched: (image) => image.store(),

  deliverDrawn: (path, pixels) => io.storeJpeg(path, pixels).finally(() => recycle(pixels.data)),

  async loadAsset(name) {
    const inlined = document.getElementById(name)?.textContent;
    if (inlined) return fromBase64(inlined);
    const chunks: Blob[] = [];
    for (let offset = 0; (chunks.at(-1)?.size ?? BRIDGE_CHUNK_BYTES) === BRIDGE_CHUNK_BYTES;) {
      const { base64 } = await app.call('readAsset', { name, offset, length: BRIDGE_CHUNK_BYTES });
      chunks.push(toBlob(fromBase64(base64)));
      offset += BRIDGE_CHUNK_BYTES;
    }
    return new Uint8Array(await new Blob(chunks).arrayBuffer());
  },
};

const send = (message: Message) => ReactNativeWebView.postMessage(toFrame(message));
const app = createPeer<EngineCalls, WebViewHostCalls>(send, createHandlers(io));

logErrorsTo((during, error) => send({ kind: 'log', during, error: toSentError(error) }));
// iOS sends to the window and Android to the document, whose events the window sees as they are captured.
addEventListener('message', ({ data }: MessageEvent<string>) => app.receive(fromFrame(data)), true);
addEventListener('load', () => send({ kind: 'alive' }));
