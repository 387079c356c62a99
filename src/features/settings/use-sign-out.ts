import { useState } from 'react';

import { useTranslation } from '@/i18n';
import { useSessionState } from '@/store/app-context';
import { requestConfirmation } from '@/store/confirmation.store';
import { useOffice } from '@/store/office-context';

/** Sends what it can, then asks, naming how many records would stay on the phone. */
export function useSignOut(): { isSyncing: boolean; signOut: () => Promise<void> } {
  const { t } = useTranslation();
  const { database, syncEngine } = useOffice();
  const endSession = useSessionState((state) => state.endSession);
  const [isSyncing, setIsSyncing] = useState(false);

  async function signOut(): Promise<void> {
    if (database.outbox.getUnsentCount() > 0 && syncEngine.getStatus().isOnline) {
      setIsSyncing(true);
      await syncEngine.syncNow();
      setIsSyncing(false);
    }
    const unsentCount = database.outbox.getUnsentCount();
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message:
        unsentCount > 0
          ? t('settings.signOut.unsent', { count: unsentCount })
          : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await endSession('requested');
  }

  return { isSyncing, signOut };
}
