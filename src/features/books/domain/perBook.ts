import type { Book } from './book';

/** Works a value out once for each book. A changed book is a new object, so nothing goes stale. */
export function perBook<Value>(derive: (book: Book) => Value): (book: Book) => Value {
  const values = new WeakMap<Book, Value>();
  return (book) => {
    let value = values.get(book);
    if (value === undefined) values.set(book, (value = derive(book)));
    return value;
  };
}

/** The same for names, such as authors and genres, which many books share. */
export function perName(derive: (name: string) => string): (name: string) => string {
  const values = new Map<string, string>();
  return (name) => {
    let value = values.get(name);
    if (value === undefined) values.set(name, (value = derive(name)));
    return value;
  };
}
