import { calculateBanknoteTotal, calculateCashDifference } from './closings';

it.each([
  [114_999, 'short', 1],
  [115_000, 'balanced', 0],
  [120_000, 'over', 5_000],
])('calls %i paisa against an expected 115,000 %s', (countedCash, balance, amount) => {
  const difference = calculateCashDifference({
    openingCash: 100_000,
    cashTotal: 15_000,
    countedCash,
  });

  expect(difference).toEqual({ balance, amount });
});

it('adds banknotes up in paisa', () => {
  const banknotes = [
    { denomination: 1000, count: 2 },
    { denomination: 5, count: 3 },
  ];

  expect(calculateBanknoteTotal(banknotes)).toBe(201_500);
});
