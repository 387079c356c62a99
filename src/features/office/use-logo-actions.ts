import { useState } from 'react';

import { getErrorMessageKey } from '@/components/error-messages';
import type { Office } from '@/domain/catalog';
import { type TranslationKey, useTranslation } from '@/i18n';
import { ApiError, type ApiFailure } from '@/services/api/api-client';
import { deleteLogo, uploadLogo } from '@/services/api/office-api';
import { requestConfirmation } from '@/store/confirmation.store';
import { useOffice } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

export const MAX_LOGO_MEGABYTES = 5;
const MAX_LOGO_BYTES = MAX_LOGO_MEGABYTES * 1024 ** 2;
const LOGO_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

const ERROR_KEYS: Partial<Record<ApiFailure, TranslationKey>> = {
  body_too_large: 'office.logo.errors.fileTooLarge',
  image_too_large: 'office.logo.errors.imageTooLarge',
  invalid_image: 'office.logo.errors.invalidImage',
};

type LogoAction = 'upload' | 'remove';

interface LogoActions {
  pendingAction: LogoAction | null;
  errorKey: TranslationKey | null;
  pickLogo: () => Promise<void>;
  removeLogo: () => Promise<void>;
}

export function useLogoActions(): LogoActions {
  const { t } = useTranslation();
  const { api, database, services, syncEngine } = useOffice();
  const [pendingAction, setPendingAction] = useState<LogoAction | null>(null);
  const [errorKey, setErrorKey] = useState<TranslationKey | null>(null);

  /** `requestChange` resolves with the new office row, or with null when nothing was sent. */
  async function runAction(
    action: LogoAction,
    requestChange: () => Promise<Office | null>,
  ): Promise<void> {
    if (!syncEngine.getStatus().isOnline) {
      setErrorKey('office.logo.errors.offline');
      return;
    }
    setErrorKey(null);
    setPendingAction(action);
    try {
      const office = await requestChange();
      if (office === null) return;
      database.storeServerRows({ offices: [office] });
      // A sync caches the logo as the server re-encoded it.
      await syncEngine.syncNow();
      const message = t(action === 'upload' ? 'office.logo.uploaded' : 'office.logo.removed');
      showToast({ tone: 'success', message });
    } catch (error) {
      const refusalKey = error instanceof ApiError ? ERROR_KEYS[error.failure] : undefined;
      setErrorKey(refusalKey ?? getErrorMessageKey(error));
    } finally {
      setPendingAction(null);
    }
  }

  async function uploadPickedFile(): Promise<Office | null> {
    const file = await services.files.pickFile(LOGO_MIME_TYPES);
    if (file === null) return null;
    if (file.sizeBytes <= MAX_LOGO_BYTES) return uploadLogo(api, file);
    setErrorKey('office.logo.errors.fileTooLarge');
    return null;
  }

  async function deleteAfterConfirmation(): Promise<Office | null> {
    const isConfirmed = await requestConfirmation({
      title: t('office.logo.removeTitle'),
      message: t('office.logo.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    return isConfirmed ? deleteLogo(api) : null;
  }

  return {
    pendingAction,
    errorKey,
    pickLogo: () => runAction('upload', uploadPickedFile),
    removeLogo: () => runAction('remove', deleteAfterConfirmation),
  };
}
