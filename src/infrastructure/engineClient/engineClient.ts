import { EngineError } from '@/src/engine/protocol/errors';
import { files } from '@/src/infrastructure/files/files';
import { inSteps } from '@/src/shared/inSteps';
import { logged } from '@/src/shared/log';

import type { Answers } from './BookCache';
import type { EngineClient, JobOptions } from './contract';
import { cacheFolder } from './createPageCache';
import { asEngineError } from './failures';
import { ask, bookRef, fromCache, queue, supervisor } from './jobs';
import { pageCache } from './pageCache';
import { pageView, picture, saveJpeg, thumbnail, viewKey } from './pictures';

/** What a job has learnt is kept only at its end, and more urgent work may stop it. */
export const SIZES_PER_JOB = 64;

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

const sizing =
  (survey: boolean): EngineClient['pageSizes'] =>
  async (file, firstPage, lastPage, job) => {
    const book = bookRef(file);
    const sizes = (await fromCache(pageCache.book(book.folder), job)).pageSizes(firstPage, lastPage);
    const unknown = sizes.flatMap((size, index) => (size ? [] : [firstPage + index]));
    for (const pages of inSteps(unknown, SIZES_PER_JOB)) {
      const learnt = await ask('pageSizes', { book, pages, survey }, job);
      await pageCache.update(book.folder, (cache) =>
        pages.forEach((page, index) => {
          const size = learnt[index];
          if (size) cache.setPageSize(page, (sizes[page - firstPage] = size));
        }),
      );
    }
    return sizes;
  };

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

  pageSizes: sizing(false),
  surveySizes: sizing(true),

  renumbering: (file, job) => ask('renumbering', { book: bookRef(file) }, job),

  regions(file, page, rightToLeft, job) {
    const book = bookRef(file);
    return remembered(book.folder, 'regions', `${page} ${rightToLeft}`, job, () =>
      ask('regions', { book, page, rightToLeft }, job),
    );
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

  destinations: (file, positions, job) => ask('destinations', { book: bookRef(file), positions }, job),

  spot: (file, destination, job) => ask('spot', { book: bookRef(file), destination }, job),

  links: (file, page, job) => ask('links', { book: bookRef(file), page }, job),

  pageLabels(file, job) {
    const book = bookRef(file);
    return remembered(book.folder, 'pageLabels', '', job, () => ask('pageLabels', { book }, job));
  },

  comments: (file, job) => ask('comments', { book: bookRef(file) }, job),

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
