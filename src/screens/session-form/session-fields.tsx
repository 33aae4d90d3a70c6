import { type ReactNode, useState } from 'react';

import { Column } from '../../components/flex';
import { ChipField } from '../../components/form/chip-field';
import { TextField } from '../../components/form/text-field';
import type { SaveForm } from '../../components/form/use-save-form';
import { Section } from '../../components/section';
import { createLookupById } from '../../domain/collections';
import { formatLandingCount } from '../../domain/labels';
import { MARKS, type Spot } from '../../domain/model';
import type { SessionFormValues } from '../../domain/session-form';
import { SPACING } from '../../theme/dimensions';
import { DateField } from './date-field';

const SPOT_CHANGE_ERROR =
  "This session has attempts on this spot's features. Remove them to change the spot.";

export function SessionFields({
  form,
  spots,
}: {
  form: SaveForm<SessionFormValues>;
  spots: Spot[];
}): ReactNode {
  const { values, errors, setField } = form;
  const [isSpotChangeBlocked, setIsSpotChangeBlocked] = useState(false);
  const getSpot = createLookupById(spots);
  const attemptCount = values.attempts.length;
  const landingCount = values.attempts.filter((row) => row.landed).length;

  function selectSpot(spotId: string): void {
    const isBlocked = attemptCount > 0 && spotId !== values.spotId;
    setIsSpotChangeBlocked(isBlocked);
    if (!isBlocked) setField('spotId', spotId);
  }

  return (
    <Column gap="lg" style={{ paddingBottom: SPACING.sm }}>
      <DateField
        value={values.date}
        error={errors.date}
        onChange={(date) => setField('date', date)}
      />
      <ChipField
        label="Spot"
        values={spots.map((spot) => spot.id)}
        selectedValue={values.spotId}
        getLabel={(spotId) => getSpot(spotId).name}
        error={isSpotChangeBlocked && attemptCount > 0 ? SPOT_CHANGE_ERROR : undefined}
        onSelect={selectSpot}
      />
      <ChipField
        label="Session mark"
        values={MARKS}
        columnCount={5}
        selectedValue={values.mark}
        onSelect={(mark) => setField('mark', mark)}
      />
      <TextField
        label="Notes"
        placeholder="Snow, speed, what clicked"
        multiline
        value={values.notes}
        error={errors.notes}
        onChangeText={(notes) => setField('notes', notes)}
      />
      <Section
        title={
          attemptCount === 0
            ? 'Attempts'
            : `Attempts · ${formatLandingCount({ attemptCount, landingCount })}`
        }
      />
    </Column>
  );
}
