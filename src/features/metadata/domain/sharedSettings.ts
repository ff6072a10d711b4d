import type { BookSettings } from '@/src/features/books/domain/bookSettings';
import {
  changeSettings,
  differingSettings,
  namesIn,
  pickSettings,
  type ReaderSettings,
  type ReaderSettingsChange,
} from '@/src/features/settings/domain/readerSettings';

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

function revertedFields<Row extends object>(current: Row, before: Row, after: Row): Row {
  const names = Object.keys(current) as (keyof Row)[];
  return {
    ...current,
    ...Object.fromEntries(
      names.flatMap((name) => (current[name] === after[name] ? [[name, before[name]]] : [])),
    ),
  };
}

/** Takes back a batch's `change` in each setting that has not been changed since. */
export function undoSettings(
  current: BookSettings,
  before: BookSettings,
  change: ReaderSettingsChange,
): BookSettings {
  const names = namesIn(change);
  const after = changeSettings(before, change);
  const reverted = {
    ...revertedFields<ReaderSettings>(current, before, after),
    filters: revertedFields(current.filters, before.filters, after.filters),
  };
  const differing = differingSettings(reverted, before);
  const chosen = current.chosen.filter(
    (name) => !names.includes(name) || before.chosen.includes(name) || differing.includes(name),
  );
  return { ...current, ...pickSettings(reverted, names), chosen };
}
