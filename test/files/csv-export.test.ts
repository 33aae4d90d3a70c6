import { insertFeature, insertSession, insertSpot } from '../factories';
import { exportCsvLines, exportCsvText, importCsvText } from '../file-transfers';
import { createTestDatabase } from '../test-database';

it('starts with a byte-order mark and the header', async () => {
  expect(await exportCsvText(await createTestDatabase())).toBe(
    '\uFEFFdate,spot,session_number,session_mark,notes,feature,feature_type,trick,difficulty,landed,quality\r\n',
  );
});

it('writes a row for each attempt and each session without attempts, by date', async () => {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database, { name: 'Café kink', type: 'kinkedRail' });
  await insertSession(database, {
    attempts: [
      { featureId, quality: 8 },
      { featureId, landed: false },
    ],
  });
  await insertSession(database, { date: '2026-12-20', notes: 'icy, "fast"\nclosed early' });

  expect(await exportCsvLines(database)).toEqual([
    '2026-12-20,North Park,1,7,"icy, ""fast""\nclosed early",,,,,,',
    '2027-01-07,North Park,1,7,,Café kink,kinkedRail,Indy,1,yes,8',
    '2027-01-07,North Park,1,7,,Café kink,kinkedRail,Indy,1,no,',
  ]);
});

it("numbers a day's sessions across spots whose names differ only by case", async () => {
  const database = await createTestDatabase();
  for (const name of ['North Park', 'South Park', 'north park']) {
    await insertSession(database, { spotId: await insertSpot(database, name) });
  }

  expect(await exportCsvLines(database)).toEqual([
    '2027-01-07,North Park,1,7,,,,,,,',
    '2027-01-07,South Park,1,7,,,,,,,',
    '2027-01-07,north park,2,7,,,,,,,',
  ]);
});

describe.each([
  ['=1+1', `"'=1+1"`],
  ['+5 cm', `"'+5 cm"`],
  ['-12 °C\nwindy', `"'-12 °C\nwindy"`],
  ['@lift', `"'@lift"`],
  ["'=1+1", `"''=1+1"`],
  ["'tis icy", "'tis icy"],
])('the notes %j', (notes, expectedCell) => {
  it('are exported as text', async () => {
    const database = await createTestDatabase();
    await insertSession(database, { notes });

    expect(await exportCsvLines(database)).toEqual([
      `2027-01-07,North Park,1,7,${expectedCell},,,,,,`,
    ]);
  });

  it('are imported unchanged', async () => {
    const database = await createTestDatabase();

    await importCsvText(database, `date,notes,trick,landed\n2027-01-07,${expectedCell},,`);

    expect(database.selectRows('SELECT notes FROM session')).toEqual([{ notes }]);
  });
});
