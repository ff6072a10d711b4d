import { breathe } from '../breathing';
import { latin1 } from './BlockCache';
import type { PdfDocument } from './PdfDocument';

/** Titles come with NULs and line breaks. */
export const oneLine = (text: string) => text.replace(/\p{Cc}+/gu, ' ');

export async function readInfoField({ pdfium, handle }: PdfDocument, field: string): Promise<string | null> {
  const name = pdfium.name(field);
  const value = await pdfium.text((buffer, length) =>
    pdfium.api.FPDF_GetMetaText(handle, name, buffer, length),
  );
  return oneLine(value).trim() || null;
}

export async function declaresRightToLeft({ pdfium, handle }: PdfDocument): Promise<boolean> {
  const name = pdfium.name('Direction');
  const value = await pdfium.output((buffer, length) =>
    pdfium.api.FPDF_VIEWERREF_GetName(handle, name, buffer, length),
  );
  return latin1.decode(value) === 'R2L\0';
}

const MAX_LABEL_LENGTH = 24;

export async function readPageLabels(
  { pdfium, handle }: PdfDocument,
  pageCount: number,
  signal?: AbortSignal,
): Promise<string[]> {
  const labels: string[] = [];
  for (let index = 0; index < pageCount; index++) {
    await breathe(signal);
    const label = await pdfium.text((buffer, length) =>
      pdfium.api.FPDF_GetPageLabel(handle, index, buffer, length),
    );
    labels.push(oneLine(label).trim().slice(0, MAX_LABEL_LENGTH) || String(index + 1));
  }
  return labels.every((label, index) => label === String(index + 1)) ? [] : labels;
}
