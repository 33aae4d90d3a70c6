import type { ReactNode } from 'react';

import { formatTypeAndRisk } from '../../domain/labels';
import type { FeatureProperties } from '../../domain/model';
import { ListRow } from '../list-row';
import { FeatureIcon } from './feature-icon';

export function FeatureRow({
  feature,
  onPress,
}: {
  feature: FeatureProperties;
  onPress?: () => void;
}): ReactNode {
  return (
    <ListRow
      title={feature.name}
      subtitle={formatTypeAndRisk(feature)}
      leading={<FeatureIcon type={feature.type} risk={feature.risk} />}
      onPress={onPress}
    />
  );
}
