import type { ApiClient, Schemas } from './api-client';

export type AttentionItem = Schemas['AttentionItem'];
export type AttentionDetails = AttentionItem['details'];
export type AttentionStatus = AttentionItem['status'];

export async function fetchAttentionCount(api: ApiClient): Promise<number> {
  const { count } = await api.request<Schemas['AttentionCount']>({ url: '/attention/count' });
  return count;
}

export function fetchAttentionItems(
  api: ApiClient,
  status: AttentionStatus,
  before: string | undefined,
): Promise<Schemas['AttentionPage']> {
  return api.request({ url: '/attention', params: { status, before } });
}

export function fetchAttentionItem(api: ApiClient, id: string): Promise<AttentionItem> {
  return api.request({ url: `/attention/${encodeURIComponent(id)}` });
}

/** The returned item is still open when it got worse after `item` was fetched. */
export function reviewAttentionItem(api: ApiClient, item: AttentionItem): Promise<AttentionItem> {
  const data: Schemas['AttentionReview'] = { severity: item.severity };
  return api.request({ method: 'POST', url: `/attention/${item.id}/review`, data });
}
