import { readComicTags } from '@/src/engine/archive/comicInfo';

import { open, pack } from './support';

async function infoOf(files) {
  const entries = Object.entries(files).map(([name, content]) => ({ name, data: Buffer.from(content) }));
  return (await readComicTags((await open(pack('zip stored', entries))).reader)).comicInfo;
}

const info = (content) => infoOf({ 'ComicInfo.xml': content });
const titled = (title) => `<ComicInfo><Title>${title}</Title></ComicInfo>`;
const declared = (encoding) => `<?xml version="1.0" encoding="${encoding}"?>\r\n${titled('Forêt')}`;

test.each([
  ['UTF-8', titled('Forêt')],
  ['UTF-8 with a BOM', `\ufeff${declared('utf-8')}`],
  ['UTF-8 that calls itself UTF-16, as .NET writes it', declared('utf-16')],
  ['UTF-16LE with a BOM', Buffer.from(`\ufeff${titled('Forêt')}`, 'utf16le')],
  ['UTF-16BE with a BOM', Buffer.from(`\ufeff${titled('Forêt')}`, 'utf16le').swap16()],
  ['UTF-16LE with only a declaration', Buffer.from(declared('utf-16'), 'utf16le')],
  ['declared Windows-1252', Buffer.from(declared('windows-1252'), 'latin1')],
  ['character references', titled('For&#234;&#x74;')],
  ['CDATA, comments and padding', titled('\n  <!-- old --><![CDATA[Forêt]]>\n')],
  [
    'attributes and prefixes',
    '<c:comicinfo xmlns:c="urn:c"><c:TITLE lang="fr">Forêt</c:TITLE></c:comicinfo>',
  ],
])('reads %s', async (_, content) => {
  expect(await info(content)).toEqual({ title: 'Forêt' });
});

test('keeps text as text', async () => {
  const xml = `<ComicInfo><Number>007</Number><Title>&lt;b&gt;Tom & Jerry &amp;amp;</Title><Series/>
    <Writer>Ink</Writer><Writer>Quill</Writer><Pages><Page Image="0"/></Pages></ComicInfo>`;
  expect(await info(xml)).toEqual({ number: '007', title: '<b>Tom & Jerry &amp;', writer: 'Ink, Quill' });
});

test('takes the outermost file, in any case', async () => {
  const files = { 'Book/1/ComicInfo.xml': titled('Chapter'), 'Book/COMICINFO.XML': titled('Book') };
  expect(await infoOf(files)).toEqual({ title: 'Book' });
});

test.each(['', 'not XML', '<Other><Title>No</Title></Other>', '<ComicInfo><Title'])(
  'gives nothing for %j',
  async (content) => {
    expect(await info(content)).toBeNull();
  },
);

test('does not grow by its own entities', async () => {
  const levels = Array.from({ length: 9 }, (_, at) => `<!ENTITY e${at + 1} "${`&e${at};`.repeat(10)}">`);
  const result = await info(`<!DOCTYPE ComicInfo [<!ENTITY e0 "ha">${levels.join('')}]>${titled('&e9;')}`);
  expect(JSON.stringify(result).length).toBeLessThan(1000);
});
