import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { SPACING } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { ReadError } from './read-error';

type QueryContentProps<Data> = {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** After a failed refetch the content stays mounted below the error, so a form keeps its input. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const colors = useColors();
  const { data, isPending, isError, refetch } = query;
  if (isPending) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading"
        color={colors.accent}
        style={{ margin: SPACING.xl }}
      />
    );
  }
  return (
    <>
      {isError && <ReadError onRetry={refetch} />}
      {data !== undefined && children(data)}
    </>
  );
}
