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

  function selectInstant(instant: Date): void {
    onSelect(getLocalDate(instant));
    // The iOS calendar stays open: it also reports a value when its month or year wheel turns.
    if (Platform.OS === 'android') onDismiss();
  }

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.accent}
      value={DateTime.fromISO(value).set({ hour: 12 }).toJSDate()}
      maximumDate={DateTime.fromISO(maximumDate).endOf('day').toJSDate()}
      onValueChange={(_event, instant) => selectInstant(instant)}
      onDismiss={onDismiss}
    />
  );
}
