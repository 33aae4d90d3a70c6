import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Chart } from '../../components/chart';
import { Row } from '../../components/flex';
import { Text } from '../../components/text';
import { formatDate } from '../../domain/dates';
import type { SeasonReport } from '../../domain/season-report';
import { formatCount } from '../../domain/text';
import { SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import { LinkButton } from './link-button';
import { createTimelineOption } from './timeline-option';

const CHART_HEIGHT = 160;

function NoSessionsCard(): ReactNode {
  return (
    <Card gap="md">
      <Text role="heading" variant="headline" align="center">
        Log a session to start your season
      </Text>
      <Text color="secondaryText" align="center">
        The mark you give each day on snow is plotted here.
      </Text>
      <Button label="Log a session" onPress={() => router.navigate('/session-form')} />
    </Card>
  );
}

export function TimelineCard({
  report: { season, sessions },
}: {
  report: SeasonReport;
}): ReactNode {
  const colors = useColors();
  const lastSession = sessions.at(-1);
  if (!lastSession) return <NoSessionsCard />;

  const marks = sessions.map((session) => session.mark);
  const description = [
    `Session marks in ${season.label}: lowest ${Math.min(...marks)}`,
    `highest ${Math.max(...marks)}`,
    `latest ${lastSession.mark} on ${formatDate(lastSession.date)}`,
  ].join(', ');
  return (
    <Card style={styles.card}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="headline">
          Session marks
        </Text>
        <LinkButton
          label={formatCount(sessions.length, 'session')}
          href={`/sessions?startYear=${season.startYear}`}
        />
      </Row>
      <Chart
        option={createTimelineOption(season, sessions, colors)}
        height={CHART_HEIGHT}
        accessibilityLabel={description}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The link's touch target provides most of the top margin.
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
