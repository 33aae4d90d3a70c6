import { usePathname } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '../../components/flex';
import { Text } from '../../components/text';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

/** A form's toast and its closing transition would interrupt an immediate announcement. */
const SCREEN_READER_DELAY_MS = 1500;

/** The height that a toast occupies at the top of the screen on iOS. */
const TOAST_CLEARANCE = 68;

/** The width of the buttons in the header of Quick log. */
const HEADER_BUTTONS_CLEARANCE = 140;

/**
 * An overlay that takes no touches and no layout space. Reanimated skips its entering and exiting
 * animations under reduced motion.
 */
export function MilestoneBanner({ title, message }: { title: string; message: string }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Quick log shows no toast for an attempt, and its buttons begin directly below the header.
  const isCompact = usePathname() === '/quick-log';

  useEffect(() => {
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(`${title}: ${message}`),
      SCREEN_READER_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [title, message]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[
        styles.banner,
        isCompact ? styles.overTitle : styles.belowToast,
        { marginTop: insets.top, backgroundColor: colors.accent },
      ]}
    >
      <Row gap="xs">
        <Trophy size={14} color={colors.onAccent} />
        <Text variant="small" color="onAccent">
          {title}
        </Text>
      </Row>
      <Text variant={isCompact ? 'small' : 'headline'} color="onAccent">
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    pointerEvents: 'none',
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
    borderRadius: RADIUS.control,
  },
  belowToast: { top: TOAST_CLEARANCE, left: SPACING.lg, right: SPACING.lg, padding: SPACING.lg },
  overTitle: {
    top: SPACING.xs,
    left: SPACING.sm,
    right: HEADER_BUTTONS_CLEARANCE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
