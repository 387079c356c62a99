import vectors from '@test/vectors/money.json';
import fc from 'fast-check';

import type { NumberingSystem } from './device-settings';
import { LIMITS } from './limits';
import { calculateLineTotal, formatAmount, formatAmountCompact, parseAmount } from './money';

describe('calculateLineTotal', () => {
  it.each(vectors.lineTotal)(
    'returns $expected for $quantityThousandths thousandths at $unitPricePaisa paisa',
    ({ quantityThousandths, unitPricePaisa, expected }) => {
      expect(calculateLineTotal(quantityThousandths, unitPricePaisa)).toBe(expected);
    },
  );

  it('equals arbitrary-precision arithmetic for every input within the limits', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: LIMITS.quantityThousandths }),
        fc.integer({ min: 0, max: LIMITS.unitPricePaisa }),
        (quantity, unitPrice) => {
          const expected = (BigInt(quantity) * BigInt(unitPrice) + 500n) / 1000n;
          expect(calculateLineTotal(quantity, unitPrice)).toBe(Number(expected));
        },
      ),
    );
  });
});

describe('formatAmount', () => {
  it.each(vectors.formatAmount)(
    'writes $expected',
    ({ amountPaisa, numberingSystem, expected }) => {
      expect(formatAmount(amountPaisa, numberingSystem as NumberingSystem)).toBe(expected);
    },
  );

  it.each([
    [0, '0.00'],
    [5, '0.05'],
    [-12_345, '-123.45'],
    [1_234_567_890, '1,23,45,678.90'],
  ])('writes %d paisa as %s', (amountPaisa, expected) => {
    expect(formatAmount(amountPaisa, 'latin')).toBe(expected);
  });
});

describe('formatAmountCompact', () => {
  it('drops the decimals of a whole number of rupees', () => {
    expect(formatAmountCompact(100_000, 'devanagari')).toBe('१,०००');
  });

  it('keeps both decimals when there are paisa', () => {
    expect(formatAmountCompact(5_050, 'latin')).toBe('50.50');
  });
});

describe('parseAmount', () => {
  it.each(vectors.parseAmount)('parses $text as $expected', ({ text, expected }) => {
    const result = parseAmount(text);
    expect(result.ok ? result.value : null).toBe(expected);
  });

  it('accepts a price of zero', () => {
    expect(parseAmount('0')).toEqual({ ok: true, value: 0 });
  });

  it('limits the amount to the largest unit price by default', () => {
    expect(parseAmount('10,00,000')).toEqual({ ok: true, value: LIMITS.unitPricePaisa });
    expect(parseAmount('10,00,000.01')).toEqual({ ok: false, error: 'too_large' });
  });

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: LIMITS.cashPaisa }),
        fc.constantFrom<NumberingSystem>('latin', 'devanagari'),
        fc.constantFrom(formatAmount, formatAmountCompact),
        (value, numberingSystem, format) => {
          const result = parseAmount(format(value, numberingSystem), LIMITS.cashPaisa);
          expect(result).toEqual({ ok: true, value });
        },
      ),
    );
  });
});
