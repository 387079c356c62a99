import { buildSale } from '@test/factories';
import {
  act,
  advanceTime,
  fillFields,
  fireEvent,
  press,
  renderApp,
  screen,
} from '@test/render-app';
import { createCallbackQuery, signInThroughBrowser } from '@test/sign-in';
import { createTestDevice } from '@test/test-device';
import { createTestOffice } from '@test/test-office';

async function fillOfficeForm(code: string): Promise<void> {
  await press(/Create an office/);
  await fillFields({ 'Office name': 'Kumroj Forest', 'Office code': code });
}

it('takes an invited clerk straight to Sell', async () => {
  const { device } = await renderApp({ signInAs: null });

  await signInThroughBrowser(device, 'clerk1@example.com');

  expect(screen.getByRole('tab', { name: 'Sell' })).toBeSelected();
});

it('takes a guard to Scan, with no selling tabs', async () => {
  const { device } = await renderApp({ signInAs: null });

  await signInThroughBrowser(device, 'guard@example.com');

  expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
  expect(screen.queryByRole('tab', { name: 'Sell' })).toBeNull();
});

it('switches language before sign-in', async () => {
  await renderApp({ signInAs: null });

  fireEvent.press(screen.getByRole('radio', { name: 'नेपाली' }));

  expect(screen.getByRole('button', { name: 'Google बाट लगइन' })).toBeOnTheScreen();
});

it('asks for the internet when the server cannot be reached', async () => {
  const { device, t } = await renderApp({ signInAs: null, isOnline: false });

  await signInThroughBrowser(device, 'clerk1@example.com');

  expect(screen.getByText(t('auth.errors.offline'))).toBeOnTheScreen();
});

it('sends no token to the server when the state does not match', async () => {
  const { device, api, t } = await renderApp({ signInAs: null });
  device.services.authBrowser.openAuthSession = async (url, returnUrl) =>
    `${returnUrl}?${createCallbackQuery(url, 'clerk1@example.com')}0`;

  await press('Sign in with Google');

  expect(screen.getByText(t('auth.errors.incomplete'))).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('opens Google once on a double tap', async () => {
  const { device } = await renderApp({ signInAs: null });
  const openAuthSession = jest.fn(async () => null);
  device.services.authBrowser.openAuthSession = openAuthSession;

  fireEvent.press(screen.getByRole('button', { name: 'Sign in with Google' }));
  await press('Sign in with Google');

  expect(openAuthSession).toHaveBeenCalledTimes(1);
});

it('finishes from the callback link after Android stopped the app', async () => {
  const { device, testOffice, view } = await renderApp({ signInAs: null });
  let googleUrl = '';
  device.services.authBrowser.openAuthSession = async (url) => ((googleUrl = url), null);
  await press('Sign in with Google');
  view.unmount();

  const route = `/auth-callback?${createCallbackQuery(googleUrl, 'clerk1@example.com')}`;
  await renderApp({ signInAs: null, testOffice, device, route });
  await advanceTime(100);

  expect(screen.getByRole('tab', { name: 'Sell' })).toBeSelected();
});

it('makes a new account the admin of the office that it creates', async () => {
  const { device, app, t } = await renderApp({ signInAs: null });
  await signInThroughBrowser(device, 'new@example.com');

  await fillOfficeForm(' kumr ');
  await press('Create office');

  expect(app.sessionStore.getState().session).toMatchObject({
    officeCode: 'KUMR',
    staff: { role: 'admin' },
  });
  expect(screen.getByRole('tab', { name: 'Sell' })).toBeSelected();
  expect(screen.queryByText(t('common.discardChanges.title'))).toBeNull();
});

it('requests one office on a double tap', async () => {
  const { device, api } = await renderApp({ signInAs: null });
  await signInThroughBrowser(device, 'new@example.com');
  await fillOfficeForm('KUMR');

  fireEvent.press(screen.getByRole('button', { name: 'Create office' }));
  await press('Create office');

  expect(api.requests.filter(({ path }) => path === '/offices')).toHaveLength(1);
});

it('asks before discarding a filled office form', async () => {
  const { device, t } = await renderApp({ signInAs: null });
  await signInThroughBrowser(device, 'new@example.com');
  await fillOfficeForm('KUMR');

  await press('Back');

  expect(screen.getByText(t('common.discardChanges.title'))).toBeOnTheScreen();
});

it('shows under the field that another office has the code', async () => {
  const { device, t } = await renderApp({ signInAs: null });
  await signInThroughBrowser(device, 'new@example.com');

  await fillOfficeForm('BAGH');
  await press('Create office');

  expect(screen.getByText(t('auth.create.codeTaken'))).toBeOnTheScreen();
});

it('enters the office once the awaited invitation exists', async () => {
  const { device, office } = await renderApp({ signInAs: null });
  await signInThroughBrowser(device, 'new@example.com');
  await press(/I am waiting for an invitation/);

  office.addStaff({ email: 'new@example.com', role: 'clerk' });
  await press('Check again');

  expect(screen.getByRole('tab', { name: 'Sell' })).toBeSelected();
});

it('lets a member of several offices choose one', async () => {
  const testOffice = createTestOffice();
  testOffice.api
    .addOffice({ id: '00000000-0000-4000-8000-000000000002', code: 'KUMR', name: 'Kumroj Forest' })
    .addStaff({ email: 'clerk1@example.com', role: 'guard' });
  const device = createTestDevice(testOffice.api);
  const { app } = await renderApp({ signInAs: null, testOffice, device });
  await signInThroughBrowser(device, 'clerk1@example.com');

  await press(/Kumroj Forest/);

  expect(app.sessionStore.getState().session?.officeCode).toBe('KUMR');
});

it('tells a deactivated clerk why they were signed out and how many records are unsent', async () => {
  const { database, device, office, staff, t } = await renderApp({ isOnline: false });
  await act(() => database.outbox.save({ type: 'bill', data: buildSale() }));
  office.updateStaff(staff.clerk, { active: false });

  await act(() => device.network.setOnline(true));
  await advanceTime(100);

  expect(screen.getByText(t('auth.signedOut.deactivated'))).toBeOnTheScreen();
  expect(screen.getByText('1 record is not sent yet')).toBeOnTheScreen();
});
