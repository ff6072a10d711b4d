import { safeFileName } from '@/src/infrastructure/sharing/contract';

it.each([
  ['[霧野] 雲海 #3 100%.cbz', '[霧野] 雲海 #3 100%.cbz'],
  ['../../books/a.pdf', '_._.._books_a.pdf'],
  ['What? A: "B"\n.pdf', 'What_ A_ _B__.pdf'],
  ['lone \ud83d.cbz', 'lone _.cbz'],
  ['', '_'],
])('shares %j as %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

it('shortens a long name to what a file system takes, keeping its extension and whole characters', () => {
  const safe = safeFileName(`${'📚'.repeat(300)}.cbz`);
  expect(safe).toBe(`${'📚'.repeat(59)}.cbz`);
});
