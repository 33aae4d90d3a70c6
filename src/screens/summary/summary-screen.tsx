import { Stack } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Row } from '../../components/flex';
import { QueryContent } from '../../components/query-content';
import { ScrollContent } from '../../components/scroll-content';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import type { ProgressData } from '../../database/progress';
import { formatSummaryText } from '../../domain/summary-text';
import { usePreferences } from '../../queries/preferences';
import { useProgressData } from '../../queries/progress';
import { useServices } from '../../services/services-context';
import { SeasonSelector } from '../season-selector/season-selector';
import { useSelectedSeason } from '../season-selector/selected-season';

function SummaryContent({ selection, report }: ProgressData): ReactNode {
  const { copyText, showToast } = useServices();
  const summaryText = formatSummaryText(report, usePreferences());

  function copySummary(): void {
    copyText(summaryText).then(
      () => showToast('Summary copied', 'success'),
      () => showToast("Couldn't copy, try again", 'error'),
    );
  }

  return (
    <>
      <ScrollContent>
        <Row gap="sm" justify="space-between" wrap>
          <Section title="Ready to paste" />
          <SeasonSelector selection={selection} />
        </Row>
        <Card>
          <Text selectable>{summaryText}</Text>
        </Card>
      </ScrollContent>
      <ActionBar>
        <Button label="Copy" icon={Copy} grow onPress={copySummary} />
      </ActionBar>
    </>
  );
}

export function SummaryScreen(): ReactNode {
  const query = useProgressData(useSelectedSeason().startYear);
  return (
    <>
      <Stack.Screen options={{ title: 'Summary card' }} />
      <QueryContent query={query}>{(data) => <SummaryContent {...data} />}</QueryContent>
    </>
  );
}
