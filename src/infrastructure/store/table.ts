import { perName } from '@/src/shared/memo';

/**
 * Records spread over shards by id. A change copies, and later stores, only the shards that it touches,
 * so its cost does not follow the size of the library.
 */
export type Table<Row> = Record<string, Record<string, Row>>;

const SHARD_COUNT = 128;

export const shardOf = perName((id) => {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) >>> 0;
  return `s${hash % SHARD_COUNT}`;
});

export function getRow<Row>(table: Table<Row>, id: string): Row | undefined {
  return table[shardOf(id)]?.[id];
}

export function allRows<Row>(table: Table<Row>): Row[] {
  return Object.values(table).flatMap((shard) => Object.values(shard));
}

/** The rows of `table` that `other` lacks or holds in another version. Equal shards are skipped whole. */
export function rowsNotIn<Row extends { id: string }>(table: Table<Row>, other: Table<Row>): Row[] {
  return Object.entries(table).flatMap(([key, shard]) => {
    const otherShard = other[key];
    if (!otherShard) return Object.values(shard);
    return shard === otherShard ? [] : Object.values(shard).filter((row) => otherShard[row.id] !== row);
  });
}

/** Sets each id's row, or removes it where the row is undefined. */
export function withRows<Row>(
  table: Table<Row>,
  changes: readonly (readonly [string, Row | undefined])[],
): Table<Row> {
  if (changes.length === 0) return table;
  const touched: Table<Row> = {};
  for (const [id, row] of changes) {
    const key = shardOf(id);
    const shard = (touched[key] ??= { ...table[key] });
    if (row === undefined) delete shard[id];
    else shard[id] = row;
  }
  return { ...table, ...touched };
}

export function withoutRows<Row>(table: Table<Row>, ids: readonly string[]): Table<Row> {
  const present = ids.filter((id) => getRow(table, id) !== undefined);
  return withRows(
    table,
    present.map((id) => [id, undefined]),
  );
}
