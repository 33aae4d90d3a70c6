import { exportCsvLines, importCsvText, previewCsvText } from '../file-transfers';
import { readFixture } from '../read-fixture';
import { createTestDatabase } from '../test-database';

const CLEAN_TEXT = readFixture('csv/clean.csv');
const [CLEAN_HEADER, ...CLEAN_LINES] = CLEAN_TEXT.trimEnd().split('\n');

/** Matches the commas that separate cells: the one in the notes is followed by a space. */
const DELIMITER_PATTERN = /,(?! )/g;

async function listIssues(...lines: string[]) {
  const { issues } = await previewCsvText(await createTestDatabase(), lines.join('\n'));
  return issues;
}

it('imports the clean file, with identical rows as separate attempts', async () => {
  const counts = await importCsvText(await createTestDatabase(), CLEAN_TEXT);

  expect(counts).toEqual({ spot: 1, feature: 3, trick: 3, session: 2, attempt: 5 });
});

it.each([
  ['no change', CLEAN_TEXT],
  ["a spreadsheet app's conventions", readFixture('csv/spreadsheet.csv')],
  ['semicolons', CLEAN_TEXT.replace(DELIMITER_PATTERN, ';')],
  ['tabs', CLEAN_TEXT.replace(DELIMITER_PATTERN, '\t')],
  ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
  ['a title that contains a column name', `Notes, 2026; all\n\n${CLEAN_TEXT}`],
  ['an upper-case header', CLEAN_TEXT.replace(CLEAN_HEADER, CLEAN_HEADER.toUpperCase())],
  ['a repeated header', CLEAN_TEXT.replace('2027-01-02', `${CLEAN_HEADER}\n2027-01-02`)],
  ['a title that is a date', `2027-01-07,North Park\n${CLEAN_TEXT}`],
  ['a space before quoted cells', CLEAN_TEXT.replace(/,(Indy|yes)/g, ', "$1"')],
  ['a line break in a name', CLEAN_TEXT.replace('North Park', '"North\nPark"')],
  ['an extra column', CLEAN_TEXT.replace(/^(?=.)/gm, 'weather,')],
  ['a row that fills only an extra column', `${CLEAN_TEXT.replace(/^(?=.)/gm, 'lap,')}6,,`],
  ['no trailing empty cell', CLEAN_TEXT.replace('no,\n', 'no\n')],
  ['zero decimals', CLEAN_TEXT.replace(/,(\d)\b/g, ',$1.0')],
  ['1 and 0', CLEAN_TEXT.replaceAll('yes', '1').replace(',no,', ',0,')],
  ['TRUE and FALSE', CLEAN_TEXT.replaceAll('yes', 'TRUE').replace(',no,', ',FALSE,')],
  ['Landed and Missed', CLEAN_TEXT.replaceAll('yes', 'Landed').replace(',no,', ',Missed,')],
  ['month-first dates', CLEAN_TEXT.replace(/(\d{4})-0?(\d+)-0?(\d+)/g, '$2/$3/$1')],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['a NUL in a name', CLEAN_TEXT.replace('Indy', '\0Indy')],
])('imports the same logbook from the clean file with %s', async (_, text) => {
  const database = await createTestDatabase();

  await importCsvText(database, text);

  expect(await exportCsvLines(database)).toEqual(CLEAN_LINES);
});

it('lists the invalid rows and plans the rest', async () => {
  const plan = await previewCsvText(
    await createTestDatabase(),
    readFixture('csv/invalid-rows.csv'),
  );

  expect(plan).toMatchObject({
    issues: [
      { rowNumber: 3, column: 'date', cellText: '2026-02-30' },
      { rowNumber: 4, column: 'landed', cellText: 'maybe' },
      { rowNumber: 5, column: 'quality', cellText: '11' },
    ],
    additions: { attempts: [{ landed: true, quality: 8 }] },
  });
});

it.each([
  ['date', '', 'Fill in this cell.'],
  ['date', '2027-01-09', '9 Jan 2027 is in the future.'],
  ['date', '0226-12-20', 'The year 0226 is too long ago.'],
  ['date', '30.12.1899', 'The year 1899 is too long ago.'],
  ['trick', '', 'Fill in this cell.'],
  ['landed', '', 'Fill in this cell.'],
  ['session_number', '0', 'Use a whole number of 1 or more.'],
  ['session_mark', '7.5', 'Use a whole number from 1 to 10.'],
  ['difficulty', '6', 'Use a whole number from 1 to 5.'],
  ['feature_type', 'kicker', 'Use one of Box, Rail, Kinked rail, Jump, Pipe, Wall, Other.'],
])('rejects the %s %j', async (column, cellText, reason) => {
  const row = { date: '2027-01-02', trick: 'Indy', landed: 'yes', [column]: cellText };

  const issues = await listIssues(Object.keys(row).join(), Object.values(row).join());

  expect(issues).toEqual([{ rowNumber: 2, column, cellText, reason }]);
});

it.each([
  ['spot', 40],
  ['feature', 30],
  ['trick', 40],
  ['notes', 500],
])('rejects a %s over %d characters instead of truncating it', async (column, maxLength) => {
  const row = {
    date: '2027-01-02',
    trick: 'Indy',
    landed: 'yes',
    [column]: 'x'.repeat(maxLength + 1),
  };

  const issues = await listIssues(Object.keys(row).join(), Object.values(row).join());

  expect(issues).toMatchObject([{ column, reason: `Use ${maxLength} characters or fewer.` }]);
});

it("accepts tomorrow's date", async () => {
  expect(await listIssues('date,trick,landed', '2027-01-08,Indy,yes')).toEqual([]);
});

it('rejects a row with more cells than the header', async () => {
  const issues = await listIssues('date,trick,landed,notes', '2027-01-02,Indy,yes,icy, fast');

  expect(issues).toMatchObject([{ rowNumber: 2, reason: expect.stringContaining('more cells') }]);
});

it("rejects a date in the opposite order to the file's earlier dates", async () => {
  const issues = await listIssues('date,trick,landed', '20/12/2026,Indy,y', '12/21/2026,Indy,y');

  expect(issues).toMatchObject([
    { rowNumber: 3, reason: 'Other dates in this file have the day first.' },
  ]);
});

it.each([
  ['session_mark', '6', '8', 'Row 2 gives this session the mark 6.'],
  ['difficulty', '2', '3', 'Row 2 gives Indy difficulty 2.'],
  ['session_number', '1', '3', 'That day has no session 2 at this spot.'],
  ['notes', 'a'.repeat(250), 'b'.repeat(250), 'Use 500 characters or fewer for all the notes'],
])('rejects a %s that conflicts with an earlier row', async (column, first, second, reason) => {
  const issues = await listIssues(
    `date,trick,landed,${column}`,
    `2027-01-02,Indy,yes,${first}`,
    `2027-01-02,Indy,yes,${second}`,
  );

  expect(issues).toEqual([{ rowNumber: 3, column, reason: expect.stringContaining(reason) }]);
});

it('rejects a row without a type for a feature name that has two types', async () => {
  const issues = await listIssues(
    'date,trick,landed,feature,feature_type',
    '2027-01-02,Indy,yes,Big one,',
    '2027-01-02,Indy,yes,Big one,jump',
    '2027-01-02,50-50,yes,Big one,rail',
  );

  expect(issues).toMatchObject([{ rowNumber: 2, column: 'feature_type' }]);
});
