import type { Edit, Entity } from '@/domain/catalog';

import type { LocalDatabase } from './local-database';
import type { OutboxRecord } from './outbox-entry';
import { runInSlices } from './run-in-slices';

/** The server records the uploader as a snapshot's author. */
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Fields of a stored row that no edit sets. */
const DERIVED_FIELD_NAMES = new Set([
  'id',
  'revision',
  'createdAt',
  'code',
  'currency',
  'logoVersion',
  'remainingCftThousandths',
]);

/**
 * Queues every row that the server had confirmed, because a restore may have erased it there.
 * Repeating it after a kill queues nothing twice.
 */
export async function queueResend(database: LocalDatabase, officeId: string): Promise<void> {
  const { outbox, changes, bills, scans, voids, closings } = database;
  const { offices, products, ticketTypes, customers, chhapans } = database;
  const queueRecords = (records: OutboxRecord[]): Promise<void> =>
    runInSlices(records, changes, (record) => outbox.saveResend(record));

  for (const { table, entityType } of [offices, products, ticketTypes, customers, chhapans]) {
    await runInSlices<Entity>(table.list(), changes, (row) => {
      const data = createSnapshot(row, entityType, officeId);
      outbox.saveResend({ type: 'edit', data }, row.revision);
    });
  }
  for (const date of bills.table.listDates()) {
    await queueRecords(bills.table.listByDate(date).map((data) => ({ type: 'bill', data })));
  }
  await queueRecords(voids.list().map((data) => ({ type: 'void', data })));
  for (const date of scans.table.listDates()) {
    await queueRecords(scans.table.listByDate(date).map((data) => ({ type: 'scan', data })));
  }
  await queueRecords(closings.table.list().map((data) => ({ type: 'closing', data })));
}

function createSnapshot(row: Entity, entityType: Edit['entityType'], officeId: string): Edit {
  const fields = Object.entries(row).filter(([name]) => !DERIVED_FIELD_NAMES.has(name));
  return {
    id: `${row.id}@${row.revision}`,
    officeId,
    entityType,
    entityId: row.id,
    changes: Object.fromEntries(fields),
    authorUid: NIL_UUID,
    createdAt: row.createdAt,
  };
}
