import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import { showToast } from './toast';

jest.mock('burnt', () => ({ toast: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['success', 'done'],
  ['error', 'error'],
] as const)('passes a %s message as the title, the only text on Android', (kind, preset) => {
  showToast('Message', kind);

  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Message', preset }));
});

it('announces the message only on iOS, where the toast is silent', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  showToast('Message', 'success');

  expect(announce.mock.calls).toEqual(Platform.select({ ios: [['Message']], android: [] }));
});
