import {
  type DateRange,
  getBusinessDate,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
} from './business-date';

export interface PhoneSync {
  deviceShort: string;
  lastSyncAt: string | null;
  lastStaffUid: string;
  lastStaffName: string;
}

/** The office's phones as the server listed them at `fetchedAt`. */
export interface PhoneSyncSnapshot {
  fetchedAt: string;
  phones: PhoneSync[];
}

const RECENT_SYNC_MS = 15 * MILLISECONDS_PER_MINUTE;
/** An uninstalled app never syncs again, and the server cannot tell it from an offline one. */
const ABANDONED_AFTER_MS = 30 * MILLISECONDS_PER_DAY;
/** Applies once the phone's last user has synced on another one, as after a reinstall. */
const REPLACED_AFTER_MS = 3 * MILLISECONDS_PER_DAY;

/** A phone that synced this recently is taken to be online, with nothing unsent. */
export function isRecentSync(lastSyncAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(lastSyncAt) <= RECENT_SYNC_MS;
}

/** Whether bills of `range` can have been made after a sync at `lastSyncAt`. */
export function isSyncBeforeRangeEnd(lastSyncAt: string, range: DateRange): boolean {
  return getBusinessDate(new Date(lastSyncAt)) <= range.endDate;
}

/** Returns the phones that may hold unsent bills of `range`. One that never synced has no prices. */
export function listStalePhones(
  { phones, fetchedAt }: PhoneSyncSnapshot,
  range: DateRange,
): PhoneSync[] {
  const now = new Date(fetchedAt);
  return phones.filter(({ lastSyncAt, lastStaffUid }) => {
    if (lastSyncAt === null || isRecentSync(lastSyncAt, now)) return false;
    const isReplaced = phones.some(
      (phone) => phone.lastStaffUid === lastStaffUid && (phone.lastSyncAt ?? '') > lastSyncAt,
    );
    const maxSyncAgeMs = isReplaced ? REPLACED_AFTER_MS : ABANDONED_AFTER_MS;
    const isInUse = now.getTime() - Date.parse(lastSyncAt) <= maxSyncAgeMs;
    return isInUse && isSyncBeforeRangeEnd(lastSyncAt, range);
  });
}
