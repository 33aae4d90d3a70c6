import { screen } from '@testing-library/react-native';

import { createCsvFile, createSpotFile } from '../../src/queries/file-transfers';
import { insertFeature, insertSession, insertSpot, insertTrick } from '../factories';
import { renderApp } from '../render-app';
import { createTestDatabase } from '../test-database';
import { pickFile, pressButton } from '../user-actions';

const RECORD_COUNT = 100;

/** FlashList's Jest setup has a viewport of 9 rows. The trick grid has two tiles in each. */
const MAX_MOUNTED_ROW_COUNT = 40;

/** Every trick is attempted on the first feature, and the first trick on every feature. */
async function createLongLogbook() {
  const database = await createTestDatabase();
  const spotId = await insertSpot(database, 'Park 0');
  const featureId = await insertFeature(database, { name: 'Box 0' });
  const trickId = await insertTrick(database, { name: 'Grab 0' });
  for (let index = 1; index < RECORD_COUNT; index += 1) {
    await insertSpot(database, `Park ${index}`);
    const placement = { x: 500, y: index, rotation: 0 };
    const newFeatureId = await insertFeature(database, { name: `Box ${index}`, placement });
    await insertSession(database, {
      notes: `Day ${index}`,
      attempts: [
        { featureId, trick: `Grab ${index}` },
        { featureId: newFeatureId, trick: 'Grab 0' },
      ],
    });
  }
  return { database, spotId, featureId, trickId };
}

let logbook: Awaited<ReturnType<typeof createLongLogbook>>;

beforeAll(async () => {
  logbook = await createLongLogbook();
});

it.each<[string, () => string, (string | RegExp)[], RegExp]>([
  ['the spot library', () => '/spots', [], /^Park \d+$/],
  ['the sessions', () => '/sessions', [], /^Day \d+$/],
  ['the trick inventory', () => '/tricks', [], /^Grab \d+$/],
  ['the feature list', () => `/features?spotId=${logbook.spotId}`, [], /^Box \d+$/],
  ["a feature's tricks", () => `/features/${logbook.featureId}`, [], /^Grab \d+$/],
  ["a trick's features", () => `/tricks/${logbook.trickId}`, [], /^Box \d+$/],
  ['the merge picker', () => `/tricks/${logbook.trickId}`, [/^Merge/], /^Grab [1-9]\d*$/],
  ['the feature picker', () => '/quick-log', ['Add to line'], /^Box \d+$/],
  ['the trick picker', () => '/quick-log', ['Add to line', 'Box 1'], /^Grab \d+$/],
])('mounts only the rows near the viewport in %s', async (_, getUrl, buttonNames, rowPattern) => {
  await renderApp(logbook.database, getUrl());
  for (const buttonName of buttonNames) await pressButton(buttonName);

  const rows = await screen.findAllByText(rowPattern);

  expect(rows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

it.each([
  ['Import CSV', (reader) => createCsvFile(reader), /session \d+ · 2 rows$/],
  ['Import spot', (reader) => createSpotFile(reader, logbook.spotId), /^Box \d+$/],
])(
  'mounts only the rows near the viewport in the preview of %s',
  async (buttonName, createFile, rowPattern) => {
    const { text } = await logbook.database.read(createFile);
    await pickFile(await renderApp(logbook.database, '/your-data'), buttonName, text);

    const rows = await screen.findAllByText(rowPattern);

    expect(rows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  },
);
