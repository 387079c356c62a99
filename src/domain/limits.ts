/** Input limits. The server enforces the same values; both sides test them against one vector file. */
export const LIMITS = {
  nameLength: 120,
  /** Reasons and addresses. */
  longTextLength: 300,
  /** Phone, PAN, member number, ward, mark number, vehicle number and payment reference. */
  shortTextLength: 40,
  unitPricePaisa: 100_000_000,
  quantityThousandths: 50_000_000,
  cashPaisa: 100_000_000_000_000,
  saleLineCount: 20,
  partySize: 500,
  purjiValidDays: 365,
  visitDaysAhead: 366,
  copyCount: 9_999,
  banknoteCount: 99_999,
  pushBatchSize: 500,
  importRowCount: 20_000,
  importFileBytes: 8_000_000,
  reportDayCount: 366,
  /** Voided bills that a report lists; it counts them all. */
  reportVoidCount: 100,
} as const;
