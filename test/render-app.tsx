import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { DeviceSettings } from '@/domain/device-settings';
import { getTranslator } from '@/i18n';
import { AppProviders } from '@/providers/AppProviders';
import { createAppContainer } from '@/providers/create-app-container';
import { SIMULATED_PRINTER_SETTINGS } from '@dev/printer/printer-simulation';

import { TEST_INSTANT } from './factories';
import { createTestDevice, type TestDevice } from './test-device';
import { createTestOffice, type TestOffice } from './test-office';
import { startTestPhone } from './test-phone';

export { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

export interface RenderAppOptions {
  /** Who signs in and syncs before the first render; null keeps the device's stored session, if any. */
  signInAs?: keyof TestOffice['staff'] | null;
  route?: string;
  /** Pass one to put rows on the server first. */
  testOffice?: TestOffice;
  /** Pass an earlier render's device to restart the app on it. */
  device?: TestDevice;
  /** The defaults are English and a paired simulated printer. */
  settings?: Partial<DeviceSettings>;
  isOnline?: boolean;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TEST_INSTANT) });
});

/** Renders the whole app against the fake API, with fake timers that start at `TEST_INSTANT`. */
export async function renderApp(options: RenderAppOptions = {}) {
  const {
    signInAs = 'clerk',
    route = '/',
    testOffice = createTestOffice(),
    isOnline = true,
  } = options;
  const { device = createTestDevice(testOffice.api) } = options;
  if (signInAs !== null) {
    const phone = await startTestPhone(testOffice, testOffice.staff[signInAs], device);
    phone.syncEngine.stop();
  }
  device.network.setOnline(isOnline);

  const app = createAppContainer(device.services);
  app.settingsStore
    .getState()
    .updateSettings({ ...SIMULATED_PRINTER_SETTINGS, ...options.settings });
  const { language, nepaliNumberingSystem } = app.settingsStore.getState();
  const view = renderRouter('app', {
    initialUrl: route,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders app={app}>{children}</AppProviders>
    ),
  });
  await advanceTime(0);

  return {
    ...testOffice,
    testOffice,
    device,
    app,
    view,
    database: app.databases.open(testOffice.office.id),
    t: getTranslator(language, language === 'ne' ? nepaliNumberingSystem : 'latin'),
  };
}

/** Runs the timers and promises of the next `durationMs`, such as a sync or a print. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the topmost control with that name, and lets what it starts finish. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime(100);
}

/** Replaces the text of each field, by its label. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime(0);
}
