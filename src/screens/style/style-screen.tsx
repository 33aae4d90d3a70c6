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
import { BandGauge } from './band-gauge';
import { BandNotes } from './band-notes';

function StyleContent({ season, scoreInputs }: StyleData): ReactNode {
  const { rounding } = usePreferences();
  const progress = calculateBandProgress(calculateStyleScore(scoreInputs).total, rounding);
  return (
    <>
      <ScreenHeader title="Style" subtitle={`Season ${season.label}`} />
      <ScrollContent>
        <Card>
          <BandGauge progress={progress} />
        </Card>
        <BandNotes band={progress.band} />
      </ScrollContent>
    </>
  );
}

export function StyleScreen(): ReactNode {
  return <QueryContent query={useStyleData()}>{(data) => <StyleContent {...data} />}</QueryContent>;
}
