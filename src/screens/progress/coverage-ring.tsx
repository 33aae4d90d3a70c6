import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Column } from '../../components/flex';
import { ProgressPath } from '../../components/progress-path';
import { Text } from '../../components/text';
import type { Coverage } from '../../domain/coverage';
import { formatPercentage } from '../../domain/fraction';
import { usePreferences } from '../../queries/preferences';

const RADIUS = 50;
const STROKE_WIDTH = 12;
const SIZE = 2 * RADIUS + STROKE_WIDTH;
const HALF_CIRCLE = `a${RADIUS} ${RADIUS} 0 0 1 0`;
/** Clockwise from the top. One SVG arc cannot end at its own start, so there are two. */
const RING_PATH = `M${SIZE / 2} ${STROKE_WIDTH / 2}${HALF_CIRCLE} ${2 * RADIUS}${HALF_CIRCLE} ${-2 * RADIUS}`;

export function CoverageRing({ coveredCount, totalCount }: Coverage): ReactNode {
  const percentage = formatPercentage(coveredCount, totalCount, usePreferences().rounding);
  return (
    <View accessible role="progressbar" accessibilityLabel="Coverage" aria-valuetext={percentage}>
      <Svg width={SIZE} height={SIZE}>
        <ProgressPath
          path={RING_PATH}
          pathLength={2 * Math.PI * RADIUS}
          strokeWidth={STROKE_WIDTH}
          progress={totalCount === 0 ? 0 : coveredCount / totalCount}
        />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text variant="figure" allowFontScaling={false} style={styles.percentage}>
          {percentage}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  percentage: { fontSize: 21 },
});
