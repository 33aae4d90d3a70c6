import { DateTime } from 'luxon';

import type { IsoDate } from './model';

/** Fixed, so that no result depends on the phone's time zone, locale or calendar. */
const CALENDAR_OPTIONS = {
  zone: 'utc',
  locale: 'en-US',
  numberingSystem: 'latn',
  outputCalendar: 'gregory',
} as const;

export function parseIsoDate(date: IsoDate): DateTime {
  return DateTime.fromISO(date, CALENDAR_OPTIONS);
}

/** For a loop over sessions, where `parseIsoDate` is too slow. `month` is 1 for January. */
export function splitIsoDate(date: IsoDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function formatIsoDate(dateTime: DateTime): IsoDate {
  const date = dateTime.toISODate();
  if (date === null) throw new Error(`dateTime is invalid: ${dateTime.invalidReason}`);
  return date;
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && parseIsoDate(text).isValid;
}

/** The calendar date of `instant` in the phone's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return formatIsoDate(DateTime.fromJSDate(instant));
}

/** "7 Jan 2027" */
export function formatDate(date: IsoDate): string {
  return parseIsoDate(date).toFormat('d MMM yyyy');
}

/** "Today", "2 Jan" in the year of `today`, else "20 Dec 2026". */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'Today';
  const dateTime = parseIsoDate(date);
  return dateTime.year === parseIsoDate(today).year ? dateTime.toFormat('d MMM') : formatDate(date);
}
