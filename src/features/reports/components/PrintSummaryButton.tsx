import { type ReactElement, useState } from 'react';

import { PaperView } from '@/components/PaperView';
import { IconButton, Sheet, Text } from '@/design-system';
import type { Report } from '@/domain/report';
import { printWithFeedback } from '@/features/receipt';
import { useTranslation } from '@/i18n';
import type { PaperDocument } from '@/printing';
import { useApp } from '@/store/app-context';
import { getOfficePaperContext } from '@/store/bill-paper-context';
import { useOffice } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { createDaySummaryDocument } from '../day-summary-document';
import { useReportClerk } from '../hooks/use-report-clerk';
import type { ReportGap } from '../report-gaps';

interface PrintSummaryButtonProps {
  report: Report;
  gaps: ReportGap[];
}

/** Prints a day's summary, or shows it when no printer is set up. */
export function PrintSummaryButton({ report, gaps }: PrintSummaryButtonProps): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useApp();
  const { database, printQueue, services } = useOffice();
  const clerk = useReportClerk();
  const [isPrinting, setIsPrinting] = useState(false);
  const [shownDocument, setShownDocument] = useState<PaperDocument | null>(null);

  async function printSummary(): Promise<void> {
    const document = createDaySummaryDocument(report, {
      ...getOfficePaperContext(database),
      settings: settingsStore.getState(),
      clerkName: clerk?.name ?? null,
      gaps,
      printedAt: services.clock.getNow(),
    });
    setIsPrinting(true);
    const { state } = await printWithFeedback(t, {
      key: `summary/${report.range.startDate}`,
      print: () => printQueue.printDocument(document),
    });
    setIsPrinting(false);
    if (state === 'shown') setShownDocument(document);
    if (state === 'printed') showToast({ tone: 'success', message: t('reports.print.done') });
  }

  return (
    <>
      <IconButton
        icon="printer-outline"
        variant="outline"
        size="large"
        label={t('reports.print.action')}
        disabled={isPrinting}
        onPress={() => void printSummary()}
      />
      {shownDocument && (
        <Sheet isOpen onClose={() => setShownDocument(null)} title={t('reports.paper.title')}>
          <Text color="muted">{t('reports.print.noPrinter')}</Text>
          <PaperView document={shownDocument} />
        </Sheet>
      )}
    </>
  );
}
