import { createLookupById } from '../domain/collections';
import type { Spot } from '../domain/model';
import { getSeasonOfDate } from '../domain/season';
import type { SeasonTotals } from '../domain/season-tally';
import type { FeatureResult, TrickHistory } from '../domain/targets/candidate-tricks';
import { type NoTargetsCause, selectTargets, type Target } from '../domain/targets/next-targets';
import { getParkMap } from './park-map';
import { getPreferences } from './preferences';
import { getSeasonTotals } from './season-totals';
import type { Reader } from './transaction';
import { listTrickStats } from './tricks';

export type NextTarget = Target & { isInQuickLog: boolean };

export type NextTargetsData = {
  spot: Spot;
  targets: NextTarget[];
  emptyCause: NoTargetsCause | null;
};

async function listTrickHistories(
  reader: Reader,
  seasonTotals: SeasonTotals,
): Promise<TrickHistory[]> {
  const tricks = await listTrickStats(reader);
  const results = await reader.selectAll<FeatureResult & { trickId: string }>(
    `SELECT result.*, type, risk FROM (
       SELECT featureId, trickId, count(*) AS attemptCount, sum(landed) AS landingCount
       FROM attempt GROUP BY featureId, trickId
     ) AS result JOIN feature ON feature.id = featureId`,
  );
  const getSeasonCounts = createLookupById(seasonTotals.tricks);
  return tricks.map((trick) => ({
    ...trick,
    seasonCounts: getSeasonCounts(trick.id),
    featureResults: results.filter((result) => result.trickId === trick.id),
  }));
}

/** The current season's targets at the active spot. Null when there is no spot. */
export async function getNextTargets(reader: Reader): Promise<NextTargetsData | null> {
  const parkMap = await getParkMap(reader);
  if (!parkMap) return null;
  const { seasonStartMonth } = await getPreferences(reader);
  const seasonTotals = await getSeasonTotals(
    reader,
    getSeasonOfDate(reader.today, seasonStartMonth),
  );
  const tricks = await listTrickHistories(reader, seasonTotals);
  const { targets, emptyCause } = selectTargets(tricks, parkMap.features, seasonTotals);

  const quickLogRows = await reader.selectAll<{ featureId: string; trickId: string }>(
    'SELECT featureId, trickId FROM quickLogRow',
  );
  const isInQuickLog = ({ feature, trick }: Target): boolean =>
    quickLogRows.some((row) => row.featureId === feature.id && row.trickId === trick.id);
  return {
    spot: parkMap.spot,
    targets: targets.map((target) => ({ ...target, isInQuickLog: isInQuickLog(target) })),
    emptyCause,
  };
}
