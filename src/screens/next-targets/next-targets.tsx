import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/button';
import { QueryContent } from '../../components/query-content';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import type { NextTargetsData } from '../../database/next-targets';
import { useNextTargets } from '../../queries/next-targets';
import { NoSpotCard, NoTargetsCard } from './no-targets-card';
import { TargetCard } from './target-card';

function TargetList({ spot, targets, emptyCause }: NextTargetsData): ReactNode {
  if (emptyCause) return <NoTargetsCard cause={emptyCause} spot={spot} />;
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {`Tap one to add it to your line at ${spot.name}. The number is what one landing does to your score.`}
      </Text>
      {targets.map((target) => (
        <TargetCard key={target.trick.name} target={target} />
      ))}
      {targets.some((target) => target.isInQuickLog) && (
        <Button
          label="Open Quick log"
          variant="tonal"
          onPress={() => router.navigate(`/quick-log?spotId=${spot.id}`)}
        />
      )}
    </>
  );
}

/** What to try next at the active spot, in the current season. */
export function NextTargets(): ReactNode {
  return (
    <Section title="Next targets">
      <QueryContent query={useNextTargets()}>
        {(data) => (data ? <TargetList {...data} /> : <NoSpotCard />)}
      </QueryContent>
    </Section>
  );
}
