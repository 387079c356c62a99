import { type ReactElement, useSyncExternalStore } from 'react';
import type { ViewStyle } from 'react-native';

import { Button, type IconName, StatusPill, type Tone } from '@/design-system';
import { parseBillNumber } from '@/domain/bill-number';
import type { Bill, PrintState } from '@/domain/bills';
import { useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';

import { usePrintBill } from './use-print-bill';

type DisplayedPrintState = PrintState | 'printing';

const APPEARANCES: Record<DisplayedPrintState, { tone: Tone | 'header'; icon: IconName }> = {
  printing: { tone: 'header', icon: 'printer-outline' },
  printed: { tone: 'success', icon: 'printer-check' },
  failed: { tone: 'danger', icon: 'printer-alert' },
  unprinted: { tone: 'warning', icon: 'printer-off-outline' },
};

/** The state of the bill's latest job since launch, or else its stored state. */
function usePrintState(bill: Bill): DisplayedPrintState {
  const { printQueue } = useOffice();
  const jobState = useSyncExternalStore(
    printQueue.subscribe,
    () => printQueue.getJobStatus(bill.id)?.state,
  );
  return jobState === undefined || jobState === 'shown' ? bill.printState : jobState;
}

export function PrintStatusPill({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const state = usePrintState(bill);
  return (
    <StatusPill
      {...APPEARANCES[state]}
      testID="print-status"
      label={t(`receipt.print.states.${state}`)}
    />
  );
}

/**
 * Prints the original of this phone's bill if no printer has been sent it, and otherwise a copy.
 * Another phone's `printState` may be out of date, so its bills always print as copies.
 */
export function PrintButton({ bill, style }: { bill: Bill; style: ViewStyle }): ReactElement {
  const { t } = useTranslation();
  const printBill = usePrintBill();
  const state = usePrintState(bill);
  const { deviceShort } = useOffice().session;
  const isOriginal =
    state === 'unprinted' && parseBillNumber(bill.billNo)?.deviceShort === deviceShort;
  return (
    <Button
      style={style}
      variant="secondary"
      icon="printer-outline"
      label={t(isOriginal ? 'receipt.printOriginal' : 'receipt.reprint')}
      isLoading={state === 'printing'}
      onPress={() => printBill(bill, isOriginal ? 'original' : 'copy')}
    />
  );
}
