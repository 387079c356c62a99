import type { Bill } from '@/domain/bills';
import { buildSale, TEST_DATE } from '@test/factories';
import { MemoryStore } from '@test/memory-store';

import { type BillCriteria, BillScanner, SLICE_LENGTH } from './bill-scanner';
import { LocalDatabase } from './local-database';

const EARLIER_DATE = '2027-01-08';
const LARGE_DAY_COUNT = 2 * SLICE_LENGTH;

function buildSales(date: string, count: number): Bill[] {
  return Array.from({ length: count }, () => buildSale({ createdAt: `${date}T05:00:00.000Z` }));
}

function acceptBills(database: LocalDatabase, bills: Bill[]): void {
  database.storeServerRows({ bills: bills.map((bill) => ({ ...bill, acceptedRevision: 1 })) });
  for (const { id } of bills) database.outbox.remove(id);
}

function startScan(
  syncedBills: Bill[],
  criteria: Partial<BillCriteria> = {},
  unsentBills: Bill[] = [],
) {
  const database = new LocalDatabase(new MemoryStore());
  acceptBills(database, syncedBills);
  for (const data of unsentBills) database.outbox.save({ type: 'bill', data });
  const matchesBill = jest.fn(criteria.matchesBill ?? (() => true));
  const scanner = new BillScanner(database, { ...criteria, matchesBill });
  return { database, scanner, matchesBill, unsubscribe: scanner.subscribe(() => undefined) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('completes at once in a small office', () => {
  const { scanner } = startScan(buildSales(TEST_DATE, 3));

  expect(scanner.getResult()).toMatchObject({ state: 'complete', bills: { length: 3 } });
});

it('reads one slice before it yields, and the rest afterwards', () => {
  const { scanner, matchesBill } = startScan(buildSales(TEST_DATE, LARGE_DAY_COUNT));
  expect(matchesBill).toHaveBeenCalledTimes(SLICE_LENGTH);
  expect(scanner.getResult().state).toBe('loading');

  jest.runAllTimers();

  expect(scanner.getResult().bills).toHaveLength(LARGE_DAY_COUNT);
});

it('stops reading when its subscriber leaves', () => {
  const { matchesBill, unsubscribe } = startScan(buildSales(TEST_DATE, LARGE_DAY_COUNT));

  unsubscribe();
  jest.runAllTimers();

  expect(matchesBill).toHaveBeenCalledTimes(SLICE_LENGTH);
});

it('reads only the date that a sync changed', () => {
  const { database, scanner, matchesBill } = startScan(buildSales(EARLIER_DATE, 5));
  matchesBill.mockClear();

  acceptBills(database, buildSales(TEST_DATE, 1));
  jest.runAllTimers();

  expect(matchesBill).toHaveBeenCalledTimes(1);
  expect(scanner.getResult().bills).toHaveLength(6);
});

it('pauses after the date that fills a page, until the next page is requested', () => {
  const bills = [...buildSales(TEST_DATE, 3), ...buildSales(EARLIER_DATE, 1)];
  const { scanner } = startScan(bills, { pageSize: 2 });
  expect(scanner.getResult()).toMatchObject({ state: 'partial', bills: { length: 3 } });

  scanner.loadNextPage();
  jest.runAllTimers();

  expect(scanner.getResult()).toMatchObject({ state: 'complete', bills: { length: 4 } });
});

it('lists once a bill that is accepted during the scan', () => {
  const unsentBills = buildSales(EARLIER_DATE, 1);
  const syncedBills = [...buildSales(TEST_DATE, LARGE_DAY_COUNT), ...buildSales(EARLIER_DATE, 1)];
  const { database, scanner } = startScan(syncedBills, {}, unsentBills);

  acceptBills(database, unsentBills);
  jest.runAllTimers();

  expect(scanner.getResult().bills).toHaveLength(LARGE_DAY_COUNT + 2);
});

it('drops a bill whose unsent print update no longer matches', () => {
  const sale = buildSale({ printState: 'failed' });
  const { database, scanner } = startScan([sale], {
    matchesBill: ({ printState }) => printState === 'failed',
  });

  database.bills.savePrintProgress(sale.id, { printState: 'printed', copyCount: 0 });
  jest.runAllTimers();

  expect(scanner.getResult().bills).toEqual([]);
});

it('applies firstDate to synced bills only', () => {
  const unsentBills = buildSales(EARLIER_DATE, 1);

  const { scanner } = startScan(buildSales(EARLIER_DATE, 2), { firstDate: TEST_DATE }, unsentBills);

  expect(scanner.getResult().bills).toEqual(unsentBills);
});

it('parses only the bills that contain the substring', () => {
  const sale = buildSale();

  const { matchesBill } = startScan([sale, buildSale()], { substring: sale.id });

  expect(matchesBill).toHaveBeenCalledTimes(1);
});
