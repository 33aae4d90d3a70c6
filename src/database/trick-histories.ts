import { createLookupById } from '../domain/collections';
import { type FeatureType, RISKS } from '../domain/model';
import { CONSISTENCY_LIMITS, type SeasonTotals } from '../domain/season-tally';
import type { TrickHistory, TypeResult } from '../domain/targets/candidate-tricks';
import type { Reader } from './transaction';
import { listTrickStats } from './tricks';

type TypeResultRow = TypeResult & { trickId: string; type: FeatureType };

/** Ten seasons have thousands of pairs of a trick and a feature, so SQLite reduces them by type. */
function listTypeResults(reader: Reader): Promise<TypeResultRow[]> {
  return reader.selectAll(
    // CROSS JOIN fixes the loop order, so that attemptByFeatureAndTrick supplies the groups.
    `WITH featureResult AS (
       SELECT DISTINCT trickId, type, risk, sum(landed) > 0 AS isLanded,
         count(*) >= ? AND sum(landed) >= ? * count(*) AS isConsistent
       FROM feature CROSS JOIN attempt ON featureId = feature.id GROUP BY feature.rowid, trickId
     )
     SELECT trickId, featureResult.type,
       max(riskEntry.key) FILTER (WHERE isLanded) AS landedRisk,
       max(riskEntry.key) FILTER (WHERE isConsistent) AS consistentRisk
     FROM featureResult JOIN json_each(?) AS riskEntry ON riskEntry.value = risk
     GROUP BY trickId, featureResult.type`,
    [CONSISTENCY_LIMITS.minAttemptCount, CONSISTENCY_LIMITS.minLandRate, JSON.stringify(RISKS)],
  );
}

function listMapLandings(
  reader: Reader,
  spotId: string,
): Promise<{ trickId: string; featureId: string }[]> {
  return reader.selectAll(
    `SELECT DISTINCT featureId, trickId FROM attempt
     WHERE landed AND featureId IN (SELECT id FROM feature WHERE spotId = ? AND retiredAt IS NULL)`,
    [spotId],
  );
}

export async function listTrickHistories(
  reader: Reader,
  spotId: string,
  seasonTotals: SeasonTotals,
): Promise<TrickHistory[]> {
  const getSeasonCounts = createLookupById(seasonTotals.tricks);
  const histories = (await listTrickStats(reader)).map((trick): TrickHistory & { id: string } => ({
    ...trick,
    seasonCounts: getSeasonCounts(trick.id),
    resultsByType: {},
    landedFeatureIds: [],
  }));
  const getHistory = createLookupById(histories);
  for (const result of await listTypeResults(reader)) {
    getHistory(result.trickId).resultsByType[result.type] = result;
  }
  for (const { trickId, featureId } of await listMapLandings(reader, spotId)) {
    getHistory(trickId).landedFeatureIds.push(featureId);
  }
  return histories;
}
