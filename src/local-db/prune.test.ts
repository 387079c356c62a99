import { buildSale, buildScan, buildTicket, buildVoid, TEST_INSTANT } from '@test/factories';
import { MemoryStore } from '@test/memory-store';

import { LocalDatabase } from './local-database';
import { pruneDatabase } from './prune';

const SEVEN_DAYS_LATER = new Date('2027-01-17T05:00:00.000Z');
const EIGHT_DAYS_LATER = new Date('2027-01-18T05:00:00.000Z');

let storage: MemoryStore;
let database: LocalDatabase;

beforeEach(() => {
  storage = new MemoryStore();
  database = new LocalDatabase(storage);
});

function storeUsedVoidedTicket(visitDate: string) {
  const ticket = buildTicket({ createdAt: TEST_INSTANT, visitDate });
  database.storeServerRows({
    bills: [{ ...ticket, acceptedRevision: 1 }],
    scans: [{ ...buildScan({}, ticket), acceptedRevision: 2 }],
    voids: [{ ...buildVoid({}, ticket), acceptedRevision: 3 }],
  });
  return ticket;
}

it('keeps a bill for seven days', async () => {
  const ticket = storeUsedVoidedTicket('2027-01-10');

  await pruneDatabase(database, SEVEN_DAYS_LATER);

  expect(database.bills.get(ticket.id)).toBeDefined();
});

it('removes an older bill with its pass, scan and void', async () => {
  storeUsedVoidedTicket('2027-01-10');

  await pruneDatabase(database, EIGHT_DAYS_LATER);

  expect(storage.getAllKeys()).toEqual(['metadata/formatVersion']);
});

it('keeps an old ticket for a future date, with its pass, entry and void', async () => {
  const ticket = storeUsedVoidedTicket('2027-03-01');
  const initialKeys = storage.getAllKeys();

  await pruneDatabase(database, EIGHT_DAYS_LATER);

  expect(storage.getAllKeys()).toEqual(initialKeys);
  expect(database.voids.find(ticket.id)).toBeDefined();
});

it('never removes an unsent bill', async () => {
  const sale = buildSale();
  database.outbox.save({ type: 'bill', data: sale });

  await pruneDatabase(database, new Date('2028-01-01T00:00:00.000Z'));

  expect(database.bills.get(sale.id)).toEqual(sale);
});
