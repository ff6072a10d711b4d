import { breathe } from '../breathing';
import type { Destination, OutlineEntry } from '../protocol/values';
import { oneLine } from './documentFacts';
import { readTarget } from './links';
import type { PdfDocument } from './PdfDocument';

const MAX_OUTLINE_ENTRIES = 50_000;

interface Walked {
  entry: number;
  level: number;
}

const walks = new WeakMap<PdfDocument, Walked[]>();

async function entriesOf(document: PdfDocument, signal?: AbortSignal): Promise<Walked[]> {
  const known = walks.get(document);
  if (known) return known;
  const { pdfium, handle } = document;
  const { api } = pdfium;
  const firstChild = (parent: number) => pdfium.run(() => api.FPDFBookmark_GetFirstChild(handle, parent));

  // A damaged outline can lead back to an earlier entry.
  const seen = new Map<number, Walked>();
  const pending = [{ entry: await firstChild(0), level: 0 }];
  for (let next = pending.pop(); next && seen.size < MAX_OUTLINE_ENTRIES; next = pending.pop()) {
    const { entry, level } = next;
    if (entry === 0 || seen.has(entry)) continue;
    seen.set(entry, next);
    await breathe(signal);
    pending.push(
      { entry: await pdfium.run(() => api.FPDFBookmark_GetNextSibling(handle, entry)), level },
      { entry: await firstChild(entry), level: level + 1 },
    );
  }
  const entries = [...seen.values()];
  walks.set(document, entries);
  return entries;
}

export async function readOutline(document: PdfDocument, signal?: AbortSignal): Promise<OutlineEntry[]> {
  const { pdfium } = document;
  const outline: OutlineEntry[] = [];
  for (const { entry, level } of await entriesOf(document, signal)) {
    await breathe(signal);
    const title = await pdfium.text((buffer, length) =>
      pdfium.api.FPDFBookmark_GetTitle(entry, buffer, length),
    );
    outline.push({ title: oneLine(title), level });
  }
  return outline;
}

export async function readOutlineDestinations(
  document: PdfDocument,
  positions: readonly number[],
  signal?: AbortSignal,
) {
  const { api } = document.pdfium;
  const entries = await entriesOf(document, signal);
  const destinations: (Destination | null)[] = [];
  for (const position of positions) {
    await breathe(signal);
    const target = await readTarget(
      document,
      entries[position]?.entry ?? 0,
      api.FPDFBookmark_GetAction,
      api.FPDFBookmark_GetDest,
    );
    destinations.push(target && 'destination' in target ? target.destination : null);
  }
  return destinations;
}
