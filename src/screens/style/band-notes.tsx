import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { Column } from '../../components/flex';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { BAND_NOTES } from '../../domain/band-notes';
import type { Band } from '../../domain/bands';

export function BandNotes({ band }: { band: Band }): ReactNode {
  return (
    <Section title={`Notes for ${band.name}`}>
      <Card gap="lg">
        {BAND_NOTES[band.key].map(({ title, text }) => (
          <Column key={title} gap="xs">
            <Text variant="headline">{title}</Text>
            <Text color="secondaryText">{text}</Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
