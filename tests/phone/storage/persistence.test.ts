import fs from 'node:fs';

import { fixture, QUIET_FERRY } from '@/tests/support/books';

import { bookCalled } from '../../support/records';
import { madeFile } from '../support/library';
import { device, eventually, phone } from '../support/phone';
import { bookFiles, bookmarkOf, filesIn, ghosts, managed, relaunch } from './headless';

const COMIC = fixture('single-page-voyage.cbz');

const byId = (books) => [...books].sort((a, b) => (a.id < b.id ? -1 : 1));
const shardKeyOf = (id: string) =>
  [...device.values].find(([key, text]) => key.startsWith('books/') && text.includes(`"${id}"`))[0];

async function libraryOf(books) {
  const app = await relaunch();
  app.dispatch(app.booksAdded(books));
  await app.flushStorage();
  return app;
}

async function leaveForSnapshot(generations: string[]) {
  device.setAppState('background');
  await eventually(() => expect(filesIn('snapshots')).toEqual(generations));
}

function recordWrites() {
  const writes: string[] = [];
  device.onAccess = ({ kind, target }) => void (kind === 'write' && writes.push(target));
  return writes;
}

describe('a large library', () => {
  const facts = {
    author: ['Ada Author'],
    publisher: 'Harbor Press',
    tags: ['sea'],
  };
  const shelf = (count: number) =>
    Array.from({ length: count }, (_, index) =>
      bookCalled(`A rather long title, part ${index}`, {
        ...facts,
        fileHash: `${count}a${index}`.padStart(64, 'f'),
      }),
    );

  async function bytesPerTurn(app) {
    app.dispatch(app.moveTo('open-book', { page: 10, offset: 0 }));
    await app.flushStorage();
    const before = device.valueBytesWritten + device.disk.bytesWritten;
    app.dispatch(app.moveTo('open-book', { page: 11, offset: 0 }));
    await app.flushStorage();
    return device.valueBytesWritten + device.disk.bytesWritten - before;
  }

  test('10,000 books with bookmarks survive a restart, and a turn writes as little as with 10', async () => {
    let app = await libraryOf(shelf(10));
    const smallTurn = await bytesPerTurn(app);

    app.dispatch(app.booksAdded(shelf(9990)));
    const books = app.books();
    app.dispatch(
      app.bookmarks.saved(books.map(({ id }) => bookmarkOf(id, 'Worth a second look. '.repeat(5)))),
    );
    await app.flushStorage();
    app = await relaunch();

    const reopened = byId(app.books());
    expect(reopened.length).toBe(books.length);
    byId(books).forEach((book, index) => expect(JSON.stringify(reopened[index])).toBe(JSON.stringify(book)));
    expect(app.bookmarks.selectAll(app.getState())).toHaveLength(10_000);
    expect(Math.max(...[...device.values.values()].map((text) => text.length))).toBeLessThan(200_000);
    expect(await bytesPerTurn(app)).toBe(smallTurn);
    expect(smallTurn).toBeLessThan(150);
  });
});

describe('reading', () => {
  test('a sound library is opened without a single write', async () => {
    await libraryOf(ghosts(20));
    const writes = recordWrites();
    await (await relaunch()).flushStorage();
    expect(writes).toEqual([]);
  });

  test('a library from a newer version is refused and left as it is', async () => {
    await libraryOf(ghosts(3));
    device.values.set('index', '{"format":3}');
    const writes = recordWrites();
    await expect(relaunch()).rejects.toThrow('format 3');
    expect(writes).toEqual([]);
  });

  test('a value that the store forgets after failing to read it is not taken for lost', async () => {
    const books = ghosts(3);
    await libraryOf(books);
    device.onAccess = ({ call }) => {
      if (call !== 'multiGet') return;
      device.values.delete(shardKeyOf(books[0].id));
      throw new Error('Failed to read storage file.');
    };
    await expect(relaunch()).rejects.toThrow('Failed to read');
    device.onAccess = null;
    const { openStore } = require('@/src/infrastructure/store/persistence');
    await expect(openStore(require('@/app/rootReducer').storeDefinition)).rejects.toThrow('open it again');
  });

  test('an emptied store whose snapshot cannot be read is not taken for a new one', async () => {
    await libraryOf(ghosts(3));
    await leaveForSnapshot(['1.json']);
    phone.kill();
    device.values.clear();
    device.onAccess = ({ target }) => {
      if (target.endsWith('1.json')) throw new Error('I/O error');
    };
    await expect(relaunch()).rejects.toThrow('I/O error');
    expect(device.values.size).toBe(0);
  });
});

