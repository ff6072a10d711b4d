import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { titlesOf } from '../../support/records';
import { device } from '../support/device';
import { madeFile } from '../support/library';
import { phone } from '../support/phone';
import { managed, pictureOf, relaunch } from './headless';
import { PlainCloudFolder } from './plainCloudFolder';

const CONTENTS = 4;
const bytesOf = (content) => Buffer.from(`%PDF-${'x'.repeat(content)}`);

/** What the user has done to each file's book, whichever records stand for it. */
function newRun(app) {
  const folder = new PlainCloudFolder(phone.offerFolder([]));
  const model = Array.from({ length: CONTENTS }, () => ({ notes: [], tags: [], title: null, cover: null }));
  const recordsOf = (content) => app.books().filter(({ fileSize }) => fileSize === bytesOf(content).length);
  const onlyRecordOf = (content) => (recordsOf(content).length === 1 ? recordsOf(content)[0] : undefined);
  const inCloud = (content) =>
    device.disk.list(folder.directory).find((name) => name.endsWith(`${content}.pdf`));
  let backup;
  let batch;

  async function expectNewBooks(work) {
    const before = app.books().length;
    expect(await work()).toBe(app.books().length - before);
  }
  const scan = () => expectNewBooks(() => app.dispatch(app.scanCloud(folder)));

  const steps = {
    async import(content) {
      const had = recordsOf(content).some(({ storageState }) => storageState === 'local');
      expect(await app.import([madeFile(`Mine ${content}.pdf`, bytesOf(content))])).toMatchObject([
        { result: had ? 'duplicate' : 'imported' },
      ]);
    },
    async relink(content) {
      const book = onlyRecordOf(content);
      if (book?.storageState !== 'ghost') return;
      await app.import([madeFile('Found.pdf', bytesOf(content))], {
        bookId: book.id,
        accepts: async () => true,
      });
      expect(recordsOf(content)).toMatchObject([{ id: book.id, storageState: 'local' }]);
    },
    note(content, text) {
      for (const { id } of recordsOf(content).slice(-1)) {
        app.addNote(id, text);
        model[content].notes.push(text);
      }
    },
    edit(content, title) {
      if (!onlyRecordOf(content)) return;
      app.dispatch(app.editBooks([onlyRecordOf(content).id], { values: { title } }));
      model[content].title = title;
    },
    async cover(content, picture) {
      if (!onlyRecordOf(content)) return;
      await app.giveCover(onlyRecordOf(content).id, picture);
      model[content].cover = picture;
    },
    batch(_content, tag) {
      const ids = app.books().map(({ id }) => id);
      expect(app.dispatch(app.batchEdit(ids, { values: {}, addedTags: [tag] }, {}))).toBe(ids.length);
      model.forEach(({ tags }, content) => recordsOf(content).length > 0 && tags.push(tag));
      batch = tag;
    },
    undo() {
      app.dispatch(app.undoBatchEdit());
      for (const made of model) made.tags = made.tags.filter((tag) => tag !== batch);
    },
    ghost: (content) => app.dispatch(app.makeGhosts(recordsOf(content).map(({ id }) => id))),
    upload(content) {
      fs.writeFileSync(path.join(folder.directory, inCloud(content) ?? `${content}.pdf`), bytesOf(content));
      return scan();
    },
    replace(content) {
      if (inCloud(content))
        fs.writeFileSync(path.join(folder.directory, inCloud(content)), bytesOf((content + 1) % CONTENTS));
      return scan();
    },
    move(content, subfolder) {
      fs.mkdirSync(path.join(folder.directory, subfolder));
      if (inCloud(content))
        fs.renameSync(
          path.join(folder.directory, inCloud(content)),
          path.join(folder.directory, subfolder, `${content}.pdf`),
        );
      return scan();
    },
    async download(content) {
      for (const { id } of recordsOf(content)) await app.dispatch(app.downloadBook(folder, id));
    },
    evict: () => app.dispatch(app.clearCache(folder)),
    backUp: async () => void (backup = await app.backUp()),
    restore: () => backup && expectNewBooks(() => app.restore(backup)),
  };

  function expectNothingLost() {
    model.forEach(({ notes, tags, title, cover }, content) => {
      const records = recordsOf(content);
      expect(records.flatMap(({ id }) => app.notesOf(id)).sort()).toEqual([...notes].sort());
      expect(records.flatMap((book) => book.tags)).toEqual(expect.arrayContaining(tags));
      if (title) expect(titlesOf(records)).toContain(title);
      if (cover) expect(records.map(pictureOf)).toContain(cover);
      for (const { localPath } of records.filter((book) => book.localPath))
        expect(fs.readFileSync(managed(localPath))).toEqual(bytesOf(content));
    });
  }
  return { steps, expectNothingLost, recordsOf };
}

test.each(Array.from({ length: process.env.FULL_RUN ? 60 : 6 }, (_, seed) => seed))(
  'no sequence loses or miscounts anything: seed %d',
  async (seed) => {
    const app = await relaunch();
    const { steps, expectNothingLost, recordsOf } = newRun(app);
    await app.connect();
    const sequence = fc.sample(
      fc.noBias(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(CONTENTS - 1))),
      { seed, numRuns: 80 },
    );
    for (const [index, [step, content]] of sequence.entries()) {
      // A note is written in an open book, which a cloud book can be only after its download.
      if (step === 'note' && recordsOf(content).some(({ fileHash }) => fileHash === '')) continue;
      try {
        await steps[step](content, `${step} ${index}`);
        expectNothingLost();
      } catch (error) {
        throw Object.assign(error, {
          message: `After ${sequence.slice(0, index + 1).join('; ')}\n${error.message}`,
        });
      }
    }
  },
);
