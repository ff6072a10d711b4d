/**
 * A RAR4 Unicode name is either UTF-8, or a legacy name, a zero, and UTF-16 packed against that name:
 * a usual high byte, then groups of four steps, each group led by a byte of four two-bit step kinds.
 */
export function unpackRar4Name(field: Uint8Array): string {
  const legacyLength = field.indexOf(0);
  if (legacyLength < 0) return new TextDecoder().decode(field);
  let position = legacyLength + 1;
  const next = () => field[position++] ?? 0;
  const usualHigh = next() << 8;
  let name = '';

  function copyRun(): void {
    const run = next();
    const [shift, high] = run & 0x80 ? [next(), usualHigh] : [0, 0];
    const end = Math.min(name.length + (run & 0x7f) + 2, field.length);
    for (const byte of field.subarray(name.length, end)) {
      name += String.fromCharCode(high | ((byte + shift) & 0xff));
    }
  }

  while (position < field.length) {
    const kinds = next();
    for (let bit = 6; bit >= 0 && position < field.length; bit -= 2) {
      const kind = (kinds >> bit) & 3;
      if (kind === 0) name += String.fromCharCode(next());
      else if (kind === 1) name += String.fromCharCode(next() | usualHigh);
      else if (kind === 2) name += String.fromCharCode(next() | (next() << 8));
      else copyRun();
    }
  }
  return name;
}
