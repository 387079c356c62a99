/** The aggregate rows of a report. The server sums the same rows for a longer range. */
import type { Bill, BillVoid, Party, PaymentMethod, Sale, Ticket } from './bills';
import type { LocalizedName, Product, ProductKind, TicketKind, TicketType, Unit } from './catalog';
import { LIMITS } from './limits';
import { calculateLineTotal } from './money';

export const PARTY_BANDS = ['adults', 'children', 'saarc', 'foreigners'] as const;

export interface PaymentTotal {
  payment: PaymentMethod;
  total: number;
}

export interface TakingsRow extends PaymentTotal {
  businessDate: string;
  clerkUid: string;
  clerkName: string;
  billCount: number;
}

export interface ProductTotalRow extends PaymentTotal, LocalizedName {
  itemId: string;
  kind: ProductKind;
  unit: Unit;
  qtyThousandths: number;
}

export interface TicketTotalRow extends PaymentTotal, LocalizedName, Party {
  itemId: string;
  kind: TicketKind;
}

export interface VoidedBillRow {
  billId: string;
  billNo: string;
  createdAt: string;
  total: number;
  reason: string;
  adminName: string;
}

/** Voided bills count only in the void fields. `voidedBills` holds the latest ones, latest first. */
export interface ReportRows {
  takings: TakingsRow[];
  products: ProductTotalRow[];
  tickets: TicketTotalRow[];
  voidedBills: VoidedBillRow[];
  voidCount: number;
  voidTotal: number;
}

/** A report uses current names, so that a renamed item stays one row. The bill's are the fallback. */
export interface ReportLookup {
  findVoid(billId: string): BillVoid | undefined;
  findProduct(id: string): Product | undefined;
  findTicketType(id: string): TicketType | undefined;
  findStaffName(uid: string): string | undefined;
}

/** Returns the value of `key`, which `createValue` supplies the first time. */
export function getOrCreate<Value>(
  values: Map<string, Value>,
  key: string,
  createValue: () => Value,
): Value {
  let value = values.get(key);
  if (value === undefined) {
    value = createValue();
    values.set(key, value);
  }
  return value;
}

function addSale(rows: Map<string, ProductTotalRow>, sale: Sale, lookup: ReportLookup): void {
  const { payment } = sale;
  for (const line of sale.lines) {
    const { productId: itemId, unit } = line;
    const row = getOrCreate(rows, `${itemId}/${unit}/${payment}`, () => {
      const { kind, nameEn, nameNe } = lookup.findProduct(itemId) ?? line;
      return { itemId, kind, nameEn, nameNe, unit, payment, qtyThousandths: 0, total: 0 };
    });
    row.qtyThousandths += line.qtyThousandths;
    row.total += calculateLineTotal(line.qtyThousandths, line.unitPrice);
  }
}

export function createEmptyParty(): Party {
  return { adults: 0, children: 0, saarc: 0, foreigners: 0 };
}

function addTicket(rows: Map<string, TicketTotalRow>, ticket: Ticket, lookup: ReportLookup): void {
  const { typeId: itemId, payment } = ticket;
  const row = getOrCreate(rows, `${itemId}/${payment}`, () => {
    const { kind, nameEn, nameNe } = lookup.findTicketType(itemId) ?? ticket;
    return { itemId, kind, nameEn, nameNe, payment, ...createEmptyParty(), total: 0 };
  });
  for (const band of PARTY_BANDS) row[band] += ticket[band];
  row.total += ticket.total;
}

function compareLatestFirst(first: VoidedBillRow, second: VoidedBillRow): number {
  return first.createdAt + first.billId < second.createdAt + second.billId ? 1 : -1;
}

/** Sums `bills`, which must all be of `businessDate`. */
export function aggregateBills(
  businessDate: string,
  bills: readonly Bill[],
  lookup: ReportLookup,
): ReportRows {
  const takings = new Map<string, TakingsRow>();
  const products = new Map<string, ProductTotalRow>();
  const tickets = new Map<string, TicketTotalRow>();
  const voidedBills: VoidedBillRow[] = [];

  for (const bill of bills) {
    const { id: billId, billNo, createdAt, clerkUid, payment, total } = bill;
    const billVoid = lookup.findVoid(billId);
    if (billVoid !== undefined) {
      const { reason, adminName } = billVoid;
      voidedBills.push({ billId, billNo, createdAt, total, reason, adminName });
      continue;
    }
    const row = getOrCreate(takings, `${clerkUid}/${payment}`, () => {
      const clerkName = lookup.findStaffName(clerkUid) ?? bill.clerkName;
      return { businessDate, clerkUid, clerkName, payment, billCount: 0, total: 0 };
    });
    row.billCount += 1;
    row.total += total;
    if (bill.type === 'sale') addSale(products, bill, lookup);
    else addTicket(tickets, bill, lookup);
  }

  return {
    takings: Array.from(takings.values()),
    products: Array.from(products.values()),
    tickets: Array.from(tickets.values()),
    voidedBills: voidedBills.sort(compareLatestFirst).slice(0, LIMITS.reportVoidCount),
    voidCount: voidedBills.length,
    voidTotal: voidedBills.reduce((sum, bill) => sum + bill.total, 0),
  };
}
