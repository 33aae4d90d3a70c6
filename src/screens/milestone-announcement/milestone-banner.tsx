import { usePathname } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../components/flex';
import { Text } from '../../components/text';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

/** A form's toast and its closing transition would interrupt an immediate announcement. */
const SCREEN_READER_DELAY_MS = 1500;

/** The height that a toast occupies at the top of the screen on iOS. */
const TOAST_CLEARANCE = 68;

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
        isCompact ? styles.overHeader : styles.belowToast,
        { marginTop: insets.top, backgroundColor: colors.accent },
      ]}
    >
      <Trophy size={24} color={colors.onAccent} />
      <Column grow>
        <Text variant="small" color="onAccent">
          {title}
        </Text>
        <Text variant={isCompact ? 'small' : 'headline'} color="onAccent">
          {message}
        </Text>
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  belowToast: {
    top: TOAST_CLEARANCE,
    left: SPACING.lg,
    right: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  overHeader: { top: 0, left: SPACING.sm, right: SPACING.sm, paddingVertical: SPACING.xs },
});
