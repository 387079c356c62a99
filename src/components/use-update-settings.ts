import type { DeviceSettings } from '@/domain/device-settings';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/app-context';

import { trySave } from './error-messages';

/** Returns a function that changes settings, and shows why when they could not be stored. */
export function useUpdateSettings(): (changes: Partial<DeviceSettings>) => void {
  const { t } = useTranslation();
  const updateSettings = useSettings((settings) => settings.updateSettings);
  return (changes) => void trySave(t, () => updateSettings(changes));
}
