import { type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useColors } from '../theme/use-colors';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type ProgressPathProps = {
  path: string;
  pathLength: number;
  strokeWidth: number;
  /** In [0, 1]. */
  progress: number;
};

/** An SVG track that fills up to `progress`. withTiming skips the animation under reduced motion. */
export function ProgressPath({
  path,
  pathLength,
  strokeWidth,
  progress,
}: ProgressPathProps): ReactNode {
  const colors = useColors();
  const animatedProgress = useSharedValue(0);
  useEffect(
    () => animatedProgress.set(withTiming(progress, { duration: 600 })),
    [animatedProgress, progress],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: pathLength * (1 - animatedProgress.get()),
    // A round cap would still draw a dot at length 0.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  const strokeProps = { d: path, fill: 'none', strokeWidth, strokeLinecap: 'round' } as const;
  return (
    <>
      <Path {...strokeProps} stroke={colors.border} />
      <AnimatedPath
        {...strokeProps}
        stroke={colors.accent}
        strokeDasharray={[pathLength, 2 * pathLength]}
        animatedProps={animatedProps}
      />
    </>
  );
}
