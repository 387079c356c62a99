import type { Office } from '@/domain/catalog';

import type { PickedFile } from '../services';
import type { ApiClient } from './api-client';

/** A photograph takes longer than the usual timeout on a mobile link. */
const UPLOAD_TIMEOUT_MS = 120_000;

export function uploadLogo(api: ApiClient, file: PickedFile): Promise<Office> {
  const data = new FormData();
  file.appendTo(data, 'file');
  return api.request({
    method: 'PUT',
    url: '/office/logo',
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function deleteLogo(api: ApiClient): Promise<Office> {
  return api.request({ method: 'DELETE', url: '/office/logo' });
}
