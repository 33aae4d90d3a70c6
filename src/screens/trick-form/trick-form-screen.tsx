import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ChipField } from '../../components/form/chip-field';
import { FormScreen } from '../../components/form/form-screen';
import { TextField } from '../../components/form/text-field';
import { useSaveForm } from '../../components/form/use-save-form';
import { QueryContent } from '../../components/query-content';
import type { TrickStats } from '../../database/tricks';
import { DIFFICULTIES, type Trick } from '../../domain/model';
import { formatCount } from '../../domain/text';
import { createTrickFormSchema, getDefaultDifficulty } from '../../domain/trick-form';
import { listSynonymousTricks } from '../../domain/trick-search';
import { useCreateTrick, useTrickStats, useUpdateTrick } from '../../queries/tricks';
import { CatalogueSuggestions } from './catalogue-suggestions';

function formatSynonymHint(name: string, otherTricks: Trick[]): string | undefined {
  const [synonym] = listSynonymousTricks(otherTricks, name);
  return (
    synonym && `You already have this trick as ${synonym.name}. Use that to keep one land rate.`
  );
}

function formatDifficultyHint(difficulty: number, stored: TrickStats | undefined): string {
  if (!stored || stored.attemptCount === 0 || stored.difficulty === difficulty) {
    return '1 is a first-day trick, 5 is the hardest you would try.';
  }
  return `This rescores ${formatCount(stored.attemptCount, 'attempt')}. Your style score and milestones may change.`;
}

type TrickFormProps = {
  /** Undefined for a new trick. */
  trick: TrickStats | undefined;
  otherTricks: Trick[];
  newName: string;
};

function TrickForm({ trick, otherTricks, newName }: TrickFormProps): ReactNode {
  const createTrick = useCreateTrick();
  const updateTrick = useUpdateTrick();
  const [isDifficultySelected, setIsDifficultySelected] = useState(trick !== undefined);
  const form = useSaveForm({
    initialValues: {
      name: trick?.name ?? newName,
      difficulty: trick?.difficulty ?? getDefaultDifficulty(newName),
    },
    validationSchema: createTrickFormSchema(otherTricks.map(({ name }) => name)),
    save: (values) =>
      trick
        ? updateTrick.mutateAsync({ ...values, id: trick.id })
        : createTrick.mutateAsync(values),
    successMessage: 'Trick saved',
  });

  function changeName(name: string): void {
    const difficulty = isDifficultySelected ? form.values.difficulty : getDefaultDifficulty(name);
    void form.setValues({ name, difficulty });
  }

  function selectDifficulty(difficulty: number): void {
    setIsDifficultySelected(true);
    form.setField('difficulty', difficulty);
  }

  return (
    <FormScreen title={trick ? 'Edit trick' : 'New trick'} form={form}>
      <TextField
        label="Name"
        autoFocus={!trick}
        autoCorrect={false}
        value={form.values.name}
        hint={form.errors.name ? undefined : formatSynonymHint(form.values.name, otherTricks)}
        error={form.errors.name}
        onChangeText={changeName}
      />
      <ChipField
        label="Difficulty"
        hint={formatDifficultyHint(form.values.difficulty, trick)}
        values={DIFFICULTIES}
        selectedValue={form.values.difficulty}
        onSelect={selectDifficulty}
      />
      {!trick && (
        <CatalogueSuggestions
          searchText={form.values.name}
          storedTricks={otherTricks}
          onSelect={form.setValues}
        />
      )}
    </FormScreen>
  );
}

export function TrickFormScreen(): ReactNode {
  const { trickId, name = '' } = useLocalSearchParams<{ trickId?: string; name?: string }>();
  return (
    <QueryContent query={useTrickStats()}>
      {(tricks) => (
        <TrickForm
          trick={tricks.find(({ id }) => id === trickId)}
          otherTricks={tricks.filter(({ id }) => id !== trickId)}
          newName={name}
        />
      )}
    </QueryContent>
  );
}
