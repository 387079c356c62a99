import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';

import { showErrorToast } from '@/components/error-messages';
import { playHaptic } from '@/design-system';
import type { BillContext } from '@/domain/bill-context';
import type { Bill } from '@/domain/bills';
import { useTranslation } from '@/i18n';
import { getClockState, saveBill } from '@/store/office-actions';
import { useOffice } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { usePrintBill } from './use-print-bill';

interface IssueOptions {
  /** Runs after the save and before navigation: clear the form or release its discard guard. */
  onSaved?: () => void;
  /** Shown on the receipt and not stored. */
  changeDuePaisa?: number | null;
}

type IssueBill = (createBill: (context: BillContext) => Bill, options?: IssueOptions) => void;

/**
 * Returns a function that saves a bill, prints it and opens its receipt. The receipt covers the Sell
 * tab and replaces a ticket form. After a save, calls are ignored until the screen regains focus.
 */
export function useIssueBill(): IssueBill {
  const { t } = useTranslation();
  const office = useOffice();
  const printBill = usePrintBill();
  const hasIssued = useRef(false);

  useFocusEffect(
    useCallback(() => {
      hasIssued.current = false;
    }, []),
  );

  return (createBill, { onSaved, changeDuePaisa = null } = {}) => {
    if (hasIssued.current) return;
    if (getClockState(office) === 'wrong_date') {
      playHaptic('error');
      showToast({ tone: 'error', message: t('receipt.wrongDate') });
      return;
    }

    let bill: Bill;
    try {
      bill = saveBill(office, createBill);
    } catch (error) {
      playHaptic('error');
      showErrorToast(t, error);
      return;
    }
    hasIssued.current = true;
    playHaptic('save');
    printBill(bill, 'original');
    Keyboard.dismiss();
    onSaved?.();

    const href = {
      pathname: '/receipt/[id]',
      params: { id: bill.id, ...(changeDuePaisa !== null && { changeDuePaisa }) },
    } as const;
    if (bill.type === 'ticket') router.replace(href);
    else router.push(href);
  };
}
