import { decodeStill, eighthsFor, isStill } from '@/src/shared/decoding';
import { logged } from '@/src/shared/log';

import { nullIfAbsent, opfsFile, opfsFolder } from '../../shared/opfs';
import { toBlob } from '../../shared/toBlob';
import type { ByteSource } from '../byteSource';
import { createHandlers } from '../handlers';
import { imageData, jpegBlob } from '../image/canvas';
import { recycle } from '../image/spareBuffer';
import type { EngineIo } from '../io';
import { isCachePath, type EngineCalls } from '../protocol/calls';
import { EngineError } from '../protocol/errors';
import { createPeer, type Message } from '../protocol/peer';
import type { WorkerHostCalls } from '../protocol/workerCalls.web';
import { connectHost } from './connectHost';
import { openOpfsBook, unlockBooks } from './opfsBooks';

/** The app puts it before this script. */
declare const ASSET_URLS: Record<string, string>;

const HEARTBEAT_MS = 1000;
const MAX_UNWRITTEN_FILES = 8;

let lastSentAt = 0;
const unwritten = new Map<string, { blob: Blob; written: Promise<unknown> }>();

function send(message: Message) {
  lastSentAt = performance.now();
  unlockBooks();
  const body = message.kind === 'call' ? Object.values(message.body ?? {}) : [];
  postMessage(message, { transfer: body.filter((value) => value instanceof ImageBitmap) });
}

/** Waits for the app only when it has fallen behind: while a book opens, its thread is busy with the reader. */
async function write(path: string, blob: Blob) {
  const stored = app.call('store', { path, blob });
  if (!isCachePath(path)) return stored;
  // A file that cannot be written is only missing from the cache later.
  unwritten.set(path, {
    blob,
    written: stored.catch(logged('Caching a page')).then(() => unwritten.delete(path)),
  });
  if (unwritten.size > MAX_UNWRITTEN_FILES) await [...unwritten.values()][0]?.written;
}

function cachedSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: (offset, length) =>
      blob
        .slice(offset, offset + length)
        .arrayBuffer()
        .then(
          (buffer) => new Uint8Array(buffer),
          // It was evicted meanwhile, which a second attempt mends.
          (error) => Promise.reject(new EngineError('storage-failed', String(error))),
        ),
  };
}

const io: EngineIo = {
  async openBook({ path }) {
    const { size, read } = await openOpfsBook(path);
    return {
      size,
      read(offset, length) {
        // The app sees none of these reads, and would take a long job for a hang.
        if (performance.now() - lastSentAt > HEARTBEAT_MS) send({ kind: 'alive' });
        return read(offset, length);
      },
      storeRange: async ({ offset, length }, to) =>
        write(
          to,
          isCachePath(to)
            ? toBlob(await read(offset, length))
            : (await opfsFile(path)).slice(offset, offset + length),
        ),
    };
  },

  async openCached(path) {
    const blob = unwritten.get(path)?.blob ?? (await opfsFile(path).catch(nullIfAbsent));
    // A file here is empty until all of it is written.
    return blob?.size ? cachedSource(blob) : null;
  },

  store: async (path, load) => write(path, toBlob(await load())),

  storeJpeg: async (path, pixels) => write(path, await jpegBlob(pixels)),

  async deliverUntouched({ header, path, load, store }, scale) {
    const eighths = eighthsFor(scale);
    const [bitmap] = await Promise.all([
      // The view meets the same failure, and reports it.
      isStill(header) && decodeStill(load, header, eighths).catch(logged('Decoding a page')),
      store(),
    ]);
    if (bitmap) void app.call('show', { path, eighths, bitmap });
  },

  async deliverDrawn(path, pixels) {
    // The page is opaque, and converting it would double the time of this copy.
    const bitmap = await createImageBitmap(imageData(pixels), {
      premultiplyAlpha: 'none',
      colorSpaceConversion: 'none',
    });
    void app.call('show', { path, eighths: null, bitmap });
    // After the job's answer has gone. A file that is never written is only missing from the cache.
    setTimeout(() => io.storeJpeg(path, pixels).then(() => recycle(pixels.data), logged('Caching a page')));
  },

  async loadAsset(name) {
    const response = await fetch(ASSET_URLS[name] ?? '').catch(logged('Loading a decoder'));
    if (!response?.ok) throw new EngineError('engine-stopped', `${name} could not be loaded`);
    return new Uint8Array(await response.arrayBuffer());
  },
};

const app = createPeer<EngineCalls, WorkerHostCalls>(send, createHandlers(io));

const receive = connectHost(send, app);

addEventListener('message', ({ data }: MessageEvent<Message>) => receive(data));
send({ kind: 'alive' });

// A worker's first use of storage asks the app's thread for leave, so it is made before a book is opened.
opfsFolder('').catch(logged('Opening storage'));
