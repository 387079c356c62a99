import {
  buildProduct,
  buildSale,
  buildSaleLine,
  buildTicket,
  buildVoid,
  createTestId,
  TEST_DATE,
} from '@test/factories';

import { BUNDLED_CALENDAR_TABLE as TABLE } from './bikram-sambat';
import type { Bill } from './bills';
import { LIMITS } from './limits';
import { buildReport, type Report } from './report';
import { listStalePhones } from './report-completeness';
import { findRangeError, getNextPeriod, getPeriod, getPreviousPeriod } from './report-period';
import { aggregateBills, type ReportLookup } from './report-rows';

const DAY = { startDate: TEST_DATE, endDate: TEST_DATE };
const EMPTY_LOOKUP: ReportLookup = {
  findVoid: () => undefined,
  findProduct: () => undefined,
  findTicketType: () => undefined,
  findStaffName: () => undefined,
};

function createReport(bills: Bill[], lookup: Partial<ReportLookup> = {}, range = DAY): Report {
  return buildReport(range, aggregateBills(TEST_DATE, bills, { ...EMPTY_LOOKUP, ...lookup }));
}

describe('a report', () => {
  it('keeps cash and digital apart for each clerk, the largest total first', () => {
    const otherClerk = { clerkUid: createTestId(), clerkName: 'Sunita' };
    const bills = [buildSale(), buildSale({ payment: 'digital' }), buildTicket(otherClerk)];
    expect(createReport(bills).clerks).toMatchObject([
      { name: 'Sunita', cash: 175_000, digital: 0, billCount: 1 },
      { cash: 15_000, digital: 15_000, total: 30_000, billCount: 2 },
    ]);
  });

  it('counts visitors by band', () => {
    const { visitors } = createReport([buildTicket(), buildTicket({ saarc: 2, priceSaarc: 100 })]);
    expect(visitors).toEqual({ adults: 4, children: 2, saarc: 2, foreigners: 2 });
  });

  it('keeps a renamed product in one row, and never adds up two units', () => {
    const product = buildProduct({ nameEn: 'Fodder' });
    const lines = [{}, { nameEn: 'Fodder' }, { unit: 'kg' as const }].map((fields) =>
      buildSaleLine({ productId: product.id, ...fields }),
    );
    expect(
      createReport([buildSale({ lines })], { findProduct: () => product }).items,
    ).toMatchObject([
      { nameEn: 'Fodder', unit: 'bhari', qtyThousandths: 6000 },
      { nameEn: 'Fodder', unit: 'kg', qtyThousandths: 3000 },
    ]);
  });

  it('leaves voided bills out of the totals, and counts those past the listed ones', () => {
    const voidCount = LIMITS.reportVoidCount + 1;
    const bills = Array.from({ length: voidCount }, () => buildSale());
    const billVoid = buildVoid();
    const report = createReport(bills, { findVoid: () => billVoid });
    expect(report).toMatchObject({ takings: { total: 0 }, items: [], voidCount });
    expect(report.voidTotal).toBe(voidCount * 15_000);
    expect(report.voidedBills).toHaveLength(LIMITS.reportVoidCount);
  });

  it('has an entry for a day without bills', () => {
    const { days } = createReport([buildSale()], {}, { ...DAY, startDate: '2027-01-08' });
    expect(days.map((day) => day.total)).toEqual([0, 0, 15_000]);
  });
});

describe('a report period', () => {
  it.each([
    ['week', '2027-01-04', '2027-01-10'],
    ['month', '2026-12-16', '2027-01-14'],
    ['fiscalYear', '2026-07-17', '2027-07-16'],
  ] as const)('of one %s runs from %s to %s', (kind, startDate, endDate) => {
    expect(getPeriod(kind, TEST_DATE, TABLE)).toEqual({ kind, startDate, endDate });
  });

  it.each(['day', 'week', 'month', 'fiscalYear'] as const)(
    'of one %s steps back, and forward no further than today',
    (kind) => {
      const period = getPeriod(kind, TEST_DATE, TABLE);
      const previousPeriod = period && getPreviousPeriod(period, TABLE);
      expect(previousPeriod && getNextPeriod(previousPeriod, TEST_DATE, TABLE)).toEqual(period);
      expect(period && getNextPeriod(period, TEST_DATE, TABLE)).toBeNull();
    },
  );

  it.each([
    ['2027-01-11', 'reversed'],
    ['2026-01-10', null],
    ['2026-01-09', 'tooLong'],
  ])('from %s to 2027-01-10 has the error %s', (startDate, expectedError) => {
    expect(findRangeError({ ...DAY, startDate })).toBe(expectedError);
  });
});

describe('a phone may hold unsent bills of the year to 9 January', () => {
  const range = { startDate: '2026-01-10', endDate: '2027-01-09' };
  const fetchedAt = '2027-01-10T05:00:00.000Z';
  const user = { lastStaffUid: createTestId(), lastStaffName: 'Sunita' };

  it.each([
    ['when it last synced on that day', '2027-01-09T18:14:00.000Z', true],
    ['when it last synced 29 days ago', '2026-12-12T05:00:00.000Z', true],
    ['unless it has never synced, and so has no price list', null, false],
    ['unless it synced after that day', '2027-01-09T18:15:00.000Z', false],
    ['unless it has not synced for over 30 days', '2026-12-10T05:00:00.000Z', false],
  ])('%s', (_title, lastSyncAt, isListed) => {
    const phones = [{ deviceShort: 'D02', ...user, lastSyncAt }];
    expect(listStalePhones({ phones, fetchedAt }, range)).toEqual(isListed ? phones : []);
  });

  it('for only 3 days once its user has synced on another phone', () => {
    const phones = [
      { deviceShort: 'D01', ...user, lastSyncAt: '2027-01-06T05:00:00.000Z' },
      { deviceShort: 'D02', ...user, lastSyncAt: '2027-01-08T05:00:00.000Z' },
      { deviceShort: 'D03', ...user, lastSyncAt: fetchedAt },
    ];
    expect(listStalePhones({ phones, fetchedAt }, range)).toEqual([phones[1]]);
  });
});
