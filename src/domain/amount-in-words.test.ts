import { formatAmountInWords } from './amount-in-words';

describe('formatAmountInWords', () => {
  it.each([
    [0, 'Zero rupees only'],
    [50, 'Fifty paisa only'],
    [100, 'One rupee only'],
    [39_607, 'Three hundred ninety-six rupees and seven paisa only'],
    [175_000, 'One thousand seven hundred fifty rupees only'],
    [1_020_000_300, 'One crore two lakh three rupees only'],
    [100_100_000_000_000, 'Ten kharab one arab rupees only'],
  ])('writes %d paisa in English', (amountPaisa, expected) => {
    expect(formatAmountInWords(amountPaisa, 'en')).toBe(expected);
  });

  it.each([
    [175_000, 'एक हजार सात सय पचास रुपैयाँ मात्र'],
    [12_345_650, 'एक लाख तेइस हजार चार सय छपन्न रुपैयाँ पचास पैसा मात्र'],
    [99_000_000_000, 'उनान्सय करोड रुपैयाँ मात्र'],
  ])('writes %d paisa in Nepali', (amountPaisa, expected) => {
    expect(formatAmountInWords(amountPaisa, 'ne')).toBe(expected);
  });

  it.each(['en', 'ne'] as const)('has different %s words for each number below 100', (language) => {
    const texts = Array.from({ length: 100 }, (_, rupees) =>
      formatAmountInWords(rupees * 100, language),
    );
    expect(new Set(texts).size).toBe(100);
  });

  it.each([-1, 0.5, NaN])('throws for %d', (amountPaisa) => {
    expect(() => formatAmountInWords(amountPaisa, 'en')).toThrow(RangeError);
  });
});
