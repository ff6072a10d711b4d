import { QUIET_FERRY } from '@/tests/support/books';
import { MARKUP, writeMarkupBook } from '@/tests/support/markupBook';

import { device, phone } from './support/phone';

test('a network request fails whichever test makes it', () => {
  expect(() => fetch('data:,')).toThrow();
  expect(device.violations.splice(0)).toEqual(['The app used the network through fetch']);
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
