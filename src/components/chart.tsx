import type { EChartsOption } from 'echarts';
import { type ReactNode, Suspense, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../services/services-context';

type ChartProps = {
  option: EChartsOption;
  height: number;
  /** The chart's content as text, for screen readers. */
  accessibilityLabel: string;
};

/** An echarts chart that fills the width of its parent. */
export function Chart({ option, height, accessibilityLabel }: ChartProps): ReactNode {
  const { ChartRenderer } = useServices();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Suspense>
        {width > 0 && <ChartRenderer option={option} width={width} height={height} />}
      </Suspense>
    </View>
  );
}
