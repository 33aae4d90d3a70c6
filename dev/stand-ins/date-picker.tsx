import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../src/services/services';

export function DatePicker({ value, maximumDate, onSelect }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      className="date-picker"
      required
      defaultValue={value}
      // Excludes the partial years that the input reports while one is being typed.
      min="1970-01-01"
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
    />
  );
}
