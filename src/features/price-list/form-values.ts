import { removeGrouping } from '@/components/form';
import type { LocalizedName } from '@/domain/catalog';
import { type Formatter, getTranslator, type TranslationKey } from '@/i18n';

export const BLANK_NAMES: LocalizedName = { nameEn: '', nameNe: '' };

export function getStarterNames(key: TranslationKey): LocalizedName {
  return { nameEn: getTranslator('en')(key), nameNe: getTranslator('ne')(key) };
}

export function formatPriceInput(amountPaisa: number | null, formatter: Formatter): string {
  return amountPaisa === null ? '' : removeGrouping(formatter.formatAmountCompact(amountPaisa));
}

/** Moves each field that still has its value from `previousPrefill` to the one in `nextPrefill`. */
export function replacePrefill<Values extends object>(
  values: Values,
  previousPrefill: Values,
  nextPrefill: Values,
): Values {
  const nextValues = { ...values };
  for (const name in values) {
    if (values[name] === previousPrefill[name]) nextValues[name] = nextPrefill[name];
  }
  return nextValues;
}
