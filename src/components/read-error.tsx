import type { ReactNode } from 'react';

import { READ_ERROR_MESSAGE } from '../domain/labels';
import { SPACING } from '../theme/dimensions';
import { Button } from './button';
import { Card } from './card';
import { ErrorText } from './error-text';

export function ReadError({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Card gap="md" style={{ margin: SPACING.lg }}>
      <ErrorText message={READ_ERROR_MESSAGE} />
      <Button label="Retry" variant="tonal" onPress={onRetry} />
    </Card>
  );
}
