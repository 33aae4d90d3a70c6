import type { IsoDate } from '../../domain/model';
import { createSeason, getSeasonStartYear } from '../../domain/season';

/** The groups are in order of first occurrence, and each keeps the order of `items`. */
export function groupBySeason<Item>(
  items: Item[],
  getDate: (item: Item) => IsoDate,
  seasonStartMonth: number,
): { seasonLabel: string; items: Item[] }[] {
  const startYears = items.map((item) => getSeasonStartYear(getDate(item), seasonStartMonth));
  return [...new Set(startYears)].map((startYear) => ({
    seasonLabel: createSeason(startYear, seasonStartMonth).label,
    items: items.filter((_, index) => startYears[index] === startYear),
  }));
}
