import { useRef, useState } from 'react';

import { useUpdateSettings } from '@/components/use-update-settings';
import type { PrinterSettings } from '@/domain/device-settings';
import type { PrintFault } from '@/printing/print-outcome';
import { useSettings } from '@/store/app-context';
import { useOffice } from '@/store/office-context';

type ImageMode = PrinterSettings['imageMode'];

export type TestPrintStep =
  | { name: 'idle' | 'printing' | 'unclear' }
  | { name: 'question'; isOtherMode: boolean }
  | { name: 'failed'; fault: PrintFault };

export interface TestPrint {
  step: TestPrintStep;
  printPage: () => void;
  confirmClear: () => void;
  reportUnclear: () => void;
  endTest: () => void;
}

const OTHER_IMAGE_MODE: Record<ImageMode, ImageMode> = { raster: 'column', column: 'raster' };

/** The other image mode is kept only when the user confirms that it printed clearly. */
export function useTestPrint(onJobEnded: () => void): TestPrint {
  const imageMode = useSettings((settings) => settings.imageMode);
  const updateSettings = useUpdateSettings();
  const { printQueue } = useOffice();
  const [step, setStep] = useState<TestPrintStep>({ name: 'idle' });
  /** Set while the other mode is on trial. */
  const modeToRestore = useRef<ImageMode | null>(null);

  async function printPage(): Promise<void> {
    const printingStep: TestPrintStep = { name: 'printing' };
    setStep(printingStep);
    const outcome = await printQueue.printTestPage();
    onJobEnded();
    const nextStep: TestPrintStep =
      outcome.state === 'failed'
        ? { name: 'failed', fault: outcome.fault }
        : { name: 'question', isOtherMode: modeToRestore.current !== null };
    // The user may have closed the sheet while the page was printing.
    setStep((currentStep) => (currentStep === printingStep ? nextStep : currentStep));
  }

  function restoreImageMode(): void {
    if (modeToRestore.current) updateSettings({ imageMode: modeToRestore.current });
    modeToRestore.current = null;
  }

  return {
    step,
    printPage: () => void printPage(),
    confirmClear() {
      modeToRestore.current = null;
      setStep({ name: 'idle' });
    },
    reportUnclear() {
      if (modeToRestore.current) {
        restoreImageMode();
        setStep({ name: 'unclear' });
        return;
      }
      modeToRestore.current = imageMode;
      updateSettings({ imageMode: OTHER_IMAGE_MODE[imageMode] });
      void printPage();
    },
    endTest() {
      restoreImageMode();
      setStep({ name: 'idle' });
    },
  };
}
