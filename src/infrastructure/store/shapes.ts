import type { Fields } from './format';

type Kind = 'string' | 'number' | 'boolean' | 'array' | 'object';

/** The fields that a stored row cannot do without. Checked in place of a schema, which would slow launch. */
export type Shape<Row = Fields> = { [Field in keyof Row]?: Kind };

const kindOf = (value: unknown) => (Array.isArray(value) ? 'array' : value === null ? 'null' : typeof value);

export const isFields = (value: unknown): value is Fields => kindOf(value) === 'object';

/** A field must be of the same kind as its initial value, unless that is null. */
export function fitsInitial(value: unknown, initial: unknown): boolean {
  return (
    value !== undefined && (initial === undefined || initial === null || kindOf(value) === kindOf(initial))
  );
}

export function fitsShape(row: unknown, shape: Shape): boolean {
  if (!isFields(row)) return false;
  for (const field in shape) if (kindOf(row[field]) !== shape[field]) return false;
  return true;
}

/** The rows of a shard that can still be used. */
export function soundRows(shard: unknown, shape: Shape): Fields {
  const rows = isFields(shard) ? Object.entries(shard) : [];
  return Object.fromEntries(rows.filter(([, row]) => fitsShape(row, shape)));
}
