/** A page's text on one line. A soft hyphen stands where a word was broken across two. */
export function joinLines(text: string): string {
  return text.replace(/\u00ad\n?/g, '').replace(/\s+/g, ' ');
}
