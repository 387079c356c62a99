import type { AxiosRequestConfig } from 'axios';

import type { PickedFile } from '../services';

/** A file of several megabytes takes longer than the usual timeout on a mobile link. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the request options that send `file` as the multipart field `file`. */
export function createUploadConfig(file: PickedFile): AxiosRequestConfig<FormData> {
  const data = new FormData();
  file.appendTo(data, 'file');
  return { data, headers: { 'Content-Type': 'multipart/form-data' }, timeout: UPLOAD_TIMEOUT_MS };
}
