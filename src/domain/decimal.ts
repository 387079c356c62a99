/** Fixed-point numbers: an integer that counts units of 10^-decimalPlaces. */
import { convertToLatinDigits } from './digits';

export type ParseError =
  | 'empty'
  | 'not_a_number'
  | 'negative'
  | 'misplaced_comma'
  | 'too_many_decimals'
  | 'not_whole'
  | 'zero'
  | 'too_large';

export type ParseResult = { ok: true; value: number } | { ok: false; error: ParseError };

interface DecimalFormat {
  decimalPlaces: number;
  /** The largest accepted fixed-point value; it must be a safe integer. */
  maximum: number;
}

const DECIMAL_PATTERN = /^(-?)([\d,]*)(?:\.(\d*))?$/;
const LAKH_GROUPING_PATTERN = /^[1-9]\d?(?:,\d{2})*,\d{3}$/;
const THOUSAND_GROUPING_PATTERN = /^[1-9]\d{0,2}(?:,\d{3})+$/;

function hasValidGrouping(integerPart: string): boolean {
  return (
    !integerPart.includes(',') ||
    LAKH_GROUPING_PATTERN.test(integerPart) ||
    THOUSAND_GROUPING_PATTERN.test(integerPart)
  );
}

/** Accepts Latin or Devanagari digits, surrounding spaces, and lakh or thousand grouping. */
export function parseDecimal(text: string, { decimalPlaces, maximum }: DecimalFormat): ParseResult {
  const latinText = convertToLatinDigits(text.trim());
  if (latinText === '') return { ok: false, error: 'empty' };

  const match = DECIMAL_PATTERN.exec(latinText);
  if (match === null || !/\d/.test(latinText)) return { ok: false, error: 'not_a_number' };

  const [, sign, integerPart = '', fractionPart = ''] = match;
  if (sign === '-') return { ok: false, error: 'negative' };
  if (!hasValidGrouping(integerPart)) return { ok: false, error: 'misplaced_comma' };
  if (fractionPart.length > decimalPlaces) {
    return { ok: false, error: decimalPlaces === 0 ? 'not_whole' : 'too_many_decimals' };
  }

  const value = Number(integerPart.replace(/,/g, '') + fractionPart.padEnd(decimalPlaces, '0'));
  return value > maximum ? { ok: false, error: 'too_large' } : { ok: true, value };
}

function insertLakhCommas(digits: string): string {
  if (digits.length <= 3) return digits;
  return `${digits.slice(0, -3).replace(/\B(?=(?:\d{2})+$)/g, ',')},${digits.slice(-3)}`;
}

/** Formats a fixed-point `value` with Latin digits, lakh grouping and all `decimalPlaces` (>= 1). */
export function formatDecimal(value: number, decimalPlaces: number): string {
  const digits = String(Math.abs(value)).padStart(decimalPlaces + 1, '0');
  const integerPart = insertLakhCommas(digits.slice(0, -decimalPlaces));
  return `${value < 0 ? '-' : ''}${integerPart}.${digits.slice(-decimalPlaces)}`;
}
