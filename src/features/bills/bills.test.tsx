import type { Bill } from '@/domain/bills';
import { getShortCode } from '@/domain/qr-payload';
import { buildSale, buildScan, buildTicket, buildVoid } from '@test/factories';
import type { PushRecord } from '@test/fake-api';
import {
  act,
  advanceTime,
  fireEvent,
  press,
  renderApp,
  type RenderAppOptions,
  screen,
} from '@test/render-app';
import { createTestOffice } from '@test/test-office';

const SALE = buildSale({ customerName: 'Sita Chaudhary', printState: 'printed' });
const TICKET = buildTicket({ leadName: 'Maya Gurung' });
const EARLIER_TICKET = buildTicket({
  leadName: 'Tom Baker',
  createdAt: '2027-01-07T05:00:00.000Z',
});
const OLD_DATE = '2026-12-01';
const OLD_SALE = buildSale({ customerName: 'Gita Bote', createdAt: `${OLD_DATE}T05:00:00.000Z` });

function createBillRecord(bill: Bill): PushRecord {
  return bill.type === 'sale' ? { type: 'sale', data: bill } : { type: 'ticket', data: bill };
}

function renderBills(options: RenderAppOptions = {}, extraRecords: PushRecord[] = []) {
  const testOffice = createTestOffice();
  const billRecords = [OLD_SALE, EARLIER_TICKET, SALE, TICKET].map(createBillRecord);
  for (const record of [...billRecords, ...extraRecords]) testOffice.office.addRecord(record);
  return renderApp({ route: '/bills', testOffice, ...options });
}

function getListedNames(): string[] {
  const names = ['Sita', 'Maya', 'Tom', 'Gita'];
  return names.filter((name) => screen.queryAllByText(new RegExp(name)).length > 0);
}

async function enterQuery(query: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Bill no., name or code'), query);
  await advanceTime(100);
}

async function openVoidSheet(): Promise<void> {
  await press(/Maya Gurung/);
  await press('More actions');
  await press('Void bill');
  await advanceTime(500);
}

describe('the bill list', () => {
  it("shows today's sales and tickets offline", async () => {
    await renderBills({ isOnline: false });

    expect(getListedNames()).toEqual(['Sita', 'Maya']);
  });

  it('offers the last 7 days when a short code matches nothing today', async () => {
    await renderBills({ isOnline: false });

    await enterQuery(getShortCode(EARLIER_TICKET.code));
    await press('Look in the last 7 days');

    expect(getListedNames()).toEqual(['Tom']);
  });

  it('filters the bills that are not printed', async () => {
    await renderBills();

    await press('Not printed', 'radio');

    expect(getListedNames()).toEqual(['Maya']);
  });

  it.each([
    ['All', ['Sita', 'Maya', 'Tom']],
    ['Not printed', ['Maya']],
    ['Voided', ['Tom']],
    ['Not sent', ['Sita']],
  ])('lists under "%s" the last 7 days\' bills of %j', async (filterLabel, expectedNames) => {
    const { database } = await renderBills({ isOnline: false }, [
      { type: 'void', data: buildVoid({}, EARLIER_TICKET) },
    ]);
    const unsentSale = buildSale({ customerName: 'Sita Rai', printState: 'printed' });
    act(() => database.outbox.save({ type: 'bill', data: unsentSale }));

    await press('7 days', 'radio');
    await press(filterLabel, 'radio');

    expect(getListedNames()).toEqual(expectedNames);
  });

  it('fetches an older day from the server and opens its receipt with its void', async () => {
    const billVoid = buildVoid({ createdAt: OLD_SALE.createdAt }, OLD_SALE);
    const { device, database, view } = await renderBills({}, [{ type: 'void', data: billVoid }]);
    device.state.pickedDate = OLD_DATE;

    await press('Pick a day');
    await advanceTime(100);
    await press(/Gita Bote/);

    expect(view.getPathname()).toBe(`/receipt/${OLD_SALE.id}`);
    expect(database.voids.find(OLD_SALE.id)?.id).toBe(billVoid.id);
  });

  it('fetches every page of an older day', async () => {
    const sales = Array.from({ length: 150 }, () => buildSale({ createdAt: OLD_SALE.createdAt }));
    const { device } = await renderBills({}, sales.map(createBillRecord));
    device.state.pickedDate = OLD_DATE;

    await press('Pick a day');
    await advanceTime(100);
    await advanceTime(100);

    expect(screen.getByText(/151 bills/)).toBeOnTheScreen();
  });

  it('finds an older bill by its whole number', async () => {
    await renderBills();

    await enterQuery(OLD_SALE.billNo);
    await advanceTime(100);

    expect(getListedNames()).toEqual(['Gita']);
  });

  it('says that an older day needs the internet, and loads it on reconnection', async () => {
    const { device, t } = await renderBills({ isOnline: false });
    device.state.pickedDate = OLD_DATE;
    await press('Pick a day');
    expect(screen.getByText(t('bills.history.offline'))).toBeOnTheScreen();

    act(() => device.network.setOnline(true));
    await advanceTime(1000);

    expect(getListedNames()).toEqual(['Gita']);
  });

  it('retries an older day after a server error', async () => {
    const { device, api } = await renderBills();
    api.setFault({ type: 'api_error', status: 500, path: '/bills', requestCount: 1 });
    device.state.pickedDate = OLD_DATE;
    await press('Pick a day');
    await advanceTime(100);

    await press('Retry');

    expect(getListedNames()).toEqual(['Gita']);
  });
});

describe('voiding', () => {
  it('saves one void offline, with its reason and admin, however often it is tapped', async () => {
    const { database } = await renderBills({ signInAs: 'admin', isOnline: false });
    await openVoidSheet();
    await press('Billed twice', 'radio');

    const sheetButton = screen.getAllByRole('button', { name: 'Void bill' }).at(-1)!;
    fireEvent.press(sheetButton);
    fireEvent.press(sheetButton);
    await advanceTime(100);

    expect(database.voids.list()).toEqual([
      expect.objectContaining({
        billId: TICKET.id,
        codeId: TICKET.id,
        reason: 'Billed twice',
        adminName: 'Kamala Gurung',
      }),
    ]);
  });

  it('requires a reason', async () => {
    const { database, t } = await renderBills({ signInAs: 'admin' });
    await openVoidSheet();

    await press('Void bill');

    expect(screen.getByText(t('bills.void.reasonRequired'))).toBeOnTheScreen();
    expect(database.voids.list()).toEqual([]);
  });

  it('warns that the code was already used', async () => {
    const scan = buildScan({}, TICKET);
    const { t } = await renderBills({ signInAs: 'admin' }, [{ type: 'scan', data: scan }]);

    await openVoidSheet();

    expect(screen.getByText(t('bills.void.usedTitle'))).toBeOnTheScreen();
  });
});
