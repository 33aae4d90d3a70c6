import type { Season, SeasonSelection } from '../domain/season';
import { createSeasonTally, getScoreInputs } from '../domain/season-tally';
import type { ScoreInputs } from '../domain/style-score';
import { getSeasonSelection } from './season-selection';
import { getSeasonTotals } from './season-totals';
import type { Reader } from './transaction';

export type StyleData = {
  selection: SeasonSelection;
  scoreInputs: ScoreInputs;
  /** The inputs of `selection.previousSeason`. */
  previousScoreInputs: ScoreInputs | undefined;
};

async function getSeasonScoreInputs(reader: Reader, season: Season): Promise<ScoreInputs> {
  return getScoreInputs(createSeasonTally(await getSeasonTotals(reader, season)));
}

/** A null `startYear` selects the current season. */
export async function getStyleData(
  reader: Reader,
  startYear: number | null = null,
): Promise<StyleData> {
  const selection = await getSeasonSelection(reader, startYear);
  const { season, previousSeason } = selection;
  return {
    selection,
    scoreInputs: await getSeasonScoreInputs(reader, season),
    previousScoreInputs: previousSeason && (await getSeasonScoreInputs(reader, previousSeason)),
  };
}
