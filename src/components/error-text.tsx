import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

/** Also announces `message` to screen readers, for which iOS has no live regions. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}
