import type { DateRange } from '@/domain/business-date';
import type { Language } from '@/domain/device-settings';
import type { PhoneSync } from '@/domain/report-completeness';
import type { ReportRows } from '@/domain/report-rows';

import { type ApiClient, ApiError, type Schemas } from './api-client';
import { decodeLine } from './wire-format';

const POLL_INTERVAL_MS = 1000;
/** A few unanswered polls in a row must not discard a build that is under way. */
const MAX_LOST_POLL_COUNT = 5;
/** A busy year's workbook is about 20 MB. */
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

export async function fetchReportRows(
  api: ApiClient,
  { startDate, endDate }: DateRange,
): Promise<ReportRows> {
  const rows = await api.request<Schemas['ReportRows']>({
    url: '/reports',
    params: { startDate, endDate },
  });
  return { ...rows, products: rows.products.map(decodeLine) };
}

export function fetchPhoneSyncs(api: ApiClient): Promise<PhoneSync[]> {
  return api.request<Schemas['InstallationSummary'][]>({ url: '/installations' });
}

/** Has the server build a workbook, waits for it, and returns its bytes. */
export async function fetchWorkbook(
  api: ApiClient,
  { startDate, endDate }: DateRange,
  language: Language,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const data: Schemas['WorkbookRequest'] = { startDate, endDate, language };
  let progress = await api.request<Schemas['WorkbookProgress']>({
    method: 'POST',
    url: '/reports/workbooks',
    data,
    signal,
  });
  const url = `/reports/workbooks/${progress.id}`;
  let lostPollCount = 0;
  while (progress.status === 'pending') {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    try {
      progress = await api.request<Schemas['WorkbookProgress']>({ url, signal });
      lostPollCount = 0;
    } catch (error) {
      lostPollCount += 1;
      const isLost = error instanceof ApiError && error.status === null && !signal?.aborted;
      if (!isLost || lostPollCount > MAX_LOST_POLL_COUNT) throw error;
    }
  }
  if (progress.status === 'failed') throw new ApiError('internal_error', 500);
  const file = await api.request<ArrayBuffer>({
    url: `${url}/file`,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  return new Uint8Array(file);
}
