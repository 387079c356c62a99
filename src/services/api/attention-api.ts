import type { ApiClient } from './api-client';

export async function fetchAttentionCount(api: ApiClient): Promise<number> {
  const { count } = await api.request<{ count: number }>({ url: '/attention/count' });
  return count;
}
