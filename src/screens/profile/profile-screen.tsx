import type { ReactNode } from 'react';

import { ChipField } from '../../components/form/chip-field';
import { FormScreen } from '../../components/form/form-screen';
import { TextField } from '../../components/form/text-field';
import { useSaveForm } from '../../components/form/use-save-form';
import { STANCE_LABELS } from '../../domain/labels';
import { STANCES } from '../../domain/model';
import { preferencesSchema } from '../../domain/schemas';
import { formatMonth } from '../../domain/season';
import { usePreferences, useUpdatePreferences } from '../../queries/preferences';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const profileSchema = preferencesSchema.pick(['riderName', 'stance', 'seasonStartMonth']);

function formatSeasonHint(seasonStartMonth: number): string {
  const firstMonth = formatMonth(seasonStartMonth, 'long');
  const lastMonth = formatMonth(seasonStartMonth + 11, 'long');
  return `Your season runs from ${firstMonth} to ${lastMonth}. Changing it keeps every session and recalculates scores and milestones.`;
}

export function ProfileScreen(): ReactNode {
  const { riderName, stance, seasonStartMonth } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const form = useSaveForm({
    initialValues: { riderName: riderName ?? '', stance, seasonStartMonth },
    validationSchema: profileSchema,
    save: (values) => updatePreferences.mutateAsync(values),
    successMessage: 'Profile saved',
  });
  return (
    <FormScreen title="Profile" form={form}>
      <TextField
        label="Name"
        placeholder="Optional"
        hint="Shown on your summary card."
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={form.values.riderName}
        error={form.errors.riderName}
        onChangeText={(text) => form.setField('riderName', text)}
      />
      <ChipField
        label="Stance"
        hint="Regular is left foot forward, goofy is right."
        values={STANCES}
        columnCount={2}
        getLabel={(value) => STANCE_LABELS[value]}
        selectedValue={form.values.stance}
        onSelect={(value) => form.setField('stance', value)}
      />
      <ChipField
        label="Season start month"
        hint={formatSeasonHint(form.values.seasonStartMonth)}
        values={MONTHS}
        columnCount={4}
        getLabel={(month) => formatMonth(month, 'short')}
        selectedValue={form.values.seasonStartMonth}
        onSelect={(month) => form.setField('seasonStartMonth', month)}
      />
    </FormScreen>
  );
}
