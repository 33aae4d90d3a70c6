import type { ReactNode } from 'react';

import { Card } from './card';
import { DividedList } from './divider';
import { Section } from './section';

/** A titled card of rows. */
export function ListSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Section title={title}>
      <Card isList>
        <DividedList>{children}</DividedList>
      </Card>
    </Section>
  );
}
