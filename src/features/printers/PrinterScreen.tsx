import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { Button, Screen } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useHasPrinter } from '@/store/app-context';

import { PaperSettings } from './PaperSettings';
import { PrinterStatusCard } from './PrinterStatusCard';
import { PrinterTypeChoices } from './PrinterTypeChoices';
import { TestPrintSheet } from './TestPrintSheet';
import { usePrinterStatus } from './use-printer-status';
import { useTestPrint } from './use-test-print';

export function PrinterScreen(): ReactElement {
  const { t } = useTranslation();
  const hasPrinter = useHasPrinter();
  const statusCheck = usePrinterStatus();
  const testPrint = useTestPrint(statusCheck.checkStatus);

  return (
    <Screen
      title={t('printers.title')}
      onBack={goBack}
      footer={
        hasPrinter ? (
          <Button
            icon="printer-outline"
            label={t('printers.test.title')}
            onPress={testPrint.printPage}
          />
        ) : (
          <Button
            icon="bluetooth"
            label={t('printers.connect')}
            onPress={() => router.push('/pair-printer')}
          />
        )
      }
    >
      <PrinterStatusCard {...statusCheck} />
      <PrinterTypeChoices />
      {hasPrinter && <PaperSettings />}
      <TestPrintSheet {...testPrint} />
    </Screen>
  );
}
