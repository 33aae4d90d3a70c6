import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/flex';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { formatFraction, type Fraction } from '../../domain/fraction';
import { FEATURE_TYPES } from '../../domain/model';
import {
  FULL_SPREAD_TRICK_COUNT,
  MAX_POINTS,
  type ScoreInputs,
  type StyleScore,
} from '../../domain/style-score';
import { usePreferences } from '../../queries/preferences';

type ScorePartProps = { name: string; detail: string; points: Fraction; maxPoints: number };

function ScorePart({ name, detail, points, maxPoints }: ScorePartProps): ReactNode {
  const pointsLabel = formatFraction(points, usePreferences().rounding);
  return (
    <Column
      accessible
      role="progressbar"
      accessibilityLabel={name}
      aria-valuetext={`${pointsLabel} of ${maxPoints} points, ${detail}`}
      gap="xs"
    >
      <Row gap="sm" justify="space-between" align="flex-end">
        <Text variant="caption" color="secondaryText">
          <Text variant="label">{name}</Text> {detail}
        </Text>
        <Text variant="caption" color="secondaryText" style={styles.points}>
          <Text variant="label">{pointsLabel}</Text> / {maxPoints}
        </Text>
      </Row>
      <ProgressBar fraction={points.numerator / (points.denominator * maxPoints)} />
    </Column>
  );
}

function formatSpreadDetail({ landedTrickCount }: ScoreInputs): string {
  if (landedTrickCount > FULL_SPREAD_TRICK_COUNT) return `${landedTrickCount} tricks`;
  return `${landedTrickCount} of ${FULL_SPREAD_TRICK_COUNT} tricks`;
}

function formatDifficultyDetail({ difficultySum, attemptCount }: ScoreInputs): string {
  if (attemptCount === 0) return 'no attempts';
  return `average ${formatFraction({ numerator: difficultySum, denominator: attemptCount }, 1)}`;
}

export function ScoreParts({
  score,
  inputs,
}: {
  score: StyleScore;
  inputs: ScoreInputs;
}): ReactNode {
  return (
    <Column gap="md">
      <ScorePart
        name="Spread"
        detail={formatSpreadDetail(inputs)}
        points={score.spread}
        maxPoints={MAX_POINTS.spread}
      />
      <ScorePart
        name="Type range"
        detail={`${inputs.landedTypeCount} of ${FEATURE_TYPES.length} types`}
        points={score.typeRange}
        maxPoints={MAX_POINTS.typeRange}
      />
      <ScorePart
        name="Difficulty"
        detail={formatDifficultyDetail(inputs)}
        points={score.difficulty}
        maxPoints={MAX_POINTS.difficulty}
      />
      <Text variant="caption" color="secondaryText">
        Difficulty averages every attempt of the season, so easy attempts lower it and your score
        can dip after a warm-up.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  points: { flexShrink: 0 },
});
