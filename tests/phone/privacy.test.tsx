import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { QUIET_FERRY } from '@/tests/support/books';
import { MARKUP, writeMarkupBook } from '@/tests/support/markupBook';

import { fileUri } from './support/disk';
import { device, phone } from './support/phone';

test('the engine’s page cannot reach a server, even one on this device', async () => {
  const requests = [];
  const server = createServer((request, response) => response.end(String(requests.push(request.url))));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const page = await (await globalThis.testHost.browser()).newPage();
  const address = `http://127.0.0.1:${server.address().port}`;
  const reach = (name: string) =>
    page.evaluate(`Promise.allSettled([
      fetch('${address}/${name}', { mode: 'no-cors' }),
      Object.assign(new Image(), { src: '${address}/${name}' }).decode(),
    ]).then(() => {})`);

  await page.goto(fileUri(path.resolve('package.json')));
  await reach('plain');
  await page.goto(fileUri(path.resolve('assets/engine/engine.html')));
  await reach('engine');
  await page.close();
  server.close();
  expect(new Set(requests)).toEqual(new Set(['/plain']));
});

test('markup in a title, an entry name or a search crosses the bridge as text', async () => {
  const book = writeMarkupBook(device.disk.newFolder());
  await phone.launch();
  await phone.import([book, QUIET_FERRY]);
  await phone.open(MARKUP);
  await phone.expectPixels(book, 1);
  await phone.closeBook();
  expect(device.disk.list(device.disk.appFolder).join()).not.toContain('injected');

  await phone.open('Quiet Ferry');
  await phone.key('KeyF');
  await phone.type('Search in Book', `${MARKUP}\u2028</script>`);
  await phone.findText('No matches');
});
