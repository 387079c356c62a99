import vectors from '@test/vectors/dates.json';
import fc from 'fast-check';

import {
  BUNDLED_CALENDAR_TABLE as table,
  convertToBikramSambat,
  getBikramSambatMonthRange,
  getBikramSambatParts,
  getFiscalYearLabel,
  getFiscalYearRange,
} from './bikram-sambat';
import { addDaysToDate } from './business-date';

const tableDayCount = table.monthLengths.flat().reduce((sum, length) => sum + length, 0);
const lastDate = addDaysToDate(table.firstDate, tableDayCount - 1);

describe('Bikram Sambat conversion', () => {
  it.each(vectors.bikramSambat)('$gregorianDate is $bikramSambatDate in $fiscalYear', (vector) => {
    expect(convertToBikramSambat(vector.gregorianDate, table)).toBe(vector.bikramSambatDate);
    expect(getFiscalYearLabel(vector.gregorianDate, table)).toBe(vector.fiscalYear);
  });

  it('numbers any day of the table from the start of its month', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: tableDayCount - 1 }), (dayOffset) => {
        const date = addDaysToDate(table.firstDate, dayOffset);
        const day = getBikramSambatParts(date, table)?.day ?? 0;
        expect(getBikramSambatMonthRange(date, table)?.startDate).toBe(
          addDaysToDate(date, 1 - day),
        );
      }),
    );
  });

  it('returns null outside the table', () => {
    expect(convertToBikramSambat(addDaysToDate(table.firstDate, -1), table)).toBeNull();
    expect(convertToBikramSambat(addDaysToDate(lastDate, 1), table)).toBeNull();
  });

  it('follows the month lengths of the table that it is given', () => {
    const otherTable = {
      version: 2,
      firstYear: 2084,
      firstDate: '2027-04-14',
      monthLengths: [Array<number>(12).fill(30)],
    };
    expect(convertToBikramSambat('2027-05-14', otherTable)).toBe('2084-02-01');
  });
});

describe('Bikram Sambat ranges', () => {
  it('returns the first and last day of a month', () => {
    expect(getBikramSambatMonthRange('2026-07-01', table)).toEqual({
      startDate: '2026-06-15',
      endDate: '2026-07-16',
    });
  });

  it('runs the fiscal year from 1 Shrawan to the end of Asar', () => {
    expect(getFiscalYearRange('2026-07-16', table)).toEqual({
      startDate: '2025-07-17',
      endDate: '2026-07-16',
    });
  });

  it('has no range for a fiscal year that ends after the table', () => {
    expect(getFiscalYearRange(lastDate, table)).toBeNull();
  });
});
