/** Bills and the records that refer to them. Amounts are integer paisa; instants are ISO 8601 UTC. */
import type { LocalizedName, ProductKind, TicketKind, TicketPrices, Unit } from './catalog';

export const PAYMENT_METHODS = ['cash', 'digital'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** A bill's print state moves only forward in this order. */
export const PRINT_STATES = ['unprinted', 'failed', 'printed'] as const;
export type PrintState = (typeof PRINT_STATES)[number];

export interface PrintProgress {
  printState: PrintState;
  copyCount: number;
}

interface BillBase extends PrintProgress {
  id: string;
  officeId: string;
  billNo: string;
  createdAt: string;
  /** Bikram Sambat business date (`2083-09-26`); null past the end of the calendar table. */
  bsDate: string | null;
  clerkUid: string;
  clerkName: string;
  total: number;
  payment: PaymentMethod;
  paymentReference: string | null;
}

export interface SaleLine extends LocalizedName {
  productId: string;
  kind: ProductKind;
  unit: Unit;
  qtyThousandths: number;
  unitPrice: number;
  isMemberPrice: boolean;
  chhapanId: string | null;
  markNo: string | null;
  species: string | null;
}

export interface Purji {
  id: string;
  /** The QR payload. */
  code: string;
  validUntil: string;
}

export interface Sale extends BillBase {
  type: 'sale';
  customerId: string | null;
  customerName: string | null;
  lines: SaleLine[];
  purji: Purji | null;
}

export interface Party {
  adults: number;
  children: number;
  saarc: number;
  foreigners: number;
}

/** A ticket's `id` is also the id in its QR payload. */
export interface Ticket extends BillBase, LocalizedName, TicketPrices, Party {
  type: 'ticket';
  typeId: string;
  kind: TicketKind;
  leadName: string;
  vehicleNo: string | null;
  visitDate: string;
  /** The QR payload. */
  code: string;
}

export type Bill = Sale | Ticket;

export interface BillVoid {
  id: string;
  officeId: string;
  billId: string;
  /** Id of the bill's ticket or purji; null for a sale without a purji. */
  codeId: string | null;
  reason: string;
  adminUid: string;
  adminName: string;
  createdAt: string;
}

export function mergePrintProgress(first: PrintProgress, second: PrintProgress): PrintProgress {
  const isSecondLater =
    PRINT_STATES.indexOf(second.printState) > PRINT_STATES.indexOf(first.printState);
  return {
    printState: isSecondLater ? second.printState : first.printState,
    copyCount: Math.max(first.copyCount, second.copyCount),
  };
}

export function getBillCodeId(bill: Bill): string | null {
  return bill.type === 'ticket' ? bill.id : (bill.purji?.id ?? null);
}
