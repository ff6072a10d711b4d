import { createStore, entries, promisifyRequest } from 'idb-keyval';

import type { KeyValues } from './format';

const database = createStore('library', 'values');

export const keyValues: KeyValues = {
  readAll: async () => new Map(await entries<string, string>(database)),
  write: (pairs) =>
    database('readwrite', (store) => {
      for (const [key, text] of pairs) store.put(text, key);
      // Left to commit by itself, the transaction would be dropped by a page that is closing.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    }),
};
