import { type ReactNode, useEffect, useState } from 'react';

import { formatMilestoneAnnouncement } from '../../domain/milestone-labels';
import type { MilestoneRecord } from '../../domain/milestones';
import { usePreferences } from '../../queries/preferences';
import { AnnounceMilestonesContext } from '../../queries/use-database-mutation';
import { MilestoneBanner } from './milestone-banner';

const DISPLAY_DURATION_MS = 6000;

/** Shows a banner over `children` for the milestones that their writes reach. */
export function MilestoneAnnouncer({ children }: { children: ReactNode }): ReactNode {
  const { seasonStartMonth } = usePreferences();
  const [records, setRecords] = useState<MilestoneRecord[]>([]);

  // Appended, so that a second write in quick succession does not hide the first one's milestones.
  function announceMilestones(newRecords: MilestoneRecord[]): void {
    setRecords((displayedRecords) => [...displayedRecords, ...newRecords]);
  }

  useEffect(() => {
    if (records.length === 0) return;
    const timeoutId = setTimeout(() => setRecords([]), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [records]);

  return (
    <AnnounceMilestonesContext value={announceMilestones}>
      {children}
      {records.length > 0 && (
        <MilestoneBanner {...formatMilestoneAnnouncement(records, seasonStartMonth)} />
      )}
    </AnnounceMilestonesContext>
  );
}
