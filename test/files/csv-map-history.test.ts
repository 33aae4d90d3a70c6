import { insertFeature } from '../factories';
import { importCsvText, previewCsvText } from '../file-transfers';
import { createTestDatabase, type TestDatabase } from '../test-database';

/** Two seasons. The rail stood in the first, the jump in the second, and the box in both. */
const TEXT = `date,feature,feature_type,trick,landed
2026-01-10,Flat box,box,50-50,yes
2026-01-17,Old rail,rail,50-50,yes
2026-12-20,Flat box,box,50-50,yes
2027-01-02,New jump,jump,Indy,yes`;

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

function selectFullCoverageRecords() {
  return database.selectRows("SELECT achievedAt FROM milestoneRecord WHERE key = 'fullCoverage'");
}

it('retires only the new features that were not ridden this season', async () => {
  await importCsvText(database, TEXT);

  expect(database.selectRows('SELECT name FROM feature WHERE retiredAt IS NOT NULL')).toEqual([
    { name: 'Old rail' },
  ]);
});

it("dates full coverage of a new spot to the session that completed each season's features", async () => {
  await importCsvText(database, TEXT);

  expect(selectFullCoverageRecords()).toEqual([
    { achievedAt: '2026-01-17' },
    { achievedAt: '2027-01-02' },
  ]);
});

it('gives no full coverage while the stored map has a feature that the file lacks', async () => {
  await insertFeature(database, { name: 'Wallride', type: 'wall' });

  await importCsvText(database, TEXT);

  expect(selectFullCoverageRecords()).toEqual([]);
});

describe('after an import of a past season, which retired its features', () => {
  beforeEach(async () => {
    await importCsvText(
      database,
      'date,feature,feature_type,trick,landed\n2025-01-10,Flat box,box,50-50,yes',
    );
  });

  it("requires a later file's new features for full coverage", async () => {
    await importCsvText(database, TEXT);

    expect(selectFullCoverageRecords()).toEqual([
      { achievedAt: '2025-01-10' },
      { achievedAt: '2026-01-17' },
      { achievedAt: '2027-01-02' },
    ]);
  });

  it('says that a feature ridden this season stays retired', async () => {
    expect((await previewCsvText(database, TEXT)).notices).toContain(
      'Flat box was ridden this season, but stays retired until you bring it back.',
    );
  });
});

it('places new features apart from the stored ones and from each other', async () => {
  await insertFeature(database, { placement: { x: 500, y: 500, rotation: 0 } });

  const { additions } = await previewCsvText(database, TEXT);

  expect(additions.features).toMatchObject([
    { name: 'New jump', risk: 'medium', x: 400, y: 650 },
    { name: 'Old rail', risk: 'medium', x: 600, y: 650 },
  ]);
});
