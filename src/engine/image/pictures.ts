import { RecentMap } from '@/src/shared/RecentMap';

import { decodeReduced, eighthsFor } from '../../shared/decoding';
import { breathe } from '../breathing';
import { originalPath, type Page } from '../document/OpenDocument';
import type { EngineIo } from '../io';
import type { RgbaPixels } from '../pdf/PdfBook';
import type { DrawRequest, ImageFormat, PageRef, PageTile, PageView, StoredPicture } from '../protocol/calls';
import {
  isNeutral,
  isWholePage,
  WHOLE_PAGE,
  type ImageFilters,
  type Rect,
  type Size,
} from '../protocol/values';
import { findRegions, isTextPage, searchBox } from '../regions/findRegions';
import { findInk } from '../regions/ink';
import { findArtwork } from './artwork';
import type { Bitmaps } from './bitmaps';
import { cropPixels } from './canvas';
import { applyFilters } from './filters';
import { isUprightJpeg } from './header';
import { averageEdgeColor, findContent } from './margins';
import { darken, findPhotographs, isLightPage } from './night';
import { onOneCanvas, planImage, planVector, rowsOf, slices, untouchedUse, type Drawing } from './plan';

/** A larger image is searched for margins at half size or less: far quicker, and out by about a thousandth. */
const MAX_EXACT_TRIM_PIXELS = 4_000_000;
const TRIM_BOX: Size = { width: 2048, height: 8192 };
const EDGE_BOX: Size = { width: 400, height: 2000 };

/** A PDF page whose pictures cover this much is judged by its pixels, as a scan is. */
const SCAN_COVER = 0.7;
const PAGES_JUDGED = 16;

type Painter = (drawing: Drawing) => Promise<RgbaPixels>;

