import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Column, Row } from '../../components/flex';
import { Text } from '../../components/text';
import { useConfirmDeletion } from '../../components/use-confirm-deletion';
import type { SessionDraftSummary } from '../../database/session-drafts';
import { formatDeletionQuestion } from '../../domain/labels';
import { useDeleteSessionDraft } from '../../queries/session-drafts';
import { useColors } from '../../theme/use-colors';
import { formatDraftSummary, getDraftHref } from './session-draft';

type SessionDraftListProps = { drafts: SessionDraftSummary[]; navigate: (href: Href) => void };

export function SessionDraftList({ drafts, navigate }: SessionDraftListProps): ReactNode {
  const colors = useColors();
  const confirmDeletion = useConfirmDeletion();
  const deleteDraft = useDeleteSessionDraft();

  function confirmDraftDeletion({ id, attemptCount }: SessionDraftSummary): void {
    confirmDeletion(formatDeletionQuestion('the unsaved session', attemptCount), () =>
      deleteDraft.mutate(id),
    );
  }

  return drafts.map((draft) => {
    const summary = formatDraftSummary(draft);
    return (
      <Card key={draft.id} gap="md" style={{ borderWidth: 2, borderColor: colors.accent }}>
        <Column>
          <Text variant="headline">Unsaved session</Text>
          <Text variant="caption" color="secondaryText">
            {summary}
          </Text>
        </Column>
        <Row gap="sm" wrap>
          <Button
            label="Continue"
            accessibilityHint={summary}
            size="compact"
            grow
            onPress={() => navigate(getDraftHref(draft))}
          />
          <Button
            label="Delete"
            accessibilityHint={summary}
            variant="destructive"
            size="compact"
            onPress={() => confirmDraftDeletion(draft)}
          />
        </Row>
      </Card>
    );
  });
}