describe('damage', () => {
  test('a damaged shard costs only its own records, and its bytes are set aside', async () => {
    const books = ghosts(300);
    await libraryOf(books);
    const key = shardKeyOf(books[0].id);
    const inShard = Object.keys(JSON.parse(device.values.get(key)));
    const remains = device.values.get(key).slice(0, 200);
    device.values.set(key, remains);

    const app = await relaunch();
    expect(byId(app.books())).toEqual(byId(books.filter(({ id }) => !inShard.includes(id))));
    expect(app.getState().storageStatus.repair).toBe('damaged');
    const [aside] = filesIn('damaged');
    expect(JSON.parse(fs.readFileSync(managed(`damaged/${aside}`), 'utf8'))).toEqual({ [key]: remains });

    await app.flushStorage();
    expect((await relaunch()).getState().storageStatus.repair).toBeNull();
  });

  test('a malformed record costs only itself, and a malformed setting returns to its default', async () => {
    const books = ghosts(300);
    await libraryOf(books);
    const key = shardKeyOf(books[0].id);
    device.values.set(
      key,
      JSON.stringify({ ...JSON.parse(device.values.get(key)), [books[0].id]: { title: 7 } }),
    );
    device.values.set('appSettings/gridColumns', '"many"');

    const app = await relaunch();
    expect(byId(app.books())).toEqual(byId(books.slice(1)));
    expect(app.getState().appSettings.gridColumns).toBe(3);
  });

  test.each([
    ['a damaged shard', (key: string) => device.values.set(key, '\0\0\0')],
    ['a shard that vanished', (key: string) => device.values.delete(key)],
    ['a store that was silently emptied', () => device.values.clear()],
  ])('%s comes back from the snapshot', async (_damage, harm) => {
    const books = ghosts(50);
    await libraryOf(books);
    await leaveForSnapshot(['1.json']);
    phone.kill();
    harm(shardKeyOf(books[0].id));

    let app = await relaunch();
    expect(app.getState().storageStatus.repair).toBe('restored');
    await app.flushStorage();
    app = await relaunch();
    expect(byId(app.books())).toEqual(byId(books));
    expect(app.getState().storageStatus.repair).toBeNull();
  });

  test('two snapshots are kept, and the older serves when the newer is cut short', async () => {
    const app = await relaunch();
    for (const generations of [['1.json'], ['1.json', '2.json'], ['2.json', '3.json']]) {
      app.dispatch(app.booksAdded(ghosts(1)));
      await leaveForSnapshot(generations);
    }
    phone.kill();
    device.values.clear();
    fs.truncateSync(managed('snapshots/3.json'), 300);
    expect((await relaunch()).books()).toHaveLength(2);
  });

  test('with every record lost, the book files are adopted under their old ids', async () => {
    let app = await relaunch();
    await app.import([COMIC, QUIET_FERRY]);
    const identities = (books) => byId(books).map(({ id, fileHash, localPath }) => [id, fileHash, localPath]);
    const before = identities(app.books());
    phone.kill();
    device.values.clear();
    app = await relaunch();
    expect(identities(app.books())).toEqual(before);
  });
});

describe('files', () => {
  test('books are found after the app folder moves, and one whose file is gone becomes missing', async () => {
    let app = await relaunch();
    await app.import([COMIC, QUIET_FERRY]);
    phone.kill();
    fs.rmSync(managed(app.book(COMIC.name).localPath));
    device.disk.moveAppFolder();
    device.disk.purgeCache();

    app = await relaunch();
    expect(app.book(COMIC.name)).toMatchObject({ storageState: 'missing', localPath: null });
    expect(bookFiles()).toEqual([app.book(QUIET_FERRY.name).localPath]);
    await app.import([COMIC]);
    expect(app.books().map(({ storageState }) => storageState)).toEqual(['local', 'local']);
  });

  test('a Ghost keeps its cover and notes, and Delete takes them with the history', async () => {
    const app = await relaunch();
    const [{ bookId }] = await app.import([COMIC]);
    app.addNote(bookId, 'key');
    await app.dispatch(app.makeGhosts([bookId]));
    expect([bookFiles(), filesIn('covers').length, app.notesOf(bookId)]).toEqual([[], 1, ['key']]);

    await app.dispatch(app.deleteBooks([bookId]));
    expect(filesIn('covers')).toEqual([]);
    expect([...device.values.values()].filter((text) => text.includes(bookId))).toEqual([]);
  });

  test('no Ghost is made without its cover, even on a full disk', async () => {
    const app = await relaunch();
    const [{ bookId }] = await app.import([COMIC]);
    device.disk.freeBytes = 0;
    await app.dispatch(app.makeGhosts([bookId]));
    expect(app.books()).toMatchObject([{ storageState: 'local' }]);
  });

  test('making many Ghosts frees space as it goes, and stops at Cancel', async () => {
    const app = await relaunch();
    const outcomes = await app.import(
      Array.from({ length: 20 }, (_, index) => madeFile(`${index}.pdf`, `%PDF-${index}`)),
    );
    const stop = new AbortController();
    const steps = [];
    function onProgress(done) {
      steps.push([done, bookFiles().length]);
      if (done === 10) stop.abort();
    }
    await app.dispatch(
      app.makeGhosts(
        outcomes.map(({ bookId }) => bookId),
        { signal: stop.signal, onProgress },
      ),
    );
    expect(steps.slice(0, 2)).toEqual([
      [5, 15],
      [10, 10],
    ]);
    await relaunch();
    expect(bookFiles()).toHaveLength(10);
  });

  test('a book can be deleted to make room on a full disk', async () => {
    const app = await relaunch();
    const [{ bookId }] = await app.import([COMIC]);
    device.disk.freeBytes = 0;
    await app.dispatch(app.deleteBooks([bookId]));
    expect([app.books(), bookFiles()]).toEqual([[], []]);
  });

  test('a copy that is cancelled, short or out of room leaves nothing', async () => {
    await relaunch();
    const { files } = require('@/src/infrastructure/files/files');
    const { size } = fs.statSync(COMIC.path);
    const file = {
      name: COMIC.name,
      size,
      source: device.handOver(COMIC, device.disk.cache),
      disposable: false,
    };
    const copy = (changes, options?) => files.copyIn({ ...file, ...changes }, 'temporary/copy', options);

    const stop = new AbortController();
    const cancelled = copy({}, { signal: stop.signal });
    stop.abort();
    await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });
    await expect(copy({ size: size + 1 })).rejects.toMatchObject({ code: 'incomplete' });
    device.disk.freeBytes = 100;
    await expect(copy({})).rejects.toMatchObject({ code: 'disk-full' });
    expect(filesIn('temporary')).toEqual([]);
  });
});
