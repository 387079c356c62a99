import type { Translator } from '@/i18n';
import type { PrintOutcome } from '@/printing';
import { dismissToast, showToast } from '@/store/toast.store';

interface PrintRequest {
  /** Identifies what is printed, so that each document has at most one toast. */
  key: string;
  /** Opens the failure message. Defaults to "Not printed." */
  failureTitle?: string;
  /** Runs again on Retry. */
  print: () => Promise<PrintOutcome>;
}

/** Runs a print job. A failure shows a toast that names the cause and offers Retry. */
export async function printWithFeedback(
  t: Translator,
  request: PrintRequest,
): Promise<PrintOutcome> {
  const { failureTitle = t('receipt.print.failureTitle'), print } = request;
  const toastKey = `print/${request.key}`;
  dismissToast(toastKey);
  const outcome = await print();
  if (outcome.state === 'failed') {
    showToast({
      key: toastKey,
      tone: 'error',
      message: `${failureTitle} ${t(`receipt.print.faults.${outcome.fault}`)}`,
      action: {
        label: t('common.actions.retry'),
        onPress: () => void printWithFeedback(t, request),
      },
    });
  }
  return outcome;
}
