import { AccessibilityInfo } from 'react-native';

import {
  buildPass,
  buildSale,
  buildScan,
  buildTicket,
  buildVoid,
  TEST_DATE,
} from '@test/factories';
import { act, advanceTime, fireEvent, press, screen } from '@test/render-app';
import {
  admitTicket,
  expectSheetText,
  renderCheckpoint,
  showCode,
  ticket,
} from '@test/scan-screen';

const HOUR_MS = 3_600_000;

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
