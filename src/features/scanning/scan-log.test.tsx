import {
  buildChhapan,
  buildCustomer,
  buildProduct,
  buildScan,
  buildVoid,
  TEST_OFFICE_ID,
} from '@test/factories';
import { act, advanceTime, press, renderApp, screen } from '@test/render-app';
import {
  admitTicket,
  expectSheetText,
  renderCheckpoint,
  showCode,
  ticket,
} from '@test/scan-screen';
import { createTestOffice } from '@test/test-office';

beforeEach(() => jest.clearAllMocks());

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
