import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { Column } from './flex';
import { Text } from './text';
import { Touchable } from './touchable';

/** Above this font scale the detail goes below the title, which needs the row's full width. */
const MAX_INLINE_DETAIL_FONT_SCALE = 1.3;

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Secondary text at the trailing edge. */
  detail?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  detail,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const isDetailInline = useWindowDimensions().fontScale <= MAX_INLINE_DETAIL_FONT_SCALE;
  const detailText = detail ? (
    <Text variant="caption" color="secondaryText" style={isDetailInline && styles.inlineDetail}>
      {detail}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      <Column grow>
        <Text variant="headline">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
        {!isDetailInline && detailText}
      </Column>
      {isDetailInline && detailText}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={title}
      aria-valuetext={detail}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={[styles.row, styles.pressableRow]}
    >
      {content}
      {trailing === undefined && <ChevronRight size={20} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  inlineDetail: { maxWidth: '45%', textAlign: 'right' },
  pressableRow: { minHeight: 56 },
});
