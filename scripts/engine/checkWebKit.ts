import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { ASSET_ROOT, type EngineCalls, type WebViewHostCalls } from '@/src/engine/protocol/calls';

import { fromFrame, toFrame } from '../../src/engine/protocol/frames';
import { createPeer, type Caller, type Handlers } from '../../src/engine/protocol/peer';
import { NEUTRAL_FILTERS, WHOLE_PAGE } from '../../src/engine/protocol/values';
import { fixture, QUIET_FERRY, type TestBook } from '../../tests/support/books';
import { pagesInPicture, readPicture } from '../../tests/support/colors';
import { longPdf } from '../../tests/support/pdfWriter';
import { withWebKitPage, type WebKitSession } from './webKitSession';

const KINDS = [
  'image-all-formats',
  'jpeg-exif',
  'zip-deflated',
  'rar4-compressed',
  'rar5-solid',
  'pdf-scanned',
];
const BOOKS = [...KINDS.map(fixture), QUIET_FERRY];
const TIME_LIMIT_MS = 120_000;

const cache = new Map<string, Buffer>();
const onDisk = (path: string) => path.replace(ASSET_ROOT, 'assets/engine/');
const rangeOf = (path: string, offset: number, length: number) =>
  (cache.get(path) ?? readFileSync(onDisk(path))).subarray(offset, offset + length);

/** Stands in for the phone app, with the page cache in memory. */
const host: Handlers<WebViewHostCalls> = {
  read: async ({ ranges }) => ({
    base64: ranges.map(({ path, offset, length }) => rangeOf(path, offset, length).toString('base64')).join(),
  }),
  async locate({ path }) {
    const size = cache.get(path)?.length ?? statSync(onDisk(path), { throwIfNoEntry: false })?.size;
    return size === undefined ? null : { size, url: null };
  },
  async store({ path, offset, base64 }) {
    const earlier = offset > 0 ? [rangeOf(path, 0, offset)] : [];
    cache.set(path, Buffer.concat([...earlier, Buffer.from(base64, 'base64')]));
  },
  storeRange: async ({ path, from, offset, length }) => void cache.set(path, rangeOf(from, offset, length)),
};

/** Draws every page in the engine, so that each decoder runs in WebKit. */
async function checkBook(call: Caller<EngineCalls>, testBook: TestBook) {
  const { path, kind, expected } = testBook;
  const book = { path, size: statSync(path).size, folder: kind };
  const { format, pageCount } = expected;
  const index = await call('index', { book });
  assert.deepEqual([index.format, index.pageCount], [format, pageCount]);
  for (let page = 1; page <= pageCount; page++) {
    const view = { book, page, region: WHOLE_PAGE, filters: NEUTRAL_FILTERS, night: false };
    await call('jpeg', { ...view, box: { width: 600, height: 900 }, path: 'page.jpg' });
    const shown = pagesInPicture(testBook, await readPicture(rangeOf('page.jpg', 0, Infinity)));
    assert.ok(shown.includes(page), `Page ${page} of ${testBook.name} has the wrong colour`);
  }
  console.log(`ok  ${testBook.name}: ${pageCount} pages`);
}

/** The engine would fall back on its own thread, so the workers' answers are counted too. */
async function checkSearch(call: Caller<EngineCalls>, run: WebKitSession['run']) {
  await run(`window.texts = 0;
    window.Worker = class extends Worker {
      constructor(url) {
        super(url);
        this.addEventListener('message', ({ data }) => (texts += typeof data.body === 'string'));
      }
    }`);
  const bytes = longPdf(30);
  cache.set('long.pdf', bytes);
  const book = { path: 'long.pdf', size: bytes.length, folder: 'long' };
  const { hits } = await call('search', {
    book,
    query: 'lighthouse',
    firstPage: 1,
    lastPage: 30,
    gently: false,
  });
  assert.deepEqual([hits.map(({ page }) => page), await run('return texts')], [[10, 20, 30], 30]);
  console.log('ok  a search in workers');
}

/** WebDriver cannot be called from a page, so frames are exchanged by polling. */
async function checkEngine({ run, version }: WebKitSession) {
  console.log(`WebKitGTK ${version}`);
  await run('window.sent = []; window.ReactNativeWebView = { postMessage: (frame) => sent.push(frame) }');
  const outbox: string[] = [];
  const engine = createPeer<WebViewHostCalls, EngineCalls>((message) => outbox.push(toFrame(message)), host);
  const exchange = `for (const data of arguments[0]) dispatchEvent(new MessageEvent('message', { data }));
    return sent.splice(0)`;
  const deadline = Date.now() + TIME_LIMIT_MS;
  let checking = true;

  async function carryFrames() {
    while (checking) {
      assert.ok(Date.now() < deadline, 'The engine stopped answering');
      for (const frame of await run<string[]>(exchange, outbox.splice(0))) engine.receive(fromFrame(frame));
    }
  }
  async function checkBooks() {
    await engine.call('warmUp', { formats: ['pdf', 'cbr'] });
    for (const book of BOOKS) await checkBook(engine.call, book);
    await checkSearch(engine.call, run);
  }
  await Promise.all([carryFrames(), checkBooks().finally(() => (checking = false))]);
}

void withWebKitPage(pathToFileURL('assets/engine/engine.html').href, checkEngine);
