import type { ReactElement } from 'react';

import { Button, Sheet, StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import { showToast } from '@/store/toast.store';

import type { TestPrint } from './use-test-print';
import { FAULT_ICONS } from './fault-icons';

export function TestPrintSheet(testPrint: TestPrint): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={testPrint.step.name !== 'idle'}
      onClose={testPrint.endTest}
      title={t('printers.test.title')}
      footer={<StepActions {...testPrint} />}
    >
      <StepMessage step={testPrint.step} />
    </Sheet>
  );
}

function StepMessage({ step }: Pick<TestPrint, 'step'>): ReactElement {
  const { t } = useTranslation();
  switch (step.name) {
    case 'question':
      return (
        <StateView
          icon="receipt-text-check-outline"
          title={t(step.isOtherMode ? 'printers.test.secondQuestion' : 'printers.test.question')}
          message={t('printers.test.questionHint')}
        />
      );
    case 'failed':
      return (
        <StateView
          icon={FAULT_ICONS[step.fault]}
          tone="warning"
          title={t(`printers.status.${step.fault}`)}
          message={t(`printers.advice.${step.fault}`)}
        />
      );
    case 'unclear':
      return (
        <StateView
          icon="printer-alert"
          tone="warning"
          title={t('printers.test.unclear')}
          message={t('printers.test.unclearAdvice')}
        />
      );
    default:
      return (
        <StateView
          icon="printer-outline"
          title={t('printers.test.printing')}
          message={t('printers.test.printingHint')}
        />
      );
  }
}

function StepActions({
  step,
  printPage,
  confirmClear,
  reportUnclear,
  endTest,
}: TestPrint): ReactElement {
  const { t } = useTranslation();

  function acceptTest(): void {
    confirmClear();
    showToast({ tone: 'success', message: t('printers.test.passed') });
  }

  switch (step.name) {
    case 'question':
      return (
        <>
          <Button icon="check" label={t('printers.test.yes')} onPress={acceptTest} />
          <Button
            variant="secondary"
            label={t(step.isOtherMode ? 'printers.test.stillNo' : 'printers.test.no')}
            onPress={reportUnclear}
          />
        </>
      );
    case 'failed':
      return <Button icon="refresh" label={t('common.actions.retry')} onPress={printPage} />;
    case 'unclear':
      return <Button label={t('common.actions.done')} onPress={endTest} />;
    default:
      return <Button isLoading label={t('printers.test.title')} onPress={printPage} />;
  }
}
