import { clamp } from '@/src/shared/numbers';

import { breathe } from '../breathing';
import type { Destination, Link, Rect } from '../protocol/values';
import { croppedBounds, placerFor, scratchBox } from './pageGeometry';
import type { PdfDocument } from './PdfDocument';
import type { Pdfium } from './Pdfium';

const ACTION = { goTo: 1, uri: 3 };
/** By kind of view, where its parameters hold the left and the top. /XYZ has a call of its own. */
const CORNERS: Record<number, { left?: number; top: number }> = {
  3: { top: 0 },
  5: { left: 0, top: 3 },
  7: { top: 0 },
};
const WEB_OR_MAIL = /^(https?:\/\/|mailto:)[^\s\p{C}]+$/iu;
const MAX_LINKS = 2000;

async function readDestination(
  { pdfium, handle }: PdfDocument,
  destination: number,
): Promise<Destination | null> {
  const { api, scratch } = pdfium;
  const page = 1 + (await pdfium.run(() => api.FPDFDest_GetDestPageIndex(handle, destination)));
  if (page < 1 || page > api.FPDF_GetPageCount(handle)) return null;

  const [hasAt, pointAt] = [scratch + 16, scratch];
  if (
    await pdfium.run(() =>
      api.FPDFDest_GetLocationInPage(
        destination,
        hasAt,
        hasAt + 4,
        hasAt + 8,
        pointAt,
        pointAt + 4,
        pointAt + 8,
      ),
    )
  ) {
    const [hasLeft, hasTop] = pdfium.words(hasAt, 2);
    const [left, top] = pdfium.floats(2);
    return { page, left: hasLeft ? left : undefined, top: hasTop ? top : undefined };
  }
  const corner = CORNERS[await pdfium.run(() => api.FPDFDest_GetView(destination, hasAt, pointAt))];
  const parameters = pdfium.floats(4);
  return { page, left: parameters[corner?.left ?? -1], top: parameters[corner?.top ?? -1] };
}

/** Where a link or an outline's entry leads. Launching, scripts, other files and other schemes lead nowhere. */
export async function readTarget(
  document: PdfDocument,
  source: number,
  actionOf: (source: number) => number,
  destinationOf: (document: number, source: number) => number,
): Promise<{ destination: Destination } | { address: string } | null> {
  const { pdfium, handle } = document;
  const { api } = pdfium;
  const action = await pdfium.run(() => actionOf(source));
  const kind = action === 0 ? ACTION.goTo : await pdfium.run(() => api.FPDFAction_GetType(action));
  if (kind === ACTION.uri) {
    const bytes = await pdfium.output((buffer, length) =>
      api.FPDFAction_GetURIPath(handle, action, buffer, length),
    );
    const address = new TextDecoder()
      .decode(bytes.subarray(0, -1))
      .trim()
      .replace(/^www\./i, 'https://$&')
      .replaceAll(' ', '%20');
    return WEB_OR_MAIL.test(address) ? { address } : null;
  }
  const destination =
    kind === ACTION.goTo &&
    (await readDestination(document, await pdfium.run(() => destinationOf(handle, source))));
  return destination ? { destination } : null;
}

export async function readLinks(document: PdfDocument, page: number, signal?: AbortSignal): Promise<Link[]> {
  const { pdfium } = document;
  const { api, scratch } = pdfium;
  const place = await placerFor(pdfium, page);
  const links: Link[] = [];
  for (let position = 0; links.length < MAX_LINKS;) {
    await breathe(signal);
    pdfium.words(scratch, 1).set([position]);
    if (!(await pdfium.run(() => api.FPDFLink_Enumerate(page, scratch, scratch + 4)))) break;
    const [next = 0, link = 0] = pdfium.words(scratch, 2);
    position = next;
    await pdfium.run(() => api.FPDFLink_GetAnnotRect(link, scratch));
    const rect = place(scratchBox(pdfium));
    const target = await readTarget(document, link, api.FPDFLink_GetAction, api.FPDFLink_GetDest);
    if (target) links.push({ rect, ...target });
  }
  return links;
}

export async function spotOnPage(pdfium: Pdfium, page: number, destination: Destination): Promise<Rect> {
  const visible = croppedBounds(pdfium, page);
  const { left = visible.left, top = visible.top } = destination;
  const { x, y } = (await placerFor(pdfium, page))({ left, top, right: left, bottom: top });
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1), w: 0, h: 0 };
}
