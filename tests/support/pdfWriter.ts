export interface PageSpec {
  content?: string;
  /** More entries for the page's dictionary, such as `/Rotate 90`. */
  entries?: string;
  /** Drawn by `/Im Do`. */
  image?: { entries: string; data: Uint8Array };
}

interface PdfSpec {
  /** More entries for the catalog, and the objects that they refer to, numbered from 4. */
  catalog?: string;
  objects?: string[];
  /** The dictionary of the font /F. */
  font?: string;
}

const HELVETICA = '/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding';

/** Lines of 20-point text, whose first baseline starts at (40, 340) of the 300 × 400 page. */
export const lines = (...texts: string[]) =>
  `BT /F 20 Tf 26 TL 40 340 Td ${texts.map((text) => `(${text}) Tj`).join(' T* ')} ET`;

/** A PDF long enough for its text to be read by workers. Every tenth page says "lighthouse". */
export const longPdf = (pageCount = 90) =>
  writePdf(
    Array.from({ length: pageCount }, (_, index) => ({
      content: lines(`Page ${index + 1}`, (index + 1) % 10 ? 'open water' : 'the lighthouse'),
    })),
  );

/** A PDF laid out as scanners write them: a flat page tree, and each page beside its own picture. */
export function writePdf(pages: PageSpec[], { catalog = '', objects = [], font = HELVETICA }: PdfSpec = {}) {
  const latin1 = (text: string) => Buffer.from(text, 'latin1');
  const stream = (entries: string, data: Uint8Array) =>
    Buffer.concat([latin1(`<<${entries}/Length ${data.length}>>\nstream\n`), data, latin1('\nendstream')]);
  const numberOf = (index: number) => 4 + objects.length + index * 3;

  const bodies = [
    `<</Type/Catalog/Pages 2 0 R${catalog}>>`,
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, index) => `${numberOf(index)} 0 R`).join(' ')}]>>`,
    `<</Type/Font${font}>>`,
    ...objects,
    ...pages.flatMap(({ content = '', entries = '', image }, index) => [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 300 400]/Contents ${numberOf(index) + 1} 0 R${entries}` +
        `/Resources<</Font<</F 3 0 R>>/XObject<</Im ${numberOf(index) + 2} 0 R>>>>>>`,
      stream('', latin1(content)),
      image ? stream(`/Subtype/Image${image.entries}`, image.data) : 'null',
    ]),
  ];

  const header = latin1('%PDF-1.4\n');
  const parts = [header];
  let offset = header.length;
  let xref = `xref\n0 ${bodies.length + 1}\n0000000000 65535 f \n`;
  bodies.forEach((body, index) => {
    xref += `${String(offset).padStart(10, '0')} 00000 n \n`;
    const object = [`${index + 1} 0 obj\n`, body, '\nendobj\n'].map((part) =>
      typeof part === 'string' ? latin1(part) : part,
    );
    parts.push(...object);
    offset += object.reduce((sum, part) => sum + part.length, 0);
  });
  const trailer = `trailer\n<</Size ${bodies.length + 1}/Root 1 0 R>>\nstartxref\n${offset}\n%%EOF\n`;
  return Buffer.concat([...parts, latin1(xref + trailer)]);
}
