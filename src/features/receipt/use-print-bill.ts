import { useCallback } from 'react';

import { getSequenceText } from '@/domain/bill-number';
import type { Bill } from '@/domain/bills';
import { useFormatter, useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';

import { printWithFeedback } from './print-feedback';

/** `original` prints a copy when part of the original may be on paper already. */
type PrintBill = (bill: Bill, version: 'original' | 'copy') => void;

/** Returns a function that queues a bill's print job and returns at once. */
export function usePrintBill(): PrintBill {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const { printQueue } = useOffice();
  return useCallback(
    ({ id, billNo }, version) =>
      void printWithFeedback(t, {
        key: id,
        failureTitle: t(`receipt.print.billFailureTitles.${version}`, {
          sequence: formatDigits(getSequenceText(billNo)),
        }),
        print: () => (version === 'copy' ? printQueue.reprintBill(id) : printQueue.printBill(id)),
      }),
    [t, formatDigits, printQueue],
  );
}
