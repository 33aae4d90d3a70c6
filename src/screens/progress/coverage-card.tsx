import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../components/card';
import { Column, Row } from '../../components/flex';
import { Text } from '../../components/text';
import type { SpotSummary } from '../../database/spots';
import type { Coverage } from '../../domain/coverage';
import { formatPercentage } from '../../domain/fraction';
import type { SeasonReport } from '../../domain/season-report';
import { formatCount } from '../../domain/text';
import { usePreferences } from '../../queries/preferences';
import { CoverageRing } from './coverage-ring';
import { LinkButton } from './link-button';

/** At a font scale of 1. With less room, the caption wraps below the ring. */
const MIN_CAPTION_WIDTH = 125;

function FeaturesLink({ spot }: { spot: SpotSummary }): ReactNode {
  if (spot.totalCount === 0) {
    return <LinkButton label="Add features" href={`/feature-form?spotId=${spot.id}`} />;
  }
  const uncoveredCount = spot.totalCount - spot.coveredCount;
  const label = uncoveredCount === 0 ? 'All ridden' : `${uncoveredCount} still to ride`;
  return <LinkButton label={label} href={`/features?spotId=${spot.id}`} />;
}

/** The all-time coverage of `spot`, and its coverage in the season of `report` if that differs. */
export function CoverageCard({
  spot,
  report,
}: {
  spot: SpotSummary;
  report: SeasonReport;
}): ReactNode {
  const { rounding } = usePreferences();
  const { fontScale } = useWindowDimensions();
  const formatCoverage = ({ coveredCount, totalCount }: Coverage): string =>
    formatPercentage(coveredCount, totalCount, rounding);
  const seasonCoverage = report.spots.find(({ id }) => id === spot.id)?.features;
  return (
    <Card>
      <Row gap="lg" wrap>
        <CoverageRing coveredCount={spot.coveredCount} totalCount={spot.totalCount} />
        <Column grow style={{ minWidth: MIN_CAPTION_WIDTH * Math.min(fontScale, 2) }}>
          <Text role="heading" variant="headline">
            {spot.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {spot.totalCount === 0
              ? 'No features on the map'
              : `${spot.coveredCount} of ${formatCount(spot.totalCount, 'feature')} ever ridden`}
          </Text>
          {seasonCoverage && formatCoverage(seasonCoverage) !== formatCoverage(spot) && (
            <Text variant="caption" color="secondaryText">
              {formatCoverage(seasonCoverage)} in {report.season.label}
            </Text>
          )}
          <FeaturesLink spot={spot} />
        </Column>
      </Row>
    </Card>
  );
}
