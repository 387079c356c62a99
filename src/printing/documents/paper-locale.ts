import { BUNDLED_CALENDAR_TABLE, type CalendarTable } from '@/domain/bikram-sambat';
import type { DisplaySettings } from '@/domain/device-settings';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { getTranslator, type Translator } from '@/i18n/translator';

export type PaperSettings = Pick<DisplaySettings, 'language' | 'nepaliNumberingSystem'>;

/** What a document builder needs to write text outside React. */
export interface PaperLocale {
  t: Translator;
  formatter: Formatter;
}

export function createPaperLocale(
  { language, nepaliNumberingSystem }: PaperSettings,
  calendarTable: CalendarTable = BUNDLED_CALENDAR_TABLE,
): PaperLocale {
  const numberingSystem = language === 'ne' ? nepaliNumberingSystem : 'latin';
  const calendar = 'bikram_sambat';
  return {
    t: getTranslator(language, numberingSystem),
    formatter: createFormatter({ language, numberingSystem, calendar, calendarTable }),
  };
}

/** Returns `२०८३/०९/२६ · 2027-01-10`, or the Gregorian `date` alone when `bsDate` is null. */
export function formatPaperDate(date: string, bsDate: string | null, locale: PaperLocale): string {
  if (bsDate === null) return date;
  return `${locale.formatter.formatDigits(bsDate.replace(/-/g, '/'))} · ${date}`;
}
