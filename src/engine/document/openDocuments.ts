import { logged } from '@/src/shared/log';
import { RecentMap } from '@/src/shared/RecentMap';

import type { BookSource, EngineIo } from '../io';
import type { BookRef } from '../protocol/calls';
import { EngineError, engineErrorCode } from '../protocol/errors';
import { findBook, foreignFormat, HEAD_BYTES } from '../protocol/format';
import { openComicArchive } from './comicArchive';
import type { OpenDocument } from './OpenDocument';
import { openPdfDocument } from './pdfDocument';

/** The book being read, and two that an import or the covers are passing through. */
const KEPT_BOOKS = 3;

interface Held {
  ref: BookRef;
  book: Promise<OpenDocument>;
  users: number;
}

const startingAt = (start: number, file: BookSource): BookSource => ({
  size: file.size - start,
  read: (offset, length) => file.read(start + offset, length),
  storeRange: ({ offset, length }, path) => file.storeRange({ offset: start + offset, length }, path),
});

async function openBook(ref: BookRef, io: EngineIo): Promise<OpenDocument> {
  const file = await io.openBook(ref);
  const head = await file.read(0, HEAD_BYTES.usual);
  const found = findBook(head) ?? findBook(await file.read(0, HEAD_BYTES.most));
  if (!found) throw new EngineError(foreignFormat(head));
  const { format, start } = found;
  // A ZIP is read from its end, and zip.js allows for what comes before it.
  const source = format === 'cbz' ? file : startingAt(start, file);
  return format === 'pdf' ? openPdfDocument(ref, source, io) : openComicArchive(ref, format, source, io);
}

/** The open books. One that is let go is closed when its last job ends. */
export function createOpenDocuments(io: EngineIo) {
  const open = new RecentMap<string, Held>();
  let beingRead: string | null = null;

  async function closeIfUnused(held: Held) {
    if (held.users > 0 || open.get(held.ref.folder) === held) return;
    await held.book.then((book) => book.close()).catch(logged('Closing a book'));
  }

  async function remove(held: Held) {
    if (open.get(held.ref.folder) !== held) return;
    open.delete(held.ref.folder);
    await closeIfUnused(held);
  }

  function take(ref: BookRef): Held {
    const known = open.get(ref.folder);
    // The same content may come back under another path, as a relinked or downloaded book does.
    if (known && known.ref.path !== ref.path) void remove(known);
    const held = open.get(ref.folder) ?? { ref, book: openBook(ref, io), users: 0 };
    open.set(ref.folder, held);
    held.users++;
    for (const [folder, other] of open)
      if (open.size > KEPT_BOOKS && other.users === 0 && folder !== beingRead) void remove(other);
    return held;
  }

  return {
    async using<Result>(ref: BookRef, work: (book: OpenDocument) => Promise<Result>): Promise<Result> {
      const held = take(ref);
      let opened = false;
      try {
        const book = await held.book;
        opened = true;
        return await work(book);
      } catch (error) {
        if (!opened || engineErrorCode(error) === 'file-gone') void remove(held);
        throw error;
      } finally {
        held.users--;
        void closeIfUnused(held);
      }
    },

    markAsBeingRead({ folder }: BookRef) {
      beingRead = folder;
    },

    /** Closes one book, or with null all of them. */
    async close(folder: string | null) {
      const closing = [...open.values()].filter(({ ref }) => folder === null || ref.folder === folder);
      await Promise.all(closing.map(remove));
    },
  };
}
