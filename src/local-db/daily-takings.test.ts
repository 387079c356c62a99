import { buildSale, TEST_DATE } from '@test/factories';

import { DailyTakings } from './daily-takings';

const WHOLE_OFFICE = { clerkUid: null, isTicketsOnly: false };

it('leaves out a voided bill once, whether the bill or its void arrives first', () => {
  const [keptSale, earlySale, lateSale] = [buildSale(), buildSale(), buildSale()];
  const takings = new DailyTakings(TEST_DATE);
  takings.addBill(keptSale);
  takings.addBill(earlySale);
  takings.calculateTakings(WHOLE_OFFICE, new Set([lateSale.id]));
  takings.addBill(lateSale);

  expect(takings.calculateTakings(WHOLE_OFFICE, new Set([lateSale.id, earlySale.id]))).toEqual({
    totalPaisa: keptSale.total,
    billCount: 1,
  });
});
