import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useListSessionDrafts } from '../../queries/session-drafts';
import { useServices } from '../../services/services-context';
import { formatDraftSummary, getDraftHref } from './session-draft';

/** Offers the newest draft once at launch, unless a link launched the app on another screen. */
export function SessionDraftPrompt(): null {
  const { showConfirmation } = useServices();
  const { mutate: listDrafts } = useListSessionDrafts();
  const [launchPathname] = useState(usePathname());

  useEffect(() => {
    if (launchPathname !== '/') return;
    listDrafts(undefined, {
      onSuccess: ([draft]) => {
        if (!draft) return;
        showConfirmation({
          title: 'Continue your unsaved session?',
          message: `${formatDraftSummary(draft)}\n\nIt stays in Sessions until you save or delete it.`,
          cancelLabel: 'Later',
          actions: [{ label: 'Continue', onPress: () => router.push(getDraftHref(draft)) }],
        });
      },
    });
  }, [launchPathname, listDrafts, showConfirmation]);

  return null;
}
