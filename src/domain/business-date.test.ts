import vectors from '@test/vectors/dates.json';

import {
  addDaysToDate,
  getBusinessDate,
  getBusinessTime,
  getDayDifference,
  getMillisecondsUntilNextBusinessDate,
  getWeekday,
  isValidDate,
} from './business-date';

describe('getBusinessDate', () => {
  it.each(vectors.businessDate)('returns $expected at $instant', ({ instant, expected }) => {
    expect(getBusinessDate(new Date(instant))).toBe(expected);
  });

  it('field case 12: changes date at 23:45 India time, which is midnight in Nepal', () => {
    expect(getBusinessDate(new Date('2027-01-10T23:44:59+05:30'))).toBe('2027-01-10');
    expect(getBusinessDate(new Date('2027-01-10T23:45:00+05:30'))).toBe('2027-01-11');
  });
});

describe('getBusinessTime', () => {
  it('returns the time at UTC+5:45', () => {
    expect(getBusinessTime(new Date('2027-01-10T18:20:00Z'))).toEqual({ hour: 0, minute: 5 });
  });
});

describe('getMillisecondsUntilNextBusinessDate', () => {
  it.each([
    ['2027-01-10T18:14:59Z', 1_000],
    ['2027-01-10T18:15:00Z', 86_400_000],
  ])('at %s returns %d', (instant, expected) => {
    expect(getMillisecondsUntilNextBusinessDate(new Date(instant))).toBe(expected);
  });
});

describe('date arithmetic', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-02-28', 2, '2028-03-01'],
    ['2027-01-03', -7, '2026-12-27'],
  ])('%s plus %d days is %s', (date, dayCount, expected) => {
    expect(addDaysToDate(date, dayCount)).toBe(expected);
    expect(getDayDifference(expected, date)).toBe(dayCount);
  });

  it('numbers weekdays from Sunday', () => {
    expect(['2027-01-10', '2027-01-16'].map(getWeekday)).toEqual([0, 6]);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-1', '2027-01-10T00:00', ''])(
    'refuses %j as a date',
    (text) => {
      expect(isValidDate(text)).toBe(false);
    },
  );
});
