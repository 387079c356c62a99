import type { ApiClient, Schemas } from './api-client';

export function fetchClosings(
  api: ApiClient,
  before: string | undefined,
): Promise<Schemas['ClosingHistory']> {
  return api.request({ url: '/closings', params: { before } });
}
