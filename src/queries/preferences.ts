import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { getPreferences } from '../database/preferences';
import { updatePreferences } from '../database/update-preferences';
import type { Preferences } from '../domain/model';
import { useDatabase } from './database-context';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import type { Query } from './use-database-query';

export const PreferencesContext = createContext<Preferences | null>(null);

/** The source of `PreferencesContext`. It runs above the navigator, whichever screen has focus. */
export function usePreferencesQuery(): Query<Preferences> {
  const database = useDatabase();
  return useQuery({ queryKey: ['preferences'], queryFn: () => database.read(getPreferences) });
}

/** The committed preferences, which are loaded before any screen renders. */
export function usePreferences(): Preferences {
  const preferences = use(PreferencesContext);
  if (!preferences) throw new Error('usePreferences was called outside PreferencesContext');
  return preferences;
}

/** A change of `seasonStartMonth` rebuilds the milestone records, so none of them is announced. */
export function useUpdatePreferences(): Mutation<Partial<Preferences>> {
  return useDatabaseMutation(updatePreferences, { announcesMilestones: false });
}
