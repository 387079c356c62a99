/** Compares the server's tables and every phone with the model. The phones must be drained. */
import assert from 'node:assert/strict';
import { inspect, isDeepStrictEqual } from 'node:util';

import { MILLISECONDS_PER_DAY } from '@/domain/business-date';
import type { LocalDatabase } from '@/local-db/local-database';

import { getNepalDate, type Model } from './model';
import type { SimulatedOffice } from './office';
import { queryRows } from './postgres';

type Entries = Iterable<readonly [key: string, value: unknown]>;

const RETENTION_DAY_COUNT = 7;
const REPORTED_DIFFERENCE_COUNT = 5;

/** The edited fields that are compared: the API's name and its SQL expression, by table. */
const ENTITY_FIELDS = {
  products: { unitPrice: 'unit_price', nameNe: 'name_ne' },
  customers: { name: 'name', address: 'address' },
  chhapans: { volumeCftThousandths: '(volume_cft * 1000)::bigint' },
};

function assertSameEntries(label: string, actualEntries: Entries, expectedEntries: Entries): void {
  const [actual, expected] = [new Map(actualEntries), new Map(expectedEntries)];
  const differences = [...new Set([...actual.keys(), ...expected.keys()])]
    .filter((key) => !isDeepStrictEqual(actual.get(key), expected.get(key)))
    .map((key) => ({ key, actual: actual.get(key), expected: expected.get(key) }));
  const examples = inspect(differences.slice(0, REPORTED_DIFFERENCE_COUNT), { depth: 4 });
  assert(differences.length === 0, `${label}: ${differences.length} differences\n${examples}`);
}

function assertConsecutiveNumbers({ bills }: Model): void {
  const lastSequences = new Map<string, number>();
  for (const billNo of bills.map((bill) => bill.billNo).sort()) {
    const prefix = billNo.slice(0, -4);
    const expectedSequence = (lastSequences.get(prefix) ?? 0) + 1;
    assert(Number(billNo.slice(-4)) === expectedSequence, `${billNo} repeats or skips a number`);
    lastSequences.set(prefix, expectedSequence);
  }
}

/** Returns the server's edited values by `<entity id>/<field>`. */
async function checkServer(office: SimulatedOffice): Promise<Map<string, unknown>> {
  const { model, server } = office.environment;
  const isInOffice = `office_id = '${office.id}'`;
  const queryEntries = async (query: string): Promise<[string, unknown][]> =>
    (await queryRows<{ key: string; value: unknown }>(server, query)).map((row) => [
      row.key,
      row.value,
    ]);
  const assertQuery = async (label: string, query: string, expected: Entries): Promise<void> =>
    assertSameEntries(`server, ${label}`, await queryEntries(query), expected);

  await assertQuery(
    'bills',
    `SELECT id key, json_build_array(bill_no, total, clerk_uid) "value" FROM bills WHERE ${isInOffice}`,
    model.bills.map((bill) => [bill.id, [bill.billNo, bill.totalPaisa, bill.clerkUid]]),
  );
  await assertQuery(
    'other records',
    `SELECT id key, type "value" FROM records WHERE ${isInOffice} AND type IN ('scan', 'void', 'closing')`,
    Object.entries(model.recordIds).flatMap(([type, ids]) =>
      [...ids].map((id) => [id, type] as const),
    ),
  );
  await assertQuery(
    'daily totals',
    `SELECT business_date key, sum(total) "value" FROM (
       SELECT office_id, bill_id, business_date, total FROM sale_lines
       UNION ALL SELECT office_id, bill_id, business_date, total FROM tickets) items
     WHERE ${isInOffice} AND bill_id NOT IN (SELECT bill_id FROM voids) GROUP BY business_date`,
    model.calculateDailyTotals(),
  );
  await assertQuery(
    'sold volumes',
    `SELECT id key, (sold_cft * 1000)::bigint "value" FROM chhapans WHERE ${isInOffice} AND sold_cft <> 0`,
    model.calculateSoldVolumes(),
  );
  await assertQuery(
    'first scans',
    `SELECT DISTINCT ON (code_id) code_id key, id "value" FROM scans
     WHERE ${isInOffice} AND result = 'valid' ORDER BY code_id, at, id`,
    [...model.firstScans].map(([codeId, scan]) => [codeId, scan.id]),
  );
  const copyCounts = await queryEntries(
    `SELECT id key, document -> 'copyCount' "value" FROM records WHERE ${isInOffice} AND type IN ('sale', 'ticket')`,
  );
  for (const [billId, copyCount] of copyCounts) {
    assert(Number(copyCount) >= (model.copyCounts.get(billId) ?? 0), `bill ${billId} lost a print`);
  }

  const fieldQueries = Object.entries(ENTITY_FIELDS).flatMap(([table, fields]) =>
    Object.entries(fields).map(
      ([field, column]) =>
        `SELECT id || '/${field}' key, to_json(${column}) "value" FROM ${table} WHERE ${isInOffice}`,
    ),
  );
  return new Map(await queryEntries(fieldQueries.join(' UNION ALL ')));
}

