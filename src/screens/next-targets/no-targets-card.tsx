import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import type { Spot } from '../../domain/model';
import { CONSISTENCY_LIMITS } from '../../domain/season-tally';
import type { NoTargetsCause } from '../../domain/targets/next-targets';

type PromptCardProps = { message: string; actionLabel: string; href: string };

function PromptCard({ message, actionLabel, href }: PromptCardProps): ReactNode {
  return (
    <Card gap="md">
      <Text color="secondaryText">{message}</Text>
      <Button label={actionLabel} variant="tonal" onPress={() => router.navigate(href)} />
    </Card>
  );
}

export function NoSpotCard(): ReactNode {
  return (
    <PromptCard
      message="Targets come from the park you ride, and you have no spot yet."
      actionLabel="Add spot"
      href="/spot-form"
    />
  );
}

export function NoTargetsCard({ cause, spot }: { cause: NoTargetsCause; spot: Spot }): ReactNode {
  const { minLandRate, minAttemptCount } = CONSISTENCY_LIMITS;
  const prompts: Record<NoTargetsCause, PromptCardProps> = {
    noFeatures: {
      message: `${spot.name} has no features on its map. Add the ones you ride, starting with a low-risk box or jump.`,
      actionLabel: 'Add a feature',
      href: `/feature-form?spotId=${spot.id}`,
    },
    noAllowedFeature: {
      message: `Every feature at ${spot.name} is too big a step from what you have logged. Set the easy ones to low risk, or log what you already land here.`,
      actionLabel: 'Review features',
      href: `/features?spotId=${spot.id}`,
    },
    noAllowedTrick: {
      message: `Nothing new is within safe reach at ${spot.name} yet. Keep riding your tricks: a land rate of ${100 * minLandRate}% over ${minAttemptCount} or more attempts opens up harder ones.`,
      actionLabel: 'Open Quick log',
      href: `/quick-log?spotId=${spot.id}`,
    },
  };
  return <PromptCard {...prompts[cause]} />;
}
