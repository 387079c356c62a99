/** A generated month, summed by the phone, the real server, its workbook, and plain arithmetic. */
import { execFileSync } from 'node:child_process';

import type { Bill, BillVoid } from '@/domain/bills';
import { addDaysToDate, type DateRange } from '@/domain/business-date';
import { buildReport, type Report } from '@/domain/report';
import { buildLocalReport } from '@/features/reports/local-report';
import { LocalDatabase } from '@/local-db/local-database';
import { type ApiClient, createApiClient, type Schemas } from '@/services/api/api-client';
import { fetchReportRows, fetchWorkbook } from '@/services/api/reports-api';
import { decodeRows } from '@/services/api/wire-format';

import { PYTHON_PATH } from '../scripts/project-paths';
import { type Backend, startRealBackend } from './contract/backends';
import { Phone } from './contract/phone';
import { buildSaleLine } from './factories';
import { MemoryStore } from './memory-store';

type Cell = string | number | null;
type BillRecord = ReturnType<Phone['buildSale' | 'buildTicket']>;

/** Mangsir 2083. */
const MONTH: DateRange = { startDate: '2026-11-17', endDate: '2026-12-15' };
const DATES = Array.from({ length: 29 }, (_, index) => addDaysToDate(MONTH.startDate, index));
const MONTH_START_MS = Date.parse('2026-11-16T18:15:00Z');
const MONTH_END_MS = Date.parse('2026-12-15T18:15:00Z');
const BILL_COUNT = 900;
const READ_WORKBOOK_PROGRAM = `
import io, json, sys, openpyxl
workbook = openpyxl.load_workbook(io.BytesIO(sys.stdin.buffer.read()))
json.dump({sheet.title: list(sheet.values) for sheet in workbook}, sys.stdout, default=str)
`;

let backend: Backend;
let admin: Phone;
let clerk: Phone;
let database: LocalDatabase;
const bills: Bill[] = [];
const voids: BillVoid[] = [];

let randomState = 2083;
function getRandomInteger(limit: number): number {
  randomState = (randomState * 48_271) % 2_147_483_647;
  return randomState % limit;
}

function generateBill(phone: Phone, timestamp: number): BillRecord {
  const createdAt = new Date(timestamp).toISOString();
  const payment = getRandomInteger(3) === 0 ? 'digital' : 'cash';
  if (getRandomInteger(3) === 0) {
    const [children, saarc, foreigners] = [3, 2, 2].map(getRandomInteger);
    const party = { adults: 1 + getRandomInteger(4), children, saarc, foreigners };
    return phone.buildTicket({ createdAt, payment, ...party, priceSaarc: 40_025 });
  }
  const grassLine = buildSaleLine({
    productId: phone.catalog.grass.id,
    qtyThousandths: 1 + getRandomInteger(9000),
    unitPrice: 2525 + getRandomInteger(100),
  });
  const timberLines = getRandomInteger(2) ? [phone.buildTimberLine(1 + getRandomInteger(20))] : [];
  return phone.buildSale({ createdAt, payment, lines: [grassLine, ...timberLines] });
}

async function pushBills(phone: Phone, timestamps: number[]): Promise<void> {
  const records = timestamps.map((timestamp) => generateBill(phone, timestamp));
  const outcomes = await phone.pushForOutcomes(...records);
  expect(new Set(outcomes)).toEqual(new Set(['accepted']));
  bills.push(...records.map((record) => record.data));
}

function createApi({ session }: Phone): ApiClient {
  const { url: apiUrl, httpAdapter } = backend;
  return createApiClient({ apiUrl, httpAdapter, getToken: () => session.token });
}

async function fetchReport(phone: Phone, range: DateRange): Promise<Report> {
  return buildReport(range, await fetchReportRows(createApi(phone), range));
}

/** Uses neither a bill's own total nor the app's arithmetic. */
function sumIndependently(isIncluded: (bill: Bill) => boolean): number {
  let sum = 0n;
  for (const bill of bills) {
    const timestamp = Date.parse(bill.createdAt);
    if (timestamp < MONTH_START_MS || timestamp >= MONTH_END_MS || !isIncluded(bill)) continue;
    if (bill.type === 'ticket') {
      sum += BigInt(bill.adults * 10_000 + bill.children * 5000);
      sum += BigInt(bill.saarc * 40_025 + bill.foreigners * 150_000);
      continue;
    }
    for (const line of bill.lines) {
      sum += (BigInt(line.qtyThousandths) * BigInt(line.unitPrice) + 500n) / 1000n;
    }
  }
  return Number(sum);
}

function isVoided(bill: Bill): boolean {
  return voids.some(({ billId }) => billId === bill.id);
}

