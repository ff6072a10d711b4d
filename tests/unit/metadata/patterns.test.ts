import fc from 'fast-check';

import { tidyName } from '@/src/features/metadata/domain/numberShapes';
import { matchPattern, parsePattern } from '@/src/features/metadata/domain/pattern';
import { DEFAULT_RULES, matchRules } from '@/src/features/metadata/domain/rules';
import { formatOfName, withoutExtension } from '@/src/shared/fileName';

const rule = (pattern, enabled = true) => ({ id: pattern, order: 0, pattern, enabled });
const read = (pattern, fileName, format?) =>
  matchRules({ fileName, format }, [rule(pattern)])?.fields ?? null;
const moths = (volume) => ({ title: 'Moths', series: 'Moths', volume });
const SEEDED = { seed: 7, numRuns: 1500 };

describe('a pattern', () => {
  test.each([
    [
      '{author} - {title} ({publisher}, {year})',
      'Ana Roe - The Quiet Bay (Fennel House, 2011).pdf',
      { author: ['Ana Roe'], title: 'The Quiet Bay', publisher: 'Fennel House', publishedDate: '2011' },
    ],
    ['{author} - {title}', 'A - B - C.pdf', { author: ['A'], title: 'B - C' }],
    ['{Title}_BY_{ author }', 'Moths  by Roe.pdf', { title: 'Moths', author: ['Roe'] }],
    ['{title} v{volume}', 'Moths Volume 12.pdf', moths(12)],
    ['{title} v{volume}', 'Moths #0.pdf', moths(0)],
    ['{title} v{volume}', 'Moths 12.pdf', null],
    ['{title} vol{volume}', 'Moths v2.pdf', null],
    ['{title} rev{volume}', 'Moths rev2.pdf', moths(2)],
    ['{title} {volume}', 'Moths 第十二巻.pdf', moths(12)],
    ['{title} {chapter}', 'Moths Kapitel 7.pdf', { title: 'Moths', series: 'Moths', chapter: 7 }],
    ['{title} v{volume}', '[Scans] Moths v03 (Digital).cbz', moths(3)],
    ['{title} v{volume}{*}', 'Moths v01-03.pdf', { title: 'Moths', series: 'Moths', volume: 1 }],
    ['{title} v{volume}{*}', 'Moths v01-v03.pdf', { title: 'Moths', series: 'Moths', volume: 1 }],
    ['{title} v{volume}{*}', 'Moths v2b.pdf', null],
    ['{title} v{volume}{*}', 'Moths v1.25.pdf', { title: 'Moths', series: 'Moths', volume: 1.25 }],
    ['{title}{volume}', 'Moths2049.cbz', null],
    ['{title} {year}', 'Moths 1899.pdf', null],
    ['{title} {year}{*}', 'Moths 20210.pdf', null],
    ['{author}{title}', '📚Moths.pdf', { author: ['📚'], title: 'Moths' }],
    ['{author} - {title}', '-- - Moths.pdf', null],
    ['{title}.pdf', 'Moths.PDF', { title: 'Moths' }],
    ['{title}.pdf', 'Moths.cbz', null],
    ['{title}.cb{*}', 'Moths.RAR', { title: 'Moths' }],
  ])('%s reads %s', (pattern, name, expected) => {
    expect(read(pattern, name)).toEqual(expected);
  });

  test('for archives goes by the content when that is known', () => {
    expect(read('{title} v{volume}.cb{*}', 'Moths v2', 'cbz')).toEqual(moths(2));
    expect(read('{title} v{volume}.cb{*}', 'Moths v2.cbz', 'pdf')).toBeNull();
  });

  test('is text, never a regular expression', () => {
    const pattern = '(a+)+$ [x] .* \\d ^|? {title}';
    expect(read(pattern, '(a+)+$ [x] .* \\d ^|? Moths.pdf')).toEqual({ title: 'Moths' });
    expect(read('a.c {title}', 'abc Moths.pdf')).toBeNull();
  });

  test.each([
    ['  ', { problem: 'empty' }],
    ['{title', { problem: 'strayBrace' }],
    ['{title}}', { problem: 'strayBrace' }],
    ['{name}', { problem: 'unknownToken', token: '{name}' }],
    ['{constructor}', { problem: 'unknownToken', token: '{constructor}' }],
    ['{title} {title}', { problem: 'repeatedToken', token: '{title}' }],
    ['{*} notes', { problem: 'noField' }],
    [`{title}${'x'.repeat(200)}`, { problem: 'tooLong' }],
  ])('%s is refused, and matches nothing', (pattern, problem) => {
    expect(parsePattern(pattern)).toEqual(problem);
    expect(read(pattern, `${pattern}.pdf`)).toBeNull();
  });
});

