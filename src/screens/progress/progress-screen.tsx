import type { ReactNode } from 'react';

import { QueryContent } from '../../components/query-content';
import { ScreenHeader } from '../../components/screen-header';
import { ScrollContent } from '../../components/scroll-content';
import { useProgressData } from '../../queries/progress';
import { SeasonSelector } from '../season-selector/season-selector';
import { useSelectedSeason } from '../season-selector/selected-season';
import { CoverageCard } from './coverage-card';
import { MilestoneList } from './milestone-list';
import { TimelineCard } from './timeline-card';

export function ProgressScreen(): ReactNode {
  const query = useProgressData(useSelectedSeason().startYear);
  return (
    <>
      <ScreenHeader title="Progress">
        {query.data && <SeasonSelector selection={query.data.selection} />}
      </ScreenHeader>
      <QueryContent query={query}>
        {({ activeSpot, report }) => (
          <ScrollContent>
            {activeSpot && <CoverageCard spot={activeSpot} report={report} />}
            <TimelineCard report={report} />
            <MilestoneList report={report} />
          </ScrollContent>
        )}
      </QueryContent>
    </>
  );
}
