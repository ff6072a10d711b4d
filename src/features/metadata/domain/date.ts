export type DateProblem = 'dateFormat' | 'dateAmbiguous' | 'dateImpossible';

const YEAR_FIRST = /^(\d{4})(?:[-/. ]+(\d{1,2})(?:[-/. ]+(\d{1,2}))?)?$/;
const YEAR_LAST = /^(?:(\d{1,2})[-/. ]+)?(\d{1,2})[-/. ]+(\d{4})$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;

/** YYYY, YYYY-MM or YYYY-MM-DD, or null if the calendar has no such date. */
export function calendarDate(year: number, month?: number, day?: number): string | null {
  const date = new Date(Date.UTC(year, (month ?? 1) - 1, day ?? 1));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === (month ?? 1) - 1;
  if (!exists || year < 1000 || year > 9999) return null;
  return date.toISOString().slice(0, month === undefined ? 4 : day === undefined ? 7 : 10);
}

const numbersOf = (match: RegExpExecArray | null) =>
  match?.slice(1).map((digits) => (digits ? Number(digits) : undefined));

/** Reads a date as people type it, so long as it can mean only one day. */
export function parseDate(text: string): { value: string } | { problem: DateProblem } {
  const typed = text.normalize('NFKC').trim();
  let [year, month, day] = numbersOf(YEAR_FIRST.exec(typed) ?? COMPACT.exec(typed)) ?? [];
  if (year === undefined) {
    [day, month, year] = numbersOf(YEAR_LAST.exec(typed)) ?? [];
    if (year === undefined || month === undefined) return { problem: 'dateFormat' };
    if (day && month > 12) [day, month] = [month, day];
    else if (day && month && day <= 12 && day !== month) return { problem: 'dateAmbiguous' };
  }
  const date = calendarDate(year, month, day);
  return date ? { value: date } : { problem: 'dateImpossible' };
}
