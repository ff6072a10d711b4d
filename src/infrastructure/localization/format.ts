import { locale } from './';

const UNITS = ['bytes', 'KB', 'MB', 'GB', 'TB'];

// Making a formatter is slow on Android, so each is made once, when first needed.
let numbers: Intl.NumberFormat | undefined;
let dates: Intl.DateTimeFormat | undefined;

export function formatNumber(value: number): string {
  numbers ??= new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  return numbers.format(value);
}

export function formatBytes(bytes: number): string {
  const power = Math.floor(Math.log2(Math.max(bytes, 1)) / 10);
  return `${formatNumber(bytes / 1024 ** power)} ${UNITS[power]}`;
}

export function formatDate(isoDate: string): string {
  dates ??= new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  return dates.format(new Date(isoDate));
}
