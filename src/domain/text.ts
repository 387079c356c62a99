import { convertToLatinDigits } from './digits';

// No `u` flag: Babel rewrites a Unicode surrogate class into one that consumes the previous character.
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const SEPARATOR_CONTROL_PATTERN = /[\t\n\v\f\r]+/g;
const CONTROL_PATTERN = /[\u0000-\u001f\u007f-\u009f]/g;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const JOINER_PATTERN = /\u200c|\u200d/g;

/**
 * Returns `text` as it is stored: NFC, trimmed, with no control characters or lone surrogates.
 * Tabs and line breaks become a space, so that pasted words stay apart.
 */
export function normalizeText(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.trim();
  return text
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : ''))
    .replace(SEPARATOR_CONTROL_PATTERN, ' ')
    .replace(CONTROL_PATTERN, '')
    .normalize('NFC')
    .trim();
}

/** Like `normalizeText`, with null for blank text. */
export function normalizeOptionalText(text: string | null): string | null {
  return normalizeText(text ?? '') || null;
}

/** Nepali keyboards differ in the zero-width joiners that they insert, so a search ignores them. */
export function normalizeSearchText(text: string): string {
  return convertToLatinDigits(normalizeText(text.replace(JOINER_PATTERN, '')))
    .toLowerCase()
    .replace(/\s+/g, ' ');
}

/** Counts code points, as the server does; `text.length` counts UTF-16 code units. */
export function getTextLength(text: string): number {
  return Array.from(text).length;
}
