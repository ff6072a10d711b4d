const UNSPACED = '[\\u0e00-\\u0e7f\\u3000-\\u30ff\\u3400-\\u9fff\\uff00-\\uffef]';
const BREAK_WITHOUT_SPACE = new RegExp(`(${UNSPACED}) ?\\n(?=${UNSPACED})`, 'g');
const BROKEN_WORD = /([\p{L}\d-]{0,40})\u00ad\n?([\p{L}\d-]{0,40})/gu;
/** English words that are far more often half of a compound than a syllable. */
const COMPOUND =
  /^(well|self|half|ill|all|so|non|cross|long|short|two|three|first|second|third|twenty|thirty)-(?!(er|est|ing|ed|en|ly|ness|ow|lution|cial|ciety)s?$)|-(based|known|like|free|specific|related|oriented|defined|dependent|dimensional|level|scale|term|called)$/i;

/** A PDF does not say whether a hyphen at a line's end belongs to the word, so this goes by the page and the word. */
function keepsHyphen(first: string, second: string, page: string): boolean {
  const compound = `${first}-${second}`;
  if (first === '' || second === '' || page.includes(first + second)) return false;
  return page.includes(compound) || /-.*-|\d-|-\d|\p{Ll}-\p{Lu}/u.test(compound) || COMPOUND.test(compound);
}

/** A part of a page's text on one line, as it was written. A soft hyphen stands where a line ended in a hyphen. */
export function joinLines(text: string, page = text): string {
  const whole = text.includes('\u00ad')
    ? text.replace(
        BROKEN_WORD,
        (_, first: string, second: string) => first + (keepsHyphen(first, second, page) ? '-' : '') + second,
      )
    : text;
  return whole
    .replace(BREAK_WITHOUT_SPACE, '$1')
    .replace(/(\S-)\n/g, '$1')
    .replace(/\s+/g, ' ');
}
