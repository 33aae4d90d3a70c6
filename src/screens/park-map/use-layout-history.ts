import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useActionHistory } from '../../components/use-action-history';
import type { NewFeature, PlacementUpdate } from '../../database/features';
import type { FeaturePlacement } from '../../domain/model';
import {
  useCreateFeature,
  useDeleteFeature,
  useUpdateFeaturePlacement,
} from '../../queries/features';

/** `previousPlacement` is null when the edit created the feature. */
type LayoutEdit = { id: string; previousPlacement: FeaturePlacement | null };

export type LayoutHistory = {
  addFeature: (feature: NewFeature, onCreated?: (featureId: string) => void) => void;
  updatePlacement: (update: PlacementUpdate, onError?: () => void) => void;
  canUndo: boolean;
  undoLastEdit: () => void;
  clearHistory: () => void;
};

/** The writes of Edit layout. Each is committed at once and can be undone. */
export function useLayoutHistory(): LayoutHistory {
  const { lastAction, enqueueWrite, clearHistory } = useActionHistory<LayoutEdit>();
  const createFeature = useCreateFeature();
  const updateFeaturePlacement = useUpdateFeaturePlacement();
  const deleteFeature = useDeleteFeature();

  // Another screen can log attempts on a new feature, which undoing its creation would delete.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) clearHistory();
  }, [isFocused, clearHistory]);

  function addFeature(feature: NewFeature, onCreated?: (featureId: string) => void): void {
    enqueueWrite('neutral', async (edits) => {
      const id = await createFeature.mutateAsync(feature);
      onCreated?.(id);
      return [...edits, { id, previousPlacement: null }];
    });
  }

  function updatePlacement(update: PlacementUpdate, onError?: () => void): void {
    enqueueWrite('neutral', async (edits) => {
      const previousPlacement = await updateFeaturePlacement.mutateAsync(update, { onError });
      return [...edits, { id: update.id, previousPlacement }];
    });
  }

  function revertEdit({ id, previousPlacement }: LayoutEdit): Promise<unknown> {
    if (!previousPlacement) return deleteFeature.mutateAsync(id);
    return updateFeaturePlacement.mutateAsync({ id, getChange: () => previousPlacement });
  }

  function undoLastEdit(): void {
    enqueueWrite('neutral', async (edits) => {
      const lastEdit = edits.at(-1);
      if (!lastEdit) return null;
      await revertEdit(lastEdit);
      return edits.slice(0, -1);
    });
  }

  const canUndo = lastAction !== undefined;
  return { addFeature, updatePlacement, canUndo, undoLastEdit, clearHistory };
}
