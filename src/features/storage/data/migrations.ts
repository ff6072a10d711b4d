import type { BookSettings } from '@/src/features/books/domain/bookSettings';
import { DEFAULT_READER_SETTINGS, differingSettings } from '@/src/features/settings/domain/readerSettings';
import type { Fields, Migration, Slices } from '@/src/infrastructure/store/format';
import { withRows, type Table } from '@/src/infrastructure/store/table';

/** Converts the rows of a table that lack `field`, which marks a converted one. */
function convertRows<Row extends object>(table: Fields = {}, field: keyof Row, convert: (row: Row) => Row) {
  const shards = Object.values(table as Table<Row>);
  const pending = shards.flatMap((shard) => Object.entries(shard)).filter(([, row]) => !(field in row));
  return withRows(
    table as Table<Row>,
    pending.map(([id, row]) => [id, convert(row)]),
  );
}

function recordChosenSettings({ appSettings, readerSettings }: Slices): Slices {
  const defaults = { ...DEFAULT_READER_SETTINGS, ...(appSettings?.defaultReader as object | undefined) };
  return {
    readerSettings: convertRows<BookSettings>(readerSettings, 'chosen', (row) => ({
      ...row,
      chosen: differingSettings({ ...defaults, ...row }, defaults),
    })),
  };
}

export const MIGRATIONS: Migration[] = [{ to: 2, convert: recordChosenSettings }];
