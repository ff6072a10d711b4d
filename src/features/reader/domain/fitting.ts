import { isStrip, WHOLE_PAGE, type Rect, type Region, type Size } from '@/src/engine/protocol/values';
import type { Direction, ReaderSettings, Sizing } from '@/src/features/settings/domain/readerSettings';

import { snap, type Box } from './geometry';
import { pagesOf, type Spread } from './spreads';

/** A page whose size is not known yet counts as portrait. */
export const UNKNOWN_PAGE_SIZE: Size = { width: 1000, height: 1500 };

/** The page number of the adjuster's blank. */
export const BLANK_PAGE = 0;

export interface PageFacts {
  sizeOf(page: number): Size | undefined;
  /** The page without its margins. */
  contentOf(page: number): Rect | undefined;
  regionsOf(page: number, direction: Direction): readonly Region[] | undefined;
}

export interface Room {
  viewport: Size;
  pixelRatio: number;
  settings: ReaderSettings;
  /** Between the pages of a continuous scroll. */
  gap: number;
  /** The book is one long strip, even where a slice of it is short. */
  strips: boolean;
  /** What the system covers of the window's top and foot. */
  unsafe: Insets;
}

export interface Insets {
  top: number;
  bottom: number;
}

export interface Frame {
  page: number;
  /** The part of the page that is shown, from the top left of its spread. */
  box: Box;
  crop: Rect;
}

export interface FittedSpread extends Size {
  /** From left to right. */
  frames: Frame[];
  sizing: Sizing;
  strip: boolean;
  /** Every size and trim is known, so no frame will move. */
  measured: boolean;
  /** Trimming has yet to find the margins. */
  trimming: boolean;
}

/** Facing pages share their top and bottom cut, so that their lines still meet. */
function sharedCrops(contents: Rect[]): Rect[] {
  const y = Math.min(...contents.map((rect) => rect.y));
  const h = Math.max(...contents.map((rect) => rect.y + rect.h)) - y;
  return contents.map((rect) => ({ ...rect, y, h }));
}

/** A strip that is scrolled through has no use for showing all of its length. */
function sizingFor(settings: ReaderSettings, strip: boolean): Sizing {
  const scrollsDown = settings.style === 'continuous' && settings.axis === 'vertical';
  return strip && scrollsDown && settings.sizing === 'showAll' ? 'fitWidth' : settings.sizing;
}

const WIDEST_STRIP = 700;
const TABLET_HEIGHT = 600;

function halved(content: Rect, { half }: Spread, direction: Direction): Rect {
  if (half === undefined) return content;
  const right = (half === 0) === (direction === 'rtl');
  const w = right ? content.x + content.w - 0.5 : 0.5 - content.x;
  // A blank half is left untrimmed.
  const kept = w > 0.1 ? w : 0.5;
  return { ...content, x: right ? 0.5 : 0.5 - kept, w: kept };
}

/** Puts the pages side by side at one height, with every edge on a device pixel. */
export function fitSpread(spread: Spread, facts: PageFacts, room: Room): FittedSpread {
  const { viewport, pixelRatio, settings } = room;
  const pages = pagesOf(spread);
  const contents = pages.map((page) => (settings.trim ? facts.contentOf(page) : WHOLE_PAGE));
  const crops = sharedCrops(contents.map((rect) => halved(rect ?? WHOLE_PAGE, spread, settings.direction)));

  const shapes = pages.map((page, index) => {
    const size = facts.sizeOf(page) ?? UNKNOWN_PAGE_SIZE;
    const crop = crops[index] ?? WHOLE_PAGE;
    return { page, crop, ratio: (size.width * crop.w) / (size.height * crop.h) };
  });
  if (spread.blank && shapes[0]) shapes.unshift({ ...shapes[0], page: BLANK_PAGE });
  if (settings.direction === 'rtl') shapes.reverse();

  const strip = isStrip(facts.sizeOf(spread.first) ?? UNKNOWN_PAGE_SIZE);
  const sizing = sizingFor(settings, strip || room.strips);
  const narrowed = sizing !== settings.sizing && viewport.height >= TABLET_HEIGHT;
  const heightAtFullWidth =
    Math.min(viewport.width, narrowed ? WIDEST_STRIP : Infinity) /
    shapes.reduce((sum, shape) => sum + shape.ratio, 0);
  const exactHeight = {
    showAll: Math.min(heightAtFullWidth, viewport.height),
    fitWidth: heightAtFullWidth,
    fitHeight: viewport.height,
  }[sizing];
  const height = Math.max(snap(exactHeight, pixelRatio), 1);

  let exactWidth = 0;
  let width = 0;
  const frames = shapes.map(({ page, crop, ratio }) => {
    const x = width;
    exactWidth += ratio * exactHeight;
    width = Math.max(snap(exactWidth, pixelRatio), x + 1);
    return { page, crop, box: { x, y: 0, width: width - x, height } };
  });

  const trimming = contents.includes(undefined);
  const measured = !trimming && pages.every((page) => facts.sizeOf(page));
  return { width, height, frames, sizing, strip, measured, trimming };
}

/** Where the whole page lies, trimmed margins included. */
export function uncropped({ box, crop }: Frame): Box {
  const width = box.width / crop.w;
  const height = box.height / crop.h;
  return { x: box.x - crop.x * width, y: box.y - crop.y * height, width, height };
}

const UNBOUNDED = 1_000_000;

/**
 * The device pixels to ask a page's picture for. It does not depend on the page's size, so the picture can
 * be asked for before that is known, and once only.
 */
export function pictureBox(
  room: Pick<Room, 'viewport' | 'pixelRatio'>,
  sizing: Sizing,
  facing: boolean,
  crop: Rect,
): Size {
  const { viewport, pixelRatio } = room;
  const width = facing && sizing === 'fitWidth' ? viewport.width / 2 : viewport.width;
  return {
    width: sizing === 'fitHeight' ? UNBOUNDED : Math.ceil((width * pixelRatio) / crop.w),
    height: sizing === 'fitWidth' ? UNBOUNDED : Math.ceil((viewport.height * pixelRatio) / crop.h),
  };
}
