import type { Closing } from '@/domain/closings';
import { printWithFeedback } from '@/features/receipt';
import { useTranslation } from '@/i18n';
import type { PaperDocument, PrintOutcome } from '@/printing';
import { useSettings } from '@/store/app-context';
import { getOfficePaperContext } from '@/store/bill-paper-context';
import { useOffice } from '@/store/office-context';

import { createClosingDocument } from './closing-document';

interface HandoverSlip {
  hasPrinter: boolean;
  createSlip: (closing: Closing) => PaperDocument;
  printSlip: (closing: Closing) => Promise<PrintOutcome>;
}

export function useHandoverSlip(): HandoverSlip {
  const { t } = useTranslation();
  const { database, printQueue } = useOffice();
  const settings = useSettings((allSettings) => allSettings);

  const createSlip = (closing: Closing): PaperDocument =>
    createClosingDocument(closing, getOfficePaperContext(database), settings);

  return {
    hasPrinter: settings.printerType !== 'none',
    createSlip,
    printSlip: (closing) =>
      printWithFeedback(t, {
        key: closing.id,
        failureTitle: t('closings.slip.printFailed'),
        print: () => printQueue.printDocument(createSlip(closing)),
      }),
  };
}
