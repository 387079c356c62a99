import fc from 'fast-check';

import { parseDecimal } from './decimal';

const FORMAT = { decimalPlaces: 2, maximum: 10_000_000_000 };

describe('parseDecimal', () => {
  it.each([
    ['12,34,567', 123_456_700],
    ['1,234,567', 123_456_700],
    ['१2.५', 1_250],
    ['\u00a07 ', 700],
    ['007', 700],
    ['5.', 500],
  ])('accepts %j', (text, value) => {
    expect(parseDecimal(text, FORMAT)).toEqual({ ok: true, value });
  });

  it.each([
    ['  ', 'empty'],
    ['.', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['0x10', 'not_a_number'],
    ['1 000', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['1.000,5', 'not_a_number'],
    ['Infinity', 'not_a_number'],
    ['-5', 'negative'],
    ['2,5', 'misplaced_comma'],
    ['0,500', 'misplaced_comma'],
    ['123,45,678', 'misplaced_comma'],
    ['500,', 'misplaced_comma'],
    ['1.500', 'too_many_decimals'],
    ['100000000.01', 'too_large'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseDecimal(text, FORMAT)).toEqual({ ok: false, error });
  });

  it('refuses a number beyond the floating-point range', () => {
    expect(parseDecimal('9'.repeat(400), FORMAT)).toEqual({ ok: false, error: 'too_large' });
  });

  it('returns an error or an integer within the limit for any string', () => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(...'0159०९,.- e') });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), numberLikeText), (text) => {
        const result = parseDecimal(text, FORMAT);
        const value = result.ok ? result.value : 0;
        expect(Number.isInteger(value) && value >= 0 && value <= FORMAT.maximum).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});
