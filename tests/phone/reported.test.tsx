import { fullName } from '@/src/features/books/presentation/wording';
import { sortedBooks } from '@/src/features/library/data/sortedBooks';
import { groupBy } from '@/src/shared/groupBy';

import { fixture, reported } from '../support/books';
import { bookNamed } from './support/library';
import { phone, screen, within } from './support/phone';

test('odd files are imported as they were meant, or refused with their cause', async () => {
  const files = reported.filter(({ expected }) => !expected.locale);
  const sound = files.filter(({ expected }) => expected.opens);
  const count = sound.reduce((sum, { expected }) => sum + (expected.innerBooks ?? 1), 0);
  await phone.launch();
  await phone.import(files, new RegExp(`${count} imported.*${files.length - sound.length} failed`));

  await phone.press('Details');
  await phone.find('import-failure');
  for (const { name, expected } of files.filter((file) => !sound.includes(file))) {
    const row = screen.getAllByTestId('import-failure').find((each) => within(each).queryByText(name));
    expect(row).toHaveTextContent(new RegExp(`${name}.*${expected.causeNames}`));
  }

  for (const file of sound.filter(({ expected }) => !expected.innerBooks)) {
    const { pageCount, direction, book, orSkipped } = file.expected;
    const stored = bookNamed(file);
    if (orSkipped) expect(JSON.stringify(stored)).not.toContain('\ufffd');
    else expect(stored).toMatchObject({ fileName: file.name, pageCount, ...book });
    expect([file.name, stored.declared.direction]).toEqual([file.name, direction]);
  }

  const state = phone.store.getState();
  const shelf = sortedBooks(state.books, state.libraryView.sort);
  for (const ranked of groupBy(
    files.filter(({ expected }) => expected.rankInKind),
    ({ kind }) => kind,
  ).values()) {
    const names = ranked
      .sort((a, b) => a.expected.rankInKind - b.expected.rankInKind)
      .map(({ name }) => name);
    const shown = shelf.filter(({ fileName }) => names.includes(fileName));
    expect(shown.map(({ fileName }) => fileName)).toEqual(names);
    expect([...new Set(shown.map(fullName))]).toEqual(
      ranked.map(({ expected }) => expect.stringContaining(expected.labelContains ?? '')),
    );
  }
  expect(bookNamed(fixture('comicinfo-front-cover')).coverPage).toBe(2);
});
