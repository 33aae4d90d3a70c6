import { fireEvent, screen } from '@testing-library/react-native';

/** The test renderer has no layout pass, and a chart draws nothing until it has a width. */
export async function layOutChart(name: string | RegExp) {
  const chart = await screen.findByRole('img', { name });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 256 } } });
  return chart;
}
