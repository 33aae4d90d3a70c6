import type { ReactNode } from 'react';

import { formatTypeAndRisk } from '../../domain/labels';
import type { FeatureProperties } from '../../domain/model';
import { ListRow, type ListRowProps } from '../list-row';
import { FeatureIcon } from './feature-icon';

type FeatureRowProps = { feature: FeatureProperties } & Pick<ListRowProps, 'trailing' | 'onPress'>;

export function FeatureRow({ feature, ...rowProps }: FeatureRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      title={feature.name}
      subtitle={formatTypeAndRisk(feature)}
      leading={<FeatureIcon type={feature.type} risk={feature.risk} />}
    />
  );
}
