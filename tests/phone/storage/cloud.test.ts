import fs from 'node:fs';
import path from 'node:path';

import { fixture } from '@/tests/support/books';

import { device, eventually, isAndroid, phone } from '../support/phone';
import { bookFiles, filesIn, managed, pictureOf, relaunch } from './headless';
import { PlainCloudFolder } from './plainCloudFolder';

const named = (name: string, kind: string) => ({ name, path: fixture(kind).path });
const A = named('Kim - Sky Harbor v03.cbz', 'single-page-voyage.cbz');
const B = named('B.pdf', 'pdf-no-info-tower.pdf');
const C = named('C.pdf', 'pdf-rotated-bridge.pdf');

async function synced(offered) {
  const folder = new PlainCloudFolder(phone.offerFolder(offered));
  const app = await relaunch();
  await app.connect();
  const idOf = ({ name }) => app.book(name).id;
  const cloud = {
    scan: () => app.dispatch(app.scanCloud(folder)),
    download: (file) => app.dispatch(app.downloadBook(folder, idOf(file))),
    states: () => offered.map(({ name }) => app.book(name)?.storageState),
    change: (file, changes) => app.dispatch(app.booksChanged([{ id: idOf(file), changes }])),
  };
  await cloud.scan();
  return { app, folder, idOf, ...cloud };
}

describe('scanning', () => {
  test('new files become cloud books once, named by the file name rules', async () => {
    const { app, scan } = await synced([A, B]);
    expect(await scan()).toBe(0);
    expect(app.books()).toHaveLength(2);
    expect(app.book(A.name)).toMatchObject({
      title: 'Sky Harbor',
      author: ['Kim'],
      volume: 3,
      storageState: 'cloudOnly',
    });
  });

  test('a vanished file makes its book missing unless it was downloaded, until it is back', async () => {
    const { folder, scan, download, states } = await synced([A, B]);
    await download(A);
    for (const { name } of [A, B]) folder.remove(name);
    await scan();
    expect(states()).toEqual(['local', 'missing']);
    fs.copyFileSync(B.path, path.join(folder.directory, B.name));
    await scan();
    expect(states()).toEqual(['local', 'cloudOnly']);
  });

  test('a refused listing, an offline one and one with sync off change no book', async () => {
    const { app, folder, scan } = await synced([A, B]);
    const { books } = app.getState();
    folder.remove(A.name);
    folder.refusing = true;
    await scan();
    expect(app.getState().cloudStatus.scan).toBe('failed');
    folder.refusing = false;
    device.setOnline(false);
    await scan();
    device.setOnline(true);
    app.dispatch(app.appSettingsChanged({ syncEnabled: false }));
    await scan();
    expect(app.getState().books).toBe(books);
  });

  test('a deleted or Ghost cloud book stays so', async () => {
    const { app, idOf, scan, download, states } = await synced([A, B]);
    await download(B);
    await app.dispatch(app.deleteBooks([idOf(A)]));
    await app.dispatch(app.makeGhosts([idOf(B)]));
    await scan();
    expect(states()).toEqual([undefined, 'ghost']);
  });
});

describe('identity', () => {
  const put = (folder, name, { path: source }) => {
    fs.mkdirSync(path.dirname(path.join(folder.directory, name)), { recursive: true });
    fs.writeFileSync(path.join(folder.directory, name), fs.readFileSync(source));
  };

  test('a file that moves stays the same book, downloaded or not', async () => {
    const { app, folder, idOf, scan, download, states } = await synced([A, B]);
    await download(A);
    const ids = [A, B].map(idOf);
    for (const file of [A, B]) {
      folder.remove(file.name);
      put(folder, `Read/${file.name}`, file);
    }
    expect(await scan()).toBe(0);
    expect([[A, B].map(idOf), states(), app.books().length]).toEqual([ids, ['local', 'cloudOnly'], 2]);
    expect(await download(B)).toBe('done');
  });

  test('another file under a known name is a new book, and takes over no note', async () => {
    const { app, folder, idOf, scan, download } = await synced([B]);
    const id = idOf(B);
    await download(B);
    app.addNote(id, 'old');
    await app.dispatch(app.clearCache(folder));
    put(folder, B.name, C);
    expect(await scan()).toBe(1);
    expect(
      app
        .books()
        .map((book) => [book.storageState, app.notesOf(book.id)])
        .sort(),
    ).toEqual([
      ['cloudOnly', []],
      ['missing', ['old']],
    ]);
  });

  test('a different file appears under the name of a deleted book', async () => {
    const { app, folder, idOf, scan } = await synced([B]);
    await app.dispatch(app.deleteBooks([idOf(B)]));
    put(folder, B.name, C);
    expect([await scan(), await scan()]).toEqual([1, 0]);
  });

  test('importing a download moves it among the imported books', async () => {
    const { app, idOf, download } = await synced([B]);
    await download(B);
    await app.import([B]);
    expect(bookFiles()).toEqual([`books/${idOf(B)}.pdf`]);
  });
});

