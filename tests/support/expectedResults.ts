import path from 'node:path';

import type { Expected, TestBook } from './books';

/** What the reader says for each reason that a book does not open. */
export const CAUSES: Record<NonNullable<Expected['reason']>, RegExp> = {
  password: /protected by a password/,
  corrupt: /damaged or incomplete/,
  'no-images': /no supported images/,
  empty: /file is empty/,
  'unknown-format': /not a PDF, ZIP or RAR/,
};

export const refusalOf = ({ expected: { reason, causeNames } }: TestBook) =>
  CAUSES[reason] ?? new RegExp(`\\b${causeNames}\\b.*\\.$`);

/** A printed page number, where there is one, stands before the position. */
export const indicatorAt = ({ expected: { pageCount } }: TestBook, page: number) =>
  new RegExp(`(^|\\()${page}\\)? / ${pageCount}\\)?$`);

/** Tall enough for a list to show all of its rows. */
export const LISTING_WINDOW = { width: 390, height: 4000 };

export const pageOfHit = (label: string) => Number(/(\d+)\)?,/.exec(label)[1]);

/** Every page of a short book; of a long one, both ends and an even sample between. */
export function pagesToCheck({ expected: { pageCount } }: TestBook): number[] {
  const step = Math.ceil(pageCount / 20);
  return Array.from({ length: pageCount }, (_, index) => index + 1).filter(
    (page) => page <= 11 || page === pageCount || page % step === 0,
  );
}

/** The form fields of Info/Edit that a book's own metadata must fill. */
export function expectedFields({
  name,
  expected: { comicInfo, title, author },
}: TestBook): Record<string, string> {
  const date = [comicInfo?.Year, comicInfo?.Month, comicInfo?.Day].filter(Boolean);
  const fields = comicInfo
    ? {
        title: comicInfo.Title ?? comicInfo.Series,
        series: comicInfo.Series,
        volume: comicInfo.Number && String(Number(comicInfo.Number)),
        author: comicInfo.Writer,
        publisher: comicInfo.Publisher,
        genre: comicInfo.Genre?.split(',')[0],
        publishedDate: date.map((part) => part?.padStart(2, '0')).join('-'),
      }
    : { title: title === 'Untitled' ? path.parse(name).name : title, author };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value)) as Record<string, string>;
}

/** How each row of a PDF's contents begins its label. */
export function outlineLabels(outline: NonNullable<Expected['outline']>): string[] {
  return outline.map(({ title, page }) => `${title.trim() || 'Untitled'}, page ${page}`);
}
