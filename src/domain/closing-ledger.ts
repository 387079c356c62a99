/**
 * Assigns each of a clerk's bills on one phone to exactly one closing. It goes by bill numbers and
 * not by time, because a date's sequence only rises, even when the clock goes back.
 */
import { type BillNumberParts, parseBillNumber } from './bill-number';
import type { Bill } from './bills';
import type { ClosingTotals } from './closings';

type SequencesByDate = Record<string, number>;

export interface ClosingLedger {
  /** Bills up to these sequences belong to an earlier closing. */
  closedSequences: SequencesByDate;
  /** Bills up to these sequences are closed or in `openTotals`, so the phone may prune them. */
  countedSequences: SequencesByDate;
  /** The bills whose void has been counted. */
  voidedBillIds: string[];
  openTotals: ClosingTotals;
}

export interface LedgerBill {
  bill: Pick<Bill, 'id' | 'billNo' | 'total' | 'payment'>;
  isVoided: boolean;
}

export const EMPTY_LEDGER: ClosingLedger = {
  closedSequences: {},
  countedSequences: {},
  voidedBillIds: [],
  openTotals: {
    cashTotal: 0,
    digitalTotal: 0,
    billCount: 0,
    firstBillNo: null,
    lastBillNo: null,
    voidCount: 0,
    lateVoidCount: 0,
    lateVoidCash: 0,
  },
};

function isCovered(sequences: SequencesByDate, number: BillNumberParts): boolean {
  return number.sequence <= (sequences[number.businessDate] ?? 0);
}

function isEarlier(firstBillNo: string, secondBillNo: string): boolean {
  const first = parseBillNumber(firstBillNo);
  const second = parseBillNumber(secondBillNo);
  if (first === null || second === null) return false;
  return first.businessDate === second.businessDate
    ? first.sequence < second.sequence
    : first.businessDate < second.businessDate;
}

function addTakings(totals: ClosingTotals, bill: LedgerBill['bill'], sign: 1 | -1): void {
  totals[bill.payment === 'cash' ? 'cashTotal' : 'digitalTotal'] += sign * bill.total;
  totals.billCount += sign;
}

function extendNumberRange(totals: ClosingTotals, billNo: string): void {
  const { firstBillNo, lastBillNo } = totals;
  if (firstBillNo === null || isEarlier(billNo, firstBillNo)) totals.firstBillNo = billNo;
  if (lastBillNo === null || isEarlier(lastBillNo, billNo)) totals.lastBillNo = billNo;
}

export function isBillClosed(ledger: ClosingLedger, billNo: string): boolean {
  const number = parseBillNumber(billNo);
  return number !== null && isCovered(ledger.closedSequences, number);
}

/**
 * Adds the bills and voids that `ledger` has not counted yet. `bills` must be distinct, and must
 * hold every uncounted bill of any date that has one among them.
 */
export function countBills(ledger: ClosingLedger, bills: readonly LedgerBill[]): ClosingLedger {
  const countedSequences = { ...ledger.countedSequences };
  const voidedBillIds = new Set(ledger.voidedBillIds);
  const totals = { ...ledger.openTotals };

  for (const { bill, isVoided } of bills) {
    const number = parseBillNumber(bill.billNo);
    if (number === null) continue;
    if (!isCovered(ledger.countedSequences, number)) {
      addTakings(totals, bill, 1);
      extendNumberRange(totals, bill.billNo);
      if (!isCovered(countedSequences, number)) {
        countedSequences[number.businessDate] = number.sequence;
      }
    }

    if (!isVoided || voidedBillIds.has(bill.id)) continue;
    voidedBillIds.add(bill.id);
    if (isCovered(ledger.closedSequences, number)) {
      totals.lateVoidCount += 1;
      totals.lateVoidCash += bill.payment === 'cash' ? bill.total : 0;
    } else {
      addTakings(totals, bill, -1);
      totals.voidCount += 1;
    }
  }
  return { ...ledger, countedSequences, voidedBillIds: [...voidedBillIds], openTotals: totals };
}

/** Returns the ledger after a closing that reported its `openTotals`. */
export function closeLedger(ledger: ClosingLedger): ClosingLedger {
  return {
    ...ledger,
    closedSequences: ledger.countedSequences,
    openTotals: EMPTY_LEDGER.openTotals,
  };
}
