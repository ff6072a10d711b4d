import { foldText } from '@/src/shared/text';

import { tagKey } from './fields';

const MAX_SUGGESTIONS = 8;

/** Known tags that hold the typed text, those that start with it first. `known` comes most used first. */
export function suggestTags(known: readonly string[], chosen: readonly string[], typed: string): string[] {
  const taken = new Set(chosen.map(tagKey));
  const wanted = foldText(typed.trim());
  const starting: string[] = [];
  const holding: string[] = [];
  for (const tag of known) {
    const at = taken.has(tagKey(tag)) ? -1 : foldText(tag).indexOf(wanted);
    if (at >= 0) (at === 0 ? starting : holding).push(tag);
    if (starting.length === MAX_SUGGESTIONS) break;
  }
  return [...starting, ...holding].slice(0, MAX_SUGGESTIONS);
}
