import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../../components/flex';
import { Text } from '../../components/text';
import type { BackupStatus } from '../../database/backup-status';
import { formatRelativeDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

export function BackupStatusRow({
  today,
  lastBackupDate,
  newSessionCount,
}: BackupStatus): ReactNode {
  const colors = useColors();
  const isCurrent = lastBackupDate !== null && newSessionCount === 0;
  const Icon = isCurrent ? ShieldCheck : ShieldAlert;
  const sessions = newSessionCount === 0 ? 'No sessions' : formatCount(newSessionCount, 'session');
  return (
    <Row accessible gap="lg">
      <View
        style={[styles.icon, { backgroundColor: isCurrent ? colors.accent : colors.accentSurface }]}
      >
        <Icon size={32} color={isCurrent ? colors.onAccent : colors.accent} />
      </View>
      <Column grow>
        <Text variant="label" color="secondaryText">
          Last backup
        </Text>
        <Text variant="figure">
          {lastBackupDate ? formatRelativeDate(lastBackupDate, today) : 'Never'}
        </Text>
        <Text variant="caption" color="secondaryText">
          {sessions} logged {lastBackupDate ? 'since' : 'so far'}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { padding: SPACING.lg, borderRadius: RADIUS.pill },
});
