import { buildCustomer, buildProduct, buildSale } from '@test/factories';
import {
  act,
  advanceTime,
  fillFields,
  fireEvent,
  press,
  renderApp,
  type RenderAppOptions,
  screen,
} from '@test/render-app';
import { createTestOffice } from '@test/test-office';

import { getCustomerIndex } from './customer-hooks';

const SITA = buildCustomer({ name: 'Sita Chaudhary', phone: '+977 984-5012345', memberNo: '214' });
const RAM = buildCustomer({ name: 'Ram Mahato' });

function renderCustomers(options: RenderAppOptions = {}) {
  const testOffice = createTestOffice();
  const { office } = testOffice;
  office.putEntity('product', buildProduct());
  for (const customer of [SITA, RAM]) office.putEntity('customer', customer);
  for (const [createdAt, total] of [
    ['2026-11-01T05:00:00.000Z', 70_000],
    ['2027-01-09T05:00:00.000Z', 15_000],
  ] as const) {
    office.addRecord({ type: 'sale', data: buildSale({ customerId: SITA.id, createdAt, total }) });
  }
  return renderApp({ route: '/customers', testOffice, ...options });
}

describe('the customer list', () => {
  it('field case 22: finds a phone typed in Devanagari digits', async () => {
    await renderCustomers({ isOnline: false });

    await fillFields({ 'Name, phone or number': '९८४५' });

    expect(screen.getByText(SITA.name)).toBeOnTheScreen();
    expect(screen.queryByText(RAM.name)).toBeNull();
  });

  it('keeps its search index across a sale and its sync', async () => {
    const { database, office } = await renderCustomers();
    const index = getCustomerIndex(database);
    const product = office.putEntity('product', buildProduct());
    const sale = buildSale({ customerId: SITA.id });
    const lines = sale.lines.map((line) => ({ ...line, productId: product.id }));

    act(() => database.outbox.save({ type: 'bill', data: { ...sale, lines } }));
    await advanceTime(5_000);

    expect(database.outbox.getSyncState(sale.id)).toBe('synced');
    expect(getCustomerIndex(database)).toBe(index);
  });
});

describe('the customer form', () => {
  it('adds one customer offline, however often Save is tapped', async () => {
    const { database } = await renderCustomers({ route: '/customer-form', isOnline: false });
    await fillFields({ Name: ' Gita Bote ' });

    fireEvent.press(screen.getByRole('button', { name: 'Save customer' }));
    await press('Save customer');

    expect(database.customers.list().filter(({ name }) => name === 'Gita Bote')).toHaveLength(1);
  });

  it('turns on membership when a member number is typed', async () => {
    await renderCustomers({ route: '/customer-form' });

    fireEvent(screen.getByLabelText('Member no.'), 'change', { nativeEvent: { text: '3' } });
    await advanceTime(100);

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('requires a name', async () => {
    const { t } = await renderCustomers({ route: '/customer-form' });

    await press('Save customer');

    expect(screen.getByText(t('validation.required'))).toBeOnTheScreen();
  });

  it('warns of a likely duplicate, and saves only when told to', async () => {
    const { database } = await renderCustomers({ route: '/customer-form' });
    await fillFields({ Name: 'Seeta' });
    await fillFields({ Phone: '9845012345' });

    await press('Save customer');
    expect(screen.getByText('Same phone')).toBeOnTheScreen();
    expect(database.customers.list()).toHaveLength(2);

    await press('Different person, save');
    expect(database.customers.list()).toHaveLength(3);
  });

  it('keeps a change from another phone that arrives while the form is open', async () => {
    const { database, office } = await renderCustomers({ route: `/customer-form?id=${RAM.id}` });
    await fillFields({ Ward: '7' });
    office.putEntity('customer', { ...RAM, name: 'Ram Prasad Mahato' });
    await advanceTime(60_000);

    await press('Save customer');

    expect(database.customers.get(RAM.id)).toMatchObject({ name: 'Ram Prasad Mahato', ward: '7' });
  });

  it('keeps the typed text and says why when the disk is full', async () => {
    const { device, t } = await renderCustomers({ route: '/customer-form' });
    for (const store of device.stores.values()) store.remainingWriteCount = 0;
    await fillFields({ Name: 'Gita Bote' });

    await press('Save customer');

    expect(screen.getByText(t('common.errors.saveFailed'))).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gita Bote');
  });
});

describe("a customer's history", () => {
  it("adds the server's older sales to the phone's, each once", async () => {
    await renderCustomers({ route: `/customers/${SITA.id}` });
    await advanceTime(100);

    expect(screen.getAllByText('Rs 150')).toHaveLength(1);
    expect(screen.getByText('Rs 700')).toBeOnTheScreen();
  });

  it("shows the phone's sales offline and says that older ones need the internet", async () => {
    const { t } = await renderCustomers({ route: `/customers/${SITA.id}`, isOnline: false });

    expect(screen.getByText('Rs 150')).toBeOnTheScreen();
    expect(screen.getByText(t('bills.history.offline'))).toBeOnTheScreen();
  });
});

describe('the customer picker', () => {
  it('adds the searched name as a new customer of the current sale', async () => {
    const { database } = await renderCustomers({ route: '/', isOnline: false });
    await press(/Grass/, 'radio');
    await press(/^Customer/);
    await fillFields({ 'Name, phone or number': 'Gita Bote' });

    await press('Add customer');
    await press('Save customer');
    await press(/Save & Print/);

    expect(database.bills.getLast()).toMatchObject({ customerName: 'Gita Bote' });
  });
});
