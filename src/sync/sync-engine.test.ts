import type { Customer, Product } from '@/domain/catalog';
import { createSale, type SaleItem } from '@/domain/sale';
import { createEdit, saveBill } from '@/store/office-actions';
import {
  buildChhapan,
  buildProduct,
  buildSale,
  buildTimberProduct,
  TEST_DATE,
  TEST_INSTANT,
} from '@test/factories';
import { createTestOffice, type TestOffice } from '@test/test-office';
import { settle, startTestPhone, type TestPhone } from '@test/test-phone';

let testOffice: TestOffice;
let grass: Product;
let phone: TestPhone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(TEST_INSTANT) });
  testOffice = createTestOffice();
  grass = testOffice.office.putEntity('product', buildProduct());
  phone = await startTestPhone(testOffice, testOffice.staff.clerk);
});

afterEach(() => jest.clearAllTimers());

function sell(seller: TestPhone, item: Partial<SaleItem> = {}, customer: Customer | null = null) {
  const items = [{ product: grass, qtyThousandths: 3_000, chhapan: null, ...item }];
  return saveBill(seller, (context) =>
    createSale({ items, customer, payment: 'cash', paymentReference: null }, context),
  );
}

function sellOffline(saleCount: number) {
  phone.device.network.setOnline(false);
  return Array.from({ length: saleCount }, () => sell(phone));
}

const syncPhone = (target = phone) => settle(target.syncEngine.syncNow());
const getPendingCount = (target = phone) => target.database.outbox.getCounts().pendingCount;
const getServerSales = () => testOffice.office.listRecords('sale');
const getSession = () => phone.app.sessionStore.getState().session;

describe('scheduling', () => {
  it('pushes a sale as soon as it is saved', async () => {
    sell(phone);
    await jest.advanceTimersByTimeAsync(50);

    expect(getServerSales()).toHaveLength(1);
  });

  it('pushes offline sales when the network returns', async () => {
    sellOffline(2);
    await jest.advanceTimersByTimeAsync(600_000);
    expect(getPendingCount()).toBe(2);

    phone.device.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(50);

    expect(getPendingCount()).toBe(0);
  });

  it("brings another phone's sale through a live update", async () => {
    const secondPhone = await startTestPhone(testOffice, testOffice.staff.secondClerk);
    const sale = sell(phone);
    await jest.advanceTimersByTimeAsync(100);

    expect(secondPhone.database.bills.get(sale.id)?.billNo).toBe(sale.billNo);
  });

  it('retries after a failure, and waits longer each time', async () => {
    const requestSpy = jest.spyOn(phone.api, 'request');
    phone.device.network.setFault({ type: 'no_connection' });
    sell(phone);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(requestSpy.mock.calls.length).toBeGreaterThanOrEqual(5);
    expect(requestSpy.mock.calls.length).toBeLessThanOrEqual(7);

    phone.device.network.setFault(null);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getPendingCount()).toBe(0);
  });

  it('gives up on an unanswered request after 15 seconds', async () => {
    phone.device.network.setFault({ type: 'no_answer' });
    sell(phone);
    await jest.advanceTimersByTimeAsync(14_900);
    expect(phone.syncEngine.getStatus().failure).toBeNull();

    await jest.advanceTimersByTimeAsync(200);

    expect(phone.syncEngine.getStatus().failure).toBe('unreachable');
  });
});

describe('push', () => {
  it('field case 1: counts a timber sale once when the reply is lost', async () => {
    const product = testOffice.office.putEntity('product', buildTimberProduct());
    const chhapan = testOffice.office.putEntity('chhapan', buildChhapan());
    await syncPhone();
    phone.device.network.setFault({ type: 'lost_reply', path: '/sync/push', requestCount: 1 });
    sell(phone, { product, chhapan, qtyThousandths: 4_000 });
    const shownVolumes = new Set<number | undefined>();
    phone.database.changes.subscribe(() =>
      shownVolumes.add(phone.database.chhapans.get(chhapan.id)?.remainingCftThousandths),
    );

    await jest.advanceTimersByTimeAsync(10_000);

    expect([...shownVolumes]).toEqual([6_000]);
    expect(getServerSales()).toHaveLength(1);
    expect(getPendingCount()).toBe(0);
  });

  it('field case 2: repeats no bill number after a reinstall', async () => {
    [1, 2, 3].forEach(() => sell(phone));
    await syncPhone();

    const reinstalledPhone = await startTestPhone(testOffice, testOffice.staff.clerk);
    sell(reinstalledPhone);
    await syncPhone(reinstalledPhone);

    expect(new Set(getServerSales().map((sale) => sale.billNo)).size).toBe(4);
  });

  it('field case 5: keeps a malformed sale with its reason and sends the others', async () => {
    const [, malformedSale] = sellOffline(2);
    phone.database.outbox.save({ type: 'bill', data: { ...malformedSale!, total: 1 } });
    const edit = createEdit<'customer'>(phone, null, {
      name: 'Sita Chaudhary',
      phone: null,
      address: null,
      memberOfCfug: false,
      memberNo: null,
      ward: null,
    });
    phone.database.customers.saveEdit(edit);
    sell(phone, {}, phone.database.customers.get(edit.entityId));
    sellOffline(2);

    phone.device.network.setOnline(true);
    await syncPhone();

    expect(getServerSales()).toHaveLength(4);
    expect(phone.database.outbox.list()).toMatchObject([
      { id: malformedSale!.id, syncState: 'conflict', reason: 'total_mismatch' },
    ]);
    expect(phone.database.bills.listByDate(TEST_DATE)).toHaveLength(5);
  });

  it('keeps a sale pending while its product has not reached the server', async () => {
    const sale = sell(phone, { product: buildProduct() });

    await syncPhone();

    expect(phone.database.outbox.get(sale.id)).toMatchObject({
      syncState: 'pending',
      reason: 'dependency_missing',
    });
  });

  it.each([409, 429, 500, 503])('keeps the whole batch pending after HTTP %i', async (status) => {
    phone.device.network.setFault({ type: 'api_error', status, path: '/sync/push' });
    sell(phone);

    await syncPhone();

    expect(phone.database.outbox.getCounts()).toEqual({ pendingCount: 1, conflictCount: 0 });
  });

  it('sends print progress that changed while the push was in flight', async () => {
    phone.device.network.setFault({ type: 'slow', delayMs: 1_000, path: '/sync/push' });
    const sale = sell(phone);
    await jest.advanceTimersByTimeAsync(500);

    phone.database.bills.savePrintProgress(sale.id, { printState: 'printed', copyCount: 0 });
    await jest.advanceTimersByTimeAsync(3_000);

    expect(getServerSales()).toMatchObject([{ printState: 'printed' }]);
  });

  it('halves the batch after a timeout', async () => {
    sellOffline(8);
    phone.device.network.setFault({ type: 'no_answer', path: '/sync/push', requestCount: 1 });
    phone.device.network.setOnline(true);

    await jest.advanceTimersByTimeAsync(20_000);

    const pushes = testOffice.api.requests.filter((request) => request.path === '/sync/push');
    expect(pushes[0]?.body).toMatchObject({ records: { length: 4 } });
    expect(getPendingCount()).toBe(0);
  });

  it("leaves a clerk's sales on the phone while a guard is signed in", async () => {
    sellOffline(1);
    phone.syncEngine.stop();
    phone.device.network.setOnline(true);

    const guardPhone = await startTestPhone(testOffice, testOffice.staff.guard, phone.device);

    expect(getPendingCount(guardPhone)).toBe(1);
  });
});

