import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/flex';
import { ResultDot } from '../../components/result-dot';
import { Text } from '../../components/text';
import { formatLandingCount } from '../../domain/labels';
import { countResults, type QuickLogRow } from '../../domain/quick-log';

const MAX_DOT_COUNT = 5;

/** The results always take exactly one line, so that logging never changes the row's height. */
export function RowSummary({ row }: { row: QuickLogRow }): ReactNode {
  const { trickName, featureName, results } = row;
  const counts = countResults(results);
  return (
    <Column
      accessible
      accessibilityLabel={`${trickName} on ${featureName}, ${formatLandingCount(counts)} today`}
      grow
      style={styles.summary}
    >
      <Text variant="headline" style={styles.trickName}>
        {trickName}
      </Text>
      <Text variant="caption" color="secondaryText">
        {featureName}
      </Text>
      <Row style={styles.results}>
        {results.slice(-MAX_DOT_COUNT).map((landed, index) => (
          <ResultDot key={index} landed={landed} />
        ))}
        <Text variant="small" color="secondaryText" numberOfLines={1}>
          {results.length === 0 ? 'Not yet today' : `${counts.landingCount}/${counts.attemptCount}`}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 7 },
  trickName: { lineHeight: 20 },
  results: { gap: 3 },
});
