import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Column, Row } from '../../components/flex';
import type { Feature } from '../../domain/model';
import { useRestoreFeature } from '../../queries/features';
import { SPACING } from '../../theme/dimensions';
import { useFeatureRemoval } from './use-feature-removal';

/** The forms replace the sheet: iOS would present a screen pushed from it inside the sheet. */
export function FeatureActions({ feature }: { feature: Feature }): ReactNode {
  const { retireFeature, requestDeletion } = useFeatureRemoval(feature, router.back);
  const restoreFeature = useRestoreFeature();
  const isOnMap = feature.retiredAt === null;
  const params = { spotId: feature.spotId, featureId: feature.id };
  return (
    <Column gap="xs" style={styles.actions}>
      {isOnMap ? (
        <Button
          label="Log attempt here"
          onPress={() => router.replace({ pathname: '/session-form', params })}
        />
      ) : (
        <Button label="Bring back" onPress={() => restoreFeature.mutate(feature.id)} />
      )}
      <Row wrap>
        <Button
          label="Edit"
          variant="plain"
          size="compact"
          grow
          onPress={() => router.replace({ pathname: '/feature-form', params })}
        />
        {isOnMap && (
          <Button label="Retire" variant="plain" size="compact" grow onPress={retireFeature} />
        )}
        <Button
          label="Delete"
          variant="destructive"
          size="compact"
          grow
          onPress={requestDeletion}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
