import type { ReactNode } from 'react';

import { AttemptStatsCard } from '../../components/attempt-stats-card';
import { ListSection } from '../../components/list-section';
import { RecentAttemptRow } from '../../components/recent-attempt-row';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import type { TrickDetails } from '../../database/trick-details';
import { TREND_WINDOW_SIZE } from '../../domain/trick-trend';
import { usePreferences } from '../../queries/preferences';
import { LandRateChart } from './land-rate-chart';

export function TrickHistorySections({ details }: { details: TrickDetails }): ReactNode {
  const { rounding } = usePreferences();
  const { trick, sessions, recentAttempts, today } = details;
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
