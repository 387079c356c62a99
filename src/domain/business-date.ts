/** Dates are `yyyy-MM-dd` at UTC+5:45. Only UTC methods are used, so the phone's zone has no effect. */

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 24 * 60 * MILLISECONDS_PER_MINUTE;
const NEPAL_OFFSET_MILLISECONDS = (5 * 60 + 45) * MILLISECONDS_PER_MINUTE;

export interface BusinessTime {
  hour: number;
  minute: number;
}

/** Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

function formatUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

function getShiftedTimestamp(instant: Date): number {
  return instant.getTime() + NEPAL_OFFSET_MILLISECONDS;
}

export function getBusinessDate(instant: Date): string {
  return formatUtcDate(getShiftedTimestamp(instant));
}

export function getBusinessTime(instant: Date): BusinessTime {
  const shiftedInstant = new Date(getShiftedTimestamp(instant));
  return { hour: shiftedInstant.getUTCHours(), minute: shiftedInstant.getUTCMinutes() };
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns `laterDate` minus `earlierDate` in days, in the argument order of date-fns. */
export function getDayDifference(laterDate: string, earlierDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function getMillisecondsUntilNextBusinessDate(instant: Date): number {
  return MILLISECONDS_PER_DAY - (getShiftedTimestamp(instant) % MILLISECONDS_PER_DAY);
}

export function isValidDate(text: string): boolean {
  const timestamp = Date.parse(text);
  return !Number.isNaN(timestamp) && formatUtcDate(timestamp) === text;
}

/** Returns `yyyyMMdd`, the form used in bill numbers and code ids. */
export function formatCompactDate(date: string): string {
  return date.replace(/-/g, '');
}

export function parseCompactDate(text: string): string | null {
  const date = `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`;
  return isValidDate(date) ? date : null;
}
