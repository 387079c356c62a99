import type { Bill, Sale } from '@/domain/bills';
import type { Closing } from '@/domain/closings';
import {
  buildClosing,
  buildSale,
  buildVoid,
  createTestId,
  TEST_CLERK_UID,
  TEST_INSTANT,
} from '@test/factories';
import { MemoryStore } from '@test/memory-store';

import { StorageWriteError } from './json-store';
import { LocalDatabase } from './local-database';
import { pruneDatabase } from './prune';

const SECOND_CLERK_UID = createTestId();
const BEFORE_MIDNIGHT = '2027-01-10T18:14:59.000Z';
const AFTER_MIDNIGHT = '2027-01-10T18:15:00.000Z';
const TEN_DAYS_LATER = '2027-01-20T05:00:00.000Z';

let storage: MemoryStore;
let database: LocalDatabase;

beforeEach(() => {
  storage = new MemoryStore();
  database = new LocalDatabase(storage);
});

/** Rs 150 in cash by default. */
function saveSale(overrides: Partial<Sale> = {}): Sale {
  const now = new Date(overrides.createdAt ?? TEST_INSTANT);
  return database.bills.saveNew({ officeCode: 'BAGH', deviceShort: 'D01', now }, (billNo) =>
    buildSale({ ...overrides, billNo }),
  );
}

function saveClosing(overrides: Partial<Closing> = {}): Closing {
  return database.closings.saveNew(buildClosing(overrides));
}

function acceptBills(...bills: Bill[]): void {
  database.storeServerRows({ bills: bills.map((bill) => ({ ...bill, acceptedRevision: 1 })) });
  for (const { id } of bills) database.outbox.remove(id);
}

function acceptVoid(bill: Bill): void {
  database.storeServerRows({ voids: [{ ...buildVoid({}, bill), acceptedRevision: 2 }] });
}

function restartApp(): void {
  database = new LocalDatabase(storage);
}

it('keeps cash and digital apart, leaves out voids and counts unsent bills', () => {
  const firstSale = saveSale();
  saveSale({ payment: 'digital' });
  const lastSale = saveSale();
  acceptBills(firstSale, lastSale);
  acceptVoid(lastSale);

  expect(saveClosing()).toMatchObject({
    cashTotal: 15_000,
    digitalTotal: 15_000,
    billCount: 2,
    voidCount: 1,
    unsentCount: 1,
    firstBillNo: firstSale.billNo,
    lastBillNo: lastSale.billNo,
  });
});

it('puts a later sale into the next closing, after a restart too', () => {
  saveSale();
  saveClosing();
  restartApp();
  const { billNo } = saveSale();

  expect(saveClosing()).toMatchObject({ billCount: 1, unsentCount: 1, firstBillNo: billNo });
});

it('covers the bills on both sides of midnight', () => {
  const lastSale = saveSale({ createdAt: AFTER_MIDNIGHT });
  saveSale({ createdAt: BEFORE_MIDNIGHT });

  expect(saveClosing()).toMatchObject({
    billCount: 2,
    firstBillNo: 'BAGH-D01-20270110-0001',
    lastBillNo: lastSale.billNo,
  });
});

it('covers a sale that is dated before the previous closing because the clock went back', () => {
  saveSale({ createdAt: BEFORE_MIDNIGHT });
  saveSale({ createdAt: AFTER_MIDNIGHT });
  saveClosing({ createdAt: AFTER_MIDNIGHT });
  const { billNo } = saveSale({ createdAt: TEST_INSTANT });

  expect(saveClosing()).toMatchObject({ billCount: 1, firstBillNo: billNo });
});

it('keeps the bills of two clerks on one phone apart', () => {
  saveSale({ clerkUid: SECOND_CLERK_UID, total: 700 });
  saveSale();
  saveSale({ clerkUid: SECOND_CLERK_UID, total: 80 });

  expect(saveClosing().cashTotal).toBe(15_000);
  expect(saveClosing({ clerkUid: SECOND_CLERK_UID }).cashTotal).toBe(780);
});

it('leaves out the bills that the clerk made on another phone', () => {
  saveSale();
  acceptBills(buildSale({ billNo: 'BAGH-D02-20270110-0009' }));

  expect(saveClosing().billCount).toBe(1);
});

it('reports the void of a closed bill once, without changing the cash', () => {
  const closedSale = saveSale();
  saveClosing();
  acceptVoid(closedSale);
  saveSale();

  expect(saveClosing()).toMatchObject({
    cashTotal: 15_000,
    voidCount: 0,
    lateVoidCount: 1,
    lateVoidCash: 15_000,
  });
  expect(database.closings.getOpenSummary(TEST_CLERK_UID).lateVoidCount).toBe(0);
});

it('does not report a void again after the closing that counted it', () => {
  acceptVoid(saveSale());
  saveClosing();

  expect(saveClosing()).toMatchObject({ voidCount: 0, lateVoidCount: 0 });
});

it('covers bills that were pruned before the first closing', async () => {
  const [oldSale, voidedSale] = [saveSale(), saveSale()];
  acceptBills(oldSale, voidedSale);
  acceptVoid(voidedSale);
  await pruneDatabase(database, new Date(TEN_DAYS_LATER));
  restartApp();
  saveSale({ createdAt: TEN_DAYS_LATER });

  expect(database.bills.get(oldSale.id)).toBeUndefined();
  expect(saveClosing()).toMatchObject({
    cashTotal: 30_000,
    voidCount: 1,
    firstBillNo: oldSale.billNo,
  });
});

it('counts a pruned bill once when it is fetched again, and then subtracts its void', async () => {
  const sale = saveSale();
  acceptBills(sale);
  await pruneDatabase(database, new Date(TEN_DAYS_LATER));

  acceptBills(sale);
  await pruneDatabase(database, new Date(TEN_DAYS_LATER));
  expect(database.closings.getOpenSummary(TEST_CLERK_UID).cashTotal).toBe(15_000);

  acceptBills(sale);
  acceptVoid(sale);
  expect(saveClosing()).toMatchObject({ cashTotal: 0, voidCount: 1, lateVoidCount: 0 });
});

it('keeps a bill closed after its closing is pruned', async () => {
  saveSale();
  const closing = saveClosing();
  database.closings.storeAccepted(closing);
  database.outbox.remove(closing.id);

  await pruneDatabase(database, new Date(TEN_DAYS_LATER));

  expect(database.closings.list()).toEqual([]);
  expect(saveClosing().billCount).toBe(0);
});

it.each(['closing-ledger/', 'outbox/'])(
  'leaves the bills open when the write of %s fails',
  (keyPrefix) => {
    saveSale();
    const setValue = storage.set.bind(storage);
    const spy = jest.spyOn(storage, 'set').mockImplementation((key, value) => {
      if (key.startsWith(keyPrefix)) throw new Error('No space left on device');
      setValue(key, value);
    });

    expect(() => saveClosing()).toThrow(StorageWriteError);
    spy.mockRestore();
    restartApp();

    expect(database.closings.list()).toEqual([]);
    expect(saveClosing().cashTotal).toBe(15_000);
  },
);
