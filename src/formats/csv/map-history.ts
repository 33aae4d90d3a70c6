import { memoize } from '../../domain/collections';
import type { ImportContext } from '../../domain/logbook';
import type { Feature, IsoDate, IsoTimestamp, Session } from '../../domain/model';
import { createSeason, getSeasonStartYear } from '../../domain/season';

export type MapHistory = {
  /** For a new feature that was ridden on `dates`. It is retired unless ridden this season. */
  getFeatureLifetime: (spotId: string, dates: IsoDate[]) => Pick<Feature, 'addedAt' | 'retiredAt'>;
  getAttemptCreatedAt: (session: Session) => IsoTimestamp;
};

/**
 * Chooses the timestamps that coverage reads: it counts the features that were on the map at an
 * attempt's `createdAt`.
 *
 * At a spot with an empty map, the file is all that is known of it. A new feature is then on the map
 * from the first to the last season in which it was ridden, and an attempt is dated to its session.
 * At any other spot every timestamp is `now`, as in a session that the rider back-fills, so that
 * coverage is measured against the stored map and the new features alter no other season.
 */
export function createMapHistory({ features, preferences, now, today }: ImportContext): MapHistory {
  const mappedSpotIds = new Set(
    features.filter((feature) => feature.retiredAt === null).map((feature) => feature.spotId),
  );
  const getStartYear = (date: IsoDate): number =>
    getSeasonStartYear(date, preferences.seasonStartMonth);
  const limitToNow = (instant: IsoTimestamp): IsoTimestamp => (instant < now ? instant : now);
  const getSeasonStart = memoize((startYear: number) => {
    const { startDate } = createSeason(startYear, preferences.seasonStartMonth);
    return limitToNow(`${startDate}T00:00:00.000Z`);
  });

  return {
    getFeatureLifetime: (spotId, dates) => {
      const startYears = [...new Set(dates.map(getStartYear))];
      const lastStartYear = Math.max(...startYears);
      const isRetired = lastStartYear < getStartYear(today);
      if (mappedSpotIds.has(spotId)) return { addedAt: now, retiredAt: isRetired ? now : null };
      return {
        addedAt: getSeasonStart(Math.min(...startYears)),
        retiredAt: isRetired ? getSeasonStart(lastStartYear + 1) : null,
      };
    },
    getAttemptCreatedAt: ({ spotId, date }) =>
      mappedSpotIds.has(spotId) ? now : limitToNow(`${date}T12:00:00.000Z`),
  };
}
