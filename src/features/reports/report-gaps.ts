import type { DateRange } from '@/domain/business-date';
import {
  isSyncBeforeRangeEnd,
  listStalePhones,
  type PhoneSync,
} from '@/domain/report-completeness';
import type { LocalDatabase } from '@/local-db/local-database';
import type { PaperLocale } from '@/printing';

/** Why a report may be incomplete. */
export type ReportGap =
  | { type: 'unsent'; count: number }
  | { type: 'thisPhone'; lastSyncAt: string | null }
  | ({ type: 'otherPhone' } & PhoneSync);

interface GapContext {
  deviceShort: string;
  /** Null for an admin. A clerk's takings can wait only on a phone that they last used. */
  clerkUid: string | null;
  /** The phone is online, and its last sync succeeded. */
  isConnected: boolean;
}

export function listSyncGaps(
  { metadata, staff }: LocalDatabase,
  range: DateRange,
  { deviceShort, clerkUid, isConnected }: GapContext,
): ReportGap[] {
  const snapshot = metadata.get('phoneSyncs');
  const gaps = (snapshot ? listStalePhones(snapshot, range) : [])
    .filter((phone) => phone.deviceShort !== deviceShort)
    .filter((phone) => clerkUid === null || phone.lastStaffUid === clerkUid)
    .filter((phone) => staff.get(phone.lastStaffUid)?.role !== 'guard')
    .map((phone): ReportGap => ({ type: 'otherPhone', ...phone }));
  const lastSyncAt = metadata.get('lastSyncAt') ?? null;
  const isBehind = lastSyncAt === null || (!isConnected && isSyncBeforeRangeEnd(lastSyncAt, range));
  return isBehind ? [{ type: 'thisPhone', lastSyncAt }, ...gaps] : gaps;
}

export function describeGap(gap: ReportGap, { t, formatter }: PaperLocale): string {
  if (gap.type === 'unsent') return t('reports.gaps.unsent', { count: gap.count });
  const phone =
    gap.type === 'thisPhone'
      ? t('reports.gaps.thisPhone')
      : `${gap.deviceShort} (${gap.lastStaffName})`;
  return gap.lastSyncAt === null
    ? t('reports.gaps.neverSynced', { phone })
    : t('reports.gaps.lastSynced', { phone, time: formatter.formatDateTime(gap.lastSyncAt) });
}
