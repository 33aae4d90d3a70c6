import { createContext, type ReactNode, use, useState } from 'react';

type SelectedSeason = {
  /** Null stands for the current season, whichever that is at the time of a read. */
  startYear: number | null;
  setStartYear: (startYear: number | null) => void;
};

const SelectedSeasonContext = createContext<SelectedSeason | null>(null);

/** Holds the one selection that Style, Progress and Summary share. */
export function SelectedSeasonProvider({ children }: { children: ReactNode }): ReactNode {
  const [startYear, setStartYear] = useState<number | null>(null);
  return (
    <SelectedSeasonContext value={{ startYear, setStartYear }}>{children}</SelectedSeasonContext>
  );
}

export function useSelectedSeason(): SelectedSeason {
  const selectedSeason = use(SelectedSeasonContext);
  if (!selectedSeason) {
    throw new Error('useSelectedSeason was called outside SelectedSeasonProvider');
  }
  return selectedSeason;
}
