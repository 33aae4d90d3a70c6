import type { ReactNode } from 'react';

import { ChipField } from '../../components/form/chip-field';
import { FormScreen } from '../../components/form/form-screen';
import { useSaveForm } from '../../components/form/use-save-form';
import { formatPercentage } from '../../domain/fraction';
import { ROUNDING_LABELS, UNITS_LABELS } from '../../domain/labels';
import { MARKS, ROUNDINGS, UNITS } from '../../domain/model';
import { preferencesSchema } from '../../domain/schemas';
import { formatSize } from '../../domain/sizes';
import { usePreferences, useUpdatePreferences } from '../../queries/preferences';

const settingsSchema = preferencesSchema.pick(['units', 'rounding', 'defaultSessionMark']);

export function SettingsScreen(): ReactNode {
  const { units, rounding, defaultSessionMark } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const form = useSaveForm({
    initialValues: { units, rounding, defaultSessionMark },
    validationSchema: settingsSchema,
    save: (values) => updatePreferences.mutateAsync(values),
    successMessage: 'Settings saved',
  });
  return (
    <FormScreen title="Settings" form={form}>
      <ChipField
        label="Units"
        hint={`Feature sizes read like ${formatSize(6, form.values.units)}.`}
        values={UNITS}
        columnCount={2}
        getLabel={(value) => UNITS_LABELS[value]}
        selectedValue={form.values.units}
        onSelect={(value) => form.setField('units', value)}
      />
      <ChipField
        label="Rounding"
        hint={`For percentages and the style score. Landing 2 of 3 reads ${formatPercentage(2, 3, form.values.rounding)}.`}
        values={ROUNDINGS}
        columnCount={2}
        getLabel={(value) => ROUNDING_LABELS[value]}
        selectedValue={form.values.rounding}
        onSelect={(value) => form.setField('rounding', value)}
      />
      <ChipField
        label="Default session mark"
        hint="Every new session starts with this mark."
        values={MARKS}
        columnCount={5}
        selectedValue={form.values.defaultSessionMark}
        onSelect={(mark) => form.setField('defaultSessionMark', mark)}
      />
    </FormScreen>
  );
}
