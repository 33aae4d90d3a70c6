import { DateTime } from 'luxon';

import { formatIsoDate } from './dates';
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
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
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
