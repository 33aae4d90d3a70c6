import type { Spot } from '../domain/model';
import { getSeasonOfDate } from '../domain/season';
import { type NoTargetsCause, selectTargets, type Target } from '../domain/targets/next-targets';
import { getParkMap } from './park-map';
import { getPreferences } from './preferences';
import { listQuickLogRowKeys } from './quick-log-rows';
import { getSeasonTotals } from './season-totals';
import type { Reader } from './transaction';
import { listTrickHistories } from './trick-histories';

export type NextTarget = Target & { isInQuickLog: boolean };

export type NextTargetsData = {
  spot: Spot;
  targets: NextTarget[];
  emptyCause: NoTargetsCause | null;
};

/** The current season's targets at the active spot. Null when there is no spot. */
export async function getNextTargets(reader: Reader): Promise<NextTargetsData | null> {
  const parkMap = await getParkMap(reader);
  if (!parkMap) return null;
  const { seasonStartMonth } = await getPreferences(reader);
  const seasonTotals = await getSeasonTotals(
    reader,
    getSeasonOfDate(reader.today, seasonStartMonth),
  );
  const tricks = await listTrickHistories(reader, parkMap.spot.id, seasonTotals);
  const { targets, emptyCause } = selectTargets(tricks, parkMap.features, seasonTotals);

  const quickLogRows = await listQuickLogRowKeys(reader);
  const isInQuickLog = ({ feature, trick }: Target): boolean =>
    quickLogRows.some((row) => row.featureId === feature.id && row.trickId === trick.id);
  return {
    spot: parkMap.spot,
    targets: targets.map((target) => ({ ...target, isInQuickLog: isInQuickLog(target) })),
    emptyCause,
  };
}
