import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { Row } from './flex';
import { Text } from './text';
import { Touchable } from './touchable';

/** A longer title uses a smaller font, so that the header leaves room for the screen. */
const MAX_LARGE_TITLE_LENGTH = 14;

/** In dp at font scale 1. With less room, the controls wrap below the title. */
const MIN_TITLE_WIDTH = 124;

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Makes the title a button. */
  titleAction?: { accessibilityHint: string; onPress: () => void };
  /** The controls at the trailing edge. */
  children?: ReactNode;
};

/** The large title of a screen without a native stack header. */
export function ScreenHeader({
  title,
  subtitle,
  titleAction,
  children,
}: ScreenHeaderProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const titleStyle = [styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }];
  const titleContent = (
    <>
      <Row gap="xs">
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {titleAction && <ChevronDown size={20} color={colors.secondaryText} />}
      </Row>
      {subtitle ? (
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <Row gap="sm" wrap style={styles.header}>
      {titleAction ? (
        <Touchable
          {...titleAction}
          accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
          style={titleStyle}
        >
          {titleContent}
        </Touchable>
      ) : (
        <View style={titleStyle}>{titleContent}</View>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  // No flexShrink: Yoga ignores the flexBasis of a row's only child that both grows and shrinks.
  title: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET.regular,
    justifyContent: 'center',
  },
});
