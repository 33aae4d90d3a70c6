import { router, Stack, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { type ItemSection, ListContent } from '../../components/list-content';
import { QueryContent } from '../../components/query-content';
import type { SessionSummary } from '../../database/sessions';
import { createSeason } from '../../domain/season';
import { usePreferences } from '../../queries/preferences';
import { useSessionDrafts } from '../../queries/session-drafts';
import { useSessionSummaries } from '../../queries/sessions';
import { groupBySeason } from '../season-selector/group-by-season';
import { SessionDraftList } from './session-draft-list';
import { SessionRow } from './session-row';

const PAGE_SIZE = 50;

const NEW_SESSION_ACTION = {
  label: 'New session',
  onPress: () => router.navigate('/session-form'),
};

function createSections(
  sessions: SessionSummary[],
  seasonStartMonth: number,
): ItemSection<SessionSummary>[] {
  const groups = groupBySeason(sessions, (session) => session.date, seasonStartMonth);
  return groups.map(({ seasonLabel, items }) => ({ title: `Season ${seasonLabel}`, items }));
}

/** A `startYear` parameter limits the list to that season. */
export function SessionsScreen(): ReactNode {
  const { startYear } = useLocalSearchParams<{ startYear?: string }>();
  const { seasonStartMonth } = usePreferences();
  const season = startYear ? createSeason(Number(startYear), seasonStartMonth) : undefined;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const draftsQuery = useSessionDrafts();
  const sessionsQuery = useSessionSummaries(limit, season);
  return (
    <>
      <Stack.Screen options={{ title: 'Sessions' }} />
      <QueryContent query={draftsQuery}>
        {(drafts) => (
          <QueryContent query={sessionsQuery}>
            {(sessions) =>
              sessions.length === 0 && drafts.length === 0 ? (
                <EmptyState
                  icon={CalendarDays}
                  title={season ? 'No sessions in this season' : 'No sessions yet'}
                  message="Every day you log shows up here, ready to edit."
                  action={NEW_SESSION_ACTION}
                />
              ) : (
                <>
                  <ListContent
                    header={
                      drafts.length > 0 && (
                        <SessionDraftList drafts={drafts} navigate={router.navigate} />
                      )
                    }
                    sections={createSections(sessions, seasonStartMonth)}
                    getKey={(session) => session.id}
                    renderRow={(session) => <SessionRow session={session} />}
                    onEndReached={() => setLimit(sessions.length + PAGE_SIZE)}
                  />
                  <ActionBar>
                    <Button {...NEW_SESSION_ACTION} icon={Plus} grow />
                  </ActionBar>
                </>
              )
            }
          </QueryContent>
        )}
      </QueryContent>
    </>
  );
}
