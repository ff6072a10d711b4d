import { EngineError } from '@/src/engine/protocol/errors';
import { files } from '@/src/infrastructure/files/files';
import { logged } from '@/src/shared/log';

import type { Answers } from './BookCache';
import type { EngineClient, JobOptions } from './contract';
import { cacheFolder } from './createPageCache';
import { asEngineError } from './failures';
import { ask, bookRef, fromCache, queue, supervisor } from './jobs';
import { pageCache } from './pageCache';
import { pageView, picture, saveJpeg, thumbnail, viewKey } from './pictures';

/** Small enough that more urgent work never waits long for its turn. */
const SIZES_PER_JOB = 32;

async function remembered<Kind extends keyof Answers>(
  folder: string,
  kind: Kind,
  key: string,
  job: JobOptions,
  compute: () => Promise<Answers[Kind]>,
): Promise<Answers[Kind]> {
  const known = (await fromCache(pageCache.book(folder), job)).answer(kind, key);
  if (known) return known;
  const answer = await compute();
  await pageCache.update(folder, (cache) => cache.setAnswer(kind, key, answer));
  return answer;
}

export const engineClient: EngineClient = {
  warmUp(formats) {
    // A failure here shows when the first book is opened.
    Promise.all([supervisor.call('warmUp', { formats }), pageCache.preload()]).catch(
      logged('Starting the engine'),
    );
  },

  async index(file, job) {
    const book = bookRef(file);
    const { index: known } = await fromCache(pageCache.book(book.folder), job);
    if (known) {
      if ((await files.size(file.path).catch(asEngineError)) === null) throw new EngineError('file-gone');
      return known;
    }
    const index = await ask('index', { book }, job);
    await pageCache.update(book.folder, (cache) => (cache.index = index));
    return index;
  },

  metadata: (file, job) => ask('metadata', { book: bookRef(file) }, job),

  knownPageSizes: async (file) => (await pageCache.book(cacheFolder(file.hash))).pageSizes(),

  async pageSizes(file, firstPage, lastPage, job) {
    const book = bookRef(file);
    const sizes = (await fromCache(pageCache.book(book.folder), job)).pageSizes(firstPage, lastPage);
    const unknown = sizes.flatMap((size, index) => (size ? [] : [firstPage + index]));
    for (let start = 0; start < unknown.length; start += SIZES_PER_JOB) {
      const pages = unknown.slice(start, start + SIZES_PER_JOB);
      const learnt = await ask('pageSizes', { book, pages }, job);
      await pageCache.update(book.folder, (cache) =>
        pages.forEach((page, index) => {
          const size = learnt[index];
          if (size) cache.setPageSize(page, (sizes[page - firstPage] = size));
        }),
      );
    }
    return sizes;
  },

  picture,
  thumbnail,
  saveJpeg,

  contentRect(file, page, job) {
    const book = bookRef(file);
    return remembered(book.folder, 'contentRect', `${page}`, job, () =>
      ask('contentRect', { book, page }, job),
    );
  },

  artworkRect: (file, page, job) => ask('artworkRect', { book: bookRef(file), page }, job),

  unpackBook: (file, position, path, job) => ask('unpackBook', { book: bookRef(file), position, path }, job),

  edgeColor(file, request, job) {
    const view = pageView(file, request);
    return remembered(view.book.folder, 'edgeColor', viewKey(view), job, () => ask('edgeColor', view, job));
  },

  outline: (file, job) => ask('outline', { book: bookRef(file) }, job),

  pageText: (file, page, job) => ask('pageText', { book: bookRef(file), page }, job),

  search: (file, query, firstPage, lastPage, job) =>
    ask('search', { book: bookRef(file), query, firstPage, lastPage, gently: queue.turnedLately() }, job),

  async forget(file) {
    const folder = cacheFolder(file.hash);
    await supervisor.close(folder);
    await pageCache.forget(folder);
  },

  async clearCache() {
    await supervisor.close(null);
    await pageCache.clear();
  },
};
