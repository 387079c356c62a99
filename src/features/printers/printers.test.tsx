import type { DeviceSettings } from '@/domain/device-settings';
import { SIMULATED_PRINTER_DEVICE } from '@dev/printer/simulated-bluetooth';
import { loadRasterizerResources } from '@test/rasterizer-resources';
import { advanceTime, fireEvent, renderApp, screen } from '@test/render-app';
import { createTestDevice } from '@test/test-device';
import { createTestOffice } from '@test/test-office';

const NO_PRINTER = { printerType: 'none', printerAddress: null, printerName: null } as const;
const PRINT_DURATION_MS = 10_000;

async function press(name: string | RegExp, durationMs = 1500, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(durationMs);
}

async function openPrinterScreen(settings: Partial<DeviceSettings> = {}) {
  const { app, device } = await renderApp({ route: '/printer', settings });
  await advanceTime(1000);
  return { ...device, getSettings: app.settingsStore.getState };
}

beforeAll(() => loadRasterizerResources());

describe('the printer screen', () => {
  it('is closed to guards', async () => {
    await renderApp({ signInAs: 'guard', route: '/printer' });

    expect(screen.getByText('Not for your role')).toBeOnTheScreen();
  });

  it('names a fault and what to do after checking again', async () => {
    const { printer } = await openPrinterScreen();
    expect(screen.getByText('Ready')).toBeOnTheScreen();

    printer.store.setState({ hasPaper: false });
    await press('Check again');

    expect(screen.getByText('Out of paper')).toBeOnTheScreen();
    expect(screen.getByText(/Put in a new roll/)).toBeOnTheScreen();
  });

  it('saves the paper width and the cut switch', async () => {
    const { getSettings } = await openPrinterScreen();

    await press('80 mm', 0, 'radio');
    await press(/Cut the paper/, 0, 'switch');

    expect(getSettings()).toMatchObject({ paperMm: 80, cutsPaper: true });
  });

  it('releases the Bluetooth printer when no printer is chosen', async () => {
    const { bluetooth } = await openPrinterScreen();

    await press(/No printer/, 0, 'radio');
    await advanceTime(4000);

    expect(screen.getByText('Bills show on screen')).toBeOnTheScreen();
    expect(bluetooth.store.getState().isConnected).toBe(false);
  });

  it('selects a Sunmi printer at first launch, but not again after "No printer"', async () => {
    const testOffice = createTestOffice();
    const device = createTestDevice(testOffice.api);
    device.sunmi.store.setState({ isPresent: true });
    const options = { testOffice, device, route: '/printer', settings: NO_PRINTER };

    const firstLaunch = await renderApp(options);
    expect(firstLaunch.app.settingsStore.getState().printerType).toBe('sunmi');
    await press(/No printer/, 0, 'radio');
    firstLaunch.view.unmount();
    const secondLaunch = await renderApp({ ...options, signInAs: null });

    expect(secondLaunch.app.settingsStore.getState().printerType).toBe('none');
  });
});

describe('the test print', () => {
  it('keeps the other image mode when only that one prints clearly', async () => {
    const { printer, getSettings } = await openPrinterScreen();
    printer.store.setState({ unsupportedImageMode: 'raster' });

    await press('Test print', PRINT_DURATION_MS);
    expect(screen.getByText('Did it print clearly?')).toBeOnTheScreen();
    await press('No, try another way', PRINT_DURATION_MS);
    await press('Yes, it is clear');

    expect(printer.store.getState().jobs.map((job) => job.isGarbled)).toEqual([true, false]);
    expect(getSettings().imageMode).toBe('column');
  });

  it('restores the image mode and gives advice when neither is clear', async () => {
    const { getSettings } = await openPrinterScreen();

    await press('Test print', PRINT_DURATION_MS);
    await press('No, try another way', PRINT_DURATION_MS);
    await press('No, still not clear');

    expect(screen.getByText('Check the printer')).toBeOnTheScreen();
    expect(getSettings().imageMode).toBe('raster');
  });

  it('can be retried after a failure', async () => {
    const { printer } = await openPrinterScreen();
    printer.store.setState({ isPoweredOn: false });

    await press('Test print', PRINT_DURATION_MS);
    expect(screen.getByRole('heading', { name: 'Printer is off' })).toBeOnTheScreen();
    printer.store.setState({ isPoweredOn: true });
    await press('Retry', PRINT_DURATION_MS);

    expect(printer.store.getState().jobs).toHaveLength(1);
  });
});

describe('pairing', () => {
  it('lists paired devices first, then the likely printer, and selects it once paired', async () => {
    const { getSettings } = await openPrinterScreen(NO_PRINTER);

    await press('Connect a printer');
    await press('Search for printers');
    const names = screen.getAllByText(/Earbuds|MPT-II|Unnamed/).map((text) => text.props.children);
    expect(names).toEqual(['Earbuds', 'MPT-II', 'Unnamed device']);
    await press(/MPT-II/);
    await advanceTime(1000);

    expect(getSettings().printerAddress).toBe(SIMULATED_PRINTER_DEVICE.address);
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('says that pairing failed and leaves the settings unchanged', async () => {
    const { bluetooth, getSettings } = await openPrinterScreen(NO_PRINTER);
    bluetooth.store.setState({ failsPairing: true });

    await press('Connect a printer');
    await press('Search for printers');
    await press(/MPT-II/);

    expect(screen.getByText(/Could not pair/)).toBeOnTheScreen();
    expect(getSettings()).toMatchObject(NO_PRINTER);
  });

  it.each([
    ['Bluetooth is off', { adapterState: 'off' }, 'Turn on Bluetooth', ['bluetooth']],
    ['Allow nearby devices', { permission: 'denied' }, 'Allow', []],
    ['Permission is turned off', { permission: 'blocked' }, 'Open settings', ['app']],
  ] as const)(
    'says "%s" until the cause is removed',
    async (title, problem, action, expectedPages) => {
      const { bluetooth, state } = await openPrinterScreen(NO_PRINTER);
      bluetooth.store.setState(problem);

      await press('Connect a printer');
      await press(action);
      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(state.openedSettingsPages).toEqual(expectedPages);
      bluetooth.store.setState({ adapterState: 'on', permission: 'granted' });
      await advanceTime(1500);

      expect(screen.getByText('Earbuds')).toBeOnTheScreen();
    },
  );

  it.each([
    ['Location is off', { isLocationOff: true }],
    ['No new printer found', { findsNothing: true }],
  ])('says "%s" after a search, and still lists paired devices', async (title, problem) => {
    const { bluetooth } = await openPrinterScreen(NO_PRINTER);
    bluetooth.store.setState(problem);

    await press('Connect a printer');
    await press('Search for printers');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText('Earbuds')).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Allow location to search'],
    ['blocked', 'Location permission is off'],
  ] as const)('explains a location permission that is %s', async (permission, title) => {
    const { bluetooth } = await openPrinterScreen(NO_PRINTER);
    await press('Connect a printer');
    jest.spyOn(bluetooth, 'requestPermission').mockResolvedValue(permission);

    await press('Search for printers');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('cancels discovery when the screen closes', async () => {
    const { bluetooth } = await openPrinterScreen(NO_PRINTER);
    const cancelDiscovery = jest.spyOn(bluetooth, 'cancelDiscovery');

    await press('Connect a printer');
    await press('Search for printers', 100);
    await press('Back', 100);

    expect(cancelDiscovery).toHaveBeenCalledTimes(1);
  });
});
