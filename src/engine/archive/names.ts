import { analyse } from 'chardet';

const SAMPLE_BYTES = 4096;
/** No archiver writes names in these. */
const NOT_A_CODE_PAGE = /^(UTF-16|UTF-32|ISO.2022)/;

/**
 * Decodes names that an archive holds in the code page of the computer that made it.
 * Order depends on it: full-width digits are numbers, and a Shift-JIS letter may end in a backslash.
 */
export function legacyNameDecoder(names: readonly Uint8Array[]): (name: Uint8Array) => string {
  const sample: number[] = [];
  for (const name of names) {
    if (sample.length < SAMPLE_BYTES && name.some((byte) => byte > 0x7f)) sample.push(...name, 0x20);
  }
  const likeliest = analyse(Uint8Array.from(sample)).find(({ name }) => !NOT_A_CODE_PAGE.test(name));
  const decoder = new TextDecoder(likeliest?.name);
  return (name) => decoder.decode(name);
}

export function withForwardSlashes(name: string): string {
  return name.replaceAll('\\', '/');
}
