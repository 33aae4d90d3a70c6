import type { EChartsOption } from 'echarts';
import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { Chart } from '../../components/chart';
import { Text } from '../../components/text';
import type { TrickSession } from '../../database/trick-details';
import { formatRelativeDate } from '../../domain/dates';
import { formatLandRate } from '../../domain/fraction';
import type { IsoDate } from '../../domain/model';
import { usePreferences } from '../../queries/preferences';
import { createChartStyles } from '../../theme/chart-styles';
import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/use-colors';

function createLandRateOption(
  sessions: TrickSession[],
  today: IsoDate,
  colors: Colors,
): EChartsOption {
  const { labelStyle, lineStyle, lineSeries } = createChartStyles(colors);
  const hasOnePoint = sessions.length === 1;
  return {
    grid: { left: 42, right: 6, top: 8, bottom: 26 },
    xAxis: {
      type: 'category',
      data: sessions.map(({ date }) => formatRelativeDate(date, today)),
      boundaryGap: false,
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        ...labelStyle,
        margin: 12,
        interval: (index) => index === 0 || index === sessions.length - 1,
        alignMinLabel: hasOnePoint ? 'center' : 'left',
        alignMaxLabel: hasOnePoint ? 'center' : 'right',
      },
    },
    yAxis: {
      type: 'value',
      min: 0,
      max: 100,
      interval: 50,
      splitLine: { lineStyle },
      axisLabel: { ...labelStyle, formatter: '{value}%' },
    },
    series: {
      ...lineSeries,
      data: sessions.map(({ landingCount, attemptCount }) => (100 * landingCount) / attemptCount),
      symbolSize: 8,
      showAllSymbol: true,
    },
  };
}

type LandRateChartProps = { sessions: TrickSession[]; today: IsoDate };

export function LandRateChart({ sessions, today }: LandRateChartProps): ReactNode {
  const colors = useColors();
  const { rounding } = usePreferences();
  const pointLabels = sessions.map(
    (session) => `${formatRelativeDate(session.date, today)} ${formatLandRate(session, rounding)}`,
  );
  return (
    <Card gap="sm">
      <Text variant="caption" color="secondaryText">
        {sessions.length === 1
          ? 'One session so far'
          : `Your last ${sessions.length} sessions with this trick`}
      </Text>
      <Chart
        option={createLandRateOption(sessions, today, colors)}
        height={150}
        accessibilityLabel={`Land rate by session: ${pointLabels.join(', ')}`}
      />
    </Card>
  );
}
