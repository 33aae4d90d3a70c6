import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

/** Highlights its parent card whenever `value` changes, except under reduced motion. */
export function ChangeHighlight({ value }: { value: number }): ReactNode {
  const colors = useColors();
  const previousValue = useRef(value);
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (value === previousValue.current) return;
    previousValue.current = value;
    opacity.set(withSequence(withTiming(1, { duration: 60 }), withTiming(0, { duration: 900 })));
  }, [opacity, value]);

  const colorStyle = { backgroundColor: colors.accentSurface, borderColor: colors.accent };
  return <Animated.View style={[styles.highlight, colorStyle, animatedStyle]} />;
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
