import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { ToastKind } from '../services/services';

export function showToast(message: string, kind: ToastKind): void {
  const isError = kind === 'error';
  toast({ title: message, preset: isError ? 'error' : 'done', duration: isError ? 4 : 2 });
  // TalkBack reads Android's system toast. VoiceOver is not told about burnt's view.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
