import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { createFeatureGeometry } from '../../components/feature/feature-geometry';
import { FeatureShape } from '../../components/feature/feature-shape';
import { Row } from '../../components/flex';
import { Text } from '../../components/text';
import { formatCount } from '../../domain/text';
import { useSpotFeatures } from '../../queries/features';
import { SPACING } from '../../theme/dimensions';

const ILLUSTRATED_FEATURES = [
  { type: 'box', risk: 'low', lengthM: 4 },
  { type: 'kinkedRail', risk: 'high', lengthM: 4 },
  { type: 'jump', risk: 'medium', lengthM: 12 },
] as const;

type EmptyMapCardProps = { spotId: string; onStartEditing: () => void };

/** Covers a map without features. Any feature that the spot has is therefore retired. */
export function EmptyMapCard({ spotId, onStartEditing }: EmptyMapCardProps): ReactNode {
  const retiredCount = useSpotFeatures(spotId).data?.length ?? 0;
  return (
    <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.content}>
      <Card gap="sm">
        <Row aria-hidden gap="xl" justify="center">
          {ILLUSTRATED_FEATURES.map((feature) => (
            <FeatureShape
              key={feature.type}
              geometry={createFeatureGeometry(feature)}
              risk={feature.risk}
              scale={1}
            />
          ))}
        </Row>
        <Text role="heading" variant="figure" align="center">
          Fresh snow
        </Text>
        <Text color="secondaryText" align="center">
          Put your boxes, rails and jumps on the map, two taps each.
        </Text>
        <Button label="Draw your park" onPress={onStartEditing} style={styles.button} />
        {retiredCount > 0 && (
          <Button
            label={`See ${formatCount(retiredCount, 'retired feature')}`}
            variant="plain"
            size="compact"
            onPress={() => router.navigate(`/features?spotId=${spotId}`)}
          />
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  button: { marginTop: SPACING.sm },
});
