import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

import type { Bill } from '@/domain/bills';
import { getShortCode } from '@/domain/qr-payload';
import type { CameraPermission } from '@/services/services';
import {
  buildChhapan,
  buildCustomer,
  buildPass,
  buildProduct,
  buildSale,
  buildScan,
  buildTicket,
  buildVoid,
  TEST_DATE,
  TEST_OFFICE_ID,
} from '@test/factories';
import {
  act,
  advanceTime,
  fireEvent,
  press,
  renderApp,
  type RenderAppOptions,
  screen,
  within,
} from '@test/render-app';
import { createTestDevice, type TestDevice } from '@test/test-device';
import { createTestOffice } from '@test/test-office';

import { REPEAT_TIMEOUT_MS } from './repeat-filter';

const FRAME_INTERVAL_MS = 33;
const HOUR_MS = 3_600_000;
const ticket = buildTicket({ adults: 3, children: 1, foreigners: 0, leadName: 'Ram Mahato' });

/** Opens Scan as the guard, on a phone that has synced `bills`. */
function renderCheckpoint(options: RenderAppOptions = {}, bills: Bill[] = [ticket]) {
  const { testOffice = createTestOffice() } = options;
  for (const bill of bills) {
    testOffice.office.addRecord(
      bill.type === 'ticket' ? { type: 'ticket', data: bill } : { type: 'sale', data: bill },
    );
  }
  return renderApp({ signInAs: 'guard', route: '/scan', ...options, testOffice });
}

async function showCode(device: TestDevice, text: string, frameCount = 1) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    act(() => device.state.scanner?.onCodeRead(text));
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

async function admitTicket(device: TestDevice) {
  await showCode(device, ticket.code);
  await press('Confirm entry');
  await advanceTime(REPEAT_TIMEOUT_MS);
}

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

function expectSheetText(...texts: (string | RegExp)[]) {
  const sheet = within(screen.getByTestId('verdict-sheet'));
  for (const text of texts) expect(sheet.getByText(text)).toBeOnTheScreen();
}

function expectNoConfirmButton() {
  expect(screen.queryByRole('button', { name: 'Confirm entry' })).toBeNull();
}

beforeEach(() => jest.clearAllMocks());

