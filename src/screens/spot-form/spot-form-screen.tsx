import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScreen } from '../../components/form/form-screen';
import { TextField } from '../../components/form/text-field';
import { useSaveForm } from '../../components/form/use-save-form';
import { QueryContent } from '../../components/query-content';
import type { Spot } from '../../domain/model';
import { spotSchema } from '../../domain/schemas';
import { useCreateSpot, useRenameSpot, useSpots } from '../../queries/spots';

function SpotForm({ spot }: { spot: Spot | undefined }): ReactNode {
  const createSpot = useCreateSpot();
  const renameSpot = useRenameSpot();
  const form = useSaveForm({
    initialValues: { name: spot?.name ?? '' },
    validationSchema: spotSchema,
    save: ({ name }) =>
      spot ? renameSpot.mutateAsync({ id: spot.id, name }) : createSpot.mutateAsync({ name }),
    successMessage: 'Spot saved',
  });
  return (
    <FormScreen title={spot ? 'Rename spot' : 'New spot'} form={form}>
      <TextField
        label="Name"
        placeholder="The park you ride"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.setField('name', name)}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

export function SpotFormScreen(): ReactNode {
  const { spotId } = useLocalSearchParams<{ spotId?: string }>();
  return (
    <QueryContent query={useSpots()}>
      {(spots) => <SpotForm spot={spots.find((spot) => spot.id === spotId)} />}
    </QueryContent>
  );
}
