import type { NumberingSystem } from './device-settings';

const DEVANAGARI_ZERO = 0x0966;

export function convertToLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** Writes every digit of `text` in `numberingSystem`. */
export function convertDigits(text: string, numberingSystem: NumberingSystem): string {
  if (numberingSystem === 'latin') return convertToLatinDigits(text);
  return text.replace(/[0-9]/g, (digit) => String.fromCharCode(DEVANAGARI_ZERO + Number(digit)));
}

/** Returns only the digits of `text`, in Latin form: `+९७७ 984-5` becomes `9779845`. */
export function extractDigits(text: string): string {
  return convertToLatinDigits(text).replace(/\D/g, '');
}

export function padDigits(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}
