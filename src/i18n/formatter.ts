import type { LocalizedName, Unit } from '@/domain/catalog';
import type { Language, NumberingSystem } from '@/domain/device-settings';
import { convertDigits } from '@/domain/digits';
import { formatAmount, formatAmountCompact } from '@/domain/money';
import { formatQuantity } from '@/domain/quantity';

import { createDateFormatter, type DateFormatter, type FormatterOptions } from './date-formatter';
import { formatNumber, getTranslator } from './translator';

export interface Formatter extends DateFormatter {
  language: Language;
  numberingSystem: NumberingSystem;
  /** `Rs 1,750.00`. */
  formatMoney: (amountPaisa: number) => string;
  /** `Rs 1,750`; paisa appear only when there are any. */
  formatMoneyCompact: (amountPaisa: number) => string;
  /** `1,750.00`. */
  formatAmount: (amountPaisa: number) => string;
  /** `1,750`; paisa appear only when there are any. */
  formatAmountCompact: (amountPaisa: number) => string;
  /** `2.5 cft`, or `2.5` without `unit`. */
  formatQuantity: (quantityThousandths: number, unit?: Unit) => string;
  /** `20,000`. */
  formatCount: (count: number) => string;
  /** Converts the digits of text such as a phone number or a fiscal year. */
  formatDigits: (text: string) => string;
  /** The name in the current language, or the other name when that one is empty. */
  formatName: (name: LocalizedName) => string;
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { language, numberingSystem } = options;
  const t = getTranslator(language, numberingSystem);
  const currency = t('common.currency');

  return {
    ...createDateFormatter(options),
    language,
    numberingSystem,
    formatMoney: (amountPaisa) => `${currency} ${formatAmount(amountPaisa, numberingSystem)}`,
    formatMoneyCompact: (amountPaisa) =>
      `${currency} ${formatAmountCompact(amountPaisa, numberingSystem)}`,
    formatAmount: (amountPaisa) => formatAmount(amountPaisa, numberingSystem),
    formatAmountCompact: (amountPaisa) => formatAmountCompact(amountPaisa, numberingSystem),
    formatQuantity: (quantityThousandths, unit) => {
      const text = formatQuantity(quantityThousandths, numberingSystem);
      return unit ? `${text} ${t(`common.units.${unit}`)}` : text;
    },
    formatCount: (count) => formatNumber(count, numberingSystem),
    formatDigits: (text) => convertDigits(text, numberingSystem),
    formatName: ({ nameEn, nameNe }) => (language === 'ne' ? nameNe || nameEn : nameEn || nameNe),
  };
}
