// Only the mocks that these libraries publish for their native parts.
import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
