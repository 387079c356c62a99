import { type CalendarTable, getBikramSambatMonthRange, getFiscalYearRange } from './bikram-sambat';
import { addDaysToDate, type DateRange, getDayDifference } from './business-date';
import { LIMITS } from './limits';

export const PERIOD_KINDS = ['day', 'week', 'month', 'fiscalYear'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface ReportPeriod extends DateRange {
  kind: PeriodKind | 'custom';
}

const DAYS_PER_WEEK = 7;

/**
 * Returns the day, Bikram Sambat month or fiscal year that contains `date`, or the week that ends
 * on it. Returns null when `table` does not cover the period.
 */
export function getPeriod(
  kind: PeriodKind,
  date: string,
  table: CalendarTable,
): ReportPeriod | null {
  if (kind === 'day') return { kind, startDate: date, endDate: date };
  if (kind === 'week') {
    return { kind, startDate: addDaysToDate(date, 1 - DAYS_PER_WEEK), endDate: date };
  }
  const range = (kind === 'month' ? getBikramSambatMonthRange : getFiscalYearRange)(date, table);
  return range && { kind, ...range };
}

export function getPreviousPeriod(period: ReportPeriod, table: CalendarTable): ReportPeriod | null {
  if (period.kind === 'custom') return null;
  return getPeriod(period.kind, addDaysToDate(period.startDate, -1), table);
}

/** Returns null when `period` reaches `today`. */
export function getNextPeriod(
  period: ReportPeriod,
  today: string,
  table: CalendarTable,
): ReportPeriod | null {
  if (period.kind === 'custom' || period.endDate >= today) return null;
  const date = addDaysToDate(period.endDate, period.kind === 'week' ? DAYS_PER_WEEK : 1);
  return getPeriod(period.kind, date < today ? date : today, table);
}

export function findRangeError({ startDate, endDate }: DateRange): 'reversed' | 'tooLong' | null {
  const dayCount = getDayDifference(endDate, startDate) + 1;
  if (dayCount < 1) return 'reversed';
  return dayCount > LIMITS.reportDayCount ? 'tooLong' : null;
}

export function isSingleDay({ startDate, endDate }: DateRange): boolean {
  return startDate === endDate;
}
