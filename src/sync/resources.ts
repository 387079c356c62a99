import { fromByteArray } from 'base64-js';

import { fetchCalendarTable, fetchLogo } from '@/services/api/sync-api';

import type { SyncContext } from './sync-context';

export async function refreshCalendarTable(
  { api, database }: SyncContext,
  serverVersion: number,
): Promise<void> {
  if (database.getCalendarTable().version === serverVersion) return;
  database.metadata.set('calendarTable', await fetchCalendarTable(api));
}

/** Caches the office's logo, so that bills print it offline. */
export async function refreshLogo({ api, database }: SyncContext): Promise<void> {
  const version = database.offices.list()[0]?.logoVersion ?? null;
  if (version === null || database.metadata.get('logo')?.version === version) return;
  database.metadata.set('logo', { version, pngBase64: fromByteArray(await fetchLogo(api)) });
}
