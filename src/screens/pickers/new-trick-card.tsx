import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { ChipField } from '../../components/form/chip-field';
import { DIFFICULTIES, type TrickSelection } from '../../domain/model';
import { findValidationError, trickNameSchema } from '../../domain/schemas';
import { normalizeText } from '../../domain/text';
import { getDefaultDifficulty } from '../../domain/trick-form';
import { SPACING } from '../../theme/dimensions';

type NewTrickCardProps = { name: string; onCreate: (trick: TrickSelection) => void };

export function NewTrickCard({ name: typedName, onCreate }: NewTrickCardProps): ReactNode {
  const [selectedDifficulty, setSelectedDifficulty] = useState<number | null>(null);
  const name = normalizeText(typedName);
  const difficulty = selectedDifficulty ?? getDefaultDifficulty(name);
  const nameError = findValidationError(trickNameSchema, name);
  return (
    <Card gap="sm" style={styles.card}>
      {nameError ? (
        <ErrorText message={nameError} />
      ) : (
        <>
          <ChipField
            label="Difficulty"
            values={DIFFICULTIES}
            selectedValue={difficulty}
            onSelect={setSelectedDifficulty}
          />
          <Button
            label={`Create "${name}"`}
            variant="tonal"
            size="compact"
            onPress={() => onCreate({ id: null, name, difficulty })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
