import { type ReactNode, useState } from 'react';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { ChipField } from '../../components/form/chip-field';
import { DIFFICULTIES, type TrickSelection } from '../../domain/model';
import { findValidationError, trickNameSchema } from '../../domain/schemas';
import { normalizeText } from '../../domain/text';
import { SPACING } from '../../theme/dimensions';

type NewTrickCardProps = { name: string; onCreate: (trick: TrickSelection) => void };

export function NewTrickCard({ name: typedName, onCreate }: NewTrickCardProps): ReactNode {
  const [difficulty, setDifficulty] = useState(1);
  const name = normalizeText(typedName);
  const nameError = findValidationError(trickNameSchema, name);
  if (nameError) return <ErrorText message={nameError} />;
  return (
    <Card gap="md" style={{ paddingHorizontal: SPACING.md }}>
      <ChipField
        label="Difficulty"
        values={DIFFICULTIES}
        selectedValue={difficulty}
        onSelect={setDifficulty}
      />
      <Button label={`Create "${name}"`} onPress={() => onCreate({ id: null, name, difficulty })} />
    </Card>
  );
}
