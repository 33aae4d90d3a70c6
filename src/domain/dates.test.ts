import { Settings } from 'luxon';

import { formatDate, formatRelativeDate, getLocalDate, isIsoDate } from './dates';
import { getSeasonOfDate } from './season';

// Daylight saving time ends and starts in Los Angeles, then starts and ends in Auckland.
const DAYLIGHT_SAVING_DATES = ['2026-11-01', '2027-03-14', '2026-09-27', '2027-04-04'];

describe.each(['2027-01-07', ...DAYLIGHT_SAVING_DATES])('on %s', (date) => {
  it.each(['00:00:00', '23:59:59'])('today at the local time %s is that date', (time) => {
    expect(getLocalDate(new Date(`${date}T${time}`))).toBe(date);
  });
});

describe('at 2027-01-08T04:30Z', () => {
  afterEach(() => {
    Settings.defaultZone = 'system';
  });

  it.each([
    ['America/Los_Angeles', '2027-01-07'],
    ['Pacific/Auckland', '2027-01-08'],
  ])('today in %s is %s', (timeZone, expectedDate) => {
    Settings.defaultZone = timeZone;

    expect(getLocalDate(new Date('2027-01-08T04:30Z'))).toBe(expectedDate);
  });
});

it('formats a date in English and the Gregorian calendar', () => {
  expect(formatDate('2026-11-01')).toBe('1 Nov 2026');
});

it.each([
  ['2027-01-07', 'Today'],
  ['2027-01-02', '2 Jan'],
  ['2026-12-20', '20 Dec 2026'],
])('formats %s relative to 2027-01-07 as %j', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-07')).toBe(expected);
});

it.each(['2027-02-29', '2027-13-01', '2027-1-7', '20270107', ''])('rejects the date %j', (text) => {
  expect(isIsoDate(text)).toBe(false);
});

it.each([
  ['2026-10-31', '2025-11-01'],
  ['2026-11-01', '2026-11-01'],
])('puts %s in the season that starts on %s', (date, expectedStartDate) => {
  expect(getSeasonOfDate(date, 11).startDate).toBe(expectedStartDate);
});
