import { logged } from '@/src/shared/log';
import { clamp } from '@/src/shared/numbers';
import { createSlots } from '@/src/shared/slots';

import { breathe } from '../breathing';
import type { ByteSource } from '../byteSource';
import { BRIDGE_CHUNK_BYTES, type FileRange, type WebViewHostCalls } from '../protocol/calls';
import { EngineError } from '../protocol/errors';
import type { Caller } from '../protocol/peer';
import { fromBase64 } from './base64';

/** More would all be escaped within one frame of Android's UI thread. */
const TRIPS_AT_ONCE = 4;

function readUrl(url: string, offset: number, length: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.setRequestHeader('Range', `bytes=${offset}-${offset + length - 1}`);
    request.onloadend = () => {
      const bytes = new Uint8Array(request.response ?? 0);
      if (bytes.length === length) resolve(bytes);
      else reject(new Error(`Read ${bytes.length} of ${length} bytes`));
    };
    request.send();
  });
}

let probing: Promise<boolean> | undefined;

/** Tried on this page, never on a book: a WebView that ignores the range would load the whole file. */
const readsRanges = () =>
  (probing ??= readUrl(location.href, 2, 7).then(
    (bytes) => String.fromCharCode(...bytes) === 'doctype',
    logged('Trying to read files directly', false),
  ));

/** The app's files: read straight from the disk where the WebView may, and otherwise through the bridge. */
export function createPhoneFiles(call: Caller<WebViewHostCalls>) {
  const inTrip = createSlots(TRIPS_AT_ONCE);
  let boarding: { ranges: FileRange[]; bytes: number; answers: Promise<string[]> } | null = null;

  /** Ranges that are asked for while a trip waits its turn share it. */
  async function readChunk(range: FileRange): Promise<Uint8Array> {
    if (
      !boarding ||
      boarding.bytes + range.length > BRIDGE_CHUNK_BYTES ||
      boarding.ranges[0]?.path !== range.path
    ) {
      const ranges: FileRange[] = [];
      const travel = async () => {
        await null;
        if (boarding?.ranges === ranges) boarding = null;
        return (await call('read', { ranges })).base64.split(',');
      };
      boarding = { ranges, bytes: 0, answers: inTrip(travel) };
    }
    const { ranges, answers } = boarding;
    const seat = ranges.push(range) - 1;
    boarding.bytes += range.length;
    const chunk = fromBase64((await answers)[seat] ?? '');
    if (chunk.length !== range.length) throw new EngineError('corrupt', 'The file is shorter than it was');
    return chunk;
  }

  async function readBridged(path: string, offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    const starts = Array.from(
      { length: Math.ceil(length / BRIDGE_CHUNK_BYTES) },
      (_, index) => index * BRIDGE_CHUNK_BYTES,
    );
    await Promise.all(
      starts.map(async (start) =>
        bytes.set(
          await readChunk({
            path,
            offset: offset + start,
            length: Math.min(BRIDGE_CHUNK_BYTES, length - start),
          }),
          start,
        ),
      ),
    );
    return bytes;
  }

  return async function open(path: string): Promise<ByteSource | null> {
    const found = await call('locate', { path });
    if (!found) return null;
    const url = found.url !== null && (await readsRanges()) ? found.url : null;
    return {
      size: found.size,
      async read(offset, wanted) {
        const length = clamp(found.size - offset, 0, wanted);
        // The app sees no direct read, and would take a long job for a hang.
        await breathe();
        // When one fails, the bridge tells why.
        const direct =
          url !== null &&
          length > 0 &&
          (await readUrl(url, offset, length).catch(logged('Reading a file directly')));
        return direct || readBridged(path, offset, length);
      },
    };
  };
}
