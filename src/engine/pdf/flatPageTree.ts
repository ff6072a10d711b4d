/**
 * The object numbers of a book's pages, if `source` shows one list that holds them all, as scanners write it.
 * They are only hints: PDFium checks each against the real page tree.
 */
export function flatPageObjects(source: string, pageCount: number): number[] {
  for (const [, kids = ''] of source.matchAll(/\/Kids\s*\[([\d\sR]*)\]/g)) {
    const references = kids.split('R').slice(0, -1);
    if (references.length === pageCount) return references.map((reference) => parseInt(reference, 10));
  }
  return [];
}
