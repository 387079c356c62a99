import { z } from 'zod';

import { getBillCodeId } from '@/domain/bills';
import { addDaysToDate, getBusinessDate } from '@/domain/business-date';
import type { EntityType } from '@/domain/catalog';
import { getCodeValidityDate } from '@/domain/code-id';
import { createPassFromBill } from '@/domain/passes';

import type { Caller } from './accounts';
import type { FakeStaff, StoredRecord } from './fake-office';
import { parseInput } from './http';
import type { RouteHandler } from './route';
import { createEntityRow, createRecordRow, ENTITY_TABLES, groupRows, type TableRow } from './rows';

const RETENTION_DAY_COUNT = 7;
const PULL_TABLES = [
  ...ENTITY_TABLES,
  'staff',
  'sales',
  'tickets',
  'passes',
  'scans',
  'voids',
  'closings',
];
const CATALOG_TYPES: EntityType[] = ['product', 'ticketType', 'customer', 'chhapan'];

const pullSchema = z.object({
  since: z.string().default(''),
  limit: z.coerce.number().int().min(1).max(2000).default(500),
  installationId: z.guid(),
});

function getCodeId({ type, data }: StoredRecord): string | null {
  if (type === 'sale' || type === 'ticket') return getBillCodeId(data);
  return 'codeId' in data ? data.codeId : null;
}

function isRetained(record: StoredRecord, firstDate: string): boolean {
  const instant = record.type === 'scan' ? record.data.at : record.data.createdAt;
  const validityDate = getCodeValidityDate(getCodeId(record) ?? '') ?? '';
  return getBusinessDate(new Date(instant)) >= firstDate || validityDate >= firstDate;
}

function listRecordRows(record: StoredRecord, { role, uid }: FakeStaff): TableRow[] {
  if (record.type === 'edit') return [];
  if (record.type === 'closing') {
    const isVisible = role === 'admin' || (role === 'clerk' && record.data.clerkUid === uid);
    return isVisible ? [createRecordRow(record)] : [];
  }
  if (role === 'guard' && (record.type === 'sale' || record.type === 'ticket')) {
    const pass = createPassFromBill(record.data);
    return pass ? [{ table: 'passes', revision: record.revision, value: pass }] : [];
  }
  return [createRecordRow(record)];
}

function listVisibleRows({ office, staff }: Caller, now: Date): TableRow[] {
  const firstDate = addDaysToDate(getBusinessDate(now), -RETENTION_DAY_COUNT);
  return [
    createEntityRow('office', office.getRow()),
    ...(staff.role === 'guard' ? [] : CATALOG_TYPES).flatMap((type) =>
      [...office.entities[type].values()].map((entity) => createEntityRow(type, entity)),
    ),
    ...[...office.staff.values()].map(({ uid, name, role, active, revision }) => ({
      table: 'staff',
      revision,
      value: { uid, name, role, active, revision },
    })),
    ...[...office.records.values()]
      .filter((record) => isRetained(record, firstDate))
      .flatMap((record) => listRecordRows(record, staff)),
  ];
}

/** A cursor is this prefix and a revision. Only a clerk's view depends on who is asking. */
function getCursorPrefix({ office, staff }: Caller): string {
  return `${office.epoch}.${staff.role === 'clerk' ? staff.uid : staff.role}.`;
}

export const handlePull: RouteHandler = ({ query, token }, { accounts, calendarTable, clock }) => {
  const caller = accounts.getCaller(token);
  const { office, staff } = caller;
  const { since, limit, installationId } = parseInput(pullSchema, query);
  const now = clock.getNow();

  const cursorPrefix = getCursorPrefix(caller);
  const cursorRevision = since.startsWith(cursorPrefix)
    ? Number(since.slice(cursorPrefix.length))
    : NaN;
  const isRestart = !Number.isInteger(cursorRevision) || cursorRevision > office.revision;
  const sinceRevision = isRestart ? 0 : cursorRevision;
  const rows = listVisibleRows(caller, now)
    .filter((row) => row.revision > sinceRevision)
    .sort((first, second) => first.revision - second.revision);
  const hasMore = rows.length > limit;

  office.recordSync(staff, installationId, now);
  return {
    cursor: `${cursorPrefix}${hasMore ? rows[limit - 1]?.revision : office.revision}`,
    hasMore,
    isRestart,
    epoch: office.epoch,
    serverTime: now.toISOString(),
    role: staff.role,
    renewedToken: accounts.renewToken(token),
    calendarVersion: calendarTable.version,
    rows: groupRows(PULL_TABLES, rows.slice(0, limit)),
  };
};
