import { formatBillNumber, parseBillNumber } from './bill-number';

describe('bill numbers', () => {
  it.each([
    ['D07', 42, 'BAGH-D07-20270110-0042'],
    ['D100', 10_000, 'BAGH-D100-20270110-10000'],
  ])('formats and parses device %s with sequence %d', (deviceShort, sequence, billNo) => {
    const parts = { officeCode: 'BAGH', deviceShort, businessDate: '2027-01-10', sequence };
    expect(formatBillNumber(parts)).toBe(billNo);
    expect(parseBillNumber(billNo)).toEqual(parts);
  });

  it.each(['', 'BAGH-D07-20270110-42', 'BAGH-D07-20270230-0042', 'BAGH-20270110-0042'])(
    'does not parse %j',
    (text) => {
      expect(parseBillNumber(text)).toBeNull();
    },
  );
});
