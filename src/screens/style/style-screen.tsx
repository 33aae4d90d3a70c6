import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { QueryContent } from '../../components/query-content';
import { ScreenHeader } from '../../components/screen-header';
import { ScrollContent } from '../../components/scroll-content';
import type { StyleData } from '../../database/style';
import { calculateBandProgress } from '../../domain/bands';
import { calculateStyleScore } from '../../domain/style-score';
import { usePreferences } from '../../queries/preferences';
import { useStyleData } from '../../queries/style';
import { NextTargets } from '../next-targets/next-targets';
import { SeasonSelector } from '../season-selector/season-selector';
import { useSelectedSeason } from '../season-selector/selected-season';
import { BandGauge } from './band-gauge';
import { BandNotes } from './band-notes';
import { ScoreParts } from './score-parts';
import { SeasonComparison } from './season-comparison';

function StyleContent({ data }: { data: StyleData }): ReactNode {
  const { rounding } = usePreferences();
  const score = calculateStyleScore(data.scoreInputs);
  const progress = calculateBandProgress(score.total, rounding);
  return (
    <ScrollContent>
      <Card gap="md">
        <BandGauge progress={progress} />
        <SeasonComparison {...data} />
        <ScoreParts score={score} inputs={data.scoreInputs} />
      </Card>
      {data.selection.isCurrent && <NextTargets />}
      <BandNotes band={progress.band} />
    </ScrollContent>
  );
}

export function StyleScreen(): ReactNode {
  const query = useStyleData(useSelectedSeason().startYear);
  return (
    <>
      <ScreenHeader title="Style">
        {query.data && <SeasonSelector selection={query.data.selection} />}
      </ScreenHeader>
      <QueryContent query={query}>{(data) => <StyleContent data={data} />}</QueryContent>
    </>
  );
}
