import type { TranslationKey, Translator } from '@/i18n';
import { StorageWriteError } from '@/local-db/json-store';
import { ApiError } from '@/services/api/api-client';
import { showToast } from '@/store/toast.store';

/** Returns the general message for a failure. Handle a route's own error codes first. */
export function getErrorMessageKey(error: unknown): TranslationKey {
  if (error instanceof StorageWriteError) return 'common.errors.saveFailed';
  if (!(error instanceof ApiError)) return 'common.errors.unknown';
  if (error.failure === 'unreachable') return 'common.errors.unreachable';
  if (error.failure === 'timeout') return 'common.errors.timeout';
  if (error.failure === 'rate_limited') return 'common.errors.rateLimited';
  return (error.status ?? 0) >= 500 ? 'common.errors.server' : 'common.errors.unknown';
}

export function showErrorToast(t: Translator, error: unknown): void {
  showToast({ tone: 'error', message: t(getErrorMessageKey(error)) });
}

/** Runs a local write. Returns false, after showing why, when nothing was saved. */
export function trySave(t: Translator, save: () => void): boolean {
  try {
    save();
    return true;
  } catch (error) {
    showErrorToast(t, error);
    return false;
  }
}
