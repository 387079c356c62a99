import type { Unit } from './catalog';
import { formatDecimal, parseDecimal, type ParseError, type ParseResult } from './decimal';
import type { NumberingSystem } from './device-settings';
import { convertDigits } from './digits';
import { LIMITS } from './limits';

export type { ParseError, ParseResult };

export const THOUSANDTHS_PER_UNIT = 1000;
const QUANTITY_DECIMAL_PLACES = 3;

export type QuantityError = Extract<ParseError, 'zero' | 'too_large' | 'not_whole'>;

export function validateQuantity(thousandths: number, unit?: Unit): QuantityError | null {
  if (thousandths <= 0) return 'zero';
  if (thousandths > LIMITS.quantityThousandths) return 'too_large';
  const step = unit === 'piece' ? THOUSANDTHS_PER_UNIT : 1;
  return thousandths % step === 0 ? null : 'not_whole';
}

/** Parses a positive quantity into thousandths. With `unit` `piece` it must be whole. */
export function parseQuantity(text: string, unit?: Unit): ParseResult {
  const result = parseDecimal(text, {
    decimalPlaces: QUANTITY_DECIMAL_PLACES,
    maximum: LIMITS.quantityThousandths,
  });
  const error = result.ok ? validateQuantity(result.value, unit) : null;
  return error === null ? result : { ok: false, error };
}

/** Omits trailing zeros: 2500 becomes `2.5`, and 3000 becomes `3`. */
export function formatQuantity(thousandths: number, numberingSystem: NumberingSystem): string {
  const text = formatDecimal(thousandths, QUANTITY_DECIMAL_PLACES).replace(/\.?0{1,3}$/, '');
  return convertDigits(text, numberingSystem);
}

/** Parses a whole number from 0 to `maximum`. */
export function parseCount(text: string, maximum: number = Number.MAX_SAFE_INTEGER): ParseResult {
  return parseDecimal(text, { decimalPlaces: 0, maximum });
}
