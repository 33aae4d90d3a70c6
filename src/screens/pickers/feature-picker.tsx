import type { ReactNode } from 'react';

import { FeatureRow } from '../../components/feature/feature-row';
import { ListContent } from '../../components/list-content';
import { QueryContent } from '../../components/query-content';
import type { Feature } from '../../domain/model';
import { useSpotFeatures } from '../../queries/features';
import { NoFeaturesState } from '../feature-list/no-features-state';

type FeaturePickerProps = {
  spotId: string;
  /** Features that are listed even if they are retired. */
  includedFeatureIds?: string[];
  onSelect: (feature: Feature) => void;
  /** Closes the surrounding `PickerModal`, which would otherwise cover the feature form. */
  onClose: () => void;
};

/** The features on the spot's map, from top to bottom. Render it inside a `PickerModal`. */
export function FeaturePicker({
  spotId,
  includedFeatureIds = [],
  onSelect,
  onClose,
}: FeaturePickerProps): ReactNode {
  return (
    <QueryContent query={useSpotFeatures(spotId)}>
      {(features) => {
        const listedFeatures = features.filter(
          ({ id, retiredAt }) => retiredAt === null || includedFeatureIds.includes(id),
        );
        if (listedFeatures.length === 0) {
          return <NoFeaturesState spotId={spotId} onNavigate={onClose} />;
        }
        return (
          <ListContent
            sections={[{ items: listedFeatures }]}
            getKey={(feature) => feature.id}
            renderRow={(feature) => (
              <FeatureRow feature={feature} trailing={null} onPress={() => onSelect(feature)} />
            )}
          />
        );
      }}
    </QueryContent>
  );
}
