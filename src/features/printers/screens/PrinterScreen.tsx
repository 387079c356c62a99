import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { Button, Screen } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/app-context';

import { PaperSettings } from '../components/PaperSettings';
import { PrinterStatusCard } from '../components/PrinterStatusCard';
import { PrinterTypeChoices } from '../components/PrinterTypeChoices';
import { TestPrintSheet } from '../components/TestPrintSheet';
import { usePrinterStatus } from '../hooks/use-printer-status';
import { useTestPrint } from '../hooks/use-test-print';

export function PrinterScreen(): ReactElement {
  const { t } = useTranslation();
  const hasPrinter = useSettings((settings) => settings.printerType !== 'none');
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
