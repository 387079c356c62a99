import type { AppContainer } from '@/store/app-context';

const DETECTION_KEY = 'hasDetectedBuiltInPrinter';

/** Selects a Sunmi device's own printer once, so a later choice of "no printer" stays. */
export async function detectBuiltInPrinter(app: AppContainer): Promise<void> {
  const { services, deviceStore, settingsStore } = app;
  if (deviceStore.getString(DETECTION_KEY) || !(await services.sunmi.isAvailable())) return;
  const { printerType, updateSettings } = settingsStore.getState();
  if (printerType === 'none') updateSettings({ printerType: 'sunmi' });
  deviceStore.set(DETECTION_KEY, 'true');
}
