import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { getLocalDate } from '../domain/dates';
import type { DatePickerProps } from '../services/services';
import { useColors } from '../theme/use-colors';

/** An inline calendar on iOS and a dialog on Android. Both work in the phone's time zone. */
export function DatePicker({
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.accent}
      value={DateTime.fromISO(value).set({ hour: 12 }).toJSDate()}
      maximumDate={DateTime.fromISO(maximumDate).endOf('day').toJSDate()}
      onValueChange={(_event, instant) => onSelect(getLocalDate(instant))}
      onDismiss={onDismiss}
    />
  );
}
