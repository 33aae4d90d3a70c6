import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/badge';
import { Row } from '../../components/flex';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useConfirmDeletion } from '../../components/use-confirm-deletion';
import type { SessionSummary } from '../../database/sessions';
import { formatDate } from '../../domain/dates';
import { formatDeletionQuestion, formatLandingCount } from '../../domain/labels';
import { useDeleteSession } from '../../queries/sessions';
import { useServices } from '../../services/services-context';
import { SPACING } from '../../theme/dimensions';

export function SessionRow({ session }: { session: SessionSummary }): ReactNode {
  const { showToast } = useServices();
  const confirmDeletion = useConfirmDeletion();
  const deleteSession = useDeleteSession();
  const date = formatDate(session.date);
  const summary = `${session.spotName} · ${formatLandingCount(session)}`;

  function confirmSessionDeletion(): void {
    confirmDeletion(formatDeletionQuestion(`the session of ${date}`, session.attemptCount), () =>
      deleteSession.mutate(session.id, {
        onSuccess: () => showToast('Session deleted', 'success'),
      }),
    );
  }

  return (
    <Row style={styles.row}>
      <Touchable
        accessibilityLabel={`${date}, ${summary}, mark ${session.mark}`}
        onPress={() => router.navigate(`/session-form?sessionId=${session.id}`)}
        style={styles.summary}
      >
        <Row gap="sm" wrap>
          <Text variant="headline">{date}</Text>
          <Badge label={`Mark ${session.mark}`} />
        </Row>
        <Text variant="caption" color="secondaryText">
          {summary}
        </Text>
        {session.notes !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {session.notes}
          </Text>
        )}
      </Touchable>
      <IconButton
        label="Delete"
        accessibilityHint={`The session of ${date}`}
        icon={Trash}
        color="secondaryText"
        onPress={confirmSessionDeletion}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  summary: { flex: 1, gap: 2, paddingVertical: SPACING.md },
});
