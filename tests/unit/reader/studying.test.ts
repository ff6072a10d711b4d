import { notesAsMarkdown } from '@/src/features/annotations/domain/markdown';
import { outlineRows, unfoldedAround } from '@/src/features/annotations/domain/outline';
import { pageTyped } from '@/src/features/books/domain/pageLabels';

test.each([
  ['2', 4],
  [' II ', 2],
  ['5', 5],
  ['6', null],
  ['', null],
])('the typed page %j is position %j', (typed, page) => {
  expect(pageTyped(typed, ['i', 'ii', '1', '2', '3'], 5)).toBe(page);
});

test('long contents are folded but for the current section, and a filter looks into the folds', () => {
  const entries = ['Tides', 'Winds'].flatMap((title) => [
    { title, level: 0 },
    ...Array.from({ length: 30 }, (_, index) => ({ title: `${title} table ${index}`, level: 1 })),
  ]);
  const titles = (current, filter = '') =>
    outlineRows(entries, unfoldedAround(entries, current), filter).map(({ title }) => title);
  expect(titles(0)).toEqual(['Tides', 'Winds']);
  expect(titles(40)).toHaveLength(32);
  expect(titles(0, '29 WIND')).toEqual(['Winds table 29']);
});

test('shared notes stand under their sections, and their text stays text', () => {
  const highlight = { text: '1. a *star*\n<b>', note: '# mine\n- too', rects: [], color: 'yellow' };
  const notes = [
    { note: highlight, place: 'Page ii (2)', section: 'Tides' },
    { note: { title: 'Chart', note: '' }, place: 'Page 3', section: 'Tides' },
  ];
  expect(notesAsMarkdown('Almanac', notes).split('\n\n')).toEqual([
    '# Almanac',
    '## Tides',
    '**Page ii (2)**',
    '> 1\\. a \\*star\\* \\<b\\>',
    '\\# mine  \n\\- too',
    '**Page 3** · Chart\n',
  ]);
});
