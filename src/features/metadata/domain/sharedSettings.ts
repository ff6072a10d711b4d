import type { ReaderSettings, ReaderSettingsChange } from '@/src/features/settings/domain/readerSettings';

function sharedFields<Row extends object>([first, ...others]: readonly Row[]): Partial<Row> {
  const fields = Object.entries(first ?? {}) as [keyof Row, unknown][];
  const shared = fields.filter(([name, value]) => others.every((row) => row[name] === value));
  return Object.fromEntries(shared) as Partial<Row>;
}

/** The settings that all the books share, each filter on its own. */
export function sharedSettings(all: readonly ReaderSettings[]): ReaderSettingsChange {
  return { ...sharedFields(all), filters: sharedFields(all.map(({ filters }) => filters)) };
}

export function mergeChanges(
  first: ReaderSettingsChange,
  second: ReaderSettingsChange,
): ReaderSettingsChange {
  const filters = { ...first.filters, ...second.filters };
  return { ...first, ...second, ...(Object.keys(filters).length > 0 && { filters }) };
}

export function countChanges({ filters = {}, customColor, ...fields }: ReaderSettingsChange): number {
  const colourAlone = customColor !== undefined && fields.background === undefined;
  return Object.keys({ ...fields, ...filters }).length + Number(colourAlone);
}
