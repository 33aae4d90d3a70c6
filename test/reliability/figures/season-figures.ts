import { getPreferences } from '../../../src/database/preferences';
import { getProgressData } from '../../../src/database/progress';
import { getStyleData } from '../../../src/database/style';
import type { Reader } from '../../../src/database/transaction';
import { calculateBandProgress } from '../../../src/domain/bands';
import { calculateStyleScore, type ScoreInputs } from '../../../src/domain/style-score';
import { formatSummaryText } from '../../../src/domain/summary-text';
import { listSignatureTricks } from '../model/milestones';
import type { Model } from '../model/model';
import { describeScore } from '../model/score';
import { listAttempts, listSeasonSessions, listSeasonYears } from '../model/selectors';
import { listSeasonCoverage, listSummaryLines } from '../model/summary';
import { buildExpectedSpot } from './park-figures';

function assertScore(scoreInputs: ScoreInputs, model: Model, seasonYear: number) {
  const { rounding } = model.preferences;
  const attempts = listAttempts(listSeasonSessions(model, seasonYear));

  const progress = calculateBandProgress(calculateStyleScore(scoreInputs).total, rounding);

  expect(progress).toMatchObject(describeScore(attempts, rounding));
}

export async function assertStyle(reader: Reader, model: Model, seasonYear: number) {
  const previousYear = listSeasonYears(model).findLast((year) => year < seasonYear);
  const nextYear = listSeasonYears(model).find((year) => year > seasonYear);

  const { selection, scoreInputs, previousScoreInputs } = await getStyleData(reader, seasonYear);

  expect(selection.previousSeason?.startYear).toBe(previousYear);
  expect(selection.nextSeason?.startYear).toBe(nextYear);
  assertScore(scoreInputs, model, seasonYear);
  if (previousYear) assertScore(previousScoreInputs, model, previousYear);
}

export async function assertProgressAndSummary(reader: Reader, model: Model, seasonYear: number) {
  const sessions = listSeasonSessions(model, seasonYear);

  const { report, activeSpot } = await getProgressData(reader, seasonYear);
  const summary = formatSummaryText(report, await getPreferences(reader));
  const [textBeforeMilestones] = summary.split('Milestones');

  expect(report.milestoneDates).toEqual(model.milestoneDates[seasonYear] ?? {});
  expect({ ...report, activeSpot }).toMatchObject({
    sessions: sessions.map(({ date, mark }) => ({ date, mark })),
    signatureTrickCount: listSignatureTricks(model, listAttempts(sessions)).length,
    spots: listSeasonCoverage(model, seasonYear),
    activeSpot: model.activeSpot ? buildExpectedSpot(model, model.activeSpot) : null,
  });
  expect(textBeforeMilestones.match(/.+: .+/g)).toEqual(listSummaryLines(model, seasonYear));
}
