import { screen, waitFor } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { insertSession, setPreferences } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import { createTestServices } from '../../../test/test-services';
import { layOutChart, pressButton } from '../../../test/user-actions';
import NativeChartRenderer from '../../native/chart-renderer';

/** Draws the timeline with echarts and the phone's SVG wrapper. */
async function renderTimeline(database: TestDatabase) {
  const services = createTestServices(database);
  services.ChartRenderer.mockImplementation((props) => <NativeChartRenderer {...props} />);
  await renderApp(database, '/progress', services);
  await layOutChart(/^Session marks/);
}

function listMonthLabels() {
  const labels = screen
    .getByRole('img')
    .queryAll(({ props }) => /^[A-Z]/.test(props.content ?? ''));
  return labels.map(({ props }) => props.content);
}

function listPoints() {
  return screen
    .getByRole('img')
    .queryAll(({ props }) => props.fill?.payload === processColor('#5433E0'));
}

it.each([
  [10, ['Oct', 'Dec', 'Feb', 'Apr', 'Jun', 'Aug']],
  [1, ['Jan', 'Mar', 'May', 'Jul', 'Sep', 'Nov']],
])('labels every second month from start month %i', async (seasonStartMonth, expectedLabels) => {
  const database = await createTestDatabase();
  await setPreferences(database, { seasonStartMonth });
  await insertSession(database);

  await renderTimeline(database);

  expect(listMonthLabels()).toEqual(expectedLabels);
});

it('draws a point for each of two sessions on one date', async () => {
  const database = await createTestDatabase();
  await insertSession(database, { mark: 1 });
  await insertSession(database, { mark: 10 });

  await renderTimeline(database);

  expect(listPoints()).toHaveLength(2);
});

it('redraws for another season', async () => {
  const database = await createTestDatabase();
  for (const date of ['2025-10-01', '2026-02-01', '2026-09-30', '2027-01-07']) {
    await insertSession(database, { date });
  }
  await renderTimeline(database);

  await pressButton('Previous season');

  await waitFor(() => expect(listPoints()).toHaveLength(3));
});
