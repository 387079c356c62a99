import type { LocalDatabase } from '@/local-db/local-database';
import type { OutboxEntry } from '@/local-db/outbox-entry';
import { type PushRecord, pushRecords, type PushResult } from '@/services/api/sync-api';
import { decodeRows, encodeEdit, encodeSale, type ServerRows } from '@/services/api/wire-format';

import type { AdaptiveBatchSize } from './adaptive-batch-size';
import { assertEpoch } from './recovery';
import type { SyncContext } from './sync-context';
import { canUpload } from './upload-permission';

/** Offers each pending record to the server once. A failed request leaves its batch pending. */
export async function pushOutbox(
  context: SyncContext,
  batchSize: AdaptiveBatchSize,
): Promise<void> {
  const { api, database, installationId } = context;
  const pendingIds = database.outbox
    .list()
    .filter((entry) => entry.syncState === 'pending')
    // The server confirms a resent record that it still has, whatever the uploader's role.
    .filter((entry) => entry.isResend || canUpload(context.getRole(), entry))
    .map((entry) => entry.id);

  while (pendingIds.length > 0) {
    const batch = pendingIds
      .splice(0, batchSize.value)
      .flatMap((id) => database.outbox.get(id) ?? []);
    // A record that the server holds but a power loss erased here would free its bill number.
    await database.flush();
    const { results, rows, epoch } = await batchSize.measureRequest(
      batch.length,
      () => pushRecords(api, { installationId, records: batch.map(encodeRecord) }),
      () => batch.length === batchSize.value,
    );
    assertEpoch(database, epoch);
    database.changes.runBatch(() => {
      // The rows are stored first: a kill before the outbox changes only causes a repeated push.
      database.storeServerRows({ ...decodeRows(rows), ...collectAcceptedRows(batch, results) });
      batch.forEach((entry, index) => applyResult(database, entry, results[index]));
    });
  }
}

function encodeRecord(entry: OutboxEntry): PushRecord {
  switch (entry.type) {
    case 'bill':
      return entry.data.type === 'sale'
        ? { type: 'sale', data: encodeSale(entry.data) }
        : { type: 'ticket', data: entry.data };
    case 'void':
      return { type: 'void', data: entry.data };
    case 'scan':
      return { type: 'scan', data: entry.data };
    case 'closing':
      return { type: 'closing', data: entry.data };
    case 'edit': {
      const data = encodeEdit(entry.data);
      const revision = entry.snapshotRevision;
      if (revision === null) return { type: 'edit', data };
      return { type: 'snapshot', revision, data: { ...data, id: data.entityId } };
    }
  }
}

type AcceptedRows = Pick<ServerRows, 'bills' | 'voids' | 'scans' | 'closings'>;

function collectAcceptedRows(batch: OutboxEntry[], results: PushResult[]): AcceptedRows {
  const rows: AcceptedRows = { bills: [], voids: [], scans: [], closings: [] };
  batch.forEach((entry, index) => {
    const result = results[index];
    if (result?.status !== 'accepted' || result.acceptedRevision === null) return;
    const { acceptedRevision } = result;
    if (entry.type === 'bill') rows.bills.push({ ...entry.data, acceptedRevision });
    if (entry.type === 'void') rows.voids.push({ ...entry.data, acceptedRevision });
    if (entry.type === 'scan') rows.scans.push({ ...entry.data, acceptedRevision });
    if (entry.type === 'closing') rows.closings.push({ ...entry.data, acceptedRevision });
  });
  return rows;
}

function applyResult(
  { outbox }: LocalDatabase,
  sentEntry: OutboxEntry,
  result: PushResult | undefined,
): void {
  const hasChangedInFlight = outbox.get(sentEntry.id)?.data !== sentEntry.data;
  if (result === undefined || hasChangedInFlight) return;
  if (result.status === 'accepted') {
    outbox.remove(sentEntry.id);
  } else {
    const syncState = result.status === 'rejected' ? 'conflict' : 'pending';
    outbox.setSyncState(sentEntry.id, syncState, result.reason);
  }
}