function checkEditedValues(model: Model, serverValues: Map<string, unknown>): void {
  for (const [key, value] of serverValues) {
    const candidates = [...(model.candidateValues.get(key)?.values() ?? [])];
    assert(
      candidates.includes(value),
      `${key} is ${inspect(value)}, not one of ${inspect(candidates)}`,
    );
    model.settleValue(key, value);
  }
  const serverIds = new Set([...serverValues.keys()].map((key) => key.split('/')[0]));
  for (const key of model.candidateValues.keys()) {
    const [entityId, field] = key.split('/');
    const isCompared = field === 'unitPrice' || field === 'name' || field === 'markNo';
    assert(!isCompared || serverIds.has(entityId), `the server lacks entity ${entityId}`);
  }
}

function checkCheckpointView(
  name: string,
  database: LocalDatabase,
  model: Model,
  firstDate: string,
): void {
  const codes = model.bills.flatMap(({ id, code }) =>
    code && code.validityDate >= firstDate ? [{ billId: id, codeId: code.id }] : [],
  );
  assertSameEntries(
    `${name}, codes as [bill id, is voided, first scan id]`,
    codes.map(({ codeId }) => [
      codeId,
      [
        database.passes.get(codeId)?.billId,
        database.voids.find(codeId) !== undefined,
        database.scans.getFirstEntry(codeId)?.id,
      ],
    ]),
    codes.map(({ codeId, billId }) => [
      codeId,
      [billId, model.voidedBillIds.has(billId), model.firstScans.get(codeId)?.id],
    ]),
  );
}

function checkCounterView(
  name: string,
  database: LocalDatabase,
  model: Model,
  firstDate: string,
): void {
  const dates = database.bills.table.listDates().filter((date) => date >= firstDate);
  assertSameEntries(
    `${name}, bills`,
    dates.flatMap((date) => database.bills.listByDate(date)).map((bill) => [bill.id, bill.billNo]),
    model.bills
      .filter((bill) => bill.businessDate >= firstDate)
      .map((bill) => [bill.id, bill.billNo]),
  );
  const voidedBillIds = new Set(database.voids.list().map((billVoid) => billVoid.billId));
  const dailyTotals = model.calculateDailyTotals();
  assertSameEntries(
    `${name}, daily totals`,
    dates.map((date) => [
      date,
      database.bills
        .getDailyTakings(date)
        .calculateTakings({ clerkUid: null, isTicketsOnly: false }, voidedBillIds).totalPaisa,
    ]),
    dates.map((date) => [date, dailyTotals.get(date) ?? 0]),
  );
  const soldVolumes = model.calculateSoldVolumes();
  const chhapans = database.chhapans.list();
  assertSameEntries(
    `${name}, remaining volumes`,
    chhapans.map((chhapan) => [chhapan.id, chhapan.remainingCftThousandths]),
    chhapans.map(({ id, volumeCftThousandths }) => [
      id,
      volumeCftThousandths - (soldVolumes.get(id) ?? 0),
    ]),
  );
}

function checkOpenBills(name: string, { closings }: LocalDatabase, model: Model): void {
  const expectedCounts = [...model.openBillCounts].filter(([key]) => key.startsWith(`${name}/`));
  const actualCounts = expectedCounts.map(([key]) => {
    const { billCount, voidCount } = closings.getOpenSummary(key.slice(name.length + 1));
    return [key, billCount + voidCount] as const;
  });
  assertSameEntries(`${name}, bills that await a closing`, actualCounts, expectedCounts);
}

function listEditedValues({ products, customers, chhapans }: LocalDatabase): Entries {
  const tables = [
    [products.list(), ENTITY_FIELDS.products],
    [customers.list(), ENTITY_FIELDS.customers],
    [chhapans.list(), ENTITY_FIELDS.chhapans],
  ] as const;
  return tables.flatMap(([rows, fields]) =>
    rows.flatMap((row) =>
      Object.entries(row)
        .filter(([field]) => field in fields)
        .map(([field, value]) => [`${row.id}/${field}`, value as unknown] as const),
    ),
  );
}

export async function checkInvariants(office: SimulatedOffice): Promise<void> {
  const { model, getNow } = office.environment;
  const firstDate = getNepalDate(getNow().getTime() - RETENTION_DAY_COUNT * MILLISECONDS_PER_DAY);
  assertConsecutiveNumbers(model);
  const serverValues = await checkServer(office);
  checkEditedValues(model, serverValues);
  for (const phone of office.phones) {
    const { database, session } = phone.getOffice();
    checkCheckpointView(phone.name, database, model, firstDate);
    if (session.staff.role === 'guard') continue;
    if (!phone.hasDamagedLedger) checkOpenBills(phone.name, database, model);
    checkCounterView(phone.name, database, model, firstDate);
    assertSameEntries(`${phone.name}, edited values`, listEditedValues(database), serverValues);
  }
}