function getExpectedAmounts(): { cash: number; digital: number; voided: number } {
  return {
    cash: sumIndependently((bill) => !isVoided(bill) && bill.payment === 'cash'),
    digital: sumIndependently((bill) => !isVoided(bill) && bill.payment === 'digital'),
    voided: sumIndependently(isVoided),
  };
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function convertToPaisa(cell: Cell | undefined): number {
  if (typeof cell === 'string') throw new Error(`Amount cell "${cell}" is not a number`);
  return Math.round((cell ?? 0) * 100);
}

beforeAll(async () => {
  backend = await startRealBackend();
  admin = await Phone.createStockedOffice(backend);
  clerk = await admin.addStaffPhone('clerk');
  for (const phone of [admin, clerk, await admin.addStaffPhone('clerk')]) {
    const getTimestamp = (): number =>
      MONTH_START_MS + getRandomInteger((MONTH_END_MS - MONTH_START_MS) / 1000) * 1000;
    await pushBills(phone, Array.from({ length: BILL_COUNT / 3 }, getTimestamp));
  }
  await pushBills(clerk, [MONTH_START_MS - 1000, MONTH_START_MS, MONTH_END_MS - 1, MONTH_END_MS]);

  // Every 60th bill is voided twice, the second time with another reason.
  const voidRecords = [20, 60].flatMap((interval) =>
    bills
      .filter((_bill, index) => index < BILL_COUNT && index % interval === 0)
      .map((bill) => admin.buildVoid(bill))
      .map((record) => ({ ...record, data: { ...record.data, reason: `Reason ${interval}` } })),
  );
  await admin.push(...voidRecords);
  voids.push(...voidRecords.map((record) => record.data));
  await admin.push(admin.buildEdit('product', admin.catalog.grass.id, { nameEn: 'Fodder' }));

  const { rows } = await createApi(admin).request<{ rows: Schemas['PullRows'] }>({
    url: '/sync/pull',
    params: { installationId: admin.installationId, limit: 2000 },
  });
  const { products, ticketTypes, staff } = rows;
  database = new LocalDatabase(new MemoryStore());
  database.storeServerRows(decodeRows({ products, ticketTypes, staff }));
  for (const bill of bills) database.outbox.save({ type: 'bill', data: bill });
  for (const billVoid of voids) database.voids.save(billVoid);
});

afterAll(() => backend.stop());

describe('a generated month', () => {
  it('has the same report on the phone and the server for each day', async () => {
    for (const date of DATES) {
      const serverReport = await fetchReport(admin, { startDate: date, endDate: date });
      expect(buildLocalReport(database, date, null)).toEqual(serverReport);
    }
  });

  it('has the independent sum in the phone’s day reports', () => {
    const reports = DATES.map((date) => buildLocalReport(database, date, null));
    expect({
      cash: sumValues(reports.map((report) => report.takings.cash)),
      digital: sumValues(reports.map((report) => report.takings.digital)),
      voided: sumValues(reports.map((report) => report.voidTotal)),
    }).toEqual(getExpectedAmounts());
  });

  it('has the independent sum in every breakdown of the server’s report', async () => {
    const { takings, items, clerks, days, voidTotal } = await fetchReport(admin, MONTH);
    for (const entries of [[takings], items, clerks, days]) {
      expect({
        cash: sumValues(entries.map((entry) => entry.cash)),
        digital: sumValues(entries.map((entry) => entry.digital)),
        voided: voidTotal,
      }).toEqual(getExpectedAmounts());
    }
  });

  it('has the independent sum in the workbook’s summary and registers', async () => {
    const input = await fetchWorkbook(createApi(admin), MONTH, 'en');
    const output = execFileSync(PYTHON_PATH, ['-c', READ_WORKBOOK_PROGRAM], { input });
    const sheets = JSON.parse(output.toString()) as Record<string, Cell[][] | undefined>;
    const findAmounts = (label: string): number[] =>
      (sheets.Summary?.find(([first]) => first === label) ?? []).slice(1, 4).map(convertToPaisa);
    const sumColumn = (sheetName: string, label: string): number => {
      const [header = [], ...rows] = sheets[sheetName] ?? [];
      return sumValues(rows.slice(0, -1).map((row) => convertToPaisa(row[header.indexOf(label)])));
    };
    const { cash, digital, voided } = getExpectedAmounts();

    expect(findAmounts('Takings')).toEqual([cash, digital, cash + digital]);
    expect(findAmounts('Voided')).toEqual([0, 0, voided]);
    expect(['Cash', 'Digital', 'Voided'].map((label) => sumColumn('Bill register', label))).toEqual(
      [cash, digital, voided],
    );
    expect(sumColumn('Void register', 'Amount')).toBe(voided);
  });

  it('gives a clerk only their own takings, from either source', async () => {
    const { uid } = clerk.session.staff;
    const expectedTotal = sumIndependently((bill) => !isVoided(bill) && bill.clerkUid === uid);
    const localTotals = DATES.map((date) => buildLocalReport(database, date, uid).takings.total);
    expect((await fetchReport(clerk, MONTH)).takings.total).toBe(expectedTotal);
    expect(sumValues(localTotals)).toBe(expectedTotal);
  });

  it('field case 12: 18:14:59Z and 18:15:00Z are two business dates on both sides', async () => {
    const eve = addDaysToDate(MONTH.startDate, -1);
    const [lastBillOfEve] = bills.slice(BILL_COUNT);
    const serverReport = await fetchReport(admin, { startDate: eve, endDate: eve });
    expect(lastBillOfEve?.createdAt).toBe('2026-11-16T18:14:59.000Z');
    expect(serverReport.takings).toMatchObject({ billCount: 1, total: lastBillOfEve?.total });
    expect(buildLocalReport(database, eve, null)).toEqual(serverReport);
  });
});
