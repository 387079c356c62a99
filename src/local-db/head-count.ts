import { getBusinessDate } from '@/domain/business-date';
import type { Scan } from '@/domain/scans';

/** A running count of the people admitted on one date. A code admitted twice counts once. */
export class HeadCount {
  total = 0;
  private readonly countedCodeIds = new Set<string | null>();

  /** Every scan in `scans` must be of `businessDate`. */
  constructor(
    readonly businessDate: string,
    scans: Scan[],
  ) {
    for (const scan of scans) this.countEntry(scan);
  }

  addScan(scan: Scan): void {
    if (getBusinessDate(new Date(scan.at)) === this.businessDate) this.countEntry(scan);
  }

  private countEntry({ result, codeId, headCount }: Scan): void {
    if (result !== 'valid' || this.countedCodeIds.has(codeId)) return;
    this.countedCodeIds.add(codeId);
    this.total += headCount;
  }
}
