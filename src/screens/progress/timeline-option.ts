import type { EChartsOption } from 'echarts';

import { parseIsoDate } from '../../domain/dates';
import { calculateMonthOffset, formatMonth, type Season } from '../../domain/season';
import type { SessionMark } from '../../domain/season-report';
import { createChartStyles } from '../../theme/chart-styles';
import type { Colors } from '../../theme/colors';

/** Above this number of sessions, full-size points would merge. */
const MAX_SPARSE_SESSION_COUNT = 20;

/** The middle of every second month: twelve labels do not fit a phone's width. */
const MONTH_LABEL_OFFSETS = [0.5, 2.5, 4.5, 6.5, 8.5, 10.5];

/**
 * The x axis counts months from the start of `season`. A time axis would depend on the phone's
 * time zone, and its default labels overlap.
 */
export function createTimelineOption(
  season: Season,
  sessions: SessionMark[],
  colors: Colors,
): EChartsOption {
  const startMonth = parseIsoDate(season.startDate).month;
  const isSparse = sessions.length <= MAX_SPARSE_SESSION_COUNT;
  const { labelStyle, lineStyle, lineSeries } = createChartStyles(colors);
  return {
    grid: { left: 24, right: 6, top: 8, bottom: 26 },
    xAxis: {
      type: 'value',
      min: 0,
      max: 12,
      interval: 1,
      axisLine: { show: false },
      axisTick: { show: true, lineStyle },
      splitLine: { show: false },
      axisLabel: {
        ...labelStyle,
        margin: 10,
        customValues: MONTH_LABEL_OFFSETS,
        formatter: (monthOffset) => formatMonth(startMonth + Math.floor(monthOffset), 'short'),
      },
    },
    yAxis: {
      type: 'value',
      min: 1,
      max: 10,
      interval: 3,
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { lineStyle },
      axisLabel: labelStyle,
    },
    series: {
      ...lineSeries,
      data: sessions.map(({ date, mark }) => [calculateMonthOffset(season, date), mark]),
      symbolSize: isSparse ? 8 : 4,
      lineStyle: isSparse ? { width: 2 } : { width: 1, opacity: 0.35 },
    },
  };
}
