import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { Column } from './flex';
import { Text } from './text';
import { Touchable } from './touchable';

type ListRowProps = {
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
      </Column>
      {detail ? (
        <Text variant="caption" color="secondaryText" align="right" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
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
  detail: { maxWidth: '45%' },
  pressableRow: { minHeight: 56 },
});
