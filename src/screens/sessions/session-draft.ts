import type { Href } from 'expo-router';

import type { SessionDraftSummary } from '../../database/session-drafts';
import { formatDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';

/** "7 Jan 2027 · North Park · 12 attempts" */
export function formatDraftSummary({ date, spotName, attemptCount }: SessionDraftSummary): string {
  return `${formatDate(date)} · ${spotName} · ${formatCount(attemptCount, 'attempt')}`;
}

export function getDraftHref(draft: SessionDraftSummary): Href {
  return `/session-form?draftId=${draft.id}`;
}
