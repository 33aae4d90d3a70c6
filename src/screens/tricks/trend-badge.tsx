import type { ReactNode } from 'react';

import { Badge } from '../../components/badge';
import { TRICK_TREND_LABELS } from '../../domain/labels';
import type { TrickTrend } from '../../domain/trick-trend';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/use-colors';

const TREND_COLORS: Record<TrickTrend, { fill: ColorName; onFill: ColorName }> = {
  new: { fill: 'background', onFill: 'secondaryText' },
  learning: { fill: 'background', onFill: 'text' },
  holding: { fill: 'accentSurface', onFill: 'accent' },
  slipping: { fill: 'text', onFill: 'surface' },
};

/** For use on a card. */
export function TrendBadge({ trend }: { trend: TrickTrend }): ReactNode {
  const colors = useColors();
  const { fill, onFill } = TREND_COLORS[trend];
  return <Badge label={TRICK_TREND_LABELS[trend]} fill={colors[fill]} onFill={colors[onFill]} />;
}
