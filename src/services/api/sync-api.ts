import type { CalendarTable } from '@/domain/bikram-sambat';

import type { ApiClient, Schemas } from './api-client';

export type PushRecord = Schemas['PushRequest']['records'][number];
export type PushReason = Schemas['PushReason'];
export type PushResult = Schemas['PushResult'];
export type PullResponse = Schemas['PullResponse'];

export function pushRecords(
  api: ApiClient,
  data: { installationId: string; records: PushRecord[] },
): Promise<Schemas['PushResponse']> {
  return api.request({ method: 'POST', url: '/sync/push', data });
}

export function pullChanges(
  api: ApiClient,
  params: { installationId: string; since: string; limit: number },
): Promise<PullResponse> {
  return api.request({ url: '/sync/pull', params });
}

export function fetchCalendarTable(api: ApiClient): Promise<CalendarTable> {
  return api.request({ url: '/calendar' });
}

export async function fetchLogo(api: ApiClient): Promise<Uint8Array> {
  return new Uint8Array(
    await api.request<ArrayBuffer>({ url: '/office/logo', responseType: 'arraybuffer' }),
  );
}