describe('a verdict', () => {
  it("shows a valid ticket's party and saves nothing until Confirm", async () => {
    const { device, database } = await renderCheckpoint();

    await showCode(device, ticket.code);

    expectSheetText('VALID', 'Today, 26 Poush', 'Jungle pass', 'Ram Mahato', '3 adults, 1 child');
    await press('Not now');
    expect(database.scans.listByDate(TEST_DATE)).toEqual([]);
  });

  it("shows a purji's quantity and customer", async () => {
    const sale = buildSale({ customerName: 'Sita Chaudhary' });
    const { device } = await renderCheckpoint({}, [sale]);

    await showCode(device, buildPass(sale).code);

    expectSheetText('VALID', 'Grass purji', '3', 'bhari', 'Sita Chaudhary');
  });

  it('is announced to TalkBack', async () => {
    const { device } = await renderCheckpoint();

    await showCode(device, ticket.code);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'VALID. Today, 26 Poush. Jungle pass · 4 people',
    );
  });

  it.each([
    ['Not one of our codes', 'https://example.com'],
    ['From another office', buildTicket({}, { officeCode: 'KUMR' }).code],
    ['This code was changed', ticket.code.replace('-3004-', '-3009-')],
  ])('gives the cause of INVALID: %s', async (cause, text) => {
    const { device } = await renderCheckpoint();

    await showCode(device, text);

    expectSheetText('INVALID', cause);
    expectNoConfirmButton();
  });

  it('field case 10: stays USED when a pull precedes the push of the entry', async () => {
    const { device, office, database } = await renderCheckpoint({ isOnline: false }, []);
    await admitTicket(device);

    act(() => database.storeServerRows({ passes: [buildPass(ticket)] }));
    await advanceTime(HOUR_MS);
    await showCode(device, ticket.code);

    expect(office.listRecords('scan')).toEqual([]);
    expectSheetText('USED', 'First used at 10:45 am', 'Ram Mahato', 'Hari Thapa');
  });

  it('field case 17: does not wait for a network that never answers', async () => {
    const { device, database } = await renderCheckpoint();
    device.network.setFault({ type: 'no_answer' });

    await admitTicket(device);
    await showCode(device, ticket.code);

    expectSheetText('USED');
    expect(database.outbox.getCounts().pendingCount).toBe(2);
  });

  it.each([
    [
      "tomorrow's ticket",
      buildTicket({ visitDate: '2027-01-11' }),
      ['Not valid today', 'Valid on 27 Poush 2083'],
    ],
    ['a month-old purji', buildSale({ createdAt: '2026-12-10T05:00:00.000Z' }), ['EXPIRED']],
  ])('field case 18: refuses %s on a phone that has not synced', async (_name, bill, texts) => {
    const { device } = await renderCheckpoint({ isOnline: false }, []);

    await showCode(device, buildPass(bill).code);

    expectSheetText(...texts);
    expectNoConfirmButton();
  });

  it("field case 18: admits today's unsynced canoe ticket as unconfirmed", async () => {
    const { device } = await renderCheckpoint({ isOnline: false }, []);

    await showCode(device, buildTicket({ kind: 'canoe' }).code);

    expectSheetText('Valid signature, unconfirmed', 'Canoe ride', '4', 'people');
    await press('Confirm entry');
    expect(screen.getByText('4 entered today')).toBeOnTheScreen();
  });

  it.each([
    ['a trailing newline', `${ticket.code}\n`, 'USED'],
    ['upper case', ticket.code.toUpperCase(), 'INVALID'],
    ['an extra field', `${ticket.code}|1`, 'INVALID'],
  ])('field case 20: refuses a used code with %s', async (_name, text, title) => {
    const { device } = await renderCheckpoint();
    await admitTicket(device);

    await showCode(device, text);

    expectSheetText(title);
    expectNoConfirmButton();
  });
});

