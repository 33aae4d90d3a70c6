import type { ReactNode } from 'react';

import { Text } from './text';

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" color="danger">
      {message}
    </Text>
  );
}
