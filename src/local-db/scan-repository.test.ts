import { buildScan, buildTicket, TEST_DATE } from '@test/factories';
import { MemoryStore } from '@test/memory-store';

import { LocalDatabase } from './local-database';

const ticket = buildTicket();
const earlierScan = buildScan({ at: '2027-01-10T05:10:00.000Z' }, ticket);
const laterScan = buildScan({ at: '2027-01-10T05:20:00.000Z' }, ticket);

let database: LocalDatabase;

beforeEach(() => {
  database = new LocalDatabase(new MemoryStore());
});

it.each([
  ['first', [earlierScan, laterScan]],
  ['last', [laterScan, earlierScan]],
])('keeps the earliest entry when it arrives %s', (_order, scans) => {
  database.storeServerRows({ scans: scans.map((scan) => ({ ...scan, acceptedRevision: 1 })) });

  expect(database.scans.getFirstEntry(ticket.id)?.id).toBe(earlierScan.id);
});

it('field case 10: keeps a pending entry when a pull returns the ticket as issued', () => {
  database.scans.save(earlierScan);

  database.storeServerRows({ bills: [{ ...ticket, acceptedRevision: 1 }] });

  expect(database.scans.getFirstEntry(ticket.id)).toEqual(earlierScan);
});

it('does not count a refused scan as an entry', () => {
  database.scans.save({ ...earlierScan, result: 'invalid', reason: 'not_valid_today' });

  expect(database.scans.getFirstEntry(ticket.id)).toBeUndefined();
});

describe('getHeadCount', () => {
  it('counts a party once through its push and a duplicate entry', () => {
    expect(database.scans.getHeadCount(TEST_DATE)).toBe(0);

    database.scans.save(earlierScan);
    database.storeServerRows({
      scans: [earlierScan, laterScan].map((scan) => ({ ...scan, acceptedRevision: 1 })),
    });

    expect(database.scans.getHeadCount(TEST_DATE)).toBe(4);
  });

  it('leaves out refusals and the entries of other dates', () => {
    database.scans.save(earlierScan);
    expect(database.scans.getHeadCount(TEST_DATE)).toBe(4);

    database.scans.save(buildScan({ result: 'used' }));
    database.scans.save(buildScan({ at: '2027-01-10T18:15:00.000Z' }));

    expect(database.scans.getHeadCount(TEST_DATE)).toBe(4);
    expect(database.scans.getHeadCount('2027-01-11')).toBe(4);
  });

  it("does not read the day's scans again after a new one", () => {
    database.scans.getHeadCount(TEST_DATE);
    const listByDate = jest.spyOn(database.scans, 'listByDate');

    database.scans.save(earlierScan);

    expect(database.scans.getHeadCount(TEST_DATE)).toBe(4);
    expect(listByDate).not.toHaveBeenCalled();
  });
});
