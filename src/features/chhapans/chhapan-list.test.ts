import { buildChhapan, TEST_INSTANT } from '@test/factories';

import { findRepeatedMark, getChhapanStatus, searchChhapans, sortChhapans } from './chhapan-list';

const sal = buildChhapan({ markNo: 'S-101', species: 'Sal' });
const mango = buildChhapan({ markNo: 'M-7', species: 'आँप' });

it.each([
  [1, null, 'open'],
  [0, null, 'soldOut'],
  [1, TEST_INSTANT, 'retired'],
  [-1, null, 'oversold'],
  [-1, TEST_INSTANT, 'oversold'],
])('with %d remaining and retiredAt %s, the status is %s', (remaining, retiredAt, expected) => {
  const chhapan = buildChhapan({ remainingCftThousandths: remaining, retiredAt });

  expect(getChhapanStatus(chhapan)).toBe(expected);
});

it('sorts oversold, then open, then closed, with numbers in numeric order', () => {
  const chhapans = [
    buildChhapan({ markNo: 'A-1', remainingCftThousandths: 0 }),
    buildChhapan({ markNo: 'S-10' }),
    buildChhapan({ markNo: 'S-९' }),
    buildChhapan({ markNo: 'Z-1', remainingCftThousandths: -1 }),
  ];

  expect(sortChhapans(chhapans).map(({ markNo }) => markNo)).toEqual(['Z-1', 'S-९', 'S-10', 'A-1']);
});

it.each(['s101', '१०१', 'SAL', 'साल'])('finds mark S-101 of sal by "%s"', (searchText) => {
  expect(searchChhapans([sal, mango], searchText)).toEqual([sal]);
});

it('finds a typed species', () => {
  expect(searchChhapans([sal, mango], 'आँप')).toEqual([mango]);
});

it('treats a mark in another case, spacing or kind of digits as repeated', () => {
  expect(findRepeatedMark([mango, sal], ' s १०१', null)).toBe(sal);
});

it("does not treat a chhapan's own mark as repeated", () => {
  expect(findRepeatedMark([sal], 'S-101', sal.id)).toBeUndefined();
});
