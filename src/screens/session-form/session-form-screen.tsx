import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/query-content';
import type { SessionFormTarget } from '../../database/session-form';
import { useSessionFormData } from '../../queries/sessions';
import { NoSpotsState } from '../spot-library/no-spots-state';
import { SessionForm } from './session-form';

export function SessionFormScreen(): ReactNode {
  const { sessionId, draftId, spotId, featureId } = useLocalSearchParams<SessionFormTarget>();
  return (
    <QueryContent query={useSessionFormData({ sessionId, draftId, spotId, featureId })}>
      {(formData) => (formData ? <SessionForm data={formData} /> : <NoSpotsState />)}
    </QueryContent>
  );
}
