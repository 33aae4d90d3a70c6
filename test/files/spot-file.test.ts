import { createSpotFromLayout } from '../../src/database/spot-layout';
import { findSpot } from '../../src/database/spots';
import { parseSpotFile } from '../../src/formats/spot-file';
import { createSpotFile } from '../../src/queries/file-transfers';
import { dumpTables } from '../database-reads';
import { insertSpot } from '../factories';
import { createCompleteLogbook } from '../logbooks';
import { readFixture } from '../read-fixture';
import { createTestDatabase, type TestDatabase } from '../test-database';

// Never regenerate the fixture: it stands for the spot files that riders already have.
const SPOT_TEXT = readFixture('spot-v1.json');

async function importSpotText(database: TestDatabase, text: string) {
  const layout = await parseSpotFile(text);
  return database.write((transaction) => createSpotFromLayout(transaction, layout));
}

it('holds the map, without ids, retired features or history', async () => {
  const database = await createCompleteLogbook();
  const spot = await database.read(findSpot);

  const { text } = await database.read((reader) => createSpotFile(reader, spot.id));

  expect(JSON.parse(text)).toEqual({
    format: 'park-logbook-spot',
    version: 1,
    name: 'North Park',
    features: [
      {
        name: 'Flat box',
        type: 'box',
        risk: 'low',
        lengthM: 4,
        heightM: 0.3,
        x: 120.5,
        y: 800,
        rotation: 45,
      },
    ],
  });
});

it.each([
  ['Café Park', 'spot-café-park.json'],
  ['../A/B: 50%?', 'spot-a-b-50.json'],
  ['🏂', 'spot.json'],
])('names the file of %s %s', async (spotName, expectedName) => {
  const database = await createTestDatabase();
  const spotId = await insertSpot(database, spotName);

  const { name } = await database.read((reader) => createSpotFile(reader, spotId));

  expect(name).toBe(expectedName);
});

it('imports the version 1 fixture', async () => {
  const database = await createTestDatabase();

  await importSpotText(database, SPOT_TEXT);

  expect(await dumpTables(database)).toMatchObject({
    spot: [{ name: 'North Park', isActive: 1 }],
    feature: [
      { name: 'Down-flat-down', type: 'kinkedRail', risk: 'high', lengthM: 9, heightM: 0.8 },
      { name: 'Flat box', x: 120.5, y: 800, rotation: 45 },
    ],
  });
});

it('creates another spot with its own features at each import', async () => {
  const database = await createTestDatabase();
  await importSpotText(database, SPOT_TEXT);

  await importSpotText(database, SPOT_TEXT);

  expect(
    database.selectRows('SELECT count(*) AS featureCount FROM feature GROUP BY spotId'),
  ).toEqual([{ featureCount: 2 }, { featureCount: 2 }]);
});

it.each([
  ['a backup', readFixture('backup-v1.json'), 'This is a backup, not a spot file.'],
  [
    'a newer version',
    SPOT_TEXT.replace('"version": 1', '"version": 2'),
    'This spot file was made by a newer version',
  ],
  ['an empty name', SPOT_TEXT.replace('North Park', ''), 'the spot has no valid name'],
  ['an unknown type', SPOT_TEXT.replace('"box"', '"lift"'), 'feature 2 has no valid type'],
])('names the cause for %s', async (_, text, expectedMessage) => {
  await expect(parseSpotFile(text)).rejects.toThrow(expectedMessage);
});
