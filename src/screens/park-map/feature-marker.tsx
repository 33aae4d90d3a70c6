import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { createFeatureGeometry } from '../../components/feature/feature-geometry';
import { FeatureShape } from '../../components/feature/feature-shape';
import { Text } from '../../components/text';
import type { SpotFeature } from '../../database/features';
import { formatTypeAndRisk } from '../../domain/labels';
import type { Risk } from '../../domain/model';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import { type Camera, convertToScreen, getShapeScale, MAX_SHAPE_SCALE, type Size } from './camera';
import { calculateRotatedSize, LABEL_GAP, LABEL_WIDTH } from './label-layout';
import type { FeatureDrag } from './use-map-gestures';

const RISK_LETTERS: Record<Risk, string> = { low: 'L', medium: 'M', high: 'H', extreme: 'X' };

const MARKER_SIZE = TOUCH_TARGET.regular;
const BADGE_SIZE = 17;

// Android rasterizes an Svg at its layout size, so each shape is laid out at its largest size and
// only ever scaled down.
const LAYOUT_SCALE = MAX_SHAPE_SCALE;

type FeatureMarkerProps = {
  feature: SpotFeature;
  isSelected: boolean;
  labelMinZoom: number;
  viewport: Size;
  camera: SharedValue<Camera>;
  zoom: DerivedValue<number>;
  drag: SharedValue<FeatureDrag | null>;
  /** Called by a screen reader. Touches go through the map's tap gesture. */
  onActivate: () => void;
};

export function FeatureMarker({
  feature,
  isSelected,
  labelMinZoom,
  viewport,
  camera,
  zoom,
  drag,
  onActivate,
}: FeatureMarkerProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { id, x, y, rotation } = feature;
  const { width, height } = calculateRotatedSize(feature);

  const positionStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    const center = convertToScreen(
      currentDrag?.id === id ? currentDrag : { x, y },
      camera.get(),
      viewport,
    );
    return { transform: [{ translateX: center.x }, { translateY: center.y }] };
  });
  const shapeStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: getShapeScale(zoom.get(), viewport) / LAYOUT_SCALE },
      { rotate: `${rotation}deg` },
    ],
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (width * getShapeScale(zoom.get(), viewport) + BADGE_SIZE) / 2 + 1 },
      { translateY: (-height * getShapeScale(zoom.get(), viewport)) / 2 },
    ],
  }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: zoom.get() >= labelMinZoom ? 1 : 0,
    transform: [{ translateY: (height * getShapeScale(zoom.get(), viewport)) / 2 + LABEL_GAP }],
  }));

  return (
    <Animated.View
      accessible
      role="button"
      aria-selected={isSelected}
      accessibilityLabel={`${feature.name}, ${formatTypeAndRisk(feature)}`}
      accessibilityHint={feature.isRidden ? 'Ridden' : 'Not ridden yet'}
      accessibilityActions={[{ name: 'activate', label: 'Select' }]}
      // A double tap is an action for TalkBack and a tap for VoiceOver.
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={[styles.marker, positionStyle]}
    >
      <Animated.View
        style={[
          styles.shape,
          isSelected && { backgroundColor: colors.accentSurface, borderColor: colors.accent },
          shapeStyle,
        ]}
      >
        <FeatureShape
          geometry={createFeatureGeometry(feature)}
          risk={feature.risk}
          scale={LAYOUT_SCALE}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.badge,
          { backgroundColor: colors.surface, borderColor: colors.text },
          badgeStyle,
        ]}
      >
        <Text variant="small" allowFontScaling={false} style={styles.badgeText}>
          {RISK_LETTERS[feature.risk]}
        </Text>
      </Animated.View>
      <Animated.View style={[styles.label, { width: LABEL_WIDTH * fontScale }, labelStyle]}>
        <Text variant="small" align="center">
          {feature.isRidden ? `✓ ${feature.name}` : feature.name}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: {
    position: 'absolute',
    padding: SPACING.xs,
    borderWidth: 4,
    borderRadius: RADIUS.card,
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  badgeText: { fontSize: 10, fontWeight: '800' },
  label: { position: 'absolute', top: MARKER_SIZE / 2, pointerEvents: 'none' },
});
