import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { Column, Row } from '../../components/flex';
import { Text } from '../../components/text';
import type { TrickDetails } from '../../database/trick-details';
import { formatDate } from '../../domain/dates';
import {
  HOLDING_PERCENTAGE,
  MIN_TREND_ATTEMPT_COUNT,
  type TrickTrend,
} from '../../domain/trick-trend';
import { DifficultyMeter } from '../tricks/difficulty-meter';
import { TrendBadge } from '../tricks/trend-badge';

function explainTrend({ trick, recentAttempts }: TrickDetails): string {
  const recentResult = `${trick.recentLandingCount} of the last ${recentAttempts.length} landed.`;
  const explanations: Record<TrickTrend, string> = {
    new: `Recent form shows after ${MIN_TREND_ATTEMPT_COUNT} attempts.`,
    learning: `${recentResult} At ${HOLDING_PERCENTAGE}% it is holding.`,
    holding: recentResult,
    slipping: `${recentResult} Before that it was holding.`,
  };
  return explanations[trick.trend];
}

export function TrickSummaryCard({ details }: { details: TrickDetails }): ReactNode {
  const { trick, firstLandingDate } = details;
  return (
    <Card gap="md">
      <Column gap="xs">
        <Text role="heading" variant="figure">
          {trick.name}
        </Text>
        <Row gap="xs" justify="space-between" wrap>
          <DifficultyMeter difficulty={trick.difficulty} />
          <Text variant="caption" color="secondaryText">
            {firstLandingDate ? `First landed ${formatDate(firstLandingDate)}` : 'Not landed yet'}
          </Text>
        </Row>
      </Column>
      <Divider />
      <Row gap="sm">
        <TrendBadge trend={trick.trend} />
        <Text variant="caption" color="secondaryText">
          {explainTrend(details)}
        </Text>
      </Row>
    </Card>
  );
}
