import { getRow, shardOf } from '@/src/infrastructure/store/table';

import { FORMAT_1_VALUES } from '../../support/format1';
import { device } from '../support/device';
import { phone } from '../support/phone';
import { FAULT_NAMES, FAULTS } from './faultSweep';

const OLD_BOOK = Object.values(JSON.parse(new Map(FORMAT_1_VALUES).get('books/s119')))[0];

function install(books = []) {
  phone.kill();
  device.values.clear();
  for (const [key, text] of FORMAT_1_VALUES) device.values.set(key, text);
  for (const book of books) {
    const key = `books/${shardOf(book.id)}`;
    device.values.set(
      key,
      JSON.stringify({ ...JSON.parse(device.values.get(key) ?? '{}'), [book.id]: { ...OLD_BOOK, ...book } }),
    );
  }
}

async function migrate() {
  const { openStore, flushStorage } = require('@/src/infrastructure/store/persistence');
  const store = await openStore(require('@/app/rootReducer').storeDefinition);
  await flushStorage();
  return store.getState();
}

function storedValues() {
  const { index, ...values } = Object.fromEntries(
    [...device.values].map(([key, text]) => [key, JSON.parse(text)]),
  );
  return { format: index.format, values };
}

test('old books gain their series and numbers, never over an edit', async () => {
  install([
    { id: 'plain', format: 'cbz', fileName: 'Ember Ledger 029.cbz', title: 'Ember Ledger 029' },
    {
      id: 'edited',
      format: 'cbz',
      fileName: 'Ember Ledger 030.cbz',
      title: 'Mine',
      editedFields: ['title', 'series'],
    },
  ]);
  // The stored library has a rule of its own, which would fit these names first.
  device.values.set('rules/list', JSON.stringify(JSON.parse(device.values.get('rules/list')).slice(1)));
  const { books } = await migrate();
  expect(getRow(books, 'plain')).toMatchObject({ title: 'Ember Ledger', series: 'Ember Ledger', volume: 29 });
  expect(getRow(books, 'edited')).toMatchObject({ title: 'Mine', series: null, volume: 30 });
});

test.each(FAULT_NAMES)(
  'a migration gives the same library when run twice, and after %s at any write',
  async (fault) => {
    // Rows this long are each written by themselves on iOS.
    const books = [...'abc'].map((id) => ({
      id,
      fileName: `Moths ${id} v2.cbz`,
      format: 'cbz',
      genre: 'x'.repeat(1100),
    }));
    install(books);
    await migrate();
    const once = storedValues();
    expect(once.format).toBe(2);

    let nth = 0;
    for (let struck = true; struck;) {
      install(books);
      struck = false;
      await Promise.race([FAULTS[fault](++nth, () => (struck = true)), migrate().catch(String)]);
      phone.kill();
      device.onAccess = null;
      await migrate();
      expect(storedValues()).toEqual(once);
    }
    expect(nth).toBeGreaterThan(2);
  },
);
