import { Alert } from 'react-native';

import { showConfirmation } from './confirmation';

it('shows a dismissible alert with Cancel before the actions', () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const onRetire = jest.fn();
  const onDelete = jest.fn();

  showConfirmation({
    title: 'Title',
    message: 'Message',
    cancelLabel: 'Cancel',
    actions: [
      { label: 'Retire', onPress: onRetire },
      { label: 'Delete', isDestructive: true, onPress: onDelete },
    ],
  });

  const expectedButtons = [
    { text: 'Cancel', style: 'cancel' },
    { text: 'Retire', style: 'default', onPress: onRetire },
    { text: 'Delete', style: 'destructive', onPress: onDelete },
  ];
  expect(alert).toHaveBeenCalledWith('Title', 'Message', expectedButtons, { cancelable: true });
});
