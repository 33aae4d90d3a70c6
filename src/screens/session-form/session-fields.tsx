import { type ReactNode, useState } from 'react';

import { Column } from '../../components/flex';
import { ChipField } from '../../components/form/chip-field';
import type { SaveForm } from '../../components/form/use-save-form';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { createLookupById } from '../../domain/collections';
import { formatLandingCount } from '../../domain/labels';
import type { Spot } from '../../domain/model';
import { countResults } from '../../domain/quick-log';
import type { SessionFormValues } from '../../domain/session-form';
import { SPACING } from '../../theme/dimensions';
import { DateField } from './date-field';
import { ReviewFields } from './review-fields';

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
  const hasAttempts = values.attempts.length > 0;
  const counts = countResults(values.attempts.map((row) => row.landed));

  function selectSpot(spotId: string): void {
    const isBlocked = hasAttempts && spotId !== values.spotId;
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
        error={isSpotChangeBlocked && hasAttempts ? SPOT_CHANGE_ERROR : undefined}
        onSelect={selectSpot}
      />
      <ReviewFields form={form} />
      {hasAttempts ? (
        <Section title={`Attempts · ${formatLandingCount(counts)}`} />
      ) : (
        <Section title="Attempts">
          <Text variant="caption" color="secondaryText">
            None yet. A session saves without them too.
          </Text>
        </Section>
      )}
    </Column>
  );
}
