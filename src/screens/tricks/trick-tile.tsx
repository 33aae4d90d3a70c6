import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Column, Row } from '../../components/flex';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { TrickStats } from '../../database/tricks';
import { formatLandRate, NO_VALUE_LABEL } from '../../domain/fraction';
import { formatLandingCount, TRICK_TREND_LABELS } from '../../domain/labels';
import { usePreferences } from '../../queries/preferences';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import { DifficultyMeter } from './difficulty-meter';
import { TrendBadge } from './trend-badge';

export const TILE_MARGIN = 5;

export function TrickTile({ trick }: { trick: TrickStats }): ReactNode {
  const colors = useColors();
  const { rounding } = usePreferences();
  const [isFlipped, setIsFlipped] = useRecyclingState(false, [trick.id]);
  const angle = useDerivedValue(() => withTiming(isFlipped ? 180 : 0));
  // Each face rotates separately: backfaceVisibility ignores a parent's rotation on a phone.
  const frontStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 800 }, { rotateY: `${angle.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 800 }, { rotateY: `${angle.get() + 180}deg` }],
  }));

  const landRate = formatLandRate(trick, rounding);
  const bestMark = trick.bestMark ?? NO_VALUE_LABEL;
  const trend = TRICK_TREND_LABELS[trick.trend];
  const faceDescription = isFlipped ? `land rate ${landRate}` : `difficulty ${trick.difficulty}`;
  return (
    <View style={styles.tile}>
      <Touchable
        accessibilityLabel={`${trick.name}, ${faceDescription}, best mark ${bestMark}, ${trend}`}
        accessibilityHint="Flips the tile"
        onPress={() => setIsFlipped(!isFlipped)}
        style={styles.faces}
      >
        <Animated.View
          aria-hidden={isFlipped}
          style={[styles.face, { backgroundColor: colors.surface }, frontStyle]}
        >
          <Column gap="xs">
            <Text variant="headline">{trick.name}</Text>
            <DifficultyMeter difficulty={trick.difficulty} />
          </Column>
          <Row gap="xs" align="flex-end" justify="space-between" wrap>
            <Column>
              <Text variant="figure">{bestMark}</Text>
              <Text variant="caption" color="secondaryText">
                Best mark
              </Text>
            </Column>
            <TrendBadge trend={trick.trend} />
          </Row>
        </Animated.View>
        <Animated.View
          aria-hidden={!isFlipped}
          style={[styles.face, styles.back, { backgroundColor: colors.accent }, backStyle]}
        >
          <Text variant="headline" color="onAccent">
            {trick.name}
          </Text>
          <Column>
            <Text variant="title" color="onAccent">
              {landRate}
            </Text>
            <Text variant="small" color="onAccent">
              {formatLandingCount(trick)}
            </Text>
            <Text variant="small" color="onAccent">{`Best mark ${bestMark}`}</Text>
          </Column>
        </Animated.View>
      </Touchable>
      {isFlipped && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.linkFace, backStyle]}>
          <Touchable
            accessibilityLabel="Details"
            accessibilityHint={trick.name}
            onPress={() => router.navigate(`/tricks/${trick.id}`)}
            style={styles.link}
          >
            <Text variant="label" color="onAccent">
              Details ›
            </Text>
          </Touchable>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, margin: TILE_MARGIN },
  faces: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-start' },
  face: {
    width: '100%',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backfaceVisibility: 'hidden',
  },
  // Both faces stay in the layout, so that the tile is as tall as the taller one.
  back: { marginLeft: '-100%', paddingBottom: TOUCH_TARGET.regular - SPACING.sm },
  // A screen reader cannot reach a nested button, so the link is on a transparent second back face.
  linkFace: { backfaceVisibility: 'hidden', pointerEvents: 'box-none' },
  link: { position: 'absolute', left: 0, bottom: 0, paddingHorizontal: SPACING.md },
});
