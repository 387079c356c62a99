import { router } from 'expo-router';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { trySave } from '@/components/error-messages';
import { playHaptic } from '@/design-system';
import type { CashCount } from '@/domain/closings';
import { createUuid } from '@/domain/identifiers';
import { useFormatter, useTranslation } from '@/i18n';
import { requestConfirmation } from '@/store/confirmation.store';
import { getClockState } from '@/store/office-actions';
import { useOffice } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { describeCashDifference } from './closing-text';
import { useHandoverSlip } from './use-handover-slip';

/** Returns a function that confirms, saves and prints one closing, and then opens it. */
export function useCloseDay(onSaved: () => void): (cashCount: CashCount) => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const office = useOffice();
  const { printSlip } = useHandoverSlip();
  const hasClosed = useRef(false);
  const { database, services, session } = office;

  function saveClosing(cashCount: CashCount): void {
    const closing = database.closings.saveNew({
      ...cashCount,
      id: createUuid(services.getRandomBytes),
      officeId: session.officeId,
      clerkUid: session.staff.uid,
      clerkName: session.staff.name,
      deviceShort: session.deviceShort,
      createdAt: services.clock.getNow().toISOString(),
    });
    hasClosed.current = true;
    playHaptic('save');
    void printSlip(closing);
    onSaved();
    router.replace(`/closings/${closing.id}`);
  }

  return async (cashCount) => {
    if (hasClosed.current) return;
    if (getClockState(office) === 'wrong_date') {
      showToast({ tone: 'error', message: t('closings.close.wrongDate') });
      return;
    }
    Keyboard.dismiss();
    const { cashTotal } = database.closings.getOpenSummary(session.staff.uid);
    const isConfirmed = await requestConfirmation({
      title: describeCashDifference({ ...cashCount, cashTotal }, t, formatter),
      message: t('closings.close.confirmation', {
        amount: formatter.formatMoneyCompact(cashCount.countedCash),
      }),
      confirmLabel: t('closings.close.confirm'),
      cancelLabel: t('closings.close.countAgain'),
    });
    if (isConfirmed) trySave(t, () => saveClosing(cashCount));
  };
}
