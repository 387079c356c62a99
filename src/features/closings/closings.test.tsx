import { router } from 'expo-router';

import { buildClosing, buildSale, createTestId, TEST_CREDENTIALS } from '@test/factories';
import { act, advanceTime, fireEvent, renderApp, screen } from '@test/render-app';
import { createTestDevice } from '@test/test-device';
import { createTestOffice } from '@test/test-office';

/** Opens the form with one offline cash sale of Rs 150. */
async function renderForm() {
  const app = await renderApp({
    route: '/close-day',
    isOnline: false,
    settings: { printerType: 'none' },
  });
  const numberContext = { ...TEST_CREDENTIALS, deviceShort: 'D01', now: new Date() };
  act(() => void app.database.bills.saveNew(numberContext, (billNo) => buildSale({ billNo })));
  return app;
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
}

it('closes with a typed amount and shows the slip when there is no printer', async () => {
  const { t, database } = await renderForm();
  fireEvent.changeText(screen.getByLabelText(t('closings.fields.openingCash')), '1,000');
  fireEvent.changeText(screen.getByLabelText(t('closings.fields.countedCash')), '११००');

  await pressButton(t('closings.close.title'));
  await pressButton(t('closings.close.confirm'));

  expect(database.closings.list()).toMatchObject([
    { openingCash: 100_000, cashTotal: 15_000, countedCash: 110_000, banknotes: [] },
  ]);
  expect(screen.getByText('Short by Rs 50')).toBeVisible();
  expect(screen.getByText(t('closings.slip.receivedBy'))).toBeVisible();
});

it('adds up the banknotes', async () => {
  const { t, database } = await renderForm();
  fireEvent.press(screen.getByText(t('closings.close.countNotes')));
  fireEvent.changeText(screen.getByLabelText('Rs 50'), '3');
  fireEvent.changeText(screen.getByLabelText('Rs 20'), '');

  await pressButton(t('closings.close.title'));
  await pressButton(t('closings.close.confirm'));

  expect(database.closings.list()).toMatchObject([
    { countedCash: 15_000, banknotes: [{ denomination: 50, count: 3 }] },
  ]);
});

it('does not close before the cash is counted', async () => {
  const { t } = await renderForm();

  await pressButton(t('closings.close.title'));

  expect(screen.getByText(t('validation.number.empty'))).toBeVisible();
  expect(screen.queryByText(t('closings.close.confirm'))).toBeNull();
});

it("hides another clerk's closing on a shared phone, from the list and from a link", async () => {
  const testOffice = createTestOffice();
  const device = createTestDevice(testOffice.api);
  const closing = buildClosing();
  const options = { testOffice, device, signInAs: 'secondClerk', isOnline: false } as const;
  const { t, database } = await renderApp({ ...options, route: '/closings' });

  act(() => database.closings.save(closing));
  expect(screen.queryByText(closing.clerkName)).toBeNull();

  act(() => router.push(`/closings/${closing.id}`));
  expect(screen.getByText(t('common.states.notFound.title'))).toBeVisible();
});

it('pages in and opens a closing that only the server holds', async () => {
  const testOffice = createTestOffice();
  const oldClosing = buildClosing({
    clerkName: 'Old Clerk',
    createdAt: '2026-11-01T11:00:00.000Z',
  });
  testOffice.api.setRoute('GET /closings', ({ query }) =>
    query.before === undefined
      ? { closings: [buildClosing()], nextCursor: createTestId() }
      : { closings: [oldClosing], nextCursor: null },
  );
  const { t } = await renderApp({ testOffice, signInAs: 'admin', route: '/closings' });
  await advanceTime(500);

  fireEvent.press(screen.getByText('Old Clerk'));
  await advanceTime(500);

  expect(screen.getByText(t('closings.slip.title'))).toBeVisible();
});
