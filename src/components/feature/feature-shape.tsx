import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Risk } from '../../domain/model';
import { RISK_COLORS } from '../../theme/colors';
import { useColors } from '../../theme/use-colors';
import { type FeatureGeometry, STROKE_SHAPE_WIDTH } from './feature-geometry';

const OUTLINE_WIDTH = 1.5;

type FeatureShapeProps = { geometry: FeatureGeometry; risk: Risk; scale: number };

export function FeatureShape({ geometry, risk, scale }: FeatureShapeProps): ReactNode {
  const colors = useColors();
  const { path, isStroke } = geometry;
  const { fill } = RISK_COLORS[risk];
  const width = geometry.width + 4 * OUTLINE_WIDTH;
  const height = geometry.height + 4 * OUTLINE_WIDTH;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {isStroke ? (
          <>
            <Path d={path} stroke={colors.text} strokeWidth={STROKE_SHAPE_WIDTH + OUTLINE_WIDTH} />
            <Path d={path} stroke={fill} strokeWidth={STROKE_SHAPE_WIDTH - OUTLINE_WIDTH} />
          </>
        ) : (
          <Path d={path} fill={fill} stroke={colors.text} strokeWidth={OUTLINE_WIDTH} />
        )}
      </G>
    </Svg>
  );
}