describe('downloading', () => {
  test('Cancel does not wait for a provider that hangs', async () => {
    const { app, folder, idOf, download, states } = await synced([A]);
    folder.download = () => new Promise(() => {});
    const result = download(A);
    await eventually(() => expect(states()).toEqual(['downloading']));
    app.cancelDownload(idOf(A));
    expect([await result, states()]).toEqual(['cancelled', ['cloudOnly']]);
  });
  test('a slow download reports progress and can be cancelled', async () => {
    const { app, folder, idOf, download, states } = await synced([A]);
    const progress = jest.fn();
    require('@/src/features/cloud/data/cloudEvents').cloudEvents.on('progress', progress);
    folder.delayMs = 60_000;
    const result = download(A);
    await eventually(() => expect(progress).toHaveBeenCalledWith(idOf(A), expect.any(Number)));
    expect(states()).toEqual(['downloading']);
    app.cancelDownload(idOf(A));
    expect([await result, states(), bookFiles()]).toEqual(['cancelled', ['cloudOnly'], []]);
  });

  test('asking again just after Cancel starts a new download', async () => {
    const { app, idOf, download, states } = await synced([A]);
    const first = download(A);
    app.cancelDownload(idOf(A));
    expect([await download(A), await first, states()]).toEqual(['done', 'cancelled', ['local']]);
  });

  test('offline, refused and vanished downloads each say so and leave no file', async () => {
    const { folder, download, states } = await synced([A]);
    device.setOnline(false);
    expect([await download(A), states()]).toEqual(['offline', ['cloudOnly']]);
    device.setOnline(true);
    folder.refusing = true;
    expect([await download(A), states()]).toEqual(['refused', ['cloudOnly']]);
    folder.refusing = false;
    folder.remove(A.name);
    expect([await download(A), states()]).toEqual(['gone', ['missing']]);
    expect([...bookFiles(), ...filesIn('temporary')]).toEqual([]);
  });

  test('a book that is deleted during its download stays deleted', async () => {
    const { app, folder, idOf, download } = await synced([A]);
    const fetch = folder.download.bind(folder);
    folder.download = (...request) => app.dispatch(app.deleteBooks([idOf(A)])).then(() => fetch(...request));
    expect([await download(A), app.books(), bookFiles()]).toEqual(['cancelled', [], []]);
  });

  test('a file that was imported since merges into the older record, with every note, and stays imported', async () => {
    const { app, folder, idOf, scan, download, change } = await synced([A]);
    const cloudId = idOf(A);
    change(A, { addedAt: '2020-01-01T00:00:00.000Z' });
    const mine = { ...A, name: 'Mine.cbz' };
    await app.import([mine]);
    change(mine, {
      openedAt: '2024-01-01T00:00:00.000Z',
      lastPage: 2,
      tags: ['sea'],
      title: 'My Title',
      editedFields: ['tags', 'title'],
    });
    change(A, { tags: ['sky'] });
    await app.giveCover(idOf(mine), 'chosen');
    app.addNote(cloudId, 'cloud');
    app.addNote(idOf(mine), 'mine');

    await download(A);
    await scan();
    await app.dispatch(app.clearCache(folder));
    expect(app.books()).toMatchObject([
      {
        id: cloudId,
        title: 'My Title',
        author: ['Kim'],
        lastPage: 2,
        tags: ['sky', 'sea'],
        importedDirectly: true,
        storageState: 'local',
      },
    ]);
    expect(app.notesOf(cloudId).sort()).toEqual(['cloud', 'mine']);
    expect([bookFiles(), pictureOf(app.books()[0])]).toEqual([[app.books()[0].localPath], 'chosen']);
    expect(app.getState().history.added).toMatchObject([{ bookId: cloudId }]);
  });

  test('two cloud copies of one file end as one book, which either keeps alive', async () => {
    const copy = { ...B, name: 'Copy of B.pdf' };
    const { app, folder, scan, download } = await synced([B, copy]);
    await download(B);
    await download(copy);
    await app.dispatch(app.clearCache(folder));
    folder.remove(copy.name);
    await scan();
    expect(app.books()).toMatchObject([{ cloudPath: B.name, storageState: 'cloudOnly' }]);
  });
});

