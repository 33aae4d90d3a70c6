import type { ReactNode } from 'react';

import { Badge } from '../../components/badge';
import { Column } from '../../components/flex';
import type { StyleData } from '../../database/style';
import { formatScoreComparison } from '../../domain/score-comparison';
import { calculateStyleScore } from '../../domain/style-score';
import { usePreferences } from '../../queries/preferences';

/** Renders nothing for the rider's first season. */
export function SeasonComparison({
  selection: { previousSeason },
  scoreInputs,
  previousScoreInputs,
}: StyleData): ReactNode {
  const { rounding } = usePreferences();
  if (!previousSeason || !previousScoreInputs) return null;
  const label = formatScoreComparison(
    calculateStyleScore(scoreInputs).total,
    { score: calculateStyleScore(previousScoreInputs).total, seasonLabel: previousSeason.label },
    rounding,
  );
  return (
    <Column align="center">
      <Badge label={label} />
    </Column>
  );
}
