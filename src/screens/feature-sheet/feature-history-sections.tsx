import type { ReactNode } from 'react';

import { AttemptStatsCard } from '../../components/attempt-stats-card';
import { ListSection } from '../../components/list-section';
import { RecentAttemptRow } from '../../components/recent-attempt-row';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import type { FeatureHistory } from '../../database/feature-history';
import { RECENT_FEATURE_ATTEMPT_COUNT } from '../../domain/model';
import { usePreferences } from '../../queries/preferences';

export function FeatureHistorySections({ history }: { history: FeatureHistory }): ReactNode {
  const { rounding } = usePreferences();
  const { stats, recentAttempts, today } = history;
  return (
    <>
      <Section title="Your history, all-time">
        <AttemptStatsCard stats={stats} rounding={rounding} />
      </Section>
      {stats.attemptCount === 0 ? (
        <Text color="secondaryText">
          No attempts here yet. The tricks you log on it will show up here.
        </Text>
      ) : (
        <ListSection title={`Last ${RECENT_FEATURE_ATTEMPT_COUNT} attempts`}>
          {recentAttempts.map((attempt) => (
            <RecentAttemptRow
              key={attempt.id}
              title={attempt.trickName}
              attempt={attempt}
              today={today}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}
