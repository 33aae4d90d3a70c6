import { insertSession } from '../../test/factories';
import { createTestDatabase, type TestDatabase } from '../../test/test-database';
import { getSeasonSelection } from './season-selection';

async function readSelectionLabels(database: TestDatabase, startYear: number | null) {
  const selection = await database.read((reader) => getSeasonSelection(reader, startYear));
  return {
    previous: selection.previousSeason?.label,
    selected: selection.season.label,
    next: selection.nextSeason?.label,
  };
}

it('offers only the current season in an empty logbook', async () => {
  expect(await readSelectionLabels(await createTestDatabase(), null)).toEqual({
    selected: '2026–27',
  });
});

it.each([
  [null, { previous: '2024–25', selected: '2026–27' }],
  [2024, { previous: '2021–22', selected: '2024–25', next: '2026–27' }],
  [2021, { selected: '2021–22', next: '2024–25' }],
])('skips past seasons without a session from startYear %s', async (startYear, expectedLabels) => {
  const database = await createTestDatabase();
  await insertSession(database, { date: '2022-09-30' });
  await insertSession(database, { date: '2024-10-01' });

  expect(await readSelectionLabels(database, startYear)).toEqual(expectedLabels);
});

it('falls back to the current season when the requested one has no session', async () => {
  expect(await readSelectionLabels(await createTestDatabase(), 2020)).toEqual({
    selected: '2026–27',
  });
});

it('reaches a session that a change of time zone left in the next season', async () => {
  const database = await createTestDatabase();
  await insertSession(database, { date: '2026-10-01' });
  database.clock.setTime('2026-09-30T20:00:00');

  expect(await readSelectionLabels(database, null)).toEqual({
    selected: '2025–26',
    next: '2026–27',
  });
});
