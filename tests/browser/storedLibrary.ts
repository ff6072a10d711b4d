import type { Book } from '@/src/features/books/domain/book';
import { withRows } from '@/src/infrastructure/store/table';

import { storeValues } from '../support/storeValues';
import type { App } from './support/app';

/** Starts the app on a library of these records, with the fields of any other slices. */
export async function launchWith(app: App, books: Book[], slices: Record<string, object> = {}) {
  const table = withRows(
    {},
    books.map((book) => [book.id, book]),
  );
  const values = Object.entries({ ...slices, books: table }).flatMap(([slice, fields]) =>
    Object.entries(fields).map(([field, value]) => [`${slice}/${field}`, JSON.stringify(value)]),
  );
  await launchOn(app, values);
}

export async function launchOn(app: App, values: string[][], files = []) {
  // The store is written from a page of the same origin on which the app is not running.
  await app.page.route('**/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await app.page.goto('/blank');
  await app.page.evaluate(storeValues, values);
  await app.storeFiles(files);
  await app.launch();
}