/** Everything that is made from a page's pixels. */
export function createPictures(io: EngineIo, bitmaps: Bitmaps) {
  const judged = new RecentMap<string, Rect[] | null>();

  function painting<Result>(page: Page, work: (paint: Painter) => Promise<Result>): Promise<Result> {
    if ('render' in page) return work(({ rect, size }) => page.render(rect, size));
    return bitmaps.using(page.image, (bitmap) => work((drawing) => cropPixels(bitmap, drawing)));
  }

  async function pixelsOf(page: Page, region: Rect, box: Size): Promise<RgbaPixels> {
    const drawing = onOneCanvas(plan(page, region, box));
    if ('image' in page && isUprightJpeg(page.image.header) && !bitmaps.has(page.image)) {
      const { header, load } = page.image;
      const scale = drawing.size.width / (drawing.rect.w * header.size.width);
      const reduced = await decodeReduced(load, header.size, eighthsFor(scale));
      if (reduced) return cropPixels(reduced, drawing).finally(() => reduced.close());
    }
    return painting(page, (paint) => paint(drawing));
  }

  async function judge(page: Page, drawn?: RgbaPixels): Promise<Rect[] | null> {
    const pictures = 'render' in page ? await page.pictureRects() : [WHOLE_PAGE];
    if (pictures.reduce((sum, { w, h }) => sum + w * h, 0) < SCAN_COVER)
      return isLightPage(drawn ?? (await pixelsOf(page, WHOLE_PAGE, EDGE_BOX)), pictures) ? pictures : null;
    const pixels = await pixelsOf(page, WHOLE_PAGE, searchBox(page.size));
    const ink = isLightPage(pixels, []) && findInk(pixels);
    return ink && (!ink.cells.includes(1) || isTextPage(ink)) ? findPhotographs(ink) : null;
  }

  /** The pictures to leave as they are on a page that Night darkens; null for a page that it leaves whole. */
  async function keptAtNight(page: Page, ref: PageRef, drawn?: RgbaPixels): Promise<Rect[] | null> {
    const key = originalPath(ref.book, ref.page);
    if (!judged.has(key)) judged.set(key, await judge(page, drawn)).keepLatest(PAGES_JUDGED);
    return judged.get(key) ?? null;
  }

  return {
    async picture(
      page: Page,
      request: DrawRequest & { shownAsIs: readonly ImageFormat[] },
      signal: AbortSignal,
    ): Promise<StoredPicture> {
      const { region, box, filters, night, path, shownAsIs } = request;
      if (
        'image' in page &&
        isNeutral(filters) &&
        shownAsIs.includes(page.image.header.format) &&
        !(night && (await keptAtNight(page, request)))
      ) {
        const untouchedFor = untouchedUse(page.image.header.size);
        if (untouchedFor === 'any-region' || (untouchedFor && isWholePage(region))) {
          const { header } = page.image;
          const { width, height } = header.size;
          await io.deliverUntouched(
            page.image,
            Math.min(box.width / region.w / width, box.height / region.h / height),
          );
          return {
            pageSize: page.size,
            tiles: [{ path: page.image.path, rect: WHOLE_PAGE, header }],
            untouchedFor,
          };
        }
      }
      const drawing = plan(page, region, box);
      const tiles: StoredPicture['tiles'] = [];
      await painting(page, async (paint) => {
        const parts = slices(drawing);
        for (const [index, part] of parts.entries()) {
          await breathe(signal);
          const joins = { above: index > 0, below: index < parts.length - 1 };
          const pixels = await paintFiltered(paint, part, filters, joins);
          const kept =
            night && (await keptAtNight(page, request, isWholePage(part.rect) ? pixels : undefined));
          if (kept) darken(pixels, part.rect, kept);
          const tile = jpegTile(`${path}-${index}.jpg`, part.rect, part.size);
          await (parts.length === 1 ? io.deliverDrawn(tile.path, pixels) : io.storeJpeg(tile.path, pixels));
          tiles.push(tile);
        }
      });
      return { pageSize: page.size, tiles, untouchedFor: null };
    },

    async jpeg(page: Page, { region, box, filters, path }: DrawRequest): Promise<PageTile> {
      const pixels = await pixelsOf(page, region, box);
      applyFilters(pixels, filters);
      await io.storeJpeg(path, pixels);
      return jpegTile(path, region, pixels);
    },

    contentRect: async (page: Page) => findContent(await pixelsOf(page, WHOLE_PAGE, trimBox(page))),

    regions: async (page: Page, rightToLeft: boolean) =>
      findRegions(await pixelsOf(page, WHOLE_PAGE, searchBox(page.size)), rightToLeft),

    // A typeset page's margins are its design, and its crop box has already removed any others.
    artworkRect: async (page: Page) =>
      'render' in page && !(await page.isScan())
        ? WHOLE_PAGE
        : findArtwork(await pixelsOf(page, WHOLE_PAGE, EDGE_BOX)),

    async edgeColor(page: Page, { region, filters }: PageView): Promise<string> {
      const pixels = await pixelsOf(page, region, EDGE_BOX);
      applyFilters(pixels, filters);
      return averageEdgeColor(pixels);
    },
  };
}

function jpegTile(path: string, rect: Rect, { width, height }: Size): PageTile {
  return { path, rect, header: { format: 'jpeg', size: { width, height }, reoriented: false } };
}

function plan(page: Page, region: Rect, box: Size): Drawing {
  return 'render' in page
    ? planVector(page.size, region, box)
    : planImage(page.image.header.size, region, box);
}

function trimBox(page: Page): Size {
  if ('render' in page) return TRIM_BOX;
  const { width, height } = page.image.header.size;
  if (width * height <= MAX_EXACT_TRIM_PIXELS) return { ...TRIM_BOX, width };
  return { ...TRIM_BOX, width: Math.min(TRIM_BOX.width, Math.floor(width / 2)) };
}

/** Sharpening looks one row up and down, so a slice borrows that row from each slice that it joins. */
async function paintFiltered(
  paint: Painter,
  part: Drawing,
  filters: ImageFilters,
  joins: { above: boolean; below: boolean },
): Promise<RgbaPixels> {
  const { width, height } = part.size;
  const above = Number(joins.above);
  const pixels = await paint(rowsOf(part, -above, above + height + Number(joins.below)));
  applyFilters(pixels, filters);
  return { width, height, data: pixels.data.subarray(above * width * 4, (above + height) * width * 4) };
}
