import vectors from '@test/vectors/money.json';
import fc from 'fast-check';

import type { NumberingSystem } from './device-settings';
import { LIMITS } from './limits';
import { formatQuantity, parseCount, parseQuantity } from './quantity';

describe('parseQuantity', () => {
  it.each(vectors.parseQuantity)('parses $text as $expected', ({ text, expected }) => {
    const result = parseQuantity(text);
    expect(result.ok ? result.value : null).toBe(expected);
  });

  it('field case 22: reads "२.५" as 2.5', () => {
    expect(parseQuantity('२.५')).toEqual({ ok: true, value: 2_500 });
  });

  it.each([
    ['0.000', 'zero'],
    ['1.0001', 'too_many_decimals'],
    ['50,000.001', 'too_large'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseQuantity(text)).toEqual({ ok: false, error });
  });

  it('accepts only whole pieces', () => {
    expect(parseQuantity('2', 'piece')).toEqual({ ok: true, value: 2_000 });
    expect(parseQuantity('2.5', 'piece')).toEqual({ ok: false, error: 'not_whole' });
  });

  it('reads back every formatted quantity', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: LIMITS.quantityThousandths }),
        fc.constantFrom<NumberingSystem>('latin', 'devanagari'),
        (value, numberingSystem) => {
          const text = formatQuantity(value, numberingSystem);
          expect(parseQuantity(text)).toEqual({ ok: true, value });
        },
      ),
    );
  });
});

describe('formatQuantity', () => {
  it.each([
    [0, '0'],
    [1, '0.001'],
    [2_500, '2.5'],
    [1_000_000, '1,000'],
    [-6_000, '-6'],
  ])('writes %d thousandths as %s', (thousandths, expected) => {
    expect(formatQuantity(thousandths, 'latin')).toBe(expected);
  });
});

describe('parseCount', () => {
  it('accepts whole numbers from zero to the maximum', () => {
    expect(parseCount('0', 12)).toEqual({ ok: true, value: 0 });
    expect(parseCount('१२', 12)).toEqual({ ok: true, value: 12 });
  });

  it('refuses a fraction', () => {
    expect(parseCount('1.5')).toEqual({ ok: false, error: 'not_whole' });
  });

  it('refuses a number that is not a safe integer', () => {
    expect(parseCount('9007199254740993')).toEqual({ ok: false, error: 'too_large' });
  });
});
