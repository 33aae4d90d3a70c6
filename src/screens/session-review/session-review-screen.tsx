import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AttemptStatsCard } from '../../components/attempt-stats-card';
import { FormScreen } from '../../components/form/form-screen';
import { useSaveForm } from '../../components/form/use-save-form';
import { QueryContent } from '../../components/query-content';
import { Section } from '../../components/section';
import type { SessionReview } from '../../database/session-review';
import type { AttemptStats } from '../../domain/model';
import { sessionReviewSchema } from '../../domain/session-form';
import { usePreferences } from '../../queries/preferences';
import { useSaveSessionReview, useSessionReview } from '../../queries/sessions';
import { ReviewFields } from '../session-form/review-fields';

function closeReviewAndQuickLog(): void {
  router.dismiss(2);
}

function SessionReviewForm({ id, mark, notes, ...stats }: SessionReview & AttemptStats): ReactNode {
  const { rounding } = usePreferences();
  const saveReview = useSaveSessionReview();
  const form = useSaveForm({
    initialValues: { id, mark, notes },
    validationSchema: sessionReviewSchema,
    save: saveReview.mutateAsync,
    successMessage: 'Session saved',
    navigateAfterSave: closeReviewAndQuickLog,
  });
  return (
    <FormScreen title="How was it?" form={form}>
      <Section title="Already in your logbook">
        <AttemptStatsCard stats={stats} rounding={rounding} />
      </Section>
      <ReviewFields form={form} />
    </FormScreen>
  );
}

/** The session mark and notes, which Done opens on top of Quick log. */
export function SessionReviewScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <QueryContent query={useSessionReview(sessionId)}>
      {(review) => (review ? <SessionReviewForm {...review} /> : <Redirect href="/" />)}
    </QueryContent>
  );
}
