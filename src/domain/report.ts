import type { Party, PaymentMethod } from './bills';
import { addDaysToDate, type DateRange, getDayDifference } from './business-date';
import type { LocalizedName, ProductKind, TicketKind, Unit } from './catalog';
import {
  createEmptyParty,
  getOrCreate,
  PARTY_BANDS,
  type PaymentTotal,
  type ReportRows,
} from './report-rows';
import { getPartySize } from './ticket';

/** Paisa by payment method, and their sum. */
export type Amounts = Record<PaymentMethod | 'total', number>;

export interface Takings extends Amounts {
  billCount: number;
}

export type ReportItem = Amounts &
  LocalizedName & { key: string } & (
    | { type: 'product'; kind: ProductKind; unit: Unit; qtyThousandths: number }
    | { type: 'ticket'; kind: TicketKind; visitorCount: number }
  );

export interface ClerkTakings extends Takings {
  key: string;
  name: string;
}

export interface DayTakings extends Takings {
  date: string;
}

export interface Report extends Pick<ReportRows, 'voidedBills' | 'voidCount' | 'voidTotal'> {
  range: DateRange;
  takings: Takings;
  /** Products and ticket types, the largest total first. */
  items: ReportItem[];
  /** The largest total first. */
  clerks: ClerkTakings[];
  /** Every day of `range`, in order. */
  days: DayTakings[];
  visitors: Party;
}

const NO_AMOUNTS: Amounts = { cash: 0, digital: 0, total: 0 };
const NO_TAKINGS: Takings = { ...NO_AMOUNTS, billCount: 0 };

function addPayment(amounts: Amounts, { payment, total }: PaymentTotal): void {
  amounts[payment] += total;
  amounts.total += total;
}

/** The key breaks ties, so that the order of the rows has no effect. */
function sortByTotal<Entry extends Amounts & { key: string }>(entries: Iterable<Entry>): Entry[] {
  return Array.from(entries).sort(
    (first, second) => second.total - first.total || (first.key < second.key ? -1 : 1),
  );
}

function buildItems({ products, tickets }: ReportRows): ReportItem[] {
  const productItems = new Map<string, ReportItem & { type: 'product' }>();
  for (const row of products) {
    const { kind, unit, nameEn, nameNe } = row;
    const key = `${row.itemId}/${unit}`;
    const fields = { type: 'product', key, kind, unit, nameEn, nameNe } as const;
    const item = getOrCreate(productItems, key, () => ({
      ...fields,
      ...NO_AMOUNTS,
      qtyThousandths: 0,
    }));
    item.qtyThousandths += row.qtyThousandths;
    addPayment(item, row);
  }

  const ticketItems = new Map<string, ReportItem & { type: 'ticket' }>();
  for (const row of tickets) {
    const { itemId: key, kind, nameEn, nameNe } = row;
    const fields = { type: 'ticket', key, kind, nameEn, nameNe } as const;
    const item = getOrCreate(ticketItems, key, () => ({
      ...fields,
      ...NO_AMOUNTS,
      visitorCount: 0,
    }));
    item.visitorCount += getPartySize(row);
    addPayment(item, row);
  }
  return sortByTotal([...productItems.values(), ...ticketItems.values()]);
}

/** Builds the report of `range` from the phone's rows or the server's. */
export function buildReport(range: DateRange, rows: ReportRows): Report {
  const takings = { ...NO_TAKINGS };
  const clerks = new Map<string, ClerkTakings>();
  const days = new Map<string, DayTakings>();
  for (let index = 0; index <= getDayDifference(range.endDate, range.startDate); index += 1) {
    const date = addDaysToDate(range.startDate, index);
    days.set(date, { date, ...NO_TAKINGS });
  }

  for (const row of rows.takings) {
    const { clerkUid: key, clerkName: name, businessDate: date } = row;
    const clerk = getOrCreate(clerks, key, () => ({ key, name, ...NO_TAKINGS }));
    const day = getOrCreate(days, date, () => ({ date, ...NO_TAKINGS }));
    for (const entry of [takings, clerk, day]) {
      addPayment(entry, row);
      entry.billCount += row.billCount;
    }
  }

  const visitors = createEmptyParty();
  for (const row of rows.tickets) {
    for (const band of PARTY_BANDS) visitors[band] += row[band];
  }

  return {
    range,
    takings,
    items: buildItems(rows),
    clerks: sortByTotal(clerks.values()),
    days: Array.from(days.values()),
    visitors,
    voidedBills: rows.voidedBills,
    voidCount: rows.voidCount,
    voidTotal: rows.voidTotal,
  };
}
