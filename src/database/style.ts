import { getSeasonOfDate, type Season } from '../domain/season';
import { createSeasonTally, getScoreInputs } from '../domain/season-tally';
import type { ScoreInputs } from '../domain/style-score';
import { getPreferences } from './preferences';
import { getSeasonTotals } from './season-totals';
import type { Reader } from './transaction';

export type StyleData = { season: Season; scoreInputs: ScoreInputs };

export async function getStyleData(reader: Reader): Promise<StyleData> {
  const { seasonStartMonth } = await getPreferences(reader);
  const season = getSeasonOfDate(reader.today, seasonStartMonth);
  const tally = createSeasonTally(await getSeasonTotals(reader, season));
  return { season, scoreInputs: getScoreInputs(tally) };
}
