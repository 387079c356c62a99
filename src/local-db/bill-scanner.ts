import type { Bill } from '@/domain/bills';

import type { LocalDatabase } from './local-database';

/** Bills read between two yields to the event loop. */
export const SLICE_LENGTH = 250;

export interface BillCriteria {
  matchesBill: (bill: Bill) => boolean;
  /** Text that every match contains, such as an id, so that other bills need no parsing. */
  substring?: string;
  /** The earliest business date of a synced bill. Unsent bills match whatever their date. */
  firstDate?: string;
  /** The scan pauses after the date that reaches this number of matches. */
  pageSize?: number;
}

export interface BillScanResult {
  /** Unordered. */
  bills: Bill[];
  state: 'loading' | 'partial' | 'complete';
}

/**
 * Finds bills across dates, latest date first, without blocking the JS thread. While it has a
 * subscriber it follows the database, and reads again only the dates that changed.
 */
export class BillScanner {
  private readonly matchesByDate = new Map<string, { version: number; bills: Bill[] }>();
  private result: BillScanResult = { bills: [], state: 'loading' };
  private targetCount: number;
  private activeScan: Iterator<void> | null = null;
  private scannedVersion: number | null = null;
  private listener: (() => void) | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Reads the first slice at once, which is the whole scan in a small office. */
  constructor(
    private readonly database: LocalDatabase,
    private readonly criteria: BillCriteria,
  ) {
    this.targetCount = criteria.pageSize ?? Infinity;
    this.readSlice();
  }

  readonly getResult = (): BillScanResult => this.result;

  /** Supports one subscriber at a time. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listener = listener;
    const unsubscribe = this.database.changes.subscribe(() => this.scheduleSlice());
    this.scheduleSlice();
    return () => {
      unsubscribe();
      clearTimeout(this.timer);
      this.timer = undefined;
      this.listener = null;
    };
  };

  readonly loadNextPage = (): void => {
    this.targetCount = this.result.bills.length + (this.criteria.pageSize ?? Infinity);
    this.scannedVersion = null;
    this.scheduleSlice();
  };

  private getVersion(): number {
    return this.database.changes.getVersion(['bills']);
  }

  private scheduleSlice(): void {
    const isUpToDate = this.activeScan === null && this.scannedVersion === this.getVersion();
    if (isUpToDate || this.listener === null || this.timer !== undefined) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.readSlice();
      this.listener?.();
      this.scheduleSlice();
    }, 0);
  }

  private readSlice(): void {
    // A change does not restart the active scan, or a steady flow of sales would starve it.
    this.activeScan ??= this.scanDates();
    for (let index = 0; index < SLICE_LENGTH && this.activeScan !== null; index += 1) {
      if (this.activeScan.next().done) this.activeScan = null;
    }
  }

  private *scanDates(): Generator<void> {
    const { bills, outbox } = this.database;
    const { matchesBill, firstDate = '' } = this.criteria;
    this.scannedVersion = this.getVersion();
    // Read first, so that a bill that is accepted during the scan is in at least one source.
    const pendingBills = outbox.listRecords('bill');
    const pendingIds = new Set(pendingBills.map(({ id }) => id));
    let matches = pendingBills.filter(matchesBill);

    for (const date of bills.table.listDates().filter((storedDate) => storedDate >= firstDate)) {
      if (matches.length >= this.targetCount && !this.matchesByDate.has(date)) {
        this.result = { bills: matches, state: 'partial' };
        return;
      }
      if (this.result.state === 'loading' && matches.length > this.result.bills.length) {
        this.result = { bills: matches, state: 'loading' };
      }
      const storedBills = yield* this.scanDate(date);
      matches = matches.concat(storedBills.filter(({ id }) => !pendingIds.has(id)));
    }
    this.result = { bills: matches, state: 'complete' };
  }

  /** Yields after each bill that it reads. */
  private *scanDate(date: string): Generator<void, Bill[]> {
    const { matchesBill, substring } = this.criteria;
    const partition = this.database.bills.table.getPartition(date);
    const version = partition.getVersion();
    const previousMatches = this.matchesByDate.get(date);
    if (previousMatches?.version === version) return previousMatches.bills;

    const bills: Bill[] = [];
    for (const id of partition.listIds()) {
      const isCandidate = substring === undefined || partition.containsText(id, substring);
      const bill = isCandidate ? partition.get(id) : undefined;
      if (bill !== undefined && matchesBill(bill)) bills.push(bill);
      yield;
    }
    this.matchesByDate.set(date, { version, bills });
    return bills;
  }
}
