// Importing 'echarts/charts' or 'echarts/components' would bundle every chart type.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';

import type * as ChartWrapper from '@wuba/react-native-echarts';
import { init, use as registerExtension } from 'echarts/core';
import { type ComponentType, type ReactNode, useEffect, useRef } from 'react';

import type { ChartRendererProps } from './services';

export function createChartRenderer({
  SvgChart,
  SVGRenderer,
}: Pick<typeof ChartWrapper, 'SvgChart' | 'SVGRenderer'>): ComponentType<ChartRendererProps> {
  registerExtension(SVGRenderer);

  return function ChartRenderer({ option, width, height }: ChartRendererProps): ReactNode {
    const chartRef = useRef(null);
    useEffect(() => {
      const chart = init(chartRef.current, null, { renderer: 'svg', width, height });
      chart.setOption({ animation: false, ...option });
      return () => chart.dispose();
    }, [option, width, height]);
    return <SvgChart ref={chartRef} handleGesture={false} />;
  };
}
