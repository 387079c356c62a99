import { PAISA_PER_RUPEE } from './money';

/** Face values in rupees, largest first. */
export const DENOMINATIONS = [1000, 500, 100, 50, 20, 10, 5, 2, 1] as const;

export interface BanknoteCount {
  /** Face value in rupees. */
  denomination: number;
  count: number;
}

/** What one clerk's bills since the previous closing add up to. Amounts are integer paisa. */
export interface ClosingTotals {
  /** `cashTotal`, `digitalTotal` and `billCount` leave out voided bills. */
  cashTotal: number;
  digitalTotal: number;
  billCount: number;
  firstBillNo: string | null;
  lastBillNo: string | null;
  voidCount: number;
  /**
   * Bills of an earlier closing that were voided since. Their cash was handed over then, and a void
   * does not say who refunded it, so `lateVoidCash` is reported and not subtracted.
   */
  lateVoidCount: number;
  lateVoidCash: number;
}

export interface CashCount {
  openingCash: number;
  /** The cash in the drawer. */
  countedCash: number;
  /** Empty when the clerk typed `countedCash` as one amount. */
  banknotes: BanknoteCount[];
}

export interface ClosingSummary extends ClosingTotals {
  /** The closing's bills that had not reached the server. */
  unsentCount: number;
}

/** One clerk's cash handover on one phone. */
export interface Closing extends ClosingSummary, CashCount {
  id: string;
  officeId: string;
  clerkUid: string;
  clerkName: string;
  deviceShort: string;
  createdAt: string;
}

export type CashBalance = 'short' | 'balanced' | 'over';

export function calculateExpectedCash(closing: Pick<Closing, 'openingCash' | 'cashTotal'>): number {
  return closing.openingCash + closing.cashTotal;
}

/** `amount` is never negative. */
export function calculateCashDifference(
  closing: Pick<Closing, 'openingCash' | 'cashTotal' | 'countedCash'>,
): { balance: CashBalance; amount: number } {
  const difference = closing.countedCash - calculateExpectedCash(closing);
  if (difference === 0) return { balance: 'balanced', amount: 0 };
  return { balance: difference < 0 ? 'short' : 'over', amount: Math.abs(difference) };
}

export function calculateBanknoteTotal(banknotes: readonly BanknoteCount[]): number {
  const rupees = banknotes.reduce((sum, { denomination, count }) => sum + denomination * count, 0);
  return rupees * PAISA_PER_RUPEE;
}
