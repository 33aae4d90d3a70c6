import { router, Stack } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { QueryContent } from '../../components/query-content';
import { VirtualList } from '../../components/virtual-list';
import { useSessionDrafts } from '../../queries/session-drafts';
import { useSessionSummaries } from '../../queries/sessions';
import { SPACING } from '../../theme/dimensions';
import { SessionCard } from './session-card';
import { SessionDraftList } from './session-draft-list';

const PAGE_SIZE = 50;

const NEW_SESSION_ACTION = {
  label: 'New session',
  onPress: () => router.navigate('/session-form'),
};

export function SessionsScreen(): ReactNode {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const draftsQuery = useSessionDrafts();
  const sessionsQuery = useSessionSummaries(limit);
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
                  title="No sessions yet"
                  message="Every day you log shows up here, ready to edit."
                  action={NEW_SESSION_ACTION}
                />
              ) : (
                <>
                  <VirtualList
                    data={sessions}
                    keyExtractor={(session) => session.id}
                    renderItem={({ item }) => <SessionCard session={item} />}
                    ListHeaderComponent={
                      <SessionDraftList drafts={drafts} navigate={router.navigate} />
                    }
                    onEndReached={() => setLimit(sessions.length + PAGE_SIZE)}
                    contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
                  />
                  <ActionBar>
                    <Button {...NEW_SESSION_ACTION} grow />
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
