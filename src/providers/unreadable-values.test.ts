import { createSale } from '@/domain/sale';
import { saveBill } from '@/store/office-actions';
import { DEVICE_STORE_ID, SETTINGS_KEY } from '@/store/settings.store';
import * as factories from '@test/factories';
import { createTestOffice, type TestOffice } from '@test/test-office';
import { settle, startTestPhone, type TestPhone } from '@test/test-phone';

import { createAppContainer } from './create-app-container';
import { createOfficeContainer } from './create-office-container';

const { TEST_DATE, TEST_INSTANT, TEST_OFFICE_ID } = factories;
const OFFICE_STORE_ID = `office-${TEST_OFFICE_ID}`;

const CORRUPTIONS: Record<string, (text: string) => string> = {
  'truncated JSON': (text) => text.slice(0, text.length / 2),
  null: () => 'null',
  'an array': () => '[1]',
  'an empty object': () => '{}',
  'fields of the wrong type': (text) =>
    JSON.stringify(Object.fromEntries(Object.keys(JSON.parse(text)).map((name) => [name, [{}]]))),
};

const grass = factories.buildProduct();
let testOffice: TestOffice;

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_INSTANT) }));
afterEach(() => jest.clearAllTimers());

function sell(phone: Parameters<typeof saveBill>[0]) {
  const items = [{ product: grass, qtyThousandths: 1_000, chhapan: null }];
  return saveBill(phone, (context) =>
    createSale({ items, customer: null, payment: 'cash', paymentReference: null }, context),
  );
}

/** Returns a stopped phone with a row in every table, one sent sale and one unsent sale. */
async function prepareAdminPhone(): Promise<TestPhone> {
  testOffice = createTestOffice();
  const { office, staff } = testOffice;
  const ticket = factories.buildTicket({ billNo: 'BAGH-D09-20270110-0001' });
  office.putEntity('product', grass);
  office.putEntity('ticketType', factories.buildTicketType());
  office.putEntity('customer', factories.buildCustomer());
  office.putEntity('chhapan', factories.buildChhapan());
  office.addRecord({ type: 'ticket', data: ticket });
  office.addRecord({ type: 'scan', data: factories.buildScan({}, ticket) });
  office.addRecord({ type: 'void', data: factories.buildVoid({}, ticket) });
  office.addRecord({ type: 'closing', data: factories.buildClosing() });
  const phone = await startTestPhone(testOffice, staff.admin);
  sell(phone);
  await settle(phone.syncEngine.syncNow());
  phone.syncEngine.stop();
  sell(phone);
  return phone;
}

async function restartApp({ device }: TestPhone) {
  const app = createAppContainer(device.services);
  await app.sessionStore.getState().restoreSession();
  return { app, session: app.sessionStore.getState().session };
}

async function restartPhone(phone: TestPhone): Promise<TestPhone> {
  const { app, session } = await restartApp(phone);
  if (session === null) throw new Error('restoreSession found no session');
  return { ...createOfficeContainer(app, session), session, app, device: phone.device };
}

async function syncOnce({ syncEngine }: TestPhone): Promise<void> {
  syncEngine.start();
  await settle(syncEngine.syncNow());
  syncEngine.stop();
}

function countRows({ database }: TestPhone): number[] {
  const { offices, staff, products, ticketTypes, customers, chhapans, voids, closings } = database;
  return [
    ...[offices, staff, products, ticketTypes, customers, chhapans, voids, closings].map(
      (repository) => repository.list(),
    ),
    ...[database.bills, database.scans, database.passes.table, database.scans.firstEntries].map(
      (table) => table.listByDate(TEST_DATE),
    ),
  ].map((rows) => rows.length);
}

describe.each(Object.entries(CORRUPTIONS))('a value that holds %s', (_name, corruptText) => {
  it('loses no sale, repeats no number and is repaired by a sync, under any key', async () => {
    const intactPhone = await prepareAdminPhone();
    const keyCount = intactPhone.device.openStore(OFFICE_STORE_ID).values.size;
    await syncOnce(intactPhone);
    const expectedRowCounts = countRows(intactPhone);
    expect(keyCount).toBeGreaterThan(20);

    for (let keyIndex = 0; keyIndex < keyCount; keyIndex += 1) {
      const stoppedPhone = await prepareAdminPhone();
      const store = stoppedPhone.device.openStore(OFFICE_STORE_ID);
      const [key, text] = [...store.values][keyIndex]!;
      store.set(key, corruptText(text));

      const phone = await restartPhone(stoppedPhone);
      countRows(phone);
      await syncOnce(phone);
      const rowCounts = countRows(phone);
      sell(phone);
      await syncOnce(phone);

      const billNumbers = testOffice.office.listRecords('sale').map((sale) => sale.billNo);
      expect({ key, rowCounts, billNumbers, unsent: phone.database.outbox.list() }).toEqual({
        key,
        rowCounts: expectedRowCounts,
        billNumbers: [1, 2, 3].map((sequence) => `BAGH-D01-20270110-000${sequence}`),
        unsent: [],
      });
    }
  });

  it('asks for a sign-in when it is the session, and keeps the unsent sale', async () => {
    const phone = await prepareAdminPhone();
    const { secrets } = phone.device;
    secrets.set('session', corruptText(secrets.get('session')!));

    const { app, session } = await restartApp(phone);

    expect(session).toBeNull();
    expect(app.databases.open(TEST_OFFICE_ID).outbox.getUnsentCount()).toBe(1);
  });

  it('gives the default settings when it is the settings', async () => {
    const phone = await prepareAdminPhone();
    phone.app.settingsStore.getState().updateSettings({ paperMm: 80 });
    const store = phone.device.openStore(DEVICE_STORE_ID);
    store.set(SETTINGS_KEY, corruptText(store.getString(SETTINGS_KEY)!));

    const { app } = await restartApp(phone);

    expect(app.settingsStore.getState()).toMatchObject({ language: 'en', paperMm: 58 });
  });
});

it('rebuilds an unreadable bill counter from the sent bills', async () => {
  const stoppedPhone = await prepareAdminPhone();
  await syncOnce(stoppedPhone);
  stoppedPhone.device.openStore(OFFICE_STORE_ID).set(`bill-counter/${TEST_DATE}`, '{');

  expect(sell(await restartPhone(stoppedPhone)).billNo).toBe('BAGH-D01-20270110-0003');
});

it('skips the number of a bill whose two copies are both unreadable', async () => {
  const phone = await prepareAdminPhone();
  const store = phone.device.openStore(OFFICE_STORE_ID);
  for (const key of store.getAllKeys()) if (key.startsWith('outbox')) store.set(key, '{');

  expect(sell(await restartPhone(phone)).billNo).toBe('BAGH-D01-20270110-0003');
});

it("asks for a sign-in when the session outlives the office's store", async () => {
  const phone = await prepareAdminPhone();
  phone.device.stores.delete(OFFICE_STORE_ID);

  expect((await restartApp(phone)).session).toBeNull();
});

it('flushes a saved sale even when nothing prints or syncs it', async () => {
  const phone = await prepareAdminPhone();
  const flushSpy = jest.spyOn(phone.device.openStore(OFFICE_STORE_ID), 'flush');

  sell(phone);

  expect(flushSpy).toHaveBeenCalled();
});
