import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ListContent } from '../../components/list-content';
import { QueryContent } from '../../components/query-content';
import { useTrickDetails } from '../../queries/tricks';
import { FeatureLandRateRow } from './feature-land-rate-row';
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
              <ListContent
                header={
                  <>
                    <TrickSummaryCard details={details} />
                    <TrickHistorySections details={details} />
                  </>
                }
                sections={[{ title: 'Land rate by feature', items: details.features }]}
                getKey={(feature) => feature.id}
                renderRow={(feature) => <FeatureLandRateRow feature={feature} />}
              />
              <TrickActions trick={details.trick} />
            </>
          )
        }
      </QueryContent>
    </>
  );
}
