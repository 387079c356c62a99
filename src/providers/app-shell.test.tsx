import { Outbox } from '@/local-db/outbox';
import { buildProduct, buildSale, buildSaleLine } from '@test/factories';
import { HttpError } from '@test/fake-api';
import { act, advanceTime, press, renderApp, screen } from '@test/render-app';
import { createTestOffice } from '@test/test-office';

async function renderWithUnsentSale(route: string, overrides = {}) {
  const testOffice = createTestOffice();
  const product = testOffice.office.putEntity('product', buildProduct());
  const app = await renderApp({ route, testOffice, isOnline: false });
  const sale = buildSale({ lines: [buildSaleLine({ productId: product.id })], ...overrides });
  act(() => app.database.outbox.save({ type: 'bill', data: sale }));
  await advanceTime(100);
  return { ...app, sale };
}

afterEach(() => jest.restoreAllMocks());

describe('More', () => {
  it.each([
    ['admin', true, true],
    ['clerk', true, false],
    ['guard', false, false],
  ] as const)('offers the %s only what the role may open', async (signInAs, hasBills, hasStaff) => {
    await renderApp({ signInAs, route: '/more' });

    expect(screen.queryByRole('button', { name: /Bills/ }) !== null).toBe(hasBills);
    expect(screen.queryByRole('button', { name: /Staff/ }) !== null).toBe(hasStaff);
  });

  it('keeps an admin who was demoted while offline signed in, as a clerk', async () => {
    const { api, device, staff } = await renderApp({
      signInAs: 'admin',
      route: '/more',
      isOnline: false,
    });
    staff.admin.role = 'clerk';
    api.setRoute('GET /attention/count', () =>
      Promise.reject(new HttpError(403, 'role_not_allowed')),
    );

    act(() => device.network.setOnline(true));
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: /Bills/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Staff/ })).toBeNull();
  });

  it('shows the next date at midnight with the app open', async () => {
    jest.setSystemTime(new Date('2027-01-10T18:14:30.000Z'));
    await renderApp({ route: '/more' });
    expect(screen.getByText('26 Poush 2083')).toBeOnTheScreen();

    await advanceTime(31_000);

    expect(screen.getByText('27 Poush 2083')).toBeOnTheScreen();
  });
});

describe('Sync', () => {
  it('lists an unsent bill until the network returns', async () => {
    const { sale, device } = await renderWithUnsentSale('/sync');
    expect(screen.getByText(new RegExp(sale.billNo))).toBeOnTheScreen();

    act(() => device.network.setOnline(true));
    await advanceTime(100);

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  it('field case 5: gives the reason for a rejected bill and sends it again on request', async () => {
    const { device, api, t } = await renderWithUnsentSale('/sync', { total: 1 });
    act(() => device.network.setOnline(true));
    await advanceTime(100);
    expect(screen.getByText(t('sync.reasons.total_mismatch'))).toBeOnTheScreen();

    await press('Try all again');

    expect(api.requests.filter(({ path }) => path === '/sync/push')).toHaveLength(2);
  });

  it('tells a guard whose bill is waiting, without its amount', async () => {
    const { device, testOffice, view } = await renderWithUnsentSale('/sync');
    view.unmount();
    device.network.setOnline(true);

    await renderApp({ signInAs: 'guard', route: '/sync', testOffice, device });
    await advanceTime(100);

    expect(screen.getByText(/Waiting for Bishnu Mahato/)).toBeOnTheScreen();
    expect(screen.queryByText(/Rs 150/)).toBeNull();
  });
});

describe('Settings', () => {
  it('keeps the language after a restart', async () => {
    const { device, testOffice, view } = await renderApp({ route: '/settings' });
    await press('नेपाली', 'radio');
    view.unmount();

    await renderApp({ signInAs: null, route: '/settings', testOffice, device });

    expect(screen.getByText('सेटिङ')).toBeOnTheScreen();
  });

  it('sends unsent records before signing out', async () => {
    const { device, office, t } = await renderWithUnsentSale('/settings');
    device.network.setFault({ type: 'no_connection' });
    act(() => device.network.setOnline(true));
    await advanceTime(100);
    device.network.setFault(null);

    await press('Sign out');

    expect(office.listRecords('sale')).toHaveLength(1);
    expect(screen.getByText(t('settings.signOut.message'))).toBeOnTheScreen();
  });

  it('warns of unsent records at sign-out, and keeps them', async () => {
    const { database } = await renderWithUnsentSale('/settings');

    await press('Sign out');
    expect(screen.getByText(/1 record is not sent yet/)).toBeOnTheScreen();
    await press('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
    expect(database.outbox.getUnsentCount()).toBe(1);
  });
});

it('recovers from a render error with its unsent records', async () => {
  const { database } = await renderWithUnsentSale('/more');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getCounts = jest.spyOn(Outbox.prototype, 'getCounts').mockImplementation(() => {
    throw new Error('Planted render error');
  });
  act(() => database.changes.publish('outbox'));
  expect(screen.getByText('Salpat ran into a problem')).toBeOnTheScreen();
  getCounts.mockRestore();

  await press('Open again');

  expect(screen.getByRole('button', { name: /1 to send/ })).toBeOnTheScreen();
});
