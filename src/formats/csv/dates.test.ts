import { detectDateOrder, parseCsvDate } from './dates';

it.each([
  '2027-01-31',
  '2027/01/31',
  '2027.1.31',
  '31.01.2027',
  '31. 1. 2027',
  '31-01-2027',
  '31/1/27',
  '31 Jan 2027',
  '31-JAN-27',
  '31st January 2027',
  'Jan 31, 2027',
  'Sunday, January 31, 2027',
  '2027-01-31 00:00:00',
  '2027-01-31T23:30:00-08:00',
  '31/01/2027 4:30 PM',
  '31/01/2027 4:30 PM PST',
  'Sun Jan 31 2027 10:00:00 GMT+0100',
])('reads %s as 31 January 2027', (text) => {
  expect(parseCsvDate(text, 'dayFirst')).toBe('2027-01-31');
});

it.each([
  ['1/2/2027', '2027-01-02'],
  ['1 Feb 2027', '2027-02-01'],
  ['2027/02/01', '2027-02-01'],
])('reads %s as %s in a month-first file', (text, expectedDate) => {
  expect(parseCsvDate(text, 'monthFirst')).toBe(expectedDate);
});

it.each([
  '2026-02-30',
  '29.02.2027',
  '31 Jan',
  '31 Ja 2027',
  '31 Foo 2027',
  '26-12-20',
  '1/2/202',
  '46053',
  'yesterday',
])('rejects %s', (text) => {
  expect(parseCsvDate(text, 'dayFirst')).toBeNull();
});

it.each([
  ['dayFirst', ['01/02/2026', '13/02/2026']],
  ['monthFirst', ['01/02/2026', '02/13/2026']],
])('derives %s from the one date that allows no other order', (order, texts) => {
  expect(detectDateOrder(texts)).toEqual({ order, ambiguousDate: null });
});

it.each([
  ['no date decides the order', ['01/02/2026', '2026-02-13']],
  ['dates imply both orders', ['01/02/2026', '13/02/2026', '02/14/2026']],
])('reports an ambiguous date when %s', (_, texts) => {
  expect(detectDateOrder(texts).ambiguousDate).toEqual({
    text: '01/02/2026',
    dayFirst: '2026-02-01',
    monthFirst: '2026-01-02',
  });
});

it('reports no ambiguous date when both orders give the same dates', () => {
  expect(detectDateOrder(['02/02/2026', '2026-01-02']).ambiguousDate).toBeNull();
});
