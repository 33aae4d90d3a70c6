import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { FeatureRow } from '../../components/feature/feature-row';
import { Column, Row } from '../../components/flex';
import { type ItemSection, ListContent } from '../../components/list-content';
import { QueryContent } from '../../components/query-content';
import type { SpotFeature } from '../../database/features';
import { getLocalDate } from '../../domain/dates';
import { useRestoreFeature, useSpotFeatures } from '../../queries/features';
import { usePreferences } from '../../queries/preferences';
import { groupBySeason } from '../season-selector/group-by-season';
import { NoFeaturesState } from './no-features-state';

/** One section for each season in which a feature was retired, latest retirement first. */
function createRetiredSections(
  features: SpotFeature[],
  seasonStartMonth: number,
): ItemSection<SpotFeature>[] {
  const retiredFeatures = features
    .flatMap((feature) =>
      feature.retiredAt === null ? [] : { ...feature, retirementTime: new Date(feature.retiredAt) },
    )
    .sort((first, second) => second.retirementTime.getTime() - first.retirementTime.getTime());
  const groups = groupBySeason(
    retiredFeatures,
    (feature) => getLocalDate(feature.retirementTime),
    seasonStartMonth,
  );
  return groups.map(({ seasonLabel, items }) => ({ title: `Retired in ${seasonLabel}`, items }));
}

function createSections(
  features: SpotFeature[],
  seasonStartMonth: number,
): ItemSection<SpotFeature>[] {
  const mapFeatures = features.filter((feature) => feature.retiredAt === null);
  return [
    { title: 'Still to ride', items: mapFeatures.filter((feature) => !feature.isRidden) },
    { title: 'Ridden', items: mapFeatures.filter((feature) => feature.isRidden) },
    ...createRetiredSections(features, seasonStartMonth),
  ];
}

function FeatureListItem({ feature }: { feature: SpotFeature }): ReactNode {
  const restoreFeature = useRestoreFeature();

  function openSheet(): void {
    router.navigate(`/features/${feature.id}`);
  }

  if (feature.retiredAt === null) return <FeatureRow feature={feature} onPress={openSheet} />;
  return (
    <Row gap="sm">
      <Column grow>
        <FeatureRow feature={feature} trailing={null} onPress={openSheet} />
      </Column>
      <Button
        label="Bring back"
        accessibilityHint={feature.name}
        variant="plain"
        size="compact"
        style={styles.restoreButton}
        onPress={() => restoreFeature.mutate(feature.id)}
      />
    </Row>
  );
}

export function FeatureListScreen(): ReactNode {
  const { spotId } = useLocalSearchParams<{ spotId: string }>();
  const { seasonStartMonth } = usePreferences();
  return (
    <>
      <Stack.Screen options={{ title: 'Features' }} />
      <QueryContent query={useSpotFeatures(spotId)}>
        {(features) =>
          features.length === 0 ? (
            <NoFeaturesState spotId={spotId} />
          ) : (
            <ListContent
              sections={createSections(features, seasonStartMonth)}
              getKey={(feature) => feature.id}
              renderRow={(feature) => <FeatureListItem feature={feature} />}
            />
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  restoreButton: { maxWidth: '40%', paddingHorizontal: 0 },
});
