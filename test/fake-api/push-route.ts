import { z } from 'zod';

import { mergePrintProgress } from '@/domain/bills';
import type { EntityType } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { calculateSaleTotal } from '@/domain/sale';
import type { Role } from '@/domain/staff';
import { calculateTicketTotal } from '@/domain/ticket';

import type { Caller } from './accounts';
import type { FakeOffice } from './fake-office';
import { parseInput } from './http';
import { pushRecordSchema, type PushRecord } from './record-schemas';
import type { RouteHandler } from './route';
import { createEntityRow, ENTITY_TABLES, groupRows, type TableRow } from './rows';
import { convertFromWire } from './wire-format';

interface PushResult {
  status: 'accepted' | 'rejected' | 'deferred';
  reason: string | null;
  acceptedRevision: number | null;
}

interface PushContext extends Caller {
  installationId: string;
  otherOffices: FakeOffice[];
}

type Reference = [type: EntityType, id: string];

const pushSchema = z.object({
  installationId: z.guid(),
  records: z.array(z.unknown()).max(LIMITS.pushBatchSize),
});

function createRefusal(status: 'rejected' | 'deferred', reason: string): PushResult {
  return { status, reason, acceptedRevision: null };
}

function canUpload(role: Role, record: PushRecord): boolean {
  if (role === 'admin' || record.type === 'scan') return true;
  if (role === 'guard' || record.type === 'void') return false;
  return record.type !== 'edit' || record.data.entityType === 'customer';
}

function getAuthorUid({ data }: PushRecord): string {
  if ('clerkUid' in data) return data.clerkUid;
  if ('guardUid' in data) return data.guardUid;
  return 'adminUid' in data ? data.adminUid : data.authorUid;
}

function hasCorrectTotal({ type, data }: PushRecord): boolean {
  if (type === 'sale') return data.total === calculateSaleTotal(data.lines);
  return type !== 'ticket' || data.total === calculateTicketTotal(data, data);
}

function listReferences({ type, data }: PushRecord, office: FakeOffice): Reference[] {
  if (type === 'edit') return [[data.entityType, data.entityId]];
  if (type === 'ticket') return [['ticketType', data.typeId]];
  if (type === 'void') {
    const bill = office.records.get(data.billId);
    if (bill?.type !== 'sale') return [];
    return listReferences(bill, office).filter(([entityType]) => entityType === 'chhapan');
  }
  if (type !== 'sale') return [];
  const references: Reference[] = data.customerId === null ? [] : [['customer', data.customerId]];
  for (const { productId, chhapanId } of data.lines) {
    references.push(['product', productId]);
    if (chhapanId !== null) references.push(['chhapan', chhapanId]);
  }
  return references;
}

function refersToOtherOffice(record: PushRecord, { office, otherOffices }: PushContext): boolean {
  const unknownReferences = listReferences(record, office).filter(
    ([type, id]) => !office.entities[type].has(id),
  );
  const billId =
    record.type === 'void' && !office.records.has(record.data.billId) ? record.data.billId : '';
  return otherOffices.some(
    (other) =>
      other.records.has(billId) ||
      unknownReferences.some(([type, id]) => other.entities[type].has(id)),
  );
}

function hasDependencies(record: PushRecord, office: FakeOffice): boolean {
  if (record.type === 'edit') return office.canApplyEdit(record.data);
  return listReferences(record, office).every(([type, id]) => office.entities[type].has(id));
}

/** Parsing gives both sides of a comparison the schema's key order. */
function serializeContent({ type, data }: PushRecord): string {
  const content = { ...data, printState: 'unprinted', copyCount: 0 };
  return JSON.stringify(pushRecordSchema.parse({ type, data: content }));
}

function isStoredUnchanged(stored: PushRecord | undefined, record: PushRecord): boolean {
  if (stored === undefined || serializeContent(stored) !== serializeContent(record)) return false;
  if (!('printState' in stored.data && 'printState' in record.data)) return true;
  const { printState, copyCount } = mergePrintProgress(stored.data, record.data);
  return printState === stored.data.printState && copyCount === stored.data.copyCount;
}

/** The fake is never restored from a backup, so a snapshot holds nothing new. */
function isSnapshot(wireRecord: unknown): boolean {
  return z.object({ type: z.literal('snapshot') }).safeParse(wireRecord).success;
}

function pushRecord(record: PushRecord, context: PushContext): PushResult {
  const { office, staff, installationId } = context;
  if (record.data.officeId !== office.id) return createRefusal('rejected', 'other_office');
  const stored = office.records.get(record.data.id);
  if (!canUpload(staff.role, record) && !isStoredUnchanged(stored, record)) {
    return createRefusal('deferred', 'uploader_role');
  }

  if (stored !== undefined) {
    if (serializeContent(stored) !== serializeContent(record)) {
      return createRefusal('rejected', 'id_reused');
    }
    if ((stored.type === 'sale' || stored.type === 'ticket') && 'printState' in record.data) {
      office.advancePrintProgress(stored, record.data);
    }
    return { status: 'accepted', reason: null, acceptedRevision: stored.acceptedRevision };
  }

  if (!hasCorrectTotal(record)) return createRefusal('rejected', 'total_mismatch');
  if (refersToOtherOffice(record, context)) return createRefusal('rejected', 'other_office');
  if (!office.installations.get(installationId)?.signedInUids.has(getAuthorUid(record))) {
    return createRefusal('deferred', 'author_not_signed_in');
  }
  if (!hasDependencies(record, office)) return createRefusal('deferred', 'dependency_missing');
  return { status: 'accepted', reason: null, acceptedRevision: office.addRecord(record) };
}

function listReferencedRows(records: PushRecord[], { office, staff }: Caller): TableRow[] {
  if (staff.role === 'guard') return [];
  const references = records.flatMap((record) => listReferences(record, office));
  return [...new Map(references.map(([type, id]) => [id, type]))].flatMap(([id, type]) => {
    const entity = office.entities[type].get(id);
    return entity === undefined ? [] : [createEntityRow(type, entity)];
  });
}

export const handlePush: RouteHandler = ({ body, token }, { accounts, offices, clock }) => {
  const caller = accounts.getCaller(token);
  const { installationId, records: wireRecords } = parseInput(pushSchema, body);
  const otherOffices = offices.filter((office) => office !== caller.office);

  const records = wireRecords.map(
    (record) => pushRecordSchema.safeParse(convertFromWire(record)).data,
  );
  const results = records.map((record, index): PushResult => {
    if (record !== undefined)
      return pushRecord(record, { ...caller, installationId, otherOffices });
    return isSnapshot(wireRecords[index])
      ? { status: 'accepted', reason: null, acceptedRevision: null }
      : createRefusal('rejected', 'malformed');
  });
  const rows = listReferencedRows(
    records.filter((record) => record !== undefined),
    caller,
  );
  caller.office.recordSync(caller.staff, installationId, clock.getNow());
  return {
    results,
    rows: groupRows(ENTITY_TABLES, rows),
    epoch: caller.office.epoch,
    serverTime: clock.getNow().toISOString(),
  };
};
