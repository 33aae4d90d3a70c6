import { insertFeature, insertSession, insertSpot } from '../../test/factories';
import { createTestDatabase } from '../../test/test-database';
import { getPreferences } from './preferences';

it('starts with the default preferences', async () => {
  const database = await createTestDatabase();

  expect(await database.read(getPreferences)).toEqual({
    riderName: null,
    stance: 'regular',
    seasonStartMonth: 10,
    units: 'metric',
    rounding: 1,
    defaultSessionMark: 7,
  });
});

it.each([
  'UPDATE spot SET isActive = 1',
  "UPDATE spot SET name = ''",
  'UPDATE feature SET x = 1001',
  'UPDATE feature SET lengthM = 0.4',
  "UPDATE feature SET type = 'ramp'",
  'UPDATE trick SET difficulty = 6',
  'UPDATE session SET mark = 11',
  "UPDATE session SET date = '2027-02-30'",
  "UPDATE session SET spotId = (SELECT id FROM spot WHERE name = 'South Park')",
  'UPDATE attempt SET quality = 0',
  "UPDATE attempt SET trickId = 'unknown'",
  "UPDATE attempt SET featureId = (SELECT id FROM feature WHERE name = 'South box')",
])('has a constraint that rejects: %s', async (sql) => {
  const database = await createTestDatabase();
  await insertSession(database, { attempts: [{ featureId: await insertFeature(database) }] });
  const spotId = await insertSpot(database, 'South Park');
  await insertFeature(database, { spotId, name: 'South box' });

  const write = database.write((transaction) => transaction.execute(sql));

  await expect(write).rejects.toThrow('constraint failed');
});
