import { type BillVoid, getBillCodeId, type Bill } from '@/domain/bills';
import { getBusinessDate } from '@/domain/business-date';
import type { Edit } from '@/domain/catalog';
import type { Closing } from '@/domain/closings';
import type { Scan } from '@/domain/scans';
import type { PushReason } from '@/services/api/sync-api';

export interface RecordsByType {
  bill: Bill;
  void: BillVoid;
  scan: Scan;
  closing: Closing;
  edit: Edit;
}

export type RecordType = keyof RecordsByType;

export type OutboxRecord = {
  [Type in RecordType]: { type: Type; data: RecordsByType[Type] };
}[RecordType];

export type SyncState = 'pending' | 'synced' | 'conflict';

export type OutboxEntry = OutboxRecord & {
  id: string;
  /** Order of creation, which is also dependency order. */
  sequence: number;
  syncState: Exclude<SyncState, 'synced'>;
  /** Why the server rejected or deferred the record at the last push. */
  reason: PushReason | null;
  /** The server has the bill already, and only its print progress is unsent. */
  isPrintUpdate: boolean;
  /** The server had accepted the record before its database was restored. */
  isResend: boolean;
  /** Set when the edit is a resent entity row: the revision that the row had. */
  snapshotRevision: number | null;
};

/** Values that an outbox record can be looked up by: dates and the ids that it refers to. */
export function getLookupValues(record: OutboxRecord): (string | null)[] {
  switch (record.type) {
    case 'bill': {
      const bill = record.data;
      const chhapanIds = bill.type === 'sale' ? bill.lines.map((line) => line.chhapanId) : [];
      return [getBusinessDate(new Date(bill.createdAt)), getBillCodeId(bill), ...chhapanIds];
    }
    case 'void':
      return [record.data.billId, record.data.codeId];
    case 'scan':
      return [getBusinessDate(new Date(record.data.at)), record.data.codeId];
    case 'closing':
      return [];
    case 'edit':
      return [record.data.entityType, record.data.entityId];
  }
}

export function getAuthorUid(record: OutboxRecord): string {
  switch (record.type) {
    case 'bill':
    case 'closing':
      return record.data.clerkUid;
    case 'void':
      return record.data.adminUid;
    case 'scan':
      return record.data.guardUid;
    case 'edit':
      return record.data.authorUid;
  }
}
