import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/query-content';
import { ScrollContent } from '../../components/scroll-content';
import { useTrickDetails } from '../../queries/tricks';
import { TrickActions } from './trick-actions';
import { TrickHistorySections } from './trick-history-sections';
import { TrickSummaryCard } from './trick-summary-card';

export function TrickDetailsScreen(): ReactNode {
  const { trickId } = useLocalSearchParams<{ trickId: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Trick details' }} />
      <QueryContent query={useTrickDetails(trickId)}>
        {(details) =>
          details && (
            <>
              <ScrollContent>
                <TrickSummaryCard details={details} />
                <TrickHistorySections details={details} />
              </ScrollContent>
              <TrickActions trick={details.trick} />
            </>
          )
        }
      </QueryContent>
    </>
  );
}
