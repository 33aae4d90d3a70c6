import { readFixture } from '../../test/read-fixture';
import { parseBackup } from './backup';

const BACKUP_TEXT = readFixture('backup-v1.json');

/** The fixture with the value at `path`, such as "spots.0.name", replaced. */
function replaceValue(path: string, value: unknown) {
  const backup = JSON.parse(BACKUP_TEXT);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((record, key) => record[key], backup);
  parent[keys[keys.length - 1]] = value;
  return JSON.stringify(backup);
}

it.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['a truncated file', BACKUP_TEXT.slice(0, 900), 'This file is cut short or damaged.'],
  [
    'a CSV file',
    readFixture('csv/clean.csv'),
    'This is a CSV file, not a backup. Open it with Import CSV',
  ],
  [
    'a spot file',
    readFixture('spot-v1.json'),
    'This is a spot file, not a backup. Open it with Import spot',
  ],
  ['JSON from another app', '{"version":1}', "This isn't a backup from this app."],
  ['a JSON array', '[]', "This isn't a backup from this app."],
  ['prose', 'Dear diary', "This isn't a backup from this app."],
  ['a newer version', replaceValue('version', 2), 'made by a newer version of the app'],
  ['a file without a version', replaceValue('version', undefined), 'it has no valid version'],
])('names the cause for %s', async (_, text, expectedMessage) => {
  await expect(parseBackup(text)).rejects.toThrow(expectedMessage);
});

it.each([
  ['createdAt', '2027-13-07T12:00:00.000Z', 'it has no valid createdAt'],
  ['preferences', undefined, 'the settings section is missing'],
  ['preferences.seasonStartMonth', 13, 'the settings section has no valid seasonStartMonth'],
  ['spots.1.name', '  ', 'spot 2 has no valid name'],
  ['spots.1.name', '\0Park', 'spot 2 has no valid name'],
  ['features.0.x', 1001, 'feature 1 has no valid x'],
  ['tricks.0.difficulty', '3', 'trick 1 has no valid difficulty'],
  ['sessions.0.date', '2026-02-30', 'session 1 has no valid date'],
  ['sessions.0.notes', undefined, 'session 1 has no valid notes'],
  ['attempts', undefined, 'its list of attempts is missing'],
  ['attempts.1', null, 'attempt 2 is missing'],
  ['attempts.1.landed', 'no', 'attempt 2 has no valid landed'],
  ['attempts.1.quality', 11, 'attempt 2 has no valid quality'],
  ['milestoneRecords.0.key', 'unknown', 'milestone 1 has no valid key'],
  ['sessionDrafts.0.attempts.0.trick', {}, 'draft attempt 1 has no valid trick'],
  ['sessionDrafts.0.attempts.0.trick.id', undefined, 'draft attempt 1 has no valid trick'],
  ['sessionDrafts.0.attempts.0.trick.name', 360, 'draft attempt 1 has no valid trick'],
])('rejects %s with the value %j', async (path, value, expectedMessage) => {
  await expect(parseBackup(replaceValue(path, value))).rejects.toThrow(expectedMessage);
});

it.each([
  ['features.0.spotId', 'feature 1 refers to a spot'],
  ['sessions.1.spotId', 'session 2 refers to a spot'],
  ['attempts.1.sessionId', 'attempt 2 refers to a session'],
  ['attempts.1.trickId', 'attempt 2 refers to a trick'],
  ['attempts.1.featureId', 'attempt 2 refers to a feature'],
  ['quickLogRows.0.trickId', 'Quick log row 1 refers to a trick'],
  ['sessionDrafts.0.spotId', 'session draft 1 refers to a spot'],
])('rejects a dangling reference in %s', async (path, expectedMessage) => {
  await expect(parseBackup(replaceValue(path, 'unknown'))).rejects.toThrow(expectedMessage);
});

it.each([
  'spots',
  'features',
  'tricks',
  'sessions',
  'attempts',
  'milestoneRecords',
  'quickLogRows',
  'sessionDrafts',
])('rejects a duplicate record in %s', async (listName) => {
  const text = replaceValue(`${listName}.1`, JSON.parse(BACKUP_TEXT)[listName][0]);

  await expect(parseBackup(text)).rejects.toThrow('2 repeats an earlier one');
});

it('rejects trick names that differ only by case', async () => {
  await expect(parseBackup(replaceValue('tricks.2.name', 'INDY'))).rejects.toThrow(
    'trick 3 repeats an earlier one',
  );
});

it('rejects two active spots', async () => {
  await expect(parseBackup(replaceValue('spots.1.isActive', true))).rejects.toThrow(
    'more than one spot is active',
  );
});

it("rejects an attempt on another spot's feature", async () => {
  const text = replaceValue('sessions.0.spotId', JSON.parse(BACKUP_TEXT).spots[1].id);

  await expect(parseBackup(text)).rejects.toThrow('attempt 1 is on a feature at another spot');
});
