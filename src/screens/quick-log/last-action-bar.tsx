import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/button';
import { Column, Row } from '../../components/flex';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { SAVE_ERROR_MESSAGE } from '../../domain/labels';
import { DARK_COLORS } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/dimensions';
import { type ActionDescription, describeAction, type QuickLogAction } from './quick-log-action';

/** Larger text would leave a small phone no room for the rows. */
const MAX_FONT_SCALE = 1.4;

type LastActionBarProps = {
  action: QuickLogAction | undefined;
  hasError: boolean;
  isQualityOpen: boolean;
  onToggleQuality: () => void;
  onUndo: () => void;
};

function describeStatus(action: QuickLogAction | undefined, hasError: boolean): ActionDescription {
  if (hasError) {
    const detail = action ? `Last: ${describeAction(action).title}` : 'Nothing counted';
    return { title: SAVE_ERROR_MESSAGE, detail };
  }
  return action ? describeAction(action) : { title: 'Ready to drop', detail: 'Each tap saves' };
}

/** Dark in both themes. Its height does not depend on its content, so it never moves the rows. */
export function LastActionBar({
  action,
  hasError,
  isQualityOpen,
  onToggleQuality,
  onUndo,
}: LastActionBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { title, detail } = describeStatus(action, hasError);
  const canSetQuality = action?.kind === 'attempt' && !hasError;
  const Chevron = isQualityOpen ? ChevronDown : ChevronUp;
  const statusStyle = [
    styles.status,
    { height: TOUCH_TARGET.large * Math.min(fontScale, MAX_FONT_SCALE) },
  ];

  const status = (
    <>
      <Text
        role={hasError ? 'alert' : undefined}
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={hasError ? styles.error : styles.title}
      >
        {title}
      </Text>
      <Row gap="xs">
        <Text
          variant={canSetQuality ? 'label' : 'caption'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={canSetQuality ? styles.link : styles.detail}
        >
          {detail}
        </Text>
        {canSetQuality && <Chevron size={18} color={DARK_COLORS.accent} />}
      </Row>
    </>
  );
  return (
    <Row gap="md" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      {canSetQuality ? (
        <Touchable
          accessibilityLabel={detail}
          accessibilityHint={title}
          aria-expanded={isQualityOpen}
          onPress={onToggleQuality}
          style={statusStyle}
        >
          {status}
        </Touchable>
      ) : (
        <Column style={statusStyle}>{status}</Column>
      )}
      <Button
        label="Undo"
        accessibilityHint={action && describeAction(action).title}
        variant="outline"
        size="large"
        disabled={!action}
        onPress={onUndo}
        style={styles.undo}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.border,
  },
  status: { flex: 1, minHeight: TOUCH_TARGET.large, justifyContent: 'center', gap: 2 },
  title: { color: DARK_COLORS.text },
  error: { color: DARK_COLORS.danger },
  detail: { color: DARK_COLORS.secondaryText },
  link: { color: DARK_COLORS.accent },
  undo: { minWidth: 96 },
});
