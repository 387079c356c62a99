import * as z from 'zod/mini';

import {
  createAmountSchema,
  createCountSchema,
  createOptionalAmountSchema,
} from '@/components/form';
import { calculateBanknoteTotal, type CashCount, DENOMINATIONS } from '@/domain/closings';
import { LIMITS } from '@/domain/limits';

const openingCashSchema = z.pipe(
  createOptionalAmountSchema(LIMITS.cashPaisa),
  z.transform((paisa) => paisa ?? 0),
);

/** A cleared field counts no notes. */
const noteCountSchema = z.pipe(
  z.pipe(
    z.string(),
    z.transform((text) => text.trim() || '0'),
  ),
  createCountSchema({ max: LIMITS.banknoteCount }),
);

/** Only the fields of the chosen method are validated. `noteCounts` follows `DENOMINATIONS`. */
const fieldsSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('amount'),
    openingCash: openingCashSchema,
    countedCash: createAmountSchema(LIMITS.cashPaisa),
    noteCounts: z.array(z.string()),
  }),
  z.object({
    method: z.literal('banknotes'),
    openingCash: openingCashSchema,
    countedCash: z.string(),
    noteCounts: z.array(noteCountSchema),
  }),
]);

export const cashCountSchema = z.pipe(
  fieldsSchema,
  z.transform((fields): CashCount => {
    const { openingCash } = fields;
    if (fields.method === 'amount') {
      return { openingCash, countedCash: fields.countedCash, banknotes: [] };
    }
    const banknotes = DENOMINATIONS.map((denomination, index) => ({
      denomination,
      count: fields.noteCounts[index] ?? 0,
    })).filter(({ count }) => count > 0);
    return { openingCash, countedCash: calculateBanknoteTotal(banknotes), banknotes };
  }),
);

export type CashCountValues = z.input<typeof cashCountSchema>;

export function createCashCountValues(openingCash: string): CashCountValues {
  return {
    method: 'amount',
    openingCash,
    countedCash: '',
    noteCounts: DENOMINATIONS.map(() => '0'),
  };
}

/** Returns null for text that is not an amount. */
export function parseOpeningCash(text: string): number | null {
  return openingCashSchema.safeParse(text).data ?? null;
}

/** Returns 0 for text that is not a count. */
export function parseNoteCount(text: string): number {
  return noteCountSchema.safeParse(text).data ?? 0;
}
