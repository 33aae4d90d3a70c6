import type { ReactNode } from 'react';

import { Column, Row } from '../../components/flex';
import { Text } from '../../components/text';
import type { LogbookCounts } from '../../domain/logbook';
import { formatCount } from '../../domain/text';

function Figure({ label, value }: { label: string; value: number }): ReactNode {
  return (
    <Column accessible accessibilityLabel={`${label}: ${value}`} grow>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Column>
  );
}

export function LogbookFigures({ counts }: { counts: LogbookCounts }): ReactNode {
  const nouns = ['spot', 'feature', 'trick'] as const;
  return (
    <Column gap="md">
      <Row gap="md">
        <Figure label="Sessions" value={counts.session} />
        <Figure label="Attempts" value={counts.attempt} />
      </Row>
      <Text variant="label">
        {nouns.map((noun) => formatCount(counts[noun], noun)).join(' · ')}
      </Text>
    </Column>
  );
}
