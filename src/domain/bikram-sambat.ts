/** A `date` is Gregorian. Dates of both calendars are written `yyyy-MM-dd`. */
import bundledTable from './bikram-sambat-table.json';
import { addDaysToDate, getDayDifference, type DateRange } from './business-date';
import { padDigits } from './digits';

export interface CalendarTable {
  version: number;
  firstYear: number;
  /** The Gregorian date of 1 Baisakh of `firstYear`. */
  firstDate: string;
  /** Twelve month lengths for each year from `firstYear`. */
  monthLengths: number[][];
}

export interface BikramSambatParts {
  year: number;
  /** 1 is Baisakh. */
  month: number;
  day: number;
}

/** Month lengths from Medic's `bikram-sambat` 1.8.1 (Apache-2.0). */
export const BUNDLED_CALENDAR_TABLE: CalendarTable = bundledTable;

/** The fiscal year runs from 1 Shrawan to the end of Asar. */
const FISCAL_YEAR_FIRST_MONTH = 4;

function sumDays(monthLengths: number[]): number {
  return monthLengths.reduce((dayCount, monthLength) => dayCount + monthLength, 0);
}

/** Returns null when `date` is outside `table`. */
export function getBikramSambatParts(date: string, table: CalendarTable): BikramSambatParts | null {
  let dayOffset = getDayDifference(date, table.firstDate);
  if (dayOffset < 0) return null;
  let year = table.firstYear;
  for (const monthLengths of table.monthLengths) {
    let month = 1;
    for (const monthLength of monthLengths) {
      if (dayOffset < monthLength) return { year, month, day: dayOffset + 1 };
      dayOffset -= monthLength;
      month += 1;
    }
    year += 1;
  }
  return null;
}

/** Returns null when `date` is outside `table`. */
export function convertToBikramSambat(date: string, table: CalendarTable): string | null {
  const parts = getBikramSambatParts(date, table);
  return parts && `${parts.year}-${padDigits(parts.month, 2)}-${padDigits(parts.day, 2)}`;
}

function findMonthRange(year: number, month: number, table: CalendarTable): DateRange | null {
  const yearIndex = year - table.firstYear;
  const monthLengths = table.monthLengths[yearIndex];
  const monthLength = monthLengths?.[month - 1];
  if (monthLengths === undefined || monthLength === undefined) return null;
  const dayOffset =
    sumDays(table.monthLengths.slice(0, yearIndex).flat()) +
    sumDays(monthLengths.slice(0, month - 1));
  const startDate = addDaysToDate(table.firstDate, dayOffset);
  return { startDate, endDate: addDaysToDate(startDate, monthLength - 1) };
}

/** Returns the Gregorian range of the Bikram Sambat month that contains `date`. */
export function getBikramSambatMonthRange(date: string, table: CalendarTable): DateRange | null {
  const parts = getBikramSambatParts(date, table);
  return parts && findMonthRange(parts.year, parts.month, table);
}

function getFiscalStartYear(date: string, table: CalendarTable): number | null {
  const parts = getBikramSambatParts(date, table);
  if (parts === null) return null;
  return parts.month >= FISCAL_YEAR_FIRST_MONTH ? parts.year : parts.year - 1;
}

/** Returns the Gregorian range of the fiscal year that contains `date`, if `table` covers all of it. */
export function getFiscalYearRange(date: string, table: CalendarTable): DateRange | null {
  const startYear = getFiscalStartYear(date, table);
  if (startYear === null) return null;
  const firstMonth = findMonthRange(startYear, FISCAL_YEAR_FIRST_MONTH, table);
  const lastMonth = findMonthRange(startYear + 1, FISCAL_YEAR_FIRST_MONTH - 1, table);
  return firstMonth && lastMonth && { startDate: firstMonth.startDate, endDate: lastMonth.endDate };
}

/** Returns the fiscal year that contains `date`, as `2083/84`. */
export function getFiscalYearLabel(date: string, table: CalendarTable): string | null {
  const startYear = getFiscalStartYear(date, table);
  return startYear === null ? null : `${startYear}/${padDigits((startYear + 1) % 100, 2)}`;
}
