import { buildSale, TEST_DATE, TEST_INSTANT } from '@test/factories';
import { MemoryStore } from '@test/memory-store';

import { StorageWriteError } from './json-store';
import { LocalDatabase } from './local-database';

function saveSale(database: LocalDatabase, instant = TEST_INSTANT) {
  return database.bills.saveNew(
    { officeCode: 'BAGH', deviceShort: 'D07', now: new Date(instant) },
    (billNo) => buildSale({ billNo, createdAt: instant }),
  );
}

function acceptBill(database: LocalDatabase, bill: ReturnType<typeof saveSale>) {
  database.storeServerRows({ bills: [{ ...bill, acceptedRevision: 1 }] });
  database.outbox.remove(bill.id);
}

describe('bill numbers', () => {
  it('count up within a business date', () => {
    const database = new LocalDatabase(new MemoryStore());

    expect([saveSale(database).billNo, saveSale(database).billNo]).toEqual([
      'BAGH-D07-20270110-0001',
      'BAGH-D07-20270110-0002',
    ]);
  });

  it('field case 12: restart at midnight in Nepal', () => {
    const database = new LocalDatabase(new MemoryStore());
    saveSale(database, '2027-01-10T18:14:59.000Z');

    expect(saveSale(database, '2027-01-10T18:15:00.000Z').billNo).toBe('BAGH-D07-20270111-0001');
  });

  it('continue after a restart with the bill still unsent', () => {
    const storage = new MemoryStore();
    saveSale(new LocalDatabase(storage));

    expect(saveSale(new LocalDatabase(storage.reopen())).billNo).toBe('BAGH-D07-20270110-0002');
  });

  it('continue after a restart with the bill sent', () => {
    const storage = new MemoryStore();
    const database = new LocalDatabase(storage);
    acceptBill(database, saveSale(database));

    expect(saveSale(new LocalDatabase(storage.reopen())).billNo).toBe('BAGH-D07-20270110-0002');
  });

  it("field case 13: continue an earlier date's sequence when the clock goes back", () => {
    const database = new LocalDatabase(new MemoryStore());
    acceptBill(database, saveSale(database));
    saveSale(database, '2027-01-11T05:00:00.000Z');

    expect(saveSale(database).billNo).toBe('BAGH-D07-20270110-0002');
  });
});

describe('saving a bill', () => {
  it.each([0, 1, 2, 3])(
    'field case 4: leaves it whole and queued or absent, with no gap, after a kill at write %i',
    (writeCount) => {
      const storage = new MemoryStore();
      const database = new LocalDatabase(storage);
      storage.remainingWriteCount = writeCount;
      let savedCount = 0;
      try {
        saveSale(database);
        savedCount = 1;
      } catch (error) {
        expect(error).toBeInstanceOf(StorageWriteError);
      }

      const restarted = new LocalDatabase(storage.reopen());
      expect(restarted.bills.listByDate(TEST_DATE)).toHaveLength(savedCount);
      expect(restarted.outbox.getCounts().pendingCount).toBe(savedCount);
      expect(saveSale(restarted).billNo).toBe(`BAGH-D07-20270110-000${savedCount + 1}`);
    },
  );

  it('uses no number when the disk is full', () => {
    const storage = new MemoryStore();
    const database = new LocalDatabase(storage);
    storage.remainingWriteCount = 1;
    expect(() => saveSale(database)).toThrow(StorageWriteError);
    storage.remainingWriteCount = Infinity;

    expect(saveSale(database).billNo).toBe('BAGH-D07-20270110-0001');
  });

  it('offers it again at launch until its receipt has been shown', () => {
    const storage = new MemoryStore();
    const database = new LocalDatabase(storage);
    const sale = saveSale(database);
    expect(new LocalDatabase(storage.reopen()).bills.getUnshown()).toEqual(sale);

    database.bills.markShown(sale.id);

    expect(new LocalDatabase(storage.reopen()).bills.getUnshown()).toBeUndefined();
  });
});

describe('print progress', () => {
  it('keeps an unsent bill one pending record', () => {
    const database = new LocalDatabase(new MemoryStore());
    const sale = saveSale(database);

    database.bills.savePrintProgress(sale.id, { printState: 'printed', copyCount: 0 });

    expect(database.bills.get(sale.id)?.printState).toBe('printed');
    expect(database.outbox.getCounts().pendingCount).toBe(1);
  });

  it('is queued for a sent bill without counting as a pending record', () => {
    const database = new LocalDatabase(new MemoryStore());
    const sale = saveSale(database);
    acceptBill(database, sale);

    database.bills.savePrintProgress(sale.id, { printState: 'printed', copyCount: 1 });

    expect(database.outbox.list()).toHaveLength(1);
    expect(database.outbox.getCounts().pendingCount).toBe(0);
  });

  it('is not undone by an older row from the server', () => {
    const database = new LocalDatabase(new MemoryStore());
    const sale = saveSale(database);
    acceptBill(database, { ...sale, printState: 'printed', copyCount: 2 });

    acceptBill(database, sale);

    expect(database.bills.get(sale.id)).toMatchObject({ printState: 'printed', copyCount: 2 });
  });
});

it('lists a bill once while it is both stored and in the outbox', () => {
  const database = new LocalDatabase(new MemoryStore());
  const sale = saveSale(database);

  database.storeServerRows({ bills: [{ ...sale, acceptedRevision: 1 }] });

  expect(database.bills.listByDate(TEST_DATE)).toHaveLength(1);
});

it('refuses a bill that it could not read back after a restart', () => {
  const database = new LocalDatabase(new MemoryStore());

  expect(() => database.outbox.save({ type: 'bill', data: buildSale({ total: NaN }) })).toThrow(
    TypeError,
  );
});
