import { bookCalled } from '../support/records';
import { device } from './support/device';
import { eventually, phone } from './support/phone';

async function sharedLog() {
  await phone.press('Settings');
  await phone.press('Share error log');
  return eventually(() => device.shared[0].bytes.toString());
}

test('a screen that throws offers the way back, and the log has the error without the book’s text', async () => {
  await phone.launch();
  const { booksAdded } = require('@/src/features/books/data/booksSlice');
  phone.store.dispatch(booksAdded([bookCalled('Secret Diary', { openedAt: 'no date' })]));
  await phone.longPress(phone.cover());
  await phone.press('Info/Edit');
  await phone.find('crashed');
  expect(device.violations.splice(0).join()).toContain('Invalid time value');

  await phone.press('Back to the library');
  await phone.cover('Secret Diary');
  const log = await sharedLog();
  expect(log).toMatch(/Drawing a screen\nRangeError: Invalid time value\n +at /);
  expect(log).not.toContain('Secret');
});

test('the log outlives a restart, keeps the latest 200 errors, and drops what they quote', async () => {
  await phone.launch();
  await phone.press('Settings');
  await phone.press('Share error log');
  await phone.expectToast('The error log is empty');

  for (let count = 1; count <= 250; count++)
    require('@/src/shared/log').logError('Testing', new Error(`No. ${count} in "my note"`));
  await require('@/src/infrastructure/log/errorLog').saveErrorLog();
  await phone.restart();
  const lines = (await sharedLog()).match(/No\. .*/g);
  expect([lines.length, lines[0], lines.at(-1)]).toEqual([200, 'No. 51 in …', 'No. 250 in …']);
});
