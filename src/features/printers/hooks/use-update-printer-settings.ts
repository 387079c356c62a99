import { trySave } from '@/components/error-messages';
import type { PrinterSettings } from '@/domain/device-settings';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/app-context';

/** On a full disk the change lasts until the app closes, and a toast says that it was not saved. */
export function useUpdatePrinterSettings(): (changes: Partial<PrinterSettings>) => void {
  const { t } = useTranslation();
  const updateSettings = useSettings((settings) => settings.updateSettings);
  return (changes) => void trySave(t, () => updateSettings(changes));
}
