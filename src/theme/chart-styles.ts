import type { LineSeriesOption } from 'echarts';

import type { Colors } from './colors';
import { TYPOGRAPHY } from './typography';

type ChartStyles = {
  labelStyle: { color: string; fontSize: number };
  /** For grid lines and ticks. */
  lineStyle: { color: string };
  lineSeries: LineSeriesOption;
};

export function createChartStyles(colors: Colors): ChartStyles {
  return {
    labelStyle: { color: colors.secondaryText, fontSize: TYPOGRAPHY.small.fontSize },
    lineStyle: { color: colors.border },
    lineSeries: {
      type: 'line',
      color: colors.accent,
      symbol: 'circle',
      // A point at the y axis's minimum or maximum extends past the grid.
      clip: false,
      silent: true,
    },
  };
}
