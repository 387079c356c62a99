import { formatDecimal, parseDecimal, type ParseResult } from './decimal';
import type { NumberingSystem } from './device-settings';
import { convertDigits } from './digits';
import { LIMITS } from './limits';
import { THOUSANDTHS_PER_UNIT } from './quantity';

export const PAISA_PER_RUPEE = 100;
const AMOUNT_DECIMAL_PLACES = 2;

/** Rounds half up. Within `LIMITS` the product is at most 5e15, so every step is an exact integer. */
export function calculateLineTotal(quantityThousandths: number, unitPricePaisa: number): number {
  const scaledTotal = quantityThousandths * unitPricePaisa + THOUSANDTHS_PER_UNIT / 2;
  return (scaledTotal - (scaledTotal % THOUSANDTHS_PER_UNIT)) / THOUSANDTHS_PER_UNIT;
}

/** Returns rupees with lakh grouping and no currency sign: `1,23,456.50`. */
export function formatAmount(amountPaisa: number, numberingSystem: NumberingSystem): string {
  return convertDigits(formatDecimal(amountPaisa, AMOUNT_DECIMAL_PLACES), numberingSystem);
}

/** Like `formatAmount`, without the decimals of a whole number of rupees. */
export function formatAmountCompact(amountPaisa: number, numberingSystem: NumberingSystem): string {
  const text = formatDecimal(amountPaisa, AMOUNT_DECIMAL_PLACES).replace(/\.00$/, '');
  return convertDigits(text, numberingSystem);
}

/** Parses typed rupees into paisa. Pass `LIMITS.cashPaisa` for an amount that is not a price. */
export function parseAmount(
  text: string,
  maximumPaisa: number = LIMITS.unitPricePaisa,
): ParseResult {
  return parseDecimal(text, { decimalPlaces: AMOUNT_DECIMAL_PLACES, maximum: maximumPaisa });
}
