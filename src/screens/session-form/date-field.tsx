import { type ReactNode, useState } from 'react';

import { Field } from '../../components/form/field';
import { SelectButton } from '../../components/form/select-button';
import { formatDate, getLocalDate } from '../../domain/dates';
import type { IsoDate } from '../../domain/model';
import type { DatePickerProps } from '../../services/services';
import { useServices } from '../../services/services-context';

type DateFieldProps = {
  value: IsoDate;
  error: string | undefined;
  onChange: (date: IsoDate) => void;
};

/** Offers the dates up to the day on which it mounts. */
function PastDatePicker(props: Omit<DatePickerProps, 'maximumDate'>): ReactNode {
  const { DatePicker, getCurrentTime } = useServices();
  const [today] = useState(() => getLocalDate(getCurrentTime()));
  return <DatePicker {...props} maximumDate={today} />;
}

export function DateField({ value, error, onChange }: DateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label="Date" error={error}>
      <SelectButton
        label="Date"
        value={formatDate(value)}
        hasError={error !== undefined}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <PastDatePicker value={value} onSelect={onChange} onDismiss={() => setIsOpen(false)} />
      )}
    </Field>
  );
}
