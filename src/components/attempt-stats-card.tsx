import type { ReactNode } from 'react';

import { formatLandRate, NO_VALUE_LABEL } from '../domain/fraction';
import type { AttemptStats, Rounding } from '../domain/model';
import { Card } from './card';
import { Column, Row } from './flex';
import { Text } from './text';

export function AttemptStatsCard({
  stats,
  rounding,
}: {
  stats: AttemptStats;
  rounding: Rounding;
}): ReactNode {
  const figures = [
    { label: 'Attempts', value: stats.attemptCount },
    { label: 'Landings', value: stats.landingCount },
    { label: 'Land rate', value: formatLandRate(stats, rounding) },
    { label: 'Best mark', value: stats.bestMark ?? NO_VALUE_LABEL },
  ];
  return (
    <Card>
      <Row gap="xs" justify="space-between" wrap>
        {figures.map(({ label, value }) => (
          <Column key={label} accessible accessibilityLabel={`${label}: ${value}`} align="center">
            <Text variant="figure">{value}</Text>
            <Text variant="small" color="secondaryText">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