test('the first enabled rule that matches wins', () => {
  const rules = [
    rule('{series} - {title}', false),
    rule('{title} ({year})'),
    rule('{author} - {title}'),
    rule('{title}'),
  ];
  expect(matchRules({ fileName: 'Roe - Moths.pdf' }, rules).rule).toBe(rules[2]);
});

test.each([
  ['Book.CBZ', 'Book', 'cbz'],
  ['Vol.2', 'Vol.2', null],
  ['a.tar.zip', 'a.tar', 'cbz'],
  ['._Book.cbz', '._Book', null],
  ['.pdf', '.pdf', null],
  ['notes.txt', 'notes', null],
])('the name %s', (name, stem, format) => {
  expect([withoutExtension(name), formatOfName(name)]).toEqual([stem, format]);
});

describe('fuzzing', () => {
  /** Counts each attempt to match a fixed part, which is where backtracking would show. */
  function attemptsToMatch(text, name) {
    const pattern = parsePattern(text);
    let attempts = 0;
    for (const { shape } of pattern.parts.filter((part) => part.shape))
      shape.exec = (input) => (attempts++, RegExp.prototype.exec.call(shape, input));
    matchPattern(pattern, name);
    return { attempts, bound: pattern.parts.length * (name.length + 1) };
  }

  test.each([
    [`${'{*}a'.repeat(45)}{title}b`, 'a'.repeat(5000)],
    [`${'{*}'.repeat(60)}{title}!`, 'a'.repeat(5000)],
    ['{author} {series} {publisher} {title} {volume} {*} {year}', '1 '.repeat(2500)],
    ['{*}-{author}-{series}-{title}!', `${'-'.repeat(5000)}a`],
  ])('the work on a crafted name is linear: %s', (pattern, name) => {
    const { attempts, bound } = attemptsToMatch(pattern, name);
    expect(attempts).toBeGreaterThan(0);
    expect(attempts).toBeLessThanOrEqual(bound);
  });

  test('agrees with a backtracking regular expression on every small case', () => {
    const gaps = fc.array(fc.constantFrom('', 'a', 'b', ' ', 'ab', '{*}'), { minLength: 4, maxLength: 4 });
    const names = fc.string({ unit: fc.constantFrom('a', 'b', 'A', ' '), maxLength: 12 }).map(tidyName);
    fc.assert(
      fc.property(gaps, names, ([a, b, c, d], name) => {
        const text = tidyName(`${a}{author}${b}${c}{title}${d}`);
        const source = text.replaceAll('{*}', '.*?').replace(/\{\w+\}/g, '( *[^ ].*?)');
        const [, author, title] = new RegExp(`^${source}$`, 'i').exec(name) ?? [];
        expect(matchPattern(parsePattern(text), name)).toEqual(
          author ? { author: author.trim(), title: title.trim() } : null,
        );
      }),
      SEEDED,
    );
  });

  test('mutated patterns and names give no error and no empty field', () => {
    const mutated = (samples) =>
      fc
        .tuple(
          fc.constantFrom(...samples),
          fc.nat(50),
          fc.nat(4),
          fc.string({ unit: 'binary', maxLength: 4 }),
          fc.constantFrom('', '{', '}', '{*}', '\\', '(', '\ud83d'),
        )
        .map(([text, at, cut, junk, mark]) => text.slice(0, at) + junk + mark + text.slice(at + cut));
    const patterns = mutated(DEFAULT_RULES.map(({ pattern }) => pattern));
    const names = mutated([
      'Kim - Sky Harbor v03.cbz',
      '[霧野] 雲海 第03巻.zip',
      'Tin Vol. 01 - Rust (2020) (x).cbr',
    ]);
    let matches = 0;
    fc.assert(
      fc.property(patterns, names, (pattern, name) => {
        const fields = matchRules({ fileName: name }, [rule(pattern), ...DEFAULT_RULES])?.fields;
        matches += Number(fields !== undefined);
        for (const value of Object.values(fields ?? {})) expect(String(value)).toMatch(/\S/);
      }),
      SEEDED,
    );
    expect(matches).toBeGreaterThan(100);
  });
});
