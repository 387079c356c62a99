import type { Office } from '@/domain/catalog';

import type { PickedFile } from '../services';
import type { ApiClient } from './api-client';
import { createUploadConfig } from './upload';

export function uploadLogo(api: ApiClient, file: PickedFile): Promise<Office> {
  return api.request({ method: 'PUT', url: '/office/logo', ...createUploadConfig(file) });
}

export function deleteLogo(api: ApiClient): Promise<Office> {
  return api.request({ method: 'DELETE', url: '/office/logo' });
}
