import { refuseNewerFormat, type Fields, type Migration, type Slices } from './format';
import type { Shape } from './shapes';
import { allRows, type Table } from './table';

export interface StoredSchema {
  /** For each slice that is a table, what its rows must have. */
  rowShapes: Record<string, Shape | undefined>;
  /** What a row gets for a field that was added after it was stored. */
  rowDefaults: Record<string, object>;
  migrations: readonly Migration[];
}

/** Brings what was just read from the store, a snapshot or a backup into today's form. */
export function upgrade(slices: Slices, format: number, { migrations, rowDefaults }: StoredSchema): Slices {
  refuseNewerFormat(format);
  const upgraded = migrations
    .filter(({ to }) => to > format)
    .reduce((before, { convert }) => ({ ...before, ...convert(before) }), slices);

  for (const [slice, defaults] of Object.entries(rowDefaults)) {
    const rows = allRows((upgraded[slice] ?? {}) as Table<Fields>);
    for (const [field, value] of Object.entries(defaults))
      for (const row of rows) if (row[field] === undefined) row[field] = value;
  }
  return upgraded;
}
