import { AppState, type AppStateStatus } from 'react-native';

import { getShortCode } from '@/domain/qr-payload';
import type { CameraPermission } from '@/services/services';
import { buildTicket, TEST_DATE } from '@test/factories';
import { act, advanceTime, fireEvent, press, screen } from '@test/render-app';
import {
  admitTicket,
  expectSheetText,
  renderCheckpoint,
  showCode,
  ticket,
} from '@test/scan-screen';
import { createTestDevice } from '@test/test-device';
import { createTestOffice } from '@test/test-office';

import { REPEAT_TIMEOUT_MS } from './repeat-filter';

async function typeCode(text: string) {
  await press('Type the code');
  fireEvent.changeText(screen.getByLabelText('Code under the QR'), text);
  await press('Check code');
}

async function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(([event]) => event === 'change').map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(state)));
  await advanceTime(0);
}

beforeEach(() => jest.clearAllMocks());

describe('the camera', () => {
  it('field case 15: makes one sheet and one record of a code that stays in view', async () => {
    const { device, database, t } = await renderCheckpoint();
    await showCode(device, ticket.code, 30);
    await press('Confirm entry');

    await showCode(device, ticket.code, 90);

    expect(screen.queryByTestId('verdict-sheet')).toBeNull();
    expect(screen.getByText(t('scanning.hints.repeat'))).toBeOnTheScreen();
    expect(database.scans.listByDate(TEST_DATE)).toHaveLength(1);
  });

  it('field case 15: shows USED when the code leaves the view and returns', async () => {
    const { device } = await renderCheckpoint();
    await admitTicket(device);

    await showCode(device, ticket.code);

    expectSheetText('USED');
  });

  it('records a refusal once for each presentation', async () => {
    const { device, database } = await renderCheckpoint();
    await showCode(device, 'not a ticket', 30);
    await press('Scan next');
    await showCode(device, 'not a ticket', 60);
    expect(database.scans.listByDate(TEST_DATE)).toHaveLength(1);

    await advanceTime(REPEAT_TIMEOUT_MS);
    await showCode(device, 'not a ticket', 30);

    expect(database.scans.listByDate(TEST_DATE)).toHaveLength(2);
  });

  it('reads the next code at once after Confirm', async () => {
    const nextTicket = buildTicket({ leadName: 'Gita Rai' });
    const { device } = await renderCheckpoint({}, [ticket, nextTicket]);
    await showCode(device, ticket.code);
    await showCode(device, nextTicket.code);
    await press('Confirm entry');

    await showCode(device, nextTicket.code);

    expectSheetText('VALID', 'Gita Rai');
  });

  it.each([
    ['another tab', () => press('More', 'tab'), () => press('Scan', 'tab')],
    ['another screen', () => press(/entered today/), () => press('Back')],
    ['another app', () => setAppState('background'), () => setAppState('active')],
  ])('field case 16: is off, with the torch, behind %s', async (_name, leave, comeBack) => {
    const { device } = await renderCheckpoint();
    await press('Turn the torch on');
    expect(device.state.scanner?.isTorchOn).toBe(true);

    await leave();
    expect(device.state.scanner).toBeNull();
    await comeBack();

    expect(device.state.scanner?.isTorchOn).toBe(false);
    await showCode(device, ticket.code);
    expectSheetText('VALID');
  });
});

describe('the camera permission', () => {
  function renderWithPermission(permission: CameraPermission) {
    const testOffice = createTestOffice();
    const device = createTestDevice(testOffice.api);
    device.state.cameraPermission = permission;
    return renderCheckpoint({ testOffice, device });
  }

  it.each(['undetermined', 'denied'] as const)('is explained and asked when %s', async (state) => {
    const { device, t } = await renderWithPermission(state);
    expect(screen.getByText(t(`scanning.camera.${state}.message`))).toBeOnTheScreen();
    expect(device.state.scanner).toBeNull();

    await press('Allow camera');

    expect(device.state.scanner).not.toBeNull();
  });

  it.each(['denied', 'blocked'] as const)('can be granted in settings when %s', async (state) => {
    const { device } = await renderWithPermission(state);

    await press('Open settings');
    await setAppState('background');
    device.state.cameraPermission = 'granted';
    await setAppState('active');

    expect(device.state.openedSettingsPages).toEqual(['app']);
    expect(device.state.scanner).not.toBeNull();
  });

  it.each(['undetermined', 'denied', 'blocked'] as const)(
    'is not needed for manual entry when %s',
    async (state) => {
      await renderWithPermission(state);

      await typeCode(getShortCode(ticket.code));

      expectSheetText('VALID');
    },
  );

  it('is followed by a retry button and manual entry when the camera fails to start', async () => {
    const { device } = await renderCheckpoint();

    act(() => device.state.scanner?.onUnavailable());

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type the code' })).toBeOnTheScreen();
    await press('Retry');
    expect(device.state.scanner).not.toBeNull();
  });
});

describe('manual entry', () => {
  it('keeps an UNKNOWN short code for correction', async () => {
    await renderCheckpoint();

    await typeCode('0000-0000');

    expectSheetText('UNKNOWN');
    await press('Correct the code');
    expect(screen.getByDisplayValue('0000-0000')).toBeOnTheScreen();
  });

  it.each(['', '9F3A', ticket.billNo])('asks for the code instead of %j', async (text) => {
    const { database, t } = await renderCheckpoint();

    await typeCode(text);

    expect(screen.getByText(t('scanning.manualEntry.incomplete'))).toBeOnTheScreen();
    expect(database.scans.listByDate(TEST_DATE)).toEqual([]);
  });

  it('is not followed by USED when the QR code of the same ticket is in view', async () => {
    const { device } = await renderCheckpoint();
    await typeCode(getShortCode(ticket.code));
    await press('Confirm entry');

    await showCode(device, ticket.code);

    expect(screen.queryByTestId('verdict-sheet')).toBeNull();
  });
});
