import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/button';
import { ChipField } from '../../components/form/chip-field';
import { FormScreen } from '../../components/form/form-screen';
import { TextField } from '../../components/form/text-field';
import { useSaveForm } from '../../components/form/use-save-form';
import { QueryContent } from '../../components/query-content';
import { useConfirmDeletion } from '../../components/use-confirm-deletion';
import { formatDeletionQuestion } from '../../domain/labels';
import { type AttemptStats, DIFFICULTIES, type Trick } from '../../domain/model';
import { createTrickFormSchema } from '../../domain/trick-form';
import {
  useCreateTrick,
  useDeleteTrick,
  useGetTrickAttemptStats,
  useTricks,
  useUpdateTrick,
} from '../../queries/tricks';

function DeleteTrickButton({ trick }: { trick: Trick }): ReactNode {
  const confirmDeletion = useConfirmDeletion();
  const getAttemptStats = useGetTrickAttemptStats();
  const deleteTrick = useDeleteTrick();

  function confirmTrickDeletion({ attemptCount }: AttemptStats): void {
    confirmDeletion(formatDeletionQuestion(trick.name, attemptCount), () =>
      deleteTrick.mutate(trick.id, { onSuccess: () => router.back() }),
    );
  }

  return (
    <Button
      label="Delete"
      variant="destructive"
      onPress={() => getAttemptStats.mutate(trick.id, { onSuccess: confirmTrickDeletion })}
    />
  );
}

function TrickForm({
  trickId,
  tricks,
}: {
  trickId: string | undefined;
  tricks: Trick[];
}): ReactNode {
  const createTrick = useCreateTrick();
  const updateTrick = useUpdateTrick();
  const trick = tricks.find(({ id }) => id === trickId);
  const otherNames = tricks.filter(({ id }) => id !== trickId).map(({ name }) => name);
  const form = useSaveForm({
    initialValues: { name: trick?.name ?? '', difficulty: trick?.difficulty ?? 1 },
    validationSchema: createTrickFormSchema(otherNames),
    save: (values) =>
      trick
        ? updateTrick.mutateAsync({ ...values, id: trick.id })
        : createTrick.mutateAsync(values),
    successMessage: 'Trick saved',
  });
  return (
    <FormScreen title={trickId ? 'Edit trick' : 'New trick'} form={form}>
      <TextField
        label="Name"
        autoFocus={!trickId}
        autoCorrect={false}
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.setField('name', name)}
      />
      <ChipField
        label="Difficulty"
        hint="1 is a first-day trick, 5 is the hardest you would try."
        values={DIFFICULTIES}
        selectedValue={form.values.difficulty}
        onSelect={(difficulty) => form.setField('difficulty', difficulty)}
      />
      {trick && <DeleteTrickButton trick={trick} />}
    </FormScreen>
  );
}

export function TrickFormScreen(): ReactNode {
  const { trickId } = useLocalSearchParams<{ trickId?: string }>();
  return (
    <QueryContent query={useTricks()}>
      {(tricks) => <TrickForm trickId={trickId} tricks={tricks} />}
    </QueryContent>
  );
}
