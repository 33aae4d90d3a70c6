import { useConfirmDeletion } from '../../components/use-confirm-deletion';
import { formatDeletionQuestion } from '../../domain/labels';
import type { AttemptStats, Feature } from '../../domain/model';
import { useDeleteFeature, useGetFeatureStats, useRetireFeature } from '../../queries/features';
import { useServices } from '../../services/services-context';

type FeatureRemoval = { retireFeature: () => void; requestDeletion: () => void };

/** The two ways to take `feature` off the map. `onRemoved` runs after either has committed. */
export function useFeatureRemoval(feature: Feature, onRemoved: () => void): FeatureRemoval {
  const { showToast } = useServices();
  const confirmDeletion = useConfirmDeletion();
  const getFeatureStats = useGetFeatureStats();
  const retirement = useRetireFeature();
  const deleteFeature = useDeleteFeature();

  function finishRemoval(message: string): void {
    showToast(message, 'success');
    onRemoved();
  }

  function retireFeature(): void {
    retirement.mutate(feature.id, { onSuccess: () => finishRemoval('Feature retired') });
  }

  function confirmFeatureDeletion({ attemptCount }: AttemptStats): void {
    const explanation = 'Retire it instead to take it off the map and keep its history.';
    confirmDeletion(
      formatDeletionQuestion(feature.name, attemptCount),
      () => deleteFeature.mutate(feature.id, { onSuccess: () => finishRemoval('Feature deleted') }),
      feature.retiredAt === null
        ? { label: 'Retire', explanation, onPress: retireFeature }
        : undefined,
    );
  }

  return {
    retireFeature,
    requestDeletion: () =>
      getFeatureStats.mutate(feature.id, { onSuccess: confirmFeatureDeletion }),
  };
}
