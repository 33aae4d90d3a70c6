import { Alert, type AlertButton } from 'react-native';

import type { Confirmation } from '../services/services';

export function showConfirmation({ title, message, cancelLabel, actions }: Confirmation): void {
  const actionButtons = actions.map(({ label, isDestructive, onPress }): AlertButton => ({
    text: label,
    style: isDestructive ? 'destructive' : 'default',
    onPress,
  }));
  Alert.alert(title, message, [{ text: cancelLabel, style: 'cancel' }, ...actionButtons], {
    cancelable: true,
  });
}
