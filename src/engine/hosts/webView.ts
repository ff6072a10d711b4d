import { createHandlers } from '../handlers';
import { jpegDataUrl } from '../image/canvas';
import { recycle } from '../image/spareBuffer';
import { readAll, type EngineIo } from '../io';
import { ASSET_ROOT, BRIDGE_CHUNK_BYTES, type EngineCalls, type WebViewHostCalls } from '../protocol/calls';
import { EngineError } from '../protocol/errors';
import { fromFrame, toFrame } from '../protocol/frames';
import { createPeer, type Message, type Peer } from '../protocol/peer';
import { base64Of, byteLengthOf, fromBase64, toBase64 } from './base64';
import { connectHost } from './connectHost';
import { createPhoneFiles } from './phoneFiles';

declare const ReactNativeWebView: { postMessage(frame: string): void };

const CHUNK_LETTERS = (BRIDGE_CHUNK_BYTES / 3) * 4;

const open = createPhoneFiles((method, params) => app.call(method, params));

/** Messages to the app wait for no frame, so the chunks go in a row. */
async function write(path: string, text: string) {
  const size = byteLengthOf(text);
  await Promise.all(
    Array.from({ length: Math.ceil(size / BRIDGE_CHUNK_BYTES) }, (_, index) => {
      const base64 = text.slice(index * CHUNK_LETTERS, (index + 1) * CHUNK_LETTERS);
      return app.call('store', { path, offset: index * BRIDGE_CHUNK_BYTES, size, base64 });
    }),
  );
}

const io: EngineIo = {
  async openBook({ path: from }) {
    const source = await open(from);
    if (!source) throw new EngineError('file-gone');
    return { ...source, storeRange: (range, path) => app.call('storeRange', { path, from, ...range }) };
  },

  openCached: open,

  store: async (path, load) => write(path, await toBase64(await load())),

  storeJpeg: (path, pixels) => write(path, base64Of(jpegDataUrl(pixels))),

  deliverUntouched: (image) => image.store(),

  deliverDrawn: (path, pixels) => io.storeJpeg(path, pixels).finally(() => recycle(pixels.data)),

  async loadAsset(name) {
    const inlined = document.getElementById(name)?.textContent;
    if (inlined) return fromBase64(inlined);
    const source = await open(ASSET_ROOT + name);
    if (!source) throw new EngineError('engine-stopped', `${name} could not be loaded`);
    return readAll(source);
  },
};

const send = (message: Message) => ReactNativeWebView.postMessage(toFrame(message));
const app: Peer<WebViewHostCalls> = createPeer<EngineCalls, WebViewHostCalls>(send, createHandlers(io));
const receive = connectHost(send, app);

// iOS sends to the window and Android to the document, whose events the window sees as they are captured.
addEventListener('message', ({ data }: MessageEvent<string>) => receive(fromFrame(data)), true);
addEventListener('load', () => send({ kind: 'alive' }));
