import fs from 'node:fs';

import { ANDROID_BACKUP, fixture, QUIET_FERRY, SKY_HARBOR } from '@/tests/support/books';

import { device, phone } from '../support/phone';
import { bookFiles, filesIn, ghosts, managed, pictureOf, relaunch } from './headless';

const KEPT = QUIET_FERRY;
const TARGET = fixture('single-page-voyage.cbz');
const FRESH = [fixture('png-alpha-delta.cbz'), fixture('pdf-no-info-tower.pdf')];
const CLOUD = fixture('pdf-rotated-bridge.pdf');
const CLOUD_TWIN = { ...TARGET, name: 'Twin.cbz' };
const SOURCES = [KEPT, TARGET, ...FRESH, CLOUD].map(({ path }) => fs.readFileSync(path));

const save = (app) => app.flushStorage().then(() => true);
const download = async (app, { name }) =>
  (await app.dispatch(app.downloadBook(app.cloudFolder(), app.book(name).id))) === 'done' && save(app);

/** Each `run` resolves to true if it told the user that it had succeeded; then `done` must hold for good. */
const OPERATIONS = {
  import: {
    run: async (app) => (await app.import(FRESH)).every(({ result }) => result === 'imported'),
    done: (app) => FRESH.every(({ name }) => app.book(name)?.storageState === 'local'),
  },
  edit: {
    run: (app) => (
      app.dispatch(app.editBooks([app.book(TARGET.name).id], { values: { genre: 'Sea' } })),
      save(app)
    ),
    done: (app) => app.book(TARGET.name).genre === 'Sea',
  },
  'batch edit': {
    run(app) {
      const ids = app
        .books()
        .filter(({ title }) => /^Old 1\d$/.test(title))
        .map(({ id }) => id);
      app.dispatch(app.batchEdit(ids, { values: {}, addedTags: ['western'] }, { direction: 'rtl' }));
      return save(app);
    },
    done: (app) => app.books().filter(({ tags }) => tags.includes('western')).length === 10,
  },
  'Make Ghost': {
    run: (app) => app.dispatch(app.makeGhosts([app.book(TARGET.name).id])).then(() => save(app)),
    done: (app) => app.book(TARGET.name).storageState === 'ghost',
  },
  Delete: {
    run: (app) => app.dispatch(app.deleteBooks([app.book(TARGET.name).id])).then(() => save(app)),
    done: (app) => !app.book(TARGET.name),
  },
  Relink: {
    async run(app) {
      const [{ result }] = await app.import([FRESH[0]], {
        bookId: app.book('Old 7.cbz').id,
        accepts: async () => true,
      });
      return result === 'imported';
    },
    done: (app) => app.book(FRESH[0].name).title === 'Old 7' && app.book(FRESH[0].name).pageCount === 3,
  },
  Restore: {
    run: (app) => app.restore(fs.readFileSync(ANDROID_BACKUP.path)).then(() => true),
    done: (app) =>
      pictureOf(app.book(SKY_HARBOR.name)) !== null && app.notesOf(app.book(SKY_HARBOR.name).id).length === 1,
  },
  download: {
    run: (app) => download(app, CLOUD),
    done: (app) => app.book(CLOUD.name).storageState === 'local',
  },
  'a download that merges': {
    run: (app) => download(app, CLOUD_TWIN),
    done: (app) => !app.book(CLOUD_TWIN.name) && app.notesOf(app.book(TARGET.name).id).length === 2,
  },
};

async function stockLibrary() {
  const app = await relaunch();
  // Enough records that iOS keeps each shard in a file of its own, and so writes a batch piece by piece.
  app.dispatch(app.booksAdded(ghosts(400)));
  await app.import([KEPT, TARGET]);
  const folder = phone.offerFolder([CLOUD, CLOUD_TWIN]);
  await app.connect();
  await app.dispatch(app.scanCloud(app.cloudFolder()));
  for (const { name } of [KEPT, TARGET, CLOUD, CLOUD_TWIN]) app.addNote(app.book(name).id, name);
  await app.flushStorage();
  phone.kill();

  const values = [...device.values];
  const copy = device.disk.newFolder();
  fs.cpSync(managed(), copy, { recursive: true });
  return {
    books: app.books(),
    async reset() {
      phone.kill();
      device.values.clear();
      for (const [key, text] of values) device.values.set(key, text);
      fs.rmSync(managed(), { recursive: true });
      fs.cpSync(copy, managed(), { recursive: true });
      const fresh = await relaunch();
      await fresh.connect(folder);
      await fresh.flushStorage();
      return fresh;
    },
  };
}

