import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatLandRate, NO_VALUE_LABEL } from '../domain/fraction';
import type { AttemptStats, Rounding } from '../domain/model';
import { SPACING } from '../theme/dimensions';
import { Card } from './card';
import { Column, Row } from './flex';
import { Text } from './text';

/** In dp. In a narrower window, four large figures run together. */
const MIN_WIDTH_FOR_LARGE_FIGURES = 360;

export function AttemptStatsCard({
  stats,
  rounding,
}: {
  stats: AttemptStats;
  rounding: Rounding;
}): ReactNode {
  const { width } = useWindowDimensions();
  const figureVariant = width >= MIN_WIDTH_FOR_LARGE_FIGURES ? 'figure' : 'headline';
  const figures = [
    { label: 'Attempts', value: stats.attemptCount },
    { label: 'Landings', value: stats.landingCount },
    { label: 'Land rate', value: formatLandRate(stats, rounding) },
    { label: 'Best mark', value: stats.bestMark ?? NO_VALUE_LABEL },
  ];
  return (
    <Card style={{ paddingHorizontal: SPACING.sm }}>
      <Row gap="xs" justify="space-around" wrap>
        {figures.map(({ label, value }) => (
          <Column key={label} accessible accessibilityLabel={`${label}: ${value}`} align="center">
            <Text variant={figureVariant}>{value}</Text>
            <Text variant="small" color="secondaryText">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
