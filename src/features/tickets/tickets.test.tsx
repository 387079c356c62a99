import type { TicketType } from '@/domain/catalog';
import { buildSale, buildTicket, buildTicketType, buildVoid, TEST_DATE } from '@test/factories';
import {
  advanceTime,
  fillFields,
  fireEvent,
  press,
  renderApp,
  type RenderAppOptions,
  screen,
  waitFor,
} from '@test/render-app';
import { createTestOffice } from '@test/test-office';

async function renderForm(overrides: Partial<TicketType> = {}, options: RenderAppOptions = {}) {
  const testOffice = createTestOffice();
  const ticketType = testOffice.office.putEntity('ticketType', buildTicketType(overrides));
  const phone = await renderApp({ testOffice, route: '/tickets', ...options });
  await press(/Jungle pass/);
  return { ...phone, ticketType, listBills: () => phone.database.bills.listByDate(TEST_DATE) };
}

describe('the Tickets tab', () => {
  it("shows today's unvoided tickets, without sales", async () => {
    const testOffice = createTestOffice();
    const voidedTicket = buildTicket();
    testOffice.office.addRecord({ type: 'ticket', data: buildTicket() });
    testOffice.office.addRecord({ type: 'ticket', data: voidedTicket });
    testOffice.office.addRecord({ type: 'void', data: buildVoid({}, voidedTicket) });
    testOffice.office.addRecord({ type: 'sale', data: buildSale() });

    await renderApp({ testOffice, route: '/tickets' });

    expect(screen.getByTestId('takings')).toHaveTextContent('Rs 1,750today · 1 ticket');
  });

  it('sends a clerk to the admin when no ticket type is active', async () => {
    const testOffice = createTestOffice();
    testOffice.office.putEntity('ticketType', buildTicketType({ active: false }));

    const { t } = await renderApp({ testOffice, route: '/tickets' });

    expect(screen.getByText(t('tickets.empty.clerkMessage'))).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open price list' })).toBeNull();
  });

  it('sends an admin to the price list when there is no ticket type', async () => {
    const { view } = await renderApp({ signInAs: 'admin', route: '/tickets' });

    await press('Open price list');

    expect(view.getPathname()).toBe('/price-list');
  });
});

describe('the ticket form', () => {
  it('field case 3: makes one ticket and one print of two taps 80 ms apart', async () => {
    const { device, listBills, view } = await renderForm();
    await fillFields({ 'Lead name': 'Ram Mahato' });
    const button = screen.getByRole('button', { name: /Issue & Print/ });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(80);
    fireEvent.press(button);
    await advanceTime(10_000);

    expect(listBills()).toMatchObject([{ billNo: expect.stringMatching(/-0001$/) }]);
    expect(view.getPathname()).toBe(`/receipt/${listBills()[0]?.id}`);
    await waitFor(() => expect(listBills()[0]?.printState).toBe('printed'), { timeout: 60_000 });
    expect(device.printer.store.getState().jobs).toHaveLength(1);
  });

  it('hides the SAARC row, the flat fee and the vehicle number when unset', async () => {
    await renderForm();

    expect(screen.queryByText(/SAARC|Group fee|Vehicle no/)).toBeNull();
  });

  it('stores the SAARC band, the flat fee, the vehicle and a digital payment', async () => {
    const { listBills } = await renderForm({
      priceSaarc: 60_000,
      flatFee: 200_000,
      needsVehicle: true,
    });
    await press('Digital', 'radio');
    await fillFields({
      'Lead name': ' Priya Nair ',
      'Vehicle no.': 'ना १ च २३४५',
      SAARC: '२',
      'Transaction reference': 'TX-9',
    });

    await press('Issue & Print, Rs 3,300.00');

    expect(listBills()).toMatchObject([
      {
        leadName: 'Priya Nair',
        vehicleNo: 'ना १ च २३४५',
        adults: 1,
        saarc: 2,
        total: 330_000,
        payment: 'digital',
        paymentReference: 'TX-9',
      },
    ]);
  });

  it.each([
    [{ 'Lead name': ' ' }, 'Fill this in.'],
    [{ 'Vehicle no.': '' }, 'Fill this in.'],
    [{ Adults: '0' }, 'Add at least one person.'],
    [{ Adults: '7' }, 'Too many people. The limit for one ticket is 6.'],
    [{ Children: '1.5' }, 'Enter a whole number.'],
  ])('refuses %j and says why', async (fields, message) => {
    const { listBills } = await renderForm({ needsVehicle: true });
    await fillFields({ 'Lead name': 'Ram Mahato', 'Vehicle no.': 'Na 1 Cha 2345', ...fields });

    await press(/Issue & Print/);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listBills()).toEqual([]);
  });

  it('shows a picked date in both calendars and stores it', async () => {
    const { device, listBills } = await renderForm();
    device.state.pickedDate = '2027-01-20';
    await fillFields({ 'Lead name': 'Ram Mahato' });

    await press('Another date', 'radio');

    expect(screen.getByText('Wed, 6 Magh 2083 · 20 Jan 2027')).toBeOnTheScreen();
    await press(/Issue & Print/);
    expect(listBills()).toMatchObject([{ visitDate: '2027-01-20' }]);
  });

  it('asks for a new date when midnight passes with the form open', async () => {
    const { device, database, t } = await renderForm({}, { isOnline: false });
    await fillFields({ 'Lead name': 'Ram Mahato' });
    device.state.clockOffsetMs = 24 * 3_600_000;
    await advanceTime(60_000);

    await press(/Issue & Print/);

    expect(screen.getByText(t('tickets.errors.date_in_past'))).toBeOnTheScreen();
    expect(database.outbox.list()).toEqual([]);
  });

  it('follows a price change without losing what was typed', async () => {
    const { office, ticketType } = await renderForm();
    await fillFields({ 'Lead name': 'Ram Mahato' });

    office.putEntity('ticketType', { ...ticketType, priceAdult: 12_000 });
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: 'Issue & Print, Rs 120.00' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ram Mahato')).toBeOnTheScreen();
  });

  it('closes when its ticket type is switched off', async () => {
    const { office, ticketType, t } = await renderForm();

    office.putEntity('ticketType', { ...ticketType, active: false });
    await advanceTime(1_000);

    expect(screen.getByText(t('tickets.notOnSale.title'))).toBeOnTheScreen();
  });

  it('asks before Back discards it', async () => {
    const { t } = await renderForm();
    await fillFields({ 'Lead name': 'Ram Mahato' });

    await press('Back');

    expect(screen.getByText(t('common.discardChanges.title'))).toBeOnTheScreen();
  });
});
