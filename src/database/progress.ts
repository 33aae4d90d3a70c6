import type { SeasonSelection } from '../domain/season';
import type { SeasonReport } from '../domain/season-report';
import { getSeasonReport } from './season-report';
import { getSeasonSelection } from './season-selection';
import { findSpot, type SpotSummary } from './spots';
import type { Reader } from './transaction';

export type ProgressData = {
  selection: SeasonSelection;
  report: SeasonReport;
  activeSpot: SpotSummary | null;
};

/** A null `startYear` selects the current season. */
export async function getProgressData(
  reader: Reader,
  startYear: number | null = null,
): Promise<ProgressData> {
  const selection = await getSeasonSelection(reader, startYear);
  return {
    selection,
    report: await getSeasonReport(reader, selection.season),
    activeSpot: await findSpot(reader),
  };
}
