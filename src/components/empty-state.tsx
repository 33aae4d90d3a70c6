import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { Button } from './button';
import { Column } from './flex';
import { ScrollContent } from './scroll-content';
import { Text } from './text';

type Action = { label: string; onPress: () => void };

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  action: Action;
  secondaryAction?: Action;
};

/** Fills the screen. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <ScrollContent>
      <Column gap="md" align="center" justify="center" style={styles.content}>
        <View style={[styles.icon, { backgroundColor: colors.accentSurface }]}>
          <Icon size={40} color={colors.accent} />
        </View>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
        <Button {...action} style={styles.action} />
        {secondaryAction && (
          <Button {...secondaryAction} variant="tonal" style={styles.secondaryAction} />
        )}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  icon: { padding: SPACING.xl, borderRadius: RADIUS.pill },
  action: { alignSelf: 'stretch', marginTop: SPACING.md },
  secondaryAction: { alignSelf: 'stretch' },
});
