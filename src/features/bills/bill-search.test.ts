import { buildSale, buildTicket } from '@test/factories';

import { createBillMatcher } from './bill-search';

const BILLS = [
  buildSale({ billNo: 'BAGH-D01-20270110-0042', customerName: 'सीता चौधरी', purji: null }),
  buildTicket({
    billNo: 'BAGH-D02-20270110-0007',
    leadName: 'Maya Gurung',
    code: 'FM1|BAGH|T|20270110-3004-8000-8000-000000000000|9f3a21c7',
  }),
];

it.each([
  ['', ['0042', '0007']],
  ['42', ['0042']],
  ['४२', ['0042']],
  ['004', ['0042']],
  ['27', []],
  ['d02-0007', ['0007']],
  ['BAGH-D01-20270110-0042', ['0042']],
  ['चौधरी', ['0042']],
  ['gurung MAYA', ['0007']],
  ['bag', []],
  ['9F3A-21C7', ['0007']],
  ['9f3a', ['0007']],
  ['9f', []],
])('the query "%s" matches the bills %j', (query, expectedSequences) => {
  const sequences = BILLS.filter(createBillMatcher(query)).map(({ billNo }) => billNo.slice(-4));

  expect(sequences).toEqual(expectedSequences);
});
