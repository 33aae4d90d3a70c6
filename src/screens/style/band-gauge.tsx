import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Column, Row } from '../../components/flex';
import { ProgressPath } from '../../components/progress-path';
import { Text } from '../../components/text';
import { BAND_WIDTH, type BandProgress } from '../../domain/bands';

const RADIUS = 118;
const STROKE_WIDTH = 20;
const WIDTH = 2 * RADIUS + STROKE_WIDTH;
const HEIGHT = RADIUS + STROKE_WIDTH;
const ARC_PATH = `M${STROKE_WIDTH / 2} ${RADIUS + STROKE_WIDTH / 2}a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;

export function BandGauge({ progress }: { progress: BandProgress }): ReactNode {
  const { band, scoreLabel, gaugeLabel, gaugeFill } = progress;
  return (
    <Column
      accessible
      role="progressbar"
      accessibilityLabel="Style score"
      aria-valuetext={`${scoreLabel} of 100, ${band.name}, ${gaugeLabel}`}
      gap="sm"
      style={styles.gauge}
    >
      <View>
        <Svg width={WIDTH} height={HEIGHT}>
          <ProgressPath
            path={ARC_PATH}
            pathLength={Math.PI * RADIUS}
            strokeWidth={STROKE_WIDTH}
            progress={gaugeFill}
          />
        </Svg>
        <Column align="center" justify="flex-end" style={StyleSheet.absoluteFill}>
          <Text variant="display" allowFontScaling={false}>
            {scoreLabel}
          </Text>
          <Text variant="headline" color="accent" maxFontSizeMultiplier={1.6}>
            {band.name}
          </Text>
        </Column>
      </View>
      <Row gap="xs" justify="space-between" align="flex-start">
        <Text variant="caption" color="secondaryText" align="center" style={styles.limit}>
          {band.floor}
        </Text>
        <Text variant="label" align="center">
          {gaugeLabel}
        </Text>
        <Text variant="caption" color="secondaryText" align="center" style={styles.limit}>
          {band.floor + BAND_WIDTH}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', width: WIDTH },
  limit: { minWidth: STROKE_WIDTH, flexShrink: 0 },
});
