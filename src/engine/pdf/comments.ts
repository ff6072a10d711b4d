import { scratchBox, type PdfBox } from './pageGeometry';
import type { PdfDocument } from './PdfDocument';

/** Links, pop-ups, which repeat their parent's text, and form fields. */
const NOT_COMMENTS = [2, 16, 20];

/** Reads a page's comments without loading the page, which would parse all that it draws. */
export async function readComments({ pdfium, handle }: PdfDocument, page: number) {
  const { api, scratch } = pdfium;
  const comments: { box: PdfBox; note: string; author: string }[] = [];
  const count = await pdfium.run(() => api.EPDFPage_GetAnnotCountRaw(handle, page - 1));
  for (let index = 0; index < count; index++) {
    const annotation = await pdfium.run(() => api.EPDFPage_GetAnnotRaw(handle, page - 1, index));
    if (annotation === 0) continue;
    const field = async (key: string) => {
      const name = pdfium.name(key);
      return (
        await pdfium.text((buffer, length) => api.FPDFAnnot_GetStringValue(annotation, name, buffer, length))
      ).trim();
    };
    const isComment = !NOT_COMMENTS.includes(await pdfium.run(() => api.FPDFAnnot_GetSubtype(annotation)));
    const note = isComment ? (await field('Contents')).replace(/\r\n?/g, '\n') : '';
    if (note !== '') {
      await pdfium.run(() => api.FPDFAnnot_GetRect(annotation, scratch));
      comments.push({ box: scratchBox(pdfium), note, author: await field('T') });
    }
    api.FPDFPage_CloseAnnot(annotation);
  }
  return comments;
}
