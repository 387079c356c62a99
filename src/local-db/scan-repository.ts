import { getBusinessDate } from '@/domain/business-date';
import { getCodeValidityDate } from '@/domain/code-id';
import { type Scan, selectFirstEntry } from '@/domain/scans';

import { DatedTable } from './dated-table';
import { HeadCount } from './head-count';
import type { RecordTable } from './record-table';
import { overlayRows, type RepositoryContext } from './repository-context';
import { isFirstEntry, isScan } from './row-shapes';

/** The earliest accepted entry on the code whose id is `id`. */
interface FirstEntry {
  id: string;
  scan: Scan;
}

export class ScanRepository {
  /** Partitioned by the business date of the scan. */
  readonly table: DatedTable<Scan>;
  /** Partitioned by the validity date in the code id, so a verdict needs a single read. */
  readonly firstEntries: DatedTable<FirstEntry>;
  /** Built on first use and updated by each write, so a new scan never rereads the day. */
  private headCount: HeadCount | null = null;

  constructor(private readonly context: RepositoryContext) {
    this.table = new DatedTable(context.store, 'scan', isScan);
    this.firstEntries = new DatedTable(context.store, 'first-entry', isFirstEntry);
  }

  save(scan: Scan): void {
    this.context.changes.runBatch(() => {
      this.context.outbox.save({ type: 'scan', data: scan });
      this.headCount?.addScan(scan);
    });
  }

  /** Returns the confirmed scan that stands. Any other confirmed scan of the code is a duplicate. */
  getFirstEntry(codeId: string): Scan | undefined {
    const entries = this.context.outbox
      .listRecords('scan', codeId)
      .filter((scan) => scan.result === 'valid');
    const storedEntry = this.getEntryPartition(codeId)?.get(codeId);
    if (storedEntry !== undefined) entries.push(storedEntry.scan);
    return entries.length === 0 ? undefined : entries.reduce(selectFirstEntry);
  }

  listByDate(businessDate: string): Scan[] {
    return overlayRows(
      this.table.listByDate(businessDate),
      this.context.outbox.listRecords('scan', businessDate),
    );
  }

  /** Returns the number of people admitted on `businessDate` at every checkpoint. */
  getHeadCount(businessDate: string): number {
    if (this.headCount?.businessDate !== businessDate) {
      this.headCount = new HeadCount(businessDate, this.listByDate(businessDate));
    }
    return this.headCount.total;
  }

  storeAccepted(scan: Scan): void {
    if (scan.result === 'valid' && scan.codeId !== null) {
      const partition = this.getEntryPartition(scan.codeId);
      const storedScan = partition?.get(scan.codeId)?.scan ?? scan;
      partition?.put({ id: scan.codeId, scan: selectFirstEntry(storedScan, scan) });
    }
    this.table.getPartition(getBusinessDate(new Date(scan.at))).put(scan);
    this.headCount?.addScan(scan);
    this.context.changes.publish('scans');
  }

  private getEntryPartition(codeId: string): RecordTable<FirstEntry> | undefined {
    const validityDate = getCodeValidityDate(codeId);
    return validityDate === null ? undefined : this.firstEntries.getPartition(validityDate);
  }
}
