import { screen, waitFor } from '@testing-library/react-native';

import { insertFeature, insertSession, insertSpot } from '../factories';
import { renderApp } from '../render-app';
import { createTestDatabase } from '../test-database';
import { layOutChart, openTab, pressButton, selectChip } from '../user-actions';

async function logSessionAndOpenProgress(mark: string) {
  const database = await createTestDatabase();
  await insertSpot(database);
  const services = await renderApp(database, '/session-form');
  await selectChip(mark, 'Session mark');
  await pressButton('Save');
  await openTab('Progress');
  return services;
}

it('check 7: attempts on 2 of 4 features fill the ring to 50%', async () => {
  const database = await createTestDatabase();
  const boxId = await insertFeature(database);
  const railId = await insertFeature(database, { type: 'rail' });
  await insertFeature(database, { type: 'jump' });
  await insertFeature(database, { type: 'wall' });
  await insertSession(database, {
    attempts: [{ featureId: boxId }, { featureId: railId, landed: false }],
  });
  await renderApp(database);

  await openTab('Progress');

  expect(await screen.findByRole('progressbar', { name: 'Coverage' })).toHaveTextContent('50%');
});

it("check 8: a logged session gives the first lap today's date", async () => {
  await logSessionAndOpenProgress('8');

  expect(await screen.findByLabelText(/^First lap, achieved/)).toHaveTextContent(/7 Jan 2027/);
});

it('check 8: a logged session is one point on the timeline, at its mark', async () => {
  const services = await logSessionAndOpenProgress('8');

  await layOutChart(/^Session marks/);

  // 7 January is 3 months and 6 of 31 days after 1 October.
  expect(services.ChartRenderer.mock.lastCall[0].option.series.data).toEqual([
    [expect.closeTo(3.19), 8],
  ]);
});

it('check 9: Copy confirms with a toast, and the text has the band and session count', async () => {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertSession(database, { date: '2027-01-02', attempts: [{ featureId, difficulty: 5 }] });
  await insertSession(database);
  const services = await renderApp(database, '/more');

  await pressButton('Summary card');
  await pressButton('Copy');

  await waitFor(() => expect(services.showToast).toHaveBeenCalledWith('Summary copied', 'success'));
  const [copiedText] = services.copyText.mock.lastCall;
  expect(copiedText).toContain('Style: Park Regular');
  expect(copiedText).toContain('Sessions: 2');
});
