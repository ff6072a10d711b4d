import fs from 'node:fs';
import path from 'node:path';

import { device } from './device';
import { phone } from './phone';

export const books = () =>
  require('@/src/features/books/data/booksSlice').selectAllBooks(phone.store.getState());

export const bookNamed = ({ name }) => books().find(({ fileName }) => fileName === name);

export function madeFile(name: string, content: string | Uint8Array) {
  const file = path.join(device.disk.newFolder(), path.basename(name));
  fs.writeFileSync(file, content);
  return { name, path: file };
}