/** Each fault strikes at the nth write. A kill resolves at once; after a full disk the operation runs on. */
export const FAULTS = {
  'a kill': (nth: number, onStrike: () => void) => device.killAtWrite(nth).then(onStrike),
  'a full disk'(nth: number, onStrike: () => void) {
    let writes = 0;
    device.onAccess = ({ kind, call }) => {
      if (kind !== 'write' || ++writes < nth) return;
      onStrike();
      if (!/delete/i.test(call)) throw new Error('ENOSPC (No space left on device)');
    };
    return new Promise(() => {});
  },
};

function expectWhole(app, before, operation: string, fault: string) {
  const books = app.books();
  const withFile = books.filter(({ localPath }) => localPath !== null);
  expect(books.filter(({ storageState }) => storageState === 'local')).toEqual(withFile);
  expect(books.filter(({ storageState }) => storageState === 'downloading')).toEqual([]);
  expect(withFile.map(({ localPath }) => localPath).sort()).toEqual(bookFiles());
  for (const { localPath, fileSize } of withFile) {
    const bytes = fs.readFileSync(managed(localPath));
    expect([bytes.length, SOURCES.some((source) => source.equals(bytes))]).toEqual([fileSize, true]);
  }
  expect(filesIn('temporary')).toEqual([]);
  expect(app.getState().storageStatus.repair).toBeNull();

  const mayGo = { Delete: TARGET.name, 'a download that merges': CLOUD_TWIN.name }[operation];
  const gone = before.filter(({ id }) => !app.selectBook(app.getState(), id)).map(({ fileName }) => fileName);
  expect(gone.filter((name) => name !== mayGo)).toEqual([]);
  expect(app.book(KEPT.name)).toEqual(before.find(({ fileName }) => fileName === KEPT.name));

  const deleted = operation === 'Delete' ? gone : [];
  const notes = [KEPT, TARGET, CLOUD, CLOUD_TWIN]
    .map(({ name }) => name)
    .filter((name) => !deleted.includes(name));
  if (operation === 'Restore') notes.push(...app.notesOf(app.book(SKY_HARBOR.name)?.id));
  expect(books.flatMap(({ id }) => app.notesOf(id)).sort()).toEqual(notes.sort());
  expect(app.bookmarks.selectAll(app.getState())).toHaveLength(notes.length);

  // Only a disk too full to store the intent can leave a removed file's book marked as missing.
  const restored = operation === 'Restore' && app.book(SKY_HARBOR.name);
  if (fault === 'a kill')
    expect(books.filter(({ storageState }) => storageState === 'missing')).toEqual(
      restored ? [restored] : [],
    );
}

export const OPERATION_NAMES = Object.keys(OPERATIONS);
export const FAULT_NAMES = Object.keys(FAULTS);

/** Strikes an operation at each of the writes given, until it ends unharmed, and checks each next launch. */
export async function sweep(operation: string, fault: string, writes: Iterable<number>) {
  const { run, done } = OPERATIONS[operation];
  const library = await stockLibrary();
  let strikes = 0;
  for (const nth of writes) {
    const app = await library.reset();
    let struck = false;
    const killed = FAULTS[fault](nth, () => (struck = true));
    const reported = await Promise.race([run(app).catch(() => false), killed.then(() => false)]);
    phone.kill();
    device.onAccess = null;

    const next = await relaunch();
    try {
      expectWhole(next, library.books, operation, fault);
      expect(reported || struck).toBe(true);
      if (reported) expect(done(next)).toBe(true);
    } catch (error) {
      throw Object.assign(error, { message: `At write ${nth}: ${error.message}` });
    }
    if (!struck) break;
    strikes++;
  }
  return strikes;
}