describe('sessions', () => {
  it("field case 8: uploads a deactivated clerk's sales under that clerk", async () => {
    const { office, staff } = testOffice;
    sellOffline(12);
    office.updateStaff(staff.clerk, { active: false });
    phone.device.network.setOnline(true);
    await syncPhone();
    expect(phone.app.sessionStore.getState().signOutReason).toBe('deactivated');
    phone.syncEngine.stop();

    await startTestPhone(testOffice, staff.secondClerk, phone.device);

    expect(getServerSales().map((sale) => sale.clerkUid)).toEqual(Array(12).fill(staff.clerk.uid));
  });

  it('field case 8: never offers the sales to another office', async () => {
    const { api } = testOffice;
    sellOffline(12);
    phone.syncEngine.stop();
    phone.device.network.setOnline(true);
    const office = api.addOffice({ id: '00000000-0000-4000-8000-000000000002', code: 'KUMR' });
    const otherClerk = office.addStaff({ email: 'other@example.com', role: 'clerk' });

    await startTestPhone({ ...testOffice, office }, otherClerk, phone.device);

    expect(api.requests.filter((request) => request.path === '/sync/push')).toEqual([]);
  });

  it('clears the token and the office secret after a 401', async () => {
    testOffice.api.accounts.revokeTokens();

    await syncPhone();

    expect(getSession()).toBeNull();
    expect(phone.device.secrets.size).toBe(0);
  });

  it("stays signed in after a proxy's 403 page", async () => {
    phone.device.network.setFault({ type: 'proxy_error', status: 403 });

    await syncPhone();

    expect(getSession()).not.toBeNull();
    expect(phone.syncEngine.getStatus().failure).toBe('unreachable');
  });

  it('stores a renewed token', async () => {
    jest.setSystemTime(new Date('2027-02-10T05:00:00.000Z'));

    await syncPhone();

    expect(phone.device.secrets.get('session')).toContain(getSession()?.token);
    expect(phone.session).not.toMatchObject({ token: getSession()?.token });
  });
});

describe('pull', () => {
  it('field case 11: brings the price list when a guard becomes a clerk', async () => {
    const guardPhone = await startTestPhone(testOffice, testOffice.staff.guard);
    expect(guardPhone.database.products.list()).toEqual([]);

    testOffice.office.updateStaff(testOffice.staff.guard, { role: 'clerk' });
    await syncPhone(guardPhone);

    expect(guardPhone.database.products.list()).toEqual([grass]);
    expect(guardPhone.app.sessionStore.getState().session?.staff.role).toBe('clerk');
  });

  it('reads every page of a long history', async () => {
    for (let index = 0; index < 1_100; index += 1) {
      testOffice.office.addRecord({ type: 'sale', data: buildSale() });
    }

    await syncPhone();

    expect(phone.database.bills.listByDate(TEST_DATE)).toHaveLength(1_100);
  });

  it('replaces the bundled Bikram Sambat table with a newer one', async () => {
    testOffice.api.calendarTable = { ...testOffice.api.calendarTable, version: 99 };

    await syncPhone();

    expect(phone.database.getCalendarTable().version).toBe(99);
  });

  it("measures the phone's clock against the server's", async () => {
    phone.device.state.clockOffsetMs = -7_200_000;

    await syncPhone();

    expect(phone.syncEngine.getStatus().clockOffsetMs).toBeCloseTo(-7_200_000, -3);
  });
});
