import { readFixture } from '../../../test/read-fixture';
import { parseCsvTable } from './table';

it.each([
  ['an empty file', '\r\n', 'This file is empty.'],
  ['a header without rows', 'date,trick,landed\n,,\n', 'no rows below its header'],
  ['a missing column', 'date,trick\n2027-01-02,Indy', 'no column named "landed"'],
  ['a missing header', '2027-01-02,Indy,yes', 'no column named "date" or "trick" or "landed"'],
  ['a repeated column', 'date,trick,landed,Trick\n1,2,3,4', 'two columns named "trick"'],
  ['a backup', readFixture('backup-v1.json'), 'This is a backup, not a CSV file.'],
])('names the cause for %s', (_, text, expectedMessage) => {
  expect(() => parseCsvTable(text)).toThrow(expectedMessage);
});

it.each([
  ['the end of the file', '2027-01-02,Method,yes'],
  ['a later quoted cell', '2027-01-02,"Method",yes'],
])('names the row of an unclosed quote that runs to %s', (_, lastLine) => {
  const text = `date,trick,landed\n2027-01-02,Indy,yes\n2027-01-02,"Indy,yes\n${lastLine}`;

  expect(() => parseCsvTable(text)).toThrow('Row 3 has a cell that starts with a quotation mark');
});

it('names an unclosed quote in a title as the cause', () => {
  const text = '"Best" season\ndate,trick,landed\n2027-01-02,Indy,yes';

  expect(() => parseCsvTable(text)).toThrow('A row above the header starts with a quotation mark');
});

it('numbers rows as a spreadsheet does, across titles, empty rows and line breaks', () => {
  const { rows } = parseCsvTable(
    'My log\n\ndate,trick,landed,notes\n2027-01-02,Indy,yes,"a\nb"\n\n2027-01-02,Indy,no,',
  );

  expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

it('lists the titles of unknown columns', () => {
  const { ignoredTitles } = parseCsvTable('date,trick,landed, Qualty ,\n2027-01-02,Indy,yes,8,');

  expect(ignoredTitles).toEqual(['Qualty']);
});

it('lists a column that has cells but no title by its number', () => {
  const { ignoredTitles } = parseCsvTable('date,trick,landed,,\n2027-01-02,Indy,yes,,icy');

  expect(ignoredTitles).toEqual(['column 5 (no title)']);
});

it.each([
  ['an added column', 'date,trick,landed,spot,quality'],
  ['another order', 'spot,date,trick,landed'],
])('rejects a second header with %s', (_, secondHeader) => {
  const text = `date,trick,landed,spot\n2027-01-02,Indy,yes,\n${secondHeader}\n2027-01-03,Indy,no,`;

  expect(() => parseCsvTable(text)).toThrow('Row 3 is a second header');
});

it('rejects an attempt above the header, where sorting a whole sheet puts it', () => {
  const text = 'My log\n2027-01-02,50-50,yes\ndate,trick,landed\n2027-01-02,Weddle,no';

  expect(() => parseCsvTable(text)).toThrow('Row 2 has an attempt above the header');
});

it('skips a repetition of the header in another case', () => {
  const { rows } = parseCsvTable('date,trick,landed\nDate,Trick,Landed\n2027-01-02,Indy,yes');

  expect(rows.map((row) => row.rowNumber)).toEqual([3]);
});
