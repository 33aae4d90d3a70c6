import type { ReactNode } from 'react';

import { Column } from './flex';
import { Text } from './text';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="secondaryText">
        {title}
      </Text>
      {children}
    </Column>
  );
}
