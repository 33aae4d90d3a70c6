import { type ReactNode, useState } from 'react';

import { Field } from '../../components/form/field';
import { SelectButton } from '../../components/form/select-button';
import { formatDate, getLocalDate } from '../../domain/dates';
import type { IsoDate } from '../../domain/model';
import { useServices } from '../../services/services-context';

type DateFieldProps = {
  value: IsoDate;
  error: string | undefined;
  onChange: (date: IsoDate) => void;
};

export function DateField({ value, error, onChange }: DateFieldProps): ReactNode {
  const { DatePicker, getCurrentTime } = useServices();
  // Null while the picker is closed. Today is read when it opens.
  const [maximumDate, setMaximumDate] = useState<IsoDate | null>(null);

  function closePicker(): void {
    setMaximumDate(null);
  }

  function selectDate(date: IsoDate): void {
    closePicker();
    onChange(date);
  }

  return (
    <Field label="Date" error={error}>
      <SelectButton
        label="Date"
        value={formatDate(value)}
        hasError={error !== undefined}
        onPress={() => setMaximumDate(maximumDate ? null : getLocalDate(getCurrentTime()))}
      />
      {maximumDate !== null && (
        <DatePicker
          value={value}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={closePicker}
        />
      )}
    </Field>
  );
}
