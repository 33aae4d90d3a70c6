import type { ReactNode } from 'react';

import { FeatureIcon } from '../../components/feature/feature-icon';
import { ListRow } from '../../components/list-row';
import { Text } from '../../components/text';
import type { TrickFeature } from '../../database/trick-details';
import { formatLandRate } from '../../domain/fraction';
import { formatLandingCount } from '../../domain/labels';
import { usePreferences } from '../../queries/preferences';

export function FeatureLandRateRow({ feature }: { feature: TrickFeature }): ReactNode {
  const { rounding } = usePreferences();
  const summary = `${formatLandingCount(feature)} · ${feature.spotName}`;
  return (
    <ListRow
      title={feature.name}
      subtitle={feature.retiredAt === null ? summary : `${summary} · retired`}
      leading={<FeatureIcon type={feature.type} risk={feature.risk} />}
      trailing={<Text variant="headline">{formatLandRate(feature, rounding)}</Text>}
    />
  );
}
