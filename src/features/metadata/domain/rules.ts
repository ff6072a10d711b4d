import type { Book, BookMetadata } from '@/src/features/books/domain/book';
import { formatOfName, withoutExtension } from '@/src/shared/fileName';
import { perObject } from '@/src/shared/memo';

import { foundFields, MAX_TEXT_LENGTH } from './fields';
import { readNumberedName, type NumberedName } from './numberedName';
import { tidyName } from './numberShapes';
import { matchPattern, parsePattern, type Captures } from './pattern';

export interface ExtractionRule {
  id: string;
  order: number;
  pattern: string;
  enabled: boolean;
}

export interface RuleMatch {
  rule: ExtractionRule;
  fields: Partial<BookMetadata>;
}

export type NamedFile = Pick<Book, 'fileName'> & Partial<Pick<Book, 'folder' | 'format'>>;

/** A name as it is written, or in the standard form `Series v1 c2 - Title`, without release tags. */
type Form = 'written' | 'standard';

const DEFAULTS: [pattern: string, reads: Form, sample: string][] = [
  ['{series} v{volume} c{chapter} - {title}', 'standard', 'Wicker Tide Vol.4 Ch.31 - Low Water.cbz'],
  ['{title} v{volume} c{chapter}', 'standard', 'Cloud Shepherd - c012 (v02) [Scans].cbz'],
  ['{author} - {title} v{volume}.cb{*}', 'written', 'Kim - Sky Harbor v03.cbz'],
  ['{series} v{volume} - {title}', 'standard', 'Pélagie - T03 - Le Phare.cbz'],
  ['{series} c{chapter} - {title}', 'standard', 'Barley Moon - Ep. 001 - Moving Day.cbz'],
  ['{title} v{volume}', 'standard', 'Vesper Patrol 011 (2019) (Digital).cbr'],
  ['{title} c{chapter}', 'standard', 'Barley Moon Chapter 104.pdf'],
  ['{title} ({year}){*}.cb{*}', 'written', 'The Last Tram (2017) (Digital).cbz'],
];

export const DEFAULT_RULES: ExtractionRule[] = DEFAULTS.map(([pattern], order) => ({
  id: `standard-${order}`,
  order,
  pattern,
  enabled: true,
}));

const asDefault = ({ id, pattern }: ExtractionRule) =>
  DEFAULTS[DEFAULT_RULES.findIndex((rule) => rule.id === id && rule.pattern === pattern)];

/** Undefined for a rule that the user wrote or changed. */
export const sampleOf = (rule: ExtractionRule) => asDefault(rule)?.[2];

const compile = perObject((rule: ExtractionRule) => {
  const parsed = parsePattern(rule.pattern);
  const only = asDefault(rule)?.[1];
  const forms: Form[] = only ? [only] : ['written', 'standard'];
  return rule.enabled && !('problem' in parsed) ? { pattern: parsed, forms } : null;
});

/** Stands for a series that nothing names. */
const UNNAMED = '\u0002';

function standardForm({ series, volume, chapter, title }: NumberedName): string {
  const parts = [
    series || UNNAMED,
    volume !== undefined && `v${volume}`,
    chapter !== undefined && `c${chapter}`,
  ];
  return [...parts, title && `- ${title}`].filter(Boolean).join(' ');
}

function fieldsOf(captures: Captures, read: NumberedName | null, form: Form): Partial<BookMetadata> {
  const { title, series, publisher, volume, chapter } = captures;
  const { author, year } = form === 'standard' ? { ...read, ...captures } : captures;
  return foundFields({
    title,
    author: author ? [author] : [],
    series: series ?? (volume || chapter ? (title ?? read?.series) : null),
    publisher,
    volume: volume ? Number(volume) : null,
    chapter: chapter ? Number(chapter) : null,
    publishedDate: year,
  });
}

/** The first enabled rule that covers the whole name, and what it reads there. */
export function matchRules(file: NamedFile, rules: readonly ExtractionRule[]): RuleMatch | null {
  const format = file.format ?? formatOfName(file.fileName);
  const name = withoutExtension(file.fileName);
  const read =
    name.length > MAX_TEXT_LENGTH ? null : readNumberedName(name, file.folder ?? null, format === 'pdf');
  const names = { written: tidyName(name), standard: read && standardForm(read) };
  for (const rule of rules) {
    const { pattern, forms = [] } = compile(rule) ?? {};
    if (!pattern || (pattern.formats && !pattern.formats.some((allowed) => allowed === format))) continue;
    for (const form of forms) {
      const captures = names[form] !== null && matchPattern(pattern, names[form]);
      if (captures) return { rule, fields: fieldsOf(captures, read, form) };
    }
  }
  return null;
}

export const areDefaultRules = (rules: readonly ExtractionRule[]) =>
  rules.length === DEFAULT_RULES.length &&
  rules.every((rule, index) => rule.enabled && asDefault(rule) === DEFAULTS[index]);
