import type { BookFormat } from '@/src/engine/protocol/values';
import type { BookMetadata } from '@/src/features/books/domain/book';
import { formatOfName, withoutExtension } from '@/src/shared/fileName';

import { foundFields } from './fields';
import { matchPattern, parsePattern, tidyName, type Pattern, type PatternProblem } from './pattern';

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

/** Most end in `.cb{*}`, because in a PDF's name `v2` is a version and a dash is not an author. */
export const DEFAULT_RULES: ExtractionRule[] = [
  '{*}[{author}] {title} 第{volume}巻{*}',
  '{series} v{volume} - {title} ({year}){*}.cb{*}',
  '{title} {volume} ({year}){*}.cb{*}',
  '{author} - {title} v{volume}.cb{*}',
  '{title} v{volume}{*}.cb{*}',
  '{title} ({year}){*}.cb{*}',
  '{title} vol{volume}',
].map((pattern, order) => ({ id: `default-${order}`, order, pattern, enabled: true }));

const parsedPatterns = new WeakMap<ExtractionRule, Pattern | PatternProblem>();

function patternOf(rule: ExtractionRule): Pattern | null {
  const parsed = parsedPatterns.get(rule) ?? parsePattern(rule.pattern);
  parsedPatterns.set(rule, parsed);
  return 'problem' in parsed ? null : parsed;
}

/** The first enabled rule that covers the whole name, and what it reads there. */
export function matchRules(
  fileName: string,
  rules: readonly ExtractionRule[],
  format: BookFormat | null = formatOfName(fileName),
): RuleMatch | null {
  const name = tidyName(withoutExtension(fileName));
  for (const rule of rules) {
    const pattern = rule.enabled ? patternOf(rule) : null;
    if (!pattern || (pattern.formats && !pattern.formats.some((allowed) => allowed === format))) continue;
    const captures = matchPattern(pattern, name);
    if (!captures) continue;
    const { title, author, series, publisher, volume, year } = captures;
    const fields = foundFields({
      title,
      author: author ? [author] : [],
      series,
      publisher,
      volume: volume ? Number(volume) : null,
      publishedDate: year,
    });
    return { rule, fields };
  }
  return null;
}

export function areDefaultRules(rules: readonly ExtractionRule[]): boolean {
  return (
    rules.length === DEFAULT_RULES.length &&
    rules.every(({ pattern, enabled }, index) => enabled && pattern === DEFAULT_RULES[index]?.pattern)
  );
}
