import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { Row } from '../../components/flex';
import { IconButton } from '../../components/icon-button';
import { ListRow } from '../../components/list-row';
import { useConfirmDeletion } from '../../components/use-confirm-deletion';
import type { SpotContentCounts, SpotSummary } from '../../database/spots';
import type { Rounding } from '../../domain/model';
import { formatCount } from '../../domain/text';
import { useCreateSpotFile } from '../../queries/files';
import { useActivateSpot, useCountSpotContents, useDeleteSpot } from '../../queries/spots';
import type { TextFile } from '../../services/services';
import { useServices } from '../../services/services-context';
import { SPACING } from '../../theme/dimensions';
import { formatSpotSummary } from './format-spot-summary';

type SpotCardProps = { spot: SpotSummary; rounding: Rounding; onActivated?: () => void };

export function SpotCard({ spot, rounding, onActivated }: SpotCardProps): ReactNode {
  const { shareFile, showToast } = useServices();
  const confirmDeletion = useConfirmDeletion();
  const activateSpot = useActivateSpot();
  const countSpotContents = useCountSpotContents();
  const deleteSpot = useDeleteSpot();
  const createSpotFile = useCreateSpotFile();

  function shareSpotFile(file: TextFile): Promise<void> {
    return shareFile(file).catch(() => showToast("Couldn't share the spot", 'error'));
  }

  function confirmSpotDeletion(counts: SpotContentCounts): void {
    const features = formatCount(counts.featureCount, 'feature');
    const sessions = formatCount(counts.sessionCount, 'session');
    const attempts = formatCount(counts.attemptCount, 'attempt');
    confirmDeletion(`Delete ${spot.name}, its ${features}, ${sessions} and ${attempts}?`, () =>
      deleteSpot.mutate(spot.id, { onSuccess: () => showToast('Spot deleted', 'success') }),
    );
  }

  const actionProps = {
    size: 'compact',
    accessibilityHint: spot.name,
    style: styles.action,
  } as const;
  return (
    <Card isList>
      <ListRow
        title={spot.name}
        subtitle={formatSpotSummary(spot, rounding)}
        trailing={spot.isActive ? <Badge label="Active" /> : undefined}
        onPress={() => router.navigate(`/spots/${spot.id}`)}
      />
      <Divider />
      <Row wrap style={styles.actions}>
        {!spot.isActive && (
          <Button
            {...actionProps}
            label="Set active"
            variant="plain"
            onPress={() => activateSpot.mutate(spot.id, { onSuccess: onActivated })}
          />
        )}
        <Button
          {...actionProps}
          label="Rename"
          variant="plain"
          onPress={() => router.navigate(`/spot-form?spotId=${spot.id}`)}
        />
        <Button
          {...actionProps}
          label="Delete"
          variant="destructive"
          onPress={() => countSpotContents.mutate(spot.id, { onSuccess: confirmSpotDeletion })}
        />
        <View style={styles.share}>
          <IconButton
            label="Share spot"
            icon={Share2}
            color="accent"
            accessibilityHint={spot.name}
            onPress={() => createSpotFile.mutate(spot.id, { onSuccess: shareSpotFile })}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: -SPACING.sm, marginRight: -SPACING.lg },
  action: { paddingHorizontal: SPACING.sm },
  share: { marginLeft: 'auto' },
});
