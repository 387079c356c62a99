import { buildSale, buildTicket, buildVoid, TEST_DATE } from '@test/factories';
import { act, advanceTime, fireEvent, renderApp, screen } from '@test/render-app';
import { createTestOffice, type TestOffice } from '@test/test-office';

import { aggregateBills } from '@/domain/report-rows';

const route = '/reports';

/** Rs 150 in cash by the clerk, and Rs 1,750 digitally by the second clerk. */
function createOfficeWithBills(): TestOffice {
  const testOffice = createTestOffice();
  const { uid: clerkUid } = testOffice.staff.secondClerk;
  testOffice.office.addRecord({ type: 'sale', data: buildSale() });
  testOffice.office.addRecord({
    type: 'ticket',
    data: buildTicket({ clerkUid, payment: 'digital' }),
  });
  const rows = aggregateBills(TEST_DATE, [buildTicket()], {
    findVoid: () => undefined,
    findProduct: () => undefined,
    findTicketType: () => undefined,
    findStaffName: () => undefined,
  });
  testOffice.api.setRoute('GET /reports', () => rows);
  return testOffice;
}

function addStalePhone({ api }: TestOffice, { uid, name }: { uid: string; name: string }): void {
  const lastSyncAt = '2027-01-09T10:00:00.000Z';
  api.setRoute('GET /installations', () => [
    { deviceShort: 'D07', lastStaffUid: uid, lastStaffName: name, lastSyncAt },
  ]);
}

async function pressControl(name: string): Promise<void> {
  fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name));
  await advanceTime(100);
}

function expectTotal(text: string): void {
  expect(screen.getByTestId('report-total')).toHaveTextContent(text);
}

describe('the day report', () => {
  it('shows an admin the office, offline, with cash and digital apart', async () => {
    const testOffice = createOfficeWithBills();
    await renderApp({ signInAs: 'admin', route, testOffice, isOnline: false });
    expectTotal('Rs 1,900.00');
    expect(screen.getByTestId('report-cash')).toHaveTextContent('150');
    expect(screen.getByTestId('report-digital')).toHaveTextContent('1,750');
    expect(screen.getByText('Sunita Tamang')).toBeOnTheScreen();
    expect(screen.getByText(/This phone last synced/)).toBeOnTheScreen();
  });

  it('shows a clerk only their own takings, and no export', async () => {
    const { t } = await renderApp({ route, testOffice: createOfficeWithBills() });
    expectTotal('Rs 150.00');
    expect(screen.queryByLabelText(t('reports.export.title'))).toBeNull();
  });

  it('counts unsent and rejected bills', async () => {
    const { database } = await renderApp({ route, isOnline: false });
    const rejectedSale = buildSale();
    act(() => {
      database.outbox.save({ type: 'bill', data: buildSale() });
      database.outbox.save({ type: 'bill', data: rejectedSale });
      database.outbox.setSyncState(rejectedSale.id, 'conflict', 'malformed');
    });
    expectTotal('Rs 300.00');
    expect(screen.getByText('Includes 2 records not sent yet.')).toBeOnTheScreen();
  });

  it('lists a voided bill and leaves it out of the total', async () => {
    const testOffice = createOfficeWithBills();
    const ticket = buildTicket();
    testOffice.office.addRecord({ type: 'ticket', data: ticket });
    testOffice.office.addRecord({ type: 'void', data: buildVoid({}, ticket) });
    await renderApp({ route, testOffice });
    expectTotal('Rs 150.00');
    expect(screen.getByText(/Entered twice/)).toBeOnTheScreen();
  });

  it('still names a phone that has not synced after an offline restart', async () => {
    const testOffice = createOfficeWithBills();
    addStalePhone(testOffice, testOffice.staff.secondClerk);
    const { device, view } = await renderApp({ signInAs: 'admin', route, testOffice });
    await advanceTime(100);
    view.unmount();
    await renderApp({ signInAs: null, route, testOffice, device, isOnline: false });
    expect(
      screen.getByText(/D07 \(Sunita Tamang\) last synced 25 Poush, 3:45 pm/),
    ).toBeOnTheScreen();
  });

  it("does not name a guard's phone, which makes no bills", async () => {
    const testOffice = createOfficeWithBills();
    addStalePhone(testOffice, testOffice.staff.guard);
    const { t, database } = await renderApp({ signInAs: 'admin', route, testOffice });
    await advanceTime(100);
    expect(database.metadata.get('phoneSyncs')?.phones).toHaveLength(1);
    expect(screen.queryByText(t('reports.gaps.title'))).toBeNull();
  });

  it('is shown on screen when no printer is set up', async () => {
    const testOffice = createOfficeWithBills();
    const { t } = await renderApp({ route, testOffice, settings: { printerType: 'none' } });
    await pressControl(t('reports.print.action'));
    expect(screen.getByText('2083/09/26 · 2027-01-10')).toBeOnTheScreen();
  });
});

describe('a longer period', () => {
  it('comes from the server, and the fiscal year starts on 1 Shrawan', async () => {
    const { t, api } = await renderApp({ route, testOffice: createOfficeWithBills() });
    await pressControl(t('reports.periods.fiscalYear'));
    expectTotal('Rs 1,750.00');
    expect(api.requests.find(({ path }) => path === '/reports')?.query).toEqual({
      startDate: '2026-07-17',
      endDate: '2027-07-16',
    });
  });

  it('says offline that it needs the internet', async () => {
    const { t } = await renderApp({ route, isOnline: false });
    await pressControl(t('reports.periods.week'));
    expect(screen.getByText(t('reports.offline'))).toBeOnTheScreen();
  });

  it('says that it lacks a bill which the server rejected', async () => {
    const { t, database } = await renderApp({ route, testOffice: createOfficeWithBills() });
    act(() => database.outbox.save({ type: 'bill', data: buildSale({ total: 1 }) }));
    await advanceTime(5000);
    await pressControl(t('reports.periods.week'));
    expect(screen.getByText(t('reports.gaps.unsent', { count: 1 }))).toBeOnTheScreen();
  });
});

describe('the workbook export', () => {
  it('shares the file although a poll was lost', async () => {
    const { t, api, device } = await renderApp({ signInAs: 'admin', route });
    const shareFile = jest.spyOn(device.services.files, 'shareFile').mockResolvedValue();
    api.setRoute('POST /reports/workbooks', () => ({ id: 'export', status: 'pending' }));
    api.setRoute('GET /reports/workbooks/{id}', () => ({ id: 'export', status: 'ready' }));
    api.setRoute('GET /reports/workbooks/{id}/file', () => 'workbook');
    api.setFault({ type: 'lost_reply', path: '/reports/workbooks/export', requestCount: 1 });
    await pressControl(t('reports.export.title'));
    await pressControl(t('reports.export.submit'));
    await advanceTime(20_000);
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'BAGH_2027-01-10_2027-01-10.xlsx' }),
    );
  });

  it('offers a retry when the server could not build the workbook', async () => {
    const { t, api } = await renderApp({ signInAs: 'admin', route });
    api.setRoute('POST /reports/workbooks', () => ({ id: 'export', status: 'pending' }));
    api.setRoute('GET /reports/workbooks/{id}', () => ({ id: 'export', status: 'failed' }));
    await pressControl(t('reports.export.title'));
    await pressControl(t('reports.export.submit'));
    expect(screen.getByText(t('reports.export.preparing'))).toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.getByText(t('common.errors.server'))).toBeOnTheScreen();
    expect(screen.getByText(t('common.actions.retry'))).toBeOnTheScreen();
  });
});
