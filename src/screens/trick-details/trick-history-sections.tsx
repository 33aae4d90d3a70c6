import type { ReactNode } from 'react';

import { AttemptStatsCard } from '../../components/attempt-stats-card';
import { FeatureIcon } from '../../components/feature/feature-icon';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { RecentAttemptRow } from '../../components/recent-attempt-row';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import type { TrickDetails, TrickFeature } from '../../database/trick-details';
import { formatLandRate } from '../../domain/fraction';
import { formatLandingCount } from '../../domain/labels';
import { TREND_WINDOW_SIZE } from '../../domain/trick-trend';
import { usePreferences } from '../../queries/preferences';
import { LandRateChart } from './land-rate-chart';

function FeatureLandRateRow({ feature }: { feature: TrickFeature }): ReactNode {
  const { rounding } = usePreferences();
  return (
    <ListRow
      title={feature.name}
      subtitle={`${formatLandingCount(feature)} · ${feature.spotName}`}
      leading={<FeatureIcon type={feature.type} risk={feature.risk} />}
      trailing={<Text variant="headline">{formatLandRate(feature, rounding)}</Text>}
    />
  );
}

export function TrickHistorySections({ details }: { details: TrickDetails }): ReactNode {
  const { rounding } = usePreferences();
  const { trick, sessions, features, recentAttempts, today } = details;
  if (trick.attemptCount === 0) {
    return (
      <Text color="secondaryText">
        No attempts yet. Log this trick in Quick log or a session, and its history will show up
        here.
      </Text>
    );
  }
  return (
    <>
      <Section title="All-time">
        <AttemptStatsCard stats={trick} rounding={rounding} />
      </Section>
      <Section title="Land rate by session">
        <LandRateChart sessions={sessions} today={today} />
      </Section>
      <ListSection title="Land rate by feature">
        {features.map((feature) => (
          <FeatureLandRateRow key={feature.id} feature={feature} />
        ))}
      </ListSection>
      <ListSection title={`Last ${TREND_WINDOW_SIZE} attempts`}>
        {recentAttempts.map((attempt) => (
          <RecentAttemptRow
            key={attempt.id}
            title={attempt.featureName}
            attempt={attempt}
            today={today}
          />
        ))}
      </ListSection>
    </>
  );
}
