import { type CalendarTable, getBikramSambatParts } from '@/domain/bikram-sambat';
import {
  getBusinessDate,
  getBusinessTime,
  getDayDifference,
  getWeekday,
  MILLISECONDS_PER_MINUTE,
} from '@/domain/business-date';
import type { CalendarSystem, Language, NumberingSystem } from '@/domain/device-settings';
import { convertDigits, padDigits } from '@/domain/digits';

import { getTranslator, TRANSLATIONS } from './translator';

export interface FormatterOptions {
  language: Language;
  numberingSystem: NumberingSystem;
  calendar: CalendarSystem;
  calendarTable: CalendarTable;
}

/** `long`: 26 Poush 2083. `short`: 26 Poush. `month`: Poush 2083. `numeric`: 2083/09/26, or 2027-01-10. */
export type DateStyle = 'long' | 'short' | 'month' | 'numeric';

/** A `Date` or an ISO 8601 timestamp. */
type Instant = Date | string;

/** A `date` is a business date (`yyyy-MM-dd`) or an instant, which stands for its business date. */
export interface DateFormatter {
  /** Uses the Gregorian calendar when `date` is outside the Bikram Sambat table. */
  formatDate: (date: Instant, style?: DateStyle, calendar?: CalendarSystem) => string;
  /** Both calendars, the preferred one first: `26 Poush 2083 · 10 Jan 2027`. */
  formatDualDate: (date: Instant, style?: DateStyle) => string;
  /** `Today`, `Tomorrow`, `Yesterday`, or the long date. */
  formatRelativeDate: (date: Instant, today: string) => string;
  formatWeekday: (date: Instant) => string;
  /** `9:12 am`, at UTC+5:45. */
  formatTime: (instant: Instant) => string;
  /** `26 Poush, 9:12 am`. */
  formatDateTime: (instant: Instant) => string;
  /** `5 minutes ago`. A future instant is `just now`. */
  formatRelativeTime: (instant: Instant, now: Date) => string;
}

/** A bare `yyyy-MM-dd` parses as midnight UTC, which is 5:45 on the same business date. */
function resolveDate(date: Instant): string {
  return getBusinessDate(new Date(date));
}

export function createDateFormatter(options: FormatterOptions): DateFormatter {
  const { language, numberingSystem, calendarTable } = options;
  const t = getTranslator(language, numberingSystem);
  const { months, weekdays } = TRANSLATIONS[language].common;

  function getDateParts(date: string, calendar: CalendarSystem) {
    const bsParts = calendar === 'bikram_sambat' ? getBikramSambatParts(date, calendarTable) : null;
    if (bsParts) return { ...bsParts, monthNames: months.bikram_sambat, separator: '/' };
    const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
    return { year, month, day, monthNames: months.gregorian, separator: '-' };
  }

  const formatDate: DateFormatter['formatDate'] = (
    date,
    style = 'long',
    calendar = options.calendar,
  ) => {
    const { year, month, day, monthNames, separator } = getDateParts(resolveDate(date), calendar);
    const monthName = monthNames[month - 1];
    const text = {
      long: `${day} ${monthName} ${year}`,
      short: `${day} ${monthName}`,
      month: `${monthName} ${year}`,
      numeric: [year, padDigits(month, 2), padDigits(day, 2)].join(separator),
    }[style];
    return convertDigits(text, numberingSystem);
  };

  function formatTime(instant: Instant): string {
    const { hour, minute } = getBusinessTime(new Date(instant));
    const time = convertDigits(`${hour % 12 || 12}:${padDigits(minute, 2)}`, numberingSystem);
    return t(hour < 12 ? 'common.time.am' : 'common.time.pm', { time });
  }

  return {
    formatDate,
    formatTime,
    formatDualDate: (date, style) => {
      const otherCalendar = options.calendar === 'gregorian' ? 'bikram_sambat' : 'gregorian';
      const preferredText = formatDate(date, style);
      const otherText = formatDate(date, style, otherCalendar);
      return preferredText === otherText ? preferredText : `${preferredText} · ${otherText}`;
    },
    formatRelativeDate: (date, today) => {
      const dayDifference = getDayDifference(resolveDate(date), today);
      if (dayDifference === 0) return t('common.days.today');
      if (dayDifference === 1) return t('common.days.tomorrow');
      return dayDifference === -1 ? t('common.days.yesterday') : formatDate(date);
    },
    formatWeekday: (date) => weekdays[getWeekday(resolveDate(date))] ?? '',
    formatDateTime: (instant) => `${formatDate(instant, 'short')}, ${formatTime(instant)}`,
    formatRelativeTime: (instant, now) => {
      const minuteCount = Math.floor(
        (now.getTime() - new Date(instant).getTime()) / MILLISECONDS_PER_MINUTE,
      );
      const hourCount = Math.floor(minuteCount / 60);
      if (minuteCount < 1) return t('common.time.justNow');
      if (hourCount < 1) return t('common.time.minutesAgo', { count: minuteCount });
      if (hourCount < 24) return t('common.time.hoursAgo', { count: hourCount });
      return t('common.time.daysAgo', { count: Math.floor(hourCount / 24) });
    },
  };
}
