import { listTargets } from '../../test/database-reads';
import { insertFeature, insertSpot, insertTrick } from '../../test/factories';
import { createParkLogbook, type LogEntry, type TestPark } from '../../test/logbooks';
import type { Database } from './database';
import { retireFeature } from './features';
import { getNextTargets } from './next-targets';

const BOX_PARK: TestPark = { Box: ['box', 'low'] };
const JUMP_PARK: TestPark = { Kicker: ['jump', 'low'] };

async function listTitles(database: Database) {
  const targets = await listTargets(database);
  return targets.map(({ trick, feature }) => `${trick.name} on ${feature.name}`);
}

it('accepts "FS 180" as the prerequisite Frontside 180', async () => {
  const database = await createParkLogbook(JUMP_PARK, [['FS 180', 'Kicker', 'LLLL']]);

  expect(await listTargets(database)).toContainEqual(
    expect.objectContaining({
      trick: { id: null, name: 'Cab 180', difficulty: 2 },
      explanation: 'Builds on your FS 180, which is holding',
    }),
  );
});

it("applies the catalogue's feature types to the rider's own name for a trick", async () => {
  const database = await createParkLogbook({ ...BOX_PARK, Rail: ['rail', 'low'] }, [
    ['5050', 'Box', 'L'],
  ]);

  expect(await listTitles(database)).toEqual(['5050 on Rail']);
});

it('omits a second name for a landed trick', async () => {
  const database = await createParkLogbook(BOX_PARK, [
    ['5050', 'Box', 'L'],
    ['50-50', 'Box', 'M'],
  ]);

  expect(await listTitles(database)).toEqual([]);
});

it('suggests a trick outside the catalogue only on a type where it was attempted', async () => {
  const database = await createParkLogbook({ ...BOX_PARK, ...JUMP_PARK }, [
    ['50-50', 'Box', 'L'],
    ['Straight air', 'Kicker', 'L'],
    ['Flying squirrel', 'Kicker', 'M'],
  ]);

  expect(await listTitles(database)).toEqual(['Flying squirrel on Kicker', 'Ollie on Kicker']);
});

it('never suggests a first flip', async () => {
  const database = await createParkLogbook(JUMP_PARK, [
    ['Backside 360', 'Kicker', 'LLLL'],
    ['Backflip', 'Kicker', 'MM'],
  ]);

  expect(await listTitles(database)).toEqual(['Backside 540 on Kicker', 'Straight air on Kicker']);
});

it("limits a trick that was never landed by the catalogue's difficulty too", async () => {
  const database = await createParkLogbook(JUMP_PARK, [['Frontside 180', 'Kicker', 'LLLL']]);
  database.selectRows('UPDATE trick SET difficulty = 1');
  await insertTrick(database, { name: 'Frontside 360', difficulty: 1 });

  expect(await listTitles(database)).toEqual(['Straight air on Kicker', 'Cab 180 on Kicker']);
});

it.each([
  ['LLLL', true],
  ['LMMM', false],
])('after results %s, offers a step up in risk: %s', async (results, isExpected) => {
  const database = await createParkLogbook({ ...BOX_PARK, 'Long box': ['box', 'medium'] }, [
    ['50-50', 'Box', results],
  ]);

  expect((await listTitles(database)).includes('50-50 on Long box')).toBe(isExpected);
});

it.each([
  ['LLMM', true],
  ['LLL', false],
  ['LLMMM', false],
])(
  'after results %s on the highest landed risk, offers a step up: %s',
  async (results, isExpected) => {
    const database = await createParkLogbook(
      { ...BOX_PARK, 'Long box': ['box', 'medium'], 'High box': ['box', 'high'] },
      [
        ['50-50', 'Long box', results],
        ['50-50', 'Box', 'LLLL'],
      ],
    );

    expect((await listTitles(database)).includes('50-50 on High box')).toBe(isExpected);
  },
);

it('steps up with a landed trick rather than an easier one that was never landed', async () => {
  const database = await createParkLogbook({ ...JUMP_PARK, Mid: ['jump', 'medium'] }, [
    ['Indy', 'Kicker', 'LLLL'],
  ]);

  expect(await listTitles(database)).toContain('Indy on Mid');
});

it('never suggests a step up to extreme risk', async () => {
  const database = await createParkLogbook({ Big: ['jump', 'high'], Pro: ['jump', 'extreme'] }, [
    ['Straight air', 'Big', 'LLLL'],
  ]);

  expect(await listTitles(database)).toEqual([]);
});

it('omits a retired feature but counts its landings', async () => {
  const database = await createParkLogbook(
    { Rail: ['rail', 'medium'], Kicker: ['jump', 'medium'] },
    [['50-50', 'Rail', 'LLLL']],
  );

  await database.write((transaction) => retireFeature(transaction, database.featureIds.Rail));

  expect(await listTitles(database)).toEqual(['Straight air on Kicker']);
});

it('omits the features of other spots', async () => {
  const database = await createParkLogbook(BOX_PARK);
  await insertFeature(database, { spotId: await insertSpot(database, 'South Park'), type: 'jump' });

  expect(await listTitles(database)).toEqual(['50-50 on Box']);
});

it.each<[string, TestPark, LogEntry[]]>([
  ['noFeatures', {}, []],
  ['noAllowedFeature', { Rail: ['rail', 'medium'] }, []],
  ['noAllowedTrick', BOX_PARK, [['50-50', 'Box', 'L']]],
])('reports the cause %s when there are no targets', async (emptyCause, park, entries) => {
  const database = await createParkLogbook(park, entries);

  expect(await database.read(getNextTargets)).toMatchObject({ targets: [], emptyCause });
});
