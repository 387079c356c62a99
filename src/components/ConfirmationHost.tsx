import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/design-system';
import { useTranslation } from '@/i18n';
import { answerConfirmation, useConfirmationStore } from '@/store/confirmation.store';

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const request = useConfirmationStore((state) => state.request);
  if (request === null) return null;
  return (
    <ConfirmDialog
      isOpen
      title={request.title}
      message={request.message}
      confirmLabel={request.confirmLabel}
      cancelLabel={request.cancelLabel ?? t('common.actions.cancel')}
      isDestructive={request.isDestructive}
      onConfirm={() => answerConfirmation(true)}
      onCancel={() => answerConfirmation(false)}
    />
  );
}
