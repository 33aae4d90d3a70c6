import { DateTime } from 'luxon';

import { formatDate, formatIsoDate, parseIsoDate, splitIsoDate } from './dates';
import type { IsoDate } from './model';

/** Includes `startDate` and excludes `endDate`. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };

/** Twelve months, identified by `startYear`. */
export type Season = DateRange & { startYear: number; label: string };

export function createSeason(startYear: number, seasonStartMonth: number): Season {
  const endYearSuffix = String(startYear + 1).slice(-2);
  return {
    startYear,
    startDate: formatIsoDate(DateTime.utc(startYear, seasonStartMonth)),
    endDate: formatIsoDate(DateTime.utc(startYear + 1, seasonStartMonth)),
    label: seasonStartMonth === 1 ? String(startYear) : `${startYear}–${endYearSuffix}`,
  };
}

export function getSeasonStartYear(date: IsoDate, seasonStartMonth: number): number {
  const { year, month } = splitIsoDate(date);
  return month >= seasonStartMonth ? year : year - 1;
}

export function getSeasonOfDate(date: IsoDate, seasonStartMonth: number): Season {
  return createSeason(getSeasonStartYear(date, seasonStartMonth), seasonStartMonth);
}

/** The distinct seasons of `dates`, in order of first occurrence. */
export function listSeasonsOfDates(dates: IsoDate[], seasonStartMonth: number): Season[] {
  const startYears = new Set(dates.map((date) => getSeasonStartYear(date, seasonStartMonth)));
  return [...startYears].map((startYear) => createSeason(startYear, seasonStartMonth));
}

/** A displayed season, and its neighbours among the current season and those with a session. */
export type SeasonSelection = {
  season: Season;
  isCurrent: boolean;
  currentStartYear: number;
  previousSeason: Season | undefined;
  nextSeason: Season | undefined;
};

/** "1 Oct 2026 – 30 Sep 2027" */
export function formatSeasonDates({ startDate, endDate }: Season): string {
  const lastDate = formatIsoDate(parseIsoDate(endDate).minus({ days: 1 }));
  return `${formatDate(startDate)} – ${formatDate(lastDate)}`;
}

/** The months from the start of `season` to `date`, with the day as a fraction: in [0, 12). */
export function calculateMonthOffset(season: Season, date: IsoDate): number {
  const { year, month, day } = splitIsoDate(date);
  const start = splitIsoDate(season.startDate);
  // Day 0 of the next month is the last day of `month`.
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return 12 * (year - start.year) + (month - start.month) + (day - 1) / daysInMonth;
}

/** `month` is 1 for January. A value above 12 continues into the next year. */
export function formatMonth(month: number, length: 'short' | 'long'): string {
  const dateTime = parseIsoDate('2000-01-01').plus({ months: month - 1 });
  return dateTime.toFormat(length === 'short' ? 'MMM' : 'MMMM');
}
