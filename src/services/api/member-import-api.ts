import type { Language } from '@/domain/device-settings';

import type { PickedFile } from '../services';
import { type ApiClient, ApiError, type Schemas } from './api-client';
import { createUploadConfig } from './upload';

export type ImportPreview = Schemas['ImportPreview'];
export type ImportResult = Schemas['ImportResult'];
export type ImportRow = Schemas['ImportRow'];
export type ImportFileProblem = Schemas['ImportFileProblem'];

export function previewMemberImport(api: ApiClient, file: PickedFile): Promise<ImportPreview> {
  return api.request({
    method: 'POST',
    url: '/member-imports/preview',
    ...createUploadConfig(file),
  });
}

export function importMembers(
  api: ApiClient,
  file: PickedFile,
  installationId: string,
): Promise<ImportResult> {
  return api.request({
    method: 'POST',
    url: '/member-imports',
    params: { installationId },
    ...createUploadConfig(file),
  });
}

export async function fetchMemberTemplate(api: ApiClient, language: Language): Promise<Uint8Array> {
  return new Uint8Array(
    await api.request<ArrayBuffer>({
      url: '/member-imports/template',
      params: { language },
      responseType: 'arraybuffer',
    }),
  );
}

/** Returns why the server refused the file, or null for any other error. */
export function getFileProblem(error: unknown): ImportFileProblem | null {
  if (!(error instanceof ApiError && error.failure === 'invalid_import_file')) return null;
  return (error.body as Schemas['ImportErrorResponse']).problem ?? null;
}