describe('the cache', () => {
  async function downloaded() {
    const cloud = await synced([A, B, C]);
    for (const [file, year] of [
      [A, 2022],
      [B, 2021],
      [C, 2023],
    ] as const) {
      await cloud.download(file);
      await eventually(() => expect(cloud.app.book(file.name).pageCount).toBeGreaterThan(0));
      cloud.change(file, {
        openedAt: `${year}-01-01T00:00:00.000Z`,
        downloadedAt: '2020-01-01T00:00:00.000Z',
      });
    }
    const { app, folder } = cloud;
    const trimTo = (bytes: number) => {
      app.dispatch(app.appSettingsChanged({ cacheLimitMB: bytes / 1024 ** 2 }));
      return app.dispatch(app.trimCache(folder));
    };
    return { ...cloud, trimTo };
  }

  test('the least recently opened download goes first, and the open book never', async () => {
    const { app, idOf, states, trimTo } = await downloaded();
    await trimTo(app.selectDownloadedBytes(app.getState()) - 1);
    expect(states()).toEqual(['local', 'cloudOnly', 'local']);
    app.dispatch(app.moveTo(idOf(A), { page: 1, offset: 0 }));
    await trimTo(0);
    expect(states()).toEqual(['local', 'cloudOnly', 'cloudOnly']);
    expect([bookFiles().length, filesIn('covers').length]).toEqual([1, 2]);
  });

  test('a book downloaded for later outlasts older ones, and an eviction is announced', async () => {
    const { app, change, states, trimTo } = await downloaded();
    const evicted = jest.fn();
    require('@/src/features/cloud/data/cloudEvents').cloudEvents.on('evicted', evicted);
    change(B, {
      openedAt: null,
      addedAt: '2019-01-01T00:00:00.000Z',
      downloadedAt: '2024-01-01T00:00:00.000Z',
    });
    await trimTo(app.selectDownloadedBytes(app.getState()) - 1);
    expect([states(), evicted.mock.calls]).toEqual([['cloudOnly', 'local', 'local'], [[1]]]);
  });

  test('a copy stays if its cloud file is unreachable, gone or replaced, or if it was imported by hand', async () => {
    const { app, folder, idOf, states, trimTo } = await downloaded();
    folder.refusing = true;
    await trimTo(0);
    expect(await app.dispatch(app.removeDownload(folder, idOf(A)))).toBe(false);
    folder.refusing = false;

    folder.remove(A.name);
    fs.appendFileSync(path.join(folder.directory, B.name), 'a new edition');
    await app.import([C]);
    await trimTo(0);
    expect(await app.dispatch(app.clearCache(folder))).toBe(2);
    expect(states()).toEqual(['local', 'local', 'local']);
  });
});

describe('the granted folder', () => {
  const ODD = { ...A, name: 'Manga/50% off: [é] #1?/Ünï | 海.CBZ' };
  const JUNK = ['._B.pdf', 'notes.txt', '.Trash/C.pdf'].map((name) => ({ ...C, name }));

  test.each(isAndroid ? [false, true] : [false])(
    'is listed and read, with opaque ids %s',
    async (opaqueIds) => {
      phone.offerFolder([ODD, B, ...JUNK], { opaqueIds });
      const app = await relaunch();
      await app.connect();
      await app.dispatch(app.scanCloud(app.cloudFolder()));
      expect(
        app
          .books()
          .map(({ cloudPath }) => cloudPath)
          .sort(),
      ).toEqual([B.name, ODD.name]);

      const { id } = app.book(path.basename(ODD.name));
      expect(await app.dispatch(app.downloadBook(app.cloudFolder(), id))).toBe('done');
      expect(fs.readFileSync(managed(bookFiles()[0])).equals(fs.readFileSync(A.path))).toBe(true);
      expect([...device.disk.excludedFromBackup]).toEqual(isAndroid ? [] : [managed('downloads')]);
    },
  );

  test('stays granted on Android; on iOS it lapses at a restart, which changes no book', async () => {
    const { folder, app: first } = await synced([A]);
    await first.flushStorage();
    const app = await relaunch();
    await app.dispatch(app.scanCloud(app.cloudFolder()));
    expect(app.getState().cloudStatus.scan).toBe(isAndroid ? 'idle' : 'lapsed');
    expect(app.books()).toEqual(first.books());

    await app.connect(folder.directory);
    expect(await app.dispatch(app.scanCloud(app.cloudFolder()))).toBe(0);
  });

  if (!isAndroid)
    test('an iCloud placeholder is listed under its real name, and never taken for the book', async () => {
      const directory = phone.offerFolder([{ ...C, name: '.B.pdf.icloud' }]);
      const app = await relaunch();
      await app.connect();
      await app.dispatch(app.scanCloud(app.cloudFolder()));
      const download = () => app.dispatch(app.downloadBook(app.cloudFolder(), app.book(B.name).id));
      expect([await download(), app.book(B.name).storageState, bookFiles()]).toEqual([
        'refused',
        'cloudOnly',
        [],
      ]);

      fs.rmSync(path.join(directory, '.B.pdf.icloud'));
      fs.copyFileSync(B.path, path.join(directory, B.name));
      expect(await app.dispatch(app.scanCloud(app.cloudFolder()))).toBe(0);
      expect([await download(), app.book(B.name).fileSize]).toEqual(['done', fs.statSync(B.path).size]);
    });
});
