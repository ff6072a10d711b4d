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

/** Field by field and with no call for a row, as a launch checks every row of the library. */
export function allFitShape(rows: readonly unknown[], shape: Shape): boolean {
  for (const [field, kind] of Object.entries(shape))
    for (let index = 0; index < rows.length; index++) {
      const value = (rows[index] as Fields | null)?.[field];
      if ((typeof value === 'object' ? kindOf(value) : typeof value) !== kind) return false;
    }
  return true;
}

export const fitsShape = (row: unknown, shape: Shape) => allFitShape([row], shape);

/** The rows of a shard that can still be used. */
export function soundRows(shard: unknown, shape: Shape): Fields {
  const rows = isFields(shard) ? Object.entries(shard) : [];
  return Object.fromEntries(rows.filter(([, row]) => fitsShape(row, shape)));
}
