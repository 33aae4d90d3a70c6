import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(undefined),
}));

const EXPECTED_CALLS = Platform.select({
  ios: [
    ['success', notificationAsync, 'success'],
    ['neutral', impactAsync, 'heavy'],
    ['error', notificationAsync, 'error'],
  ],
  android: [
    ['success', performAndroidHapticsAsync, 'virtual-key'],
    ['neutral', performAndroidHapticsAsync, 'context-click'],
    ['error', performAndroidHapticsAsync, 'long-press'],
  ],
});

it.each(EXPECTED_CALLS)(
  'plays the %s haptic through a call that needs no permission',
  (kind, expectedFunction, expectedArgument) => {
    playHaptic(kind);

    expect(expectedFunction).toHaveBeenLastCalledWith(expectedArgument);
  },
);
