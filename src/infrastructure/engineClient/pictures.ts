import type { PagePicture, PageTile, PageView, StoredPicture } from '@/src/engine/protocol/calls';
import { isNeutral, isWholePage, NEUTRAL_FILTERS, WHOLE_PAGE, type Size } from '@/src/engine/protocol/values';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { files } from '@/src/infrastructure/files/files';
import { temporaryPath } from '@/src/infrastructure/files/paths';
import { newId } from '@/src/infrastructure/store/id';

import { SHOWN_AS_IS } from './cachedFiles';
import type { BookFile, JobOptions, PictureRequest } from './contract';
import { bookRef, cachedOrScheduled, queue, schedule, supervisor } from './jobs';
import { isCached, pageCache } from './pageCache';

/** Keeps a strip's thumbnail within one texture. */
const MAX_THUMBNAIL_HEIGHT = 4096;
/** A spread and its neighbours. */
const PAGES_IN_HAND = 6;

export function pageView(file: BookFile, request: Omit<PictureRequest, 'box'>): PageView {
  const { page, region = WHOLE_PAGE, filters = NEUTRAL_FILTERS, night = false } = request;
  return { book: bookRef(file), page, region, filters, night };
}

/** Names a view of a page, within its book. */
export function viewKey({ page, region: { x, y, w, h }, filters, night }: PageView, box?: Size): string {
  const { brightness, contrast, gamma, grayscale, sharpen } = filters;
  const look = isNeutral(filters) ? [] : [brightness, contrast, gamma, grayscale, sharpen];
  return [page, x, y, w, h, box?.width, box?.height, night, ...look].join();
}

async function ifCached({ pageSize, tiles }: StoredPicture): Promise<PagePicture | null> {
  const found = await Promise.all(tiles.map(({ path }) => isCached(path)));
  return found.every(Boolean) ? { pageSize, tiles } : null;
}

async function cachedPicture(view: PageView, key: string, plain: boolean): Promise<PagePicture | null> {
  const cache = await pageCache.book(view.book.folder);
  const untouched = plain ? cache.answer('picture', `${view.page}`) : undefined;
  const fits = untouched && (untouched.untouchedFor === 'any-region' || isWholePage(view.region));
  const stored = fits ? untouched : cache.answer('picture', key);
  return stored ? ifCached(stored) : null;
}

const shownLately: string[] = [];

/** Drawing the same pages again, for a new window or a zoom, is no turn. */
function noteShown(page: string) {
  if (shownLately.includes(page)) return;
  if (shownLately.push(page) > PAGES_IN_HAND) shownLately.shift();
  queue.noteTurn();
}

export function picture(file: BookFile, request: PictureRequest, job: JobOptions): Promise<PagePicture> {
  const view = pageView(file, request);
  const { folder } = view.book;
  const box = { width: Math.round(request.box.width), height: Math.round(request.box.height) };
  const shownAsIs = request.redrawn ? [] : SHOWN_AS_IS;
  const key = viewKey(view, box) + (request.redrawn ? ' redrawn' : '');
  const plain = isNeutral(view.filters) && !view.night && !request.redrawn;
  if (job.priority === 'screen' || job.priority === 'neighbour') noteShown(`${folder} ${view.page}`);
  pageCache.markShown(folder);

  const draw = async (signal: AbortSignal) => {
    // A new name each time, as image views remember a picture by its URI.
    const path = `${folder}/${view.page}-${newId().slice(0, 8)}`;
    const stored = await supervisor.call('picture', { ...view, box, path, shownAsIs }, signal);
    await pageCache.update(folder, (cache) => {
      cache.setPageSize(view.page, stored.pageSize);
      cache.setAnswer('picture', plain && stored.untouchedFor ? `${view.page}` : key, stored);
    });
    return ifCached(stored);
  };

  return cachedOrScheduled(['picture', view.book, key], job, () => cachedPicture(view, key, plain), draw);
}

export function thumbnail(file: BookFile, page: number, width: number, job: JobOptions): Promise<PageTile> {
  const view = pageView(file, { page });
  const box = { width: Math.round(width), height: MAX_THUMBNAIL_HEIGHT };
  const { folder } = view.book;
  const key = `${page}-w${box.width}`;
  const path = `${folder}/${key}.jpg`;
  const lookUp = async () => {
    const tile = (await pageCache.book(folder)).answer('thumbnail', key);
    return tile && (await isCached(path)) ? tile : null;
  };
  const draw = async (signal: AbortSignal) => {
    const tile = await supervisor.call('jpeg', { ...view, box, path }, signal);
    await pageCache.update(folder, (cache) => cache.setAnswer('thumbnail', key, tile));
    return lookUp();
  };
  return cachedOrScheduled(['thumbnail', path], job, lookUp, draw);
}

export function saveJpeg(
  file: BookFile,
  request: PictureRequest,
  to: StoredPath,
  job: JobOptions,
): Promise<Size> {
  const view = pageView(file, request);
  return schedule(['saveJpeg', view, request.box, to], job, async (signal) => {
    const path = temporaryPath();
    try {
      const { header } = await supervisor.call('jpeg', { ...view, box: request.box, path }, signal);
      await files.move(path, to);
      return header.size;
    } catch (error) {
      await discardFile(path);
      throw error;
    }
  });
}
