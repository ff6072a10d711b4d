import type { OutlineEntry } from '../protocol/values';
import type { PdfDocument } from './PdfDocument';

const PDFACTION_GOTO = 1;
const MAX_OUTLINE_ENTRIES = 50_000;

const utf16 = new TextDecoder('utf-16le');

/** Titles come with NULs and line breaks. */
function oneLine(bytes: Uint8Array): string {
  return utf16
    .decode(bytes)
    .replace(/\p{Cc}+$/u, '')
    .replace(/\p{Cc}+/gu, ' ');
}

export async function readInfoField({ pdfium, handle }: PdfDocument, field: string): Promise<string | null> {
  const name = new TextEncoder().encode(`${field}\0`);
  pdfium.bytes(pdfium.scratch, name.length).set(name);
  const value = await pdfium.output((buffer, length) =>
    pdfium.api.FPDF_GetMetaText(handle, pdfium.scratch, buffer, length),
  );
  return oneLine(value).trim() || null;
}

async function targetPage({ pdfium, handle }: PdfDocument, entry: number): Promise<number | null> {
  const { api } = pdfium;
  // An entry may lead to a web address, or to a page of another file.
  const action = await pdfium.run(() => api.FPDFBookmark_GetAction(entry));
  if (action !== 0 && (await pdfium.run(() => api.FPDFAction_GetType(action))) !== PDFACTION_GOTO)
    return null;
  const destination = await pdfium.run(() => api.FPDFBookmark_GetDest(handle, entry));
  const index = await pdfium.run(() => api.FPDFDest_GetDestPageIndex(handle, destination));
  return index >= 0 && index < api.FPDF_GetPageCount(handle) ? index + 1 : null;
}

export async function readOutline(document: PdfDocument): Promise<OutlineEntry[]> {
  const { pdfium, handle } = document;
  const { api } = pdfium;
  const firstChild = (parent: number) => pdfium.run(() => api.FPDFBookmark_GetFirstChild(handle, parent));

  const outline: OutlineEntry[] = [];
  // A damaged outline can lead back to an earlier entry.
  const seen = new Set<number>();
  const pending = [{ entry: await firstChild(0), level: 0 }];
  for (let next = pending.pop(); next && outline.length < MAX_OUTLINE_ENTRIES; next = pending.pop()) {
    const { entry, level } = next;
    if (entry === 0 || seen.has(entry)) continue;
    seen.add(entry);
    const title = await pdfium.output((buffer, length) => api.FPDFBookmark_GetTitle(entry, buffer, length));
    outline.push({ title: oneLine(title), page: await targetPage(document, entry), level });
    pending.push(
      { entry: await pdfium.run(() => api.FPDFBookmark_GetNextSibling(handle, entry)), level },
      { entry: await firstChild(entry), level: level + 1 },
    );
  }
  return outline;
}
