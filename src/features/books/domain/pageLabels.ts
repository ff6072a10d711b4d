import { foldText } from '@/src/shared/text';

/** Each page's printed number. Empty for a book that counts its pages from 1. */
export type PageLabels = readonly string[];

export const NO_LABELS: PageLabels = [];

export const printedNumber = (page: number, labels: PageLabels) => labels[page - 1] ?? String(page);

/** "185 (213)": the printed number, with the position beside it where they differ. */
export function pageName(page: number, labels: PageLabels): string {
  const printed = printedNumber(page, labels);
  return printed === String(page) ? printed : `${printed} (${page})`;
}

/** The page that a typed number means. A printed number wins over a position. */
export function pageTyped(typed: string, labels: PageLabels, pageCount: number): number | null {
  const exact = typed.trim();
  const text = foldText(exact);
  const page =
    labels.indexOf(exact) + 1 ||
    labels.findIndex((label) => foldText(label) === text) + 1 ||
    Number(/^\d+$/.exec(text)?.[0]);
  return page >= 1 && page <= pageCount ? page : null;
}
