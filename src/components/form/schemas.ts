/** Builders of field schemas. Each takes the text as typed and outputs the value to store. */
import * as z from 'zod/mini';

import type { Unit } from '@/domain/catalog';
import type { ParseError, ParseResult } from '@/domain/decimal';
import { LIMITS } from '@/domain/limits';
import { PAISA_PER_RUPEE, parseAmount } from '@/domain/money';
import { parseCount, parseQuantity, THOUSANDTHS_PER_UNIT } from '@/domain/quantity';
import { getTextLength, normalizeText } from '@/domain/text';

import { createValidationMessage } from './validation-message';

type FieldSchema<Output> = z.ZodMiniType<Output, string>;
type FieldResult<Output> = { value: Output } | { message: string };
type FieldParser<Output> = (text: string) => FieldResult<Output>;

function createFieldSchema<Output>(parseText: FieldParser<Output>): FieldSchema<Output> {
  return z.pipe(
    z.string(),
    z.transform((text, context) => {
      const result = parseText(text);
      if ('value' in result) return result.value;
      context.issues.push({ code: 'custom', message: result.message, input: text });
      return z.NEVER;
    }),
  );
}

function createOptionalFieldSchema<Output>(
  parseText: FieldParser<Output>,
): FieldSchema<Output | null> {
  return createFieldSchema<Output | null>((text) =>
    normalizeText(text) === '' ? { value: null } : parseText(text),
  );
}

function parseTextField(text: string, maxLength: number): FieldResult<string> {
  const value = normalizeText(text);
  if (value === '') return { message: createValidationMessage('validation.required') };
  if (getTextLength(value) <= maxLength) return { value };
  return { message: createValidationMessage('validation.tooLong', maxLength) };
}

function convertParseResult(
  result: ParseResult,
  limits: Partial<Record<ParseError, number>>,
): FieldResult<number> {
  if (result.ok) return { value: result.value };
  return {
    message: createValidationMessage(`validation.number.${result.error}`, limits[result.error]),
  };
}

function parseAmountField(text: string, maxPaisa: number): FieldResult<number> {
  return convertParseResult(parseAmount(text, maxPaisa), {
    too_large: maxPaisa / PAISA_PER_RUPEE,
    too_many_decimals: 2,
  });
}

export function createTextSchema(maxLength: number = LIMITS.nameLength): FieldSchema<string> {
  return createFieldSchema((text) => parseTextField(text, maxLength));
}

/** Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number = LIMITS.nameLength,
): FieldSchema<string | null> {
  return createOptionalFieldSchema((text) => parseTextField(text, maxLength));
}

/** Outputs paisa; zero is allowed. */
export function createAmountSchema(maxPaisa: number = LIMITS.unitPricePaisa): FieldSchema<number> {
  return createFieldSchema((text) => parseAmountField(text, maxPaisa));
}

/** Outputs paisa, or null for blank text. */
export function createOptionalAmountSchema(
  maxPaisa: number = LIMITS.unitPricePaisa,
): FieldSchema<number | null> {
  return createOptionalFieldSchema((text) => parseAmountField(text, maxPaisa));
}

/** Outputs positive thousandths. */
export function createQuantitySchema(unit?: Unit): FieldSchema<number> {
  return createFieldSchema((text) =>
    convertParseResult(parseQuantity(text, unit), {
      too_large: LIMITS.quantityThousandths / THOUSANDTHS_PER_UNIT,
      too_many_decimals: 3,
    }),
  );
}

export function createCountSchema({
  min = 0,
  max,
}: {
  min?: number;
  max: number;
}): FieldSchema<number> {
  return createFieldSchema((text) => {
    const result = parseCount(text, max);
    if (result.ok && result.value < min)
      return { message: createValidationMessage('validation.tooSmall', min) };
    return convertParseResult(result, { too_large: max });
  });
}

/** Outputs the address in lower case. */
export function createEmailSchema(): FieldSchema<string> {
  return createFieldSchema((text) => {
    const result = parseTextField(text.toLowerCase(), LIMITS.nameLength);
    if ('message' in result || z.regexes.email.test(result.value)) return result;
    return { message: createValidationMessage('validation.email') };
  });
}
