import { RecentMap } from '../../shared/RecentMap';
import type { EngineIo } from '../io';
import type { BookRef } from '../protocol/calls';
import { EngineError, engineErrorCode } from '../protocol/errors';
import { FORMAT_HEAD_BYTES, sniffFormat } from '../protocol/format';
import type { Book } from './Book';
import { openComicArchive } from './comicArchive';
import { openPdfDocument } from './pdfDocument';

/** The book being read, and two that an import or the covers are passing through. */
const KEPT_BOOKS = 3;

interface Session {
  ref: BookRef;
  book: Promise<Book>;
  users: number;
}

async function openBook(ref: BookRef, io: EngineIo): Promise<Book> {
  const source = await io.openBook(ref);
  if (source.size === 0) throw new EngineError('empty');
  const format = sniffFormat(await source.read(0, FORMAT_HEAD_BYTES));
  if (!format) throw new EngineError('unknown-format');
  return format === 'pdf' ? openPdfDocument(ref, source, io) : openComicArchive(ref, format, source, io);
}

/** The open books. One that leaves the shelf is closed when its last job ends. */
export function createShelf(io: EngineIo) {
  const sessions = new RecentMap<string, Session>();
  let beingRead: string | null = null;

  async function closeIfUnused(session: Session) {
    if (session.users > 0 || sessions.get(session.ref.folder) === session) return;
    await Promise.allSettled([session.book.then((book) => book.close())]);
  }

  async function remove(session: Session) {
    if (sessions.get(session.ref.folder) !== session) return;
    sessions.delete(session.ref.folder);
    await closeIfUnused(session);
  }

  function take(ref: BookRef): Session {
    const known = sessions.get(ref.folder);
    // The same content may come back under another path, as a relinked or downloaded book does.
    if (known && known.ref.path !== ref.path) void remove(known);
    const session = sessions.get(ref.folder) ?? { ref, book: openBook(ref, io), users: 0 };
    sessions.set(ref.folder, session);
    session.users++;
    for (const [folder, other] of sessions)
      if (sessions.size > KEPT_BOOKS && other.users === 0 && folder !== beingRead) void remove(other);
    return session;
  }

  return {
    async using<Result>(ref: BookRef, work: (book: Book) => Promise<Result>): Promise<Result> {
      const session = take(ref);
      let opened = false;
      try {
        const book = await session.book;
        opened = true;
        return await work(book);
      } catch (error) {
        if (!opened || engineErrorCode(error) === 'file-gone') void remove(session);
        throw error;
      } finally {
        session.users--;
        void closeIfUnused(session);
      }
    },

    markAsBeingRead({ folder }: BookRef) {
      beingRead = folder;
    },

    /** Closes one book, or with null all of them. */
    async close(folder: string | null) {
      const closing = [...sessions.values()].filter(({ ref }) => folder === null || ref.folder === folder);
      await Promise.all(closing.map(remove));
    },
  };
}
