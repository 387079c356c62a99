import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/app-context';

/** The selected printer's name, or "No printer". */
export function usePrinterName(): string {
  const { t } = useTranslation();
  const printerType = useSettings((settings) => settings.printerType);
  const printerName = useSettings((settings) => settings.printerName);
  if (printerType === 'bluetooth' && printerName) return printerName;
  return t(`printers.types.${printerType}.title`);
}