describe('Confirm entry', () => {
  it('records one entry however often it is tapped', async () => {
    const { device, office } = await renderCheckpoint();
    await showCode(device, ticket.code);
    const button = screen.getByRole('button', { name: 'Confirm entry' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1_000);

    expect(office.listRecords('scan')).toMatchObject([{ result: 'valid', headCount: 4 }]);
    expect(screen.queryByTestId('verdict-sheet')).toBeNull();
  });

  it.each([
    ['a void', { type: 'void', data: buildVoid({}, ticket) }, 'INVALID', 'invalid'],
    ["another gate's entry", { type: 'scan', data: buildScan({}, ticket) }, 'USED', 'used'],
  ] as const)('is stopped by %s that arrives under the sheet', async (_, record, title, result) => {
    const { device, office } = await renderCheckpoint();
    await showCode(device, ticket.code);
    office.addRecord(record);
    await advanceTime(1_000);

    await press('Confirm entry');
    await advanceTime(1_000);

    expectSheetText(title);
    const ownScans = office.listRecords('scan').filter(({ id }) => id !== record.data.id);
    expect(ownScans).toMatchObject([{ result }]);
  });

  it('keeps the sheet open and says so when the storage is full', async () => {
    const { device, database, t } = await renderCheckpoint({ isOnline: false });
    await showCode(device, ticket.code);
    device.stores.forEach((store) => (store.remainingWriteCount = 0));

    await press('Confirm entry');

    expectSheetText('VALID', t('common.errors.saveFailed'));
    device.stores.forEach((store) => (store.remainingWriteCount = Infinity));
    await press('Confirm entry');
    expect(database.scans.listByDate(TEST_DATE)).toHaveLength(1);
  });

  it('field case 13: works under a clock banner on a phone that is two hours slow', async () => {
    const { device, database, t } = await renderCheckpoint({ isOnline: false });
    device.state.clockOffsetMs = -2 * HOUR_MS;
    await advanceTime(60_000);

    await admitTicket(device);

    expect(screen.getByText(t('home.clock.skewed'))).toBeOnTheScreen();
    expect(database.scans.getFirstEntry(ticket.id)).toBeDefined();
  });

  it("field case 13: is stopped while the phone's date is wrong", async () => {
    const { device, database, t } = await renderCheckpoint({ isOnline: false });
    await showCode(device, ticket.code);
    device.state.clockOffsetMs = Date.parse('2010-01-01') - Date.now();

    await press('Confirm entry');

    expectSheetText('Cannot check', t('home.clock.wrong_date'));
    expectNoConfirmButton();
    expect(database.outbox.list()).toEqual([]);
  });
});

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

describe('the log', () => {
  it('marks the later of two entries as a duplicate and counts the party once', async () => {
    const { device, office } = await renderCheckpoint({ isOnline: false });
    await admitTicket(device);
    office.addRecord({ type: 'scan', data: buildScan({ at: '2027-01-10T04:00:00.000Z' }, ticket) });
    act(() => device.network.setOnline(true));
    await advanceTime(1_000);

    await press('4 entered today');

    const [laterRow, earlierRow] = screen.getAllByTestId('scan-log-row');
    expect(laterRow).toHaveTextContent(/10:45 am · Hari Thapa.*Duplicate entry/);
    expect(earlierRow).toHaveTextContent(/9:45 am · Hari Bote.*Entered$/);
  });

  it('says how long ago the phone synced', async () => {
    await renderCheckpoint({ route: '/scan-log', isOnline: false });

    await advanceTime(5 * 60_000 + 1_000);

    expect(screen.getByText('0 scans · Last synced 5 minutes ago')).toBeOnTheScreen();
    expect(screen.getByText('No scans today')).toBeOnTheScreen();
  });

  it('field case 19: keeps an offline entry on a voided ticket, which stays void', async () => {
    const { device, office } = await renderCheckpoint({ isOnline: false });
    office.addRecord({ type: 'void', data: buildVoid({}, ticket) });
    await advanceTime(10 * 60_000);
    await admitTicket(device);
    act(() => device.network.setOnline(true));
    await advanceTime(1_000);
    expect(office.listRecords('scan')).toMatchObject([{ result: 'valid', codeId: ticket.id }]);

    await showCode(device, ticket.code);

    expectSheetText('INVALID', 'Voided by the office');
    await press('Scan next');
    await press('4 entered today');
    expect(screen.getByText('Entered on a voided bill')).toBeOnTheScreen();
  });
});

describe("field case 11: a guard's phone gets the price list, customers and chhapans", () => {
  function createStockedOffice() {
    const testOffice = createTestOffice();
    testOffice.office.putEntity('product', buildProduct());
    testOffice.office.putEntity('customer', buildCustomer());
    testOffice.office.putEntity('chhapan', buildChhapan());
    return testOffice;
  }

  function countRows({ app }: Awaited<ReturnType<typeof renderApp>>): number[] {
    const { products, customers, chhapans } = app.databases.open(TEST_OFFICE_ID);
    return [products, customers, chhapans].map((repository) => repository.list().length);
  }

  it('when the guard becomes a clerk', async () => {
    const phone = await renderCheckpoint({ testOffice: createStockedOffice() });
    expect(countRows(phone)).toEqual([0, 0, 0]);

    phone.office.updateStaff(phone.staff.guard, { role: 'clerk' });
    await advanceTime(2_000);

    expect(countRows(phone)).toEqual([1, 1, 1]);
    expect(screen.getByRole('tab', { name: 'Sell' })).toBeOnTheScreen();
  });

  it('when a clerk signs in on it', async () => {
    const { testOffice, device, view } = await renderCheckpoint({
      testOffice: createStockedOffice(),
    });
    view.unmount();

    const phone = await renderApp({ signInAs: 'clerk', testOffice, device });

    expect(countRows(phone)).toEqual([1, 1, 1]);
  });
});
