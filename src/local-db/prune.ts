import { getBillCodeId } from '@/domain/bills';
import { addDaysToDate, getBusinessDate } from '@/domain/business-date';
import { getCodeValidityDate } from '@/domain/code-id';

import type { DatedTable } from './dated-table';
import type { LocalDatabase } from './local-database';
import type { Row } from './record-table';
import { runInSlices } from './run-in-slices';

export const RETENTION_DAYS = 7;

/**
 * Removes accepted records whose creation and validity dates are both more than `RETENTION_DAYS`
 * before `serverTime`. The outbox is never pruned.
 */
export async function pruneDatabase(database: LocalDatabase, serverTime: Date): Promise<void> {
  const { bills, passes, scans, voids, closings, outbox, changes } = database;
  const cutoffDate = addDaysToDate(getBusinessDate(serverTime), -RETENTION_DAYS);
  const isOld = (instant: string): boolean => getBusinessDate(new Date(instant)) < cutoffDate;
  const isCodeOld = (codeId: string | null): boolean =>
    codeId === null || (getCodeValidityDate(codeId) ?? '') < cutoffDate;
  // A chhapan's balance reads the accepted rows of a bill that the outbox still refers to.
  const isReferencedByOutbox = (billId: string): boolean =>
    outbox.get(billId) !== undefined || outbox.listRecords('void', billId).length > 0;

  async function pruneTable<TableRow extends Row>(
    table: DatedTable<TableRow>,
    isRemovable: (row: TableRow) => boolean,
  ): Promise<void> {
    for (const date of table.listDates().filter((partitionDate) => partitionDate < cutoffDate)) {
      const partition = table.getPartition(date);
      await runInSlices(partition.listIds(), changes, (id) => {
        const row = partition.get(id);
        if (row !== undefined && isRemovable(row)) partition.remove(id);
      });
    }
  }

  closings.prune(cutoffDate);
  await pruneTable(
    bills.table,
    (bill) => isCodeOld(getBillCodeId(bill)) && !isReferencedByOutbox(bill.id),
  );
  await pruneTable(passes.table, () => true);
  await pruneTable(scans.table, (scan) => isCodeOld(scan.codeId));
  await pruneTable(scans.firstEntries, () => true);
  for (const { id, createdAt, codeId, billId } of voids.list()) {
    if (isOld(createdAt) && isCodeOld(codeId) && bills.get(billId) === undefined) {
      voids.removeAccepted(id);
    }
  }
  changes.publish('bills', 'passes', 'scans', 'voids', 'closings');
}
