import { addDaysToDate, type DateRange, getBusinessDate } from './business-date';

export interface PhoneSync {
  deviceShort: string;
  lastSyncAt: string | null;
  lastStaffName: string;
}

/** The office's phones as the server listed them at `fetchedAt`. */
export interface PhoneSyncSnapshot {
  fetchedAt: string;
  phones: PhoneSync[];
}

/** A phone that synced this recently is taken to be online. */
const RECENT_SYNC_MS = 15 * 60_000;
/** A reinstall leaves its old number behind, silent for good. */
const ABANDONED_AFTER_DAYS = 30;

/** Whether bills of `range` can have been made after a sync at `lastSyncAt`. */
export function isSyncBeforeRangeEnd(lastSyncAt: string, range: DateRange): boolean {
  return getBusinessDate(new Date(lastSyncAt)) <= range.endDate;
}

/** Returns the phones that may hold unsent bills of `range`. One that never synced has no prices. */
export function listStalePhones(snapshot: PhoneSyncSnapshot, range: DateRange): PhoneSync[] {
  const abandonedDate = addDaysToDate(range.startDate, -ABANDONED_AFTER_DAYS);
  return snapshot.phones.filter(
    ({ lastSyncAt }) =>
      lastSyncAt !== null &&
      isSyncBeforeRangeEnd(lastSyncAt, range) &&
      Date.parse(snapshot.fetchedAt) - Date.parse(lastSyncAt) > RECENT_SYNC_MS &&
      getBusinessDate(new Date(lastSyncAt)) >= abandonedDate,
  );
}
