import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { PickerModal } from '../../components/picker-modal';
import { useConfirmDeletion } from '../../components/use-confirm-deletion';
import type { TrickStats } from '../../database/tricks';
import { formatDeletionQuestion } from '../../domain/labels';
import type { Trick } from '../../domain/model';
import { formatCount } from '../../domain/text';
import { useDeleteTrick, useMergeTricks } from '../../queries/tricks';
import { useServices } from '../../services/services-context';
import { MergePicker } from './merge-picker';

function formatMergeQuestion(source: TrickStats, destination: Trick): string {
  const attempts = formatCount(source.attemptCount, 'attempt');
  const question = `Move ${attempts} to ${destination.name} and delete ${source.name}?`;
  if (source.attemptCount === 0 || source.difficulty === destination.difficulty) return question;
  return `${question} This rescores ${attempts} at difficulty ${destination.difficulty}.`;
}

export function TrickActions({ trick }: { trick: TrickStats }): ReactNode {
  const { showConfirmation, showToast } = useServices();
  const confirmDeletion = useConfirmDeletion();
  const mergeTricks = useMergeTricks();
  const deleteTrick = useDeleteTrick();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function finishMerge(destination: Trick): void {
    showToast('Tricks merged', 'success');
    setIsPickerOpen(false);
    router.setParams({ trickId: destination.id });
  }

  function requestMerge(destination: Trick): void {
    const commitMerge = (): void =>
      mergeTricks.mutate(
        { sourceId: trick.id, destinationId: destination.id },
        { onSuccess: () => finishMerge(destination) },
      );
    showConfirmation({
      title: "Merging can't be undone",
      message: formatMergeQuestion(trick, destination),
      cancelLabel: 'Cancel',
      actions: [{ label: 'Merge', isDestructive: true, onPress: commitMerge }],
    });
  }

  function finishDeletion(): void {
    showToast('Trick deleted', 'success');
    router.back();
  }

  function requestDeletion(): void {
    confirmDeletion(formatDeletionQuestion(trick.name, trick.attemptCount), () =>
      deleteTrick.mutate(trick.id, { onSuccess: finishDeletion }),
    );
  }

  return (
    <>
      <ActionBar>
        <Button
          label="Edit"
          variant="tonal"
          size="compact"
          grow
          onPress={() => router.navigate(`/trick-form?trickId=${trick.id}`)}
        />
        <Button
          label="Merge into…"
          variant="tonal"
          size="compact"
          grow
          onPress={() => setIsPickerOpen(true)}
        />
        <Button label="Delete" variant="destructive" size="compact" onPress={requestDeletion} />
      </ActionBar>
      {isPickerOpen && (
        <PickerModal title="Merge into" onClose={() => setIsPickerOpen(false)}>
          <MergePicker source={trick} onSelect={requestMerge} />
        </PickerModal>
      )}
    </>
  );
}
