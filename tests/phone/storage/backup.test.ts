import fs from 'node:fs';

import { ANDROID_BACKUP, QUIET_FERRY, SKY_HARBOR } from '../../support/books';
import { bookCalled } from '../../support/records';
import { filesIn, relaunch } from './headless';

const backup = () => fs.readFileSync(ANDROID_BACKUP.path);

test('a backup merges into a library, removes nothing, and twice is the same as once', async () => {
  const app = await relaunch();
  await app.import([SKY_HARBOR, QUIET_FERRY]);
  const { id } = app.book(SKY_HARBOR.name);
  app.addNote(id, 'Written here');
  app.dispatch(app.editBooks([id], { values: { genre: 'Sea' } }));

  expect(await app.restore(backup())).toBe(1);
  expect(app.book(SKY_HARBOR.name)).toMatchObject({
    id,
    title: 'My Harbor',
    genre: 'Sea',
    lastPage: 7,
    storageState: 'local',
  });
  expect(app.notesOf(id).sort()).toEqual(['From the old tablet', 'Written here']);
  expect(app.books()).toHaveLength(3);

  const contents = () => [
    JSON.stringify(app.getState(), (key, value) =>
      /^s\d+$/.test(key) && Object.keys(value).length === 0 ? undefined : value,
    ),
    filesIn('covers'),
  ];
  const once = contents();
  expect(await app.restore(backup())).toBe(0);
  expect([JSON.parse(contents()[0]), contents()[1]]).toEqual([JSON.parse(once[0]), once[1]]);
});

test.each([
  ['foreign', () => fs.readFileSync(SKY_HARBOR.path)],
  ['foreign', () => Buffer.alloc(0)],
  ['damaged', () => backup().subarray(0, -1)],
  ['damaged', () => backup().fill(0, 900, 901)],
  ['newer', () => Buffer.from(backup().toString('latin1').replace('format 2', 'format 9'), 'latin1')],
])('a %s file is refused, and changes nothing', async (problem, bytes) => {
  const app = await relaunch();
  const before = app.getState();
  await expect(app.restore(bytes())).rejects.toMatchObject({ problem });
  expect(app.getState()).toBe(before);
});

test('no name in a backup becomes a path', async () => {
  const app = await relaunch();
  app.dispatch(
    app.booksAdded([
      bookCalled('Odd', {
        localPath: '../outside.pdf',
        storageState: 'local',
        customCover: 'covers/none.jpg',
      }),
    ]),
  );
  const withPaths = await app.backUp();
  app.dispatch(app.booksAdded([bookCalled('Worse', { id: '../../outside' })]));
  const withId = await app.backUp();
  app.dispatch(app.booksRemoved(app.books().map(({ id }) => id)));

  await expect(app.restore(withId)).rejects.toMatchObject({ problem: 'damaged' });
  await app.restore(withPaths);
  expect(app.books()).toMatchObject([{ localPath: null, customCover: null, storageState: 'missing' }]);
});
