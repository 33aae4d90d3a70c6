import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '../../components/flex';
import { QueryContent } from '../../components/query-content';
import { useQuickLog } from '../../queries/quick-log';
import { QuickLog } from './quick-log';

/** Without a `spotId` parameter it shows the active spot. */
export function QuickLogScreen(): ReactNode {
  const { spotId } = useLocalSearchParams<{ spotId?: string }>();
  const query = useQuickLog(spotId);
  return (
    // Reversed, so that the error of a failed refetch appears below the rows and moves none.
    <Column grow style={query.data && { flexDirection: 'column-reverse' }}>
      <QueryContent query={query}>
        {(data) => (data ? <QuickLog key={data.spot.id} {...data} /> : <Redirect href="/" />)}
      </QueryContent>
    </Column>
  );
}
