import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/button';
import { Divider } from '../../components/divider';
import { FeatureRow } from '../../components/feature/feature-row';
import { Column, Row } from '../../components/flex';
import { QueryContent } from '../../components/query-content';
import { Section } from '../../components/section';
import { VirtualList } from '../../components/virtual-list';
import type { SpotFeature } from '../../database/features';
import { useRestoreFeature, useSpotFeatures } from '../../queries/features';
import { SPACING } from '../../theme/dimensions';
import { NoFeaturesState } from './no-features-state';

/** A section title or a feature. */
type ListItem = string | SpotFeature;

function createListItems(features: SpotFeature[]): ListItem[] {
  const mapFeatures = features.filter((feature) => feature.retiredAt === null);
  const sections = [
    { title: 'Still to ride', members: mapFeatures.filter((feature) => !feature.isRidden) },
    { title: 'Ridden', members: mapFeatures.filter((feature) => feature.isRidden) },
    { title: 'Retired', members: features.filter((feature) => feature.retiredAt !== null) },
  ];
  return sections.flatMap(({ title, members }) =>
    members.length === 0 ? [] : [title, ...members],
  );
}

function FeatureListItem({ feature }: { feature: SpotFeature }): ReactNode {
  const restoreFeature = useRestoreFeature();
  return (
    <Row gap="sm">
      <Column grow>
        <FeatureRow feature={feature} onPress={() => router.navigate(`/features/${feature.id}`)} />
      </Column>
      {feature.retiredAt !== null && (
        <Button
          label="Bring back"
          accessibilityHint={feature.name}
          variant="tonal"
          size="compact"
          onPress={() => restoreFeature.mutate(feature.id)}
        />
      )}
    </Row>
  );
}

function renderListItem({ item }: { item: ListItem }): ReactElement {
  if (typeof item !== 'string') return <FeatureListItem feature={item} />;
  return (
    <Column style={{ paddingTop: SPACING.lg, paddingBottom: SPACING.sm }}>
      <Section title={item} />
    </Column>
  );
}

export function FeatureListScreen(): ReactNode {
  const { spotId } = useLocalSearchParams<{ spotId: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Features' }} />
      <QueryContent query={useSpotFeatures(spotId)}>
        {(features) =>
          features.length === 0 ? (
            <NoFeaturesState spotId={spotId} />
          ) : (
            <VirtualList
              data={createListItems(features)}
              keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
              renderItem={renderListItem}
              ItemSeparatorComponent={Divider}
              contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
            />
          )
        }
      </QueryContent>
    </>
  );
}
