import { perName } from './memo';
import { compareKeys, naturalKey } from './text';

const OTHER_SCRIPT = /[^\P{L}\p{sc=Latin}]/u;
const OPENING_MARKS = /^[¡¿«「『【〈《]+/;
/** Parts a key's Latin start, which plain comparison orders, from the rest. */
export const SCRIPT_CHANGE = '\uffff';

let language: string | undefined;
let collator: Intl.Collator | undefined;

export function orderNamesAs(locale: string): void {
  language = locale;
  collator = undefined;
}

/** For `compareNameKeys`: natural order, blind to case and accents, with other scripts after Z. */
export const nameKey = perName((name) => {
  const text = name.trim().replace(OPENING_MARKS, '');
  const change = text.search(OTHER_SCRIPT);
  if (change < 0) return naturalKey(text);
  return naturalKey(text.slice(0, change)) + SCRIPT_CHANGE + text.slice(change).toLowerCase();
});

/** Only other scripts need the collator, whose every comparison crosses JNI on Android. */
export function compareNameKeys(a: string, b: string): number {
  const rest = a.indexOf(SCRIPT_CHANGE) + 1;
  if (rest === 0 || !b.startsWith(a.slice(0, rest))) return compareKeys(a, b);
  collator ??= new Intl.Collator(language, { numeric: true });
  return collator.compare(a.slice(rest), b.slice(rest)) || compareKeys(a, b);
}
