export interface BanknoteCount {
  /** Face value in rupees. */
  denomination: number;
  count: number;
}

/** One clerk's cash handover on one phone. Amounts are integer paisa. */
export interface Closing {
  id: string;
  officeId: string;
  clerkUid: string;
  clerkName: string;
  deviceShort: string;
  createdAt: string;
  openingCash: number;
  cashTotal: number;
  digitalTotal: number;
  /** The cash in the drawer; the expected amount is `openingCash + cashTotal`. */
  countedCash: number;
  /** Empty when the clerk typed `countedCash` as one amount. */
  banknotes: BanknoteCount[];
  billCount: number;
  firstBillNo: string | null;
  lastBillNo: string | null;
  voidCount: number;
  lateVoidCount: number;
  lateVoidCash: number;
  unsentCount: number;
}
