/** Restores a real dump under phones that run the app's own database and sync code. */
import type { Schemas } from '@/services/api/api-client';

import { type RealServer, startRealServer } from '../real-server';
import { addCatalog, createChhapanFields, createCustomerFields, GRASS_FIELDS } from './catalog';
import { Environment } from './environment';
import { checkInvariants } from './invariants';
import { SimulatedOffice } from './office';
import type { Phone } from './phone';
import { queryRows, rollBackDatabase } from './postgres';
import { editEntity, scanCode, sellItems, voidHeldBill } from './user-actions';

const HOUR_MS = 3_600_000;

/** Each scenario is an office. All share one backup and one run of the recovery command. */
interface Scenario {
  runLostWork(): Promise<void>;
  check(): Promise<void>;
}

interface Fixture {
  office: SimulatedOffice;
  admin: Phone;
  clerk: Phone;
  grassId: string;
}

const scenarioFactories = new Map<string, (fixture: Fixture) => Scenario | Promise<Scenario>>();
const scenarios = new Map<string, Scenario>();
let server: RealServer;

function defineScenario(title: string, create: (fixture: Fixture) => Scenario | Promise<Scenario>) {
  scenarioFactories.set(title, create);
  it(title, () => scenarios.get(title)!.check());
}

async function createFixture(seed: number): Promise<Fixture> {
  const office = await SimulatedOffice.create(new Environment(server, seed, Date.now() - HOUR_MS));
  const admin = await office.addPhone(office.founderEmail);
  await addCatalog(admin);
  const clerk = await office.addPhone(await office.inviteStaff('clerk'));
  const grass = getDatabase(admin)
    .products.list()
    .find(({ kind }) => kind === 'grass');
  return { office, admin, clerk, grassId: grass!.id };
}

const getDatabase = (phone: Phone) => phone.getOffice().database;
const getDeviceShort = (phone: Phone) => phone.getOffice().session.deviceShort;

function sell(phone: Phone, productId: string, chhapanId = ''): Promise<void> {
  const { products, chhapans } = getDatabase(phone);
  const chhapan = chhapans.get(chhapanId) ?? null;
  return sellItems(phone, [{ product: products.get(productId)!, qtyThousandths: 2_000, chhapan }]);
}

async function syncInOrder(...phones: Phone[]): Promise<void> {
  for (const phone of phones) expect(await phone.sync()).toBe(true);
}

async function checkOffice(office: SimulatedOffice): Promise<void> {
  await office.drainPhones();
  await checkInvariants(office);
}

async function countRows(office: SimulatedOffice, table: string): Promise<number> {
  return (await queryRows(server, `SELECT 1 FROM ${table} WHERE office_id = '${office.id}'`))
    .length;
}

beforeAll(async () => {
  server = await startRealServer();
  for (const [title, create] of scenarioFactories) {
    scenarios.set(title, await create(await createFixture(scenarios.size)));
  }
  await rollBackDatabase(server, async () => {
    for (const scenario of scenarios.values()) await scenario.runLostWork();
  });
});

afterAll(() => server.stop());

defineScenario(
  'brings back bills, voids, scans and new entities',
  ({ office, admin, clerk, grassId }) => ({
    async runLostWork() {
      const timber = getDatabase(admin)
        .products.list()
        .find(({ unit }) => unit === 'cft');
      const chhapanId = await editEntity(admin, 'chhapan', null, createChhapanFields(10_000));
      await editEntity(admin, 'office', office.id, { address: 'Sauraha' });
      await editEntity(clerk, 'customer', null, createCustomerFields('Gita Mahato'));
      await syncInOrder(admin, clerk);
      for (let count = 0; count < 2; count += 1) await sell(clerk, timber!.id, chhapanId);
      await sell(clerk, grassId);
      const { bills } = office.environment.model;
      await scanCode(clerk, bills[2]!.code!.text);
      await syncInOrder(clerk, admin);
      await voidHeldBill(admin, bills[0]!.id);
      await syncInOrder(admin, clerk);
    },
    async check() {
      expect(await countRows(office, 'bills')).toBe(0);
      await syncInOrder(clerk);
      expect(await countRows(office, 'bills')).toBe(3);
      await syncInOrder(admin, clerk);
      expect(getDatabase(clerk).outbox.list()).toEqual([]);
      expect(getDatabase(clerk).offices.get(office.id)?.address).toBe('Sauraha');
      await checkOffice(office);
    },
  }),
);

defineScenario(
  'keeps the newer price when a stale phone resends last',
  async ({ office, admin, grassId }) => {
    const staleAdmin = await office.addPhone(office.founderEmail);
    return {
      async runLostWork() {
        await editEntity(admin, 'product', grassId, { unitPrice: 6_000 });
        await syncInOrder(admin, staleAdmin);
        await editEntity(admin, 'product', grassId, { unitPrice: 7_000 });
        await syncInOrder(admin);
      },
      async check() {
        await syncInOrder(admin, staleAdmin);
        expect(getDatabase(staleAdmin).products.get(grassId)?.unitPrice).toBe(7_000);
        await checkOffice(office);
      },
    };
  },
);

defineScenario(
  "sends a lost phone's sales from a clerk's, and its product only for an admin",
  ({ office, admin, clerk }) => {
    let productId: string;
    return {
      async runLostWork() {
        productId = await editEntity(admin, 'product', null, GRASS_FIELDS);
        await sell(admin, productId);
        await syncInOrder(admin, clerk);
        office.removePhone(admin);
      },
      async check() {
        await sell(clerk, productId);
        await syncInOrder(clerk);
        expect(await countRows(office, 'bills')).toBe(2);
        expect(getDatabase(clerk).outbox.list()).toMatchObject([
          { data: { entityId: productId }, reason: 'uploader_role' },
        ]);
        await checkOffice(office);
      },
    };
  },
);

defineScenario(
  'reuses no device number, and keeps the sales of staff who joined after the backup',
  ({ office, grassId }) => {
    let email: string;
    let latePhone: Phone;
    return {
      async runLostWork() {
        email = await office.inviteStaff('clerk');
        latePhone = await office.addPhone(email);
        await sell(latePhone, grassId);
        await syncInOrder(latePhone);
        await sell(latePhone, grassId);
      },
      async check() {
        const newPhone = await office.addPhone(office.founderEmail);
        await latePhone.sync();
        expect(latePhone.findOffice()).toBeNull();

        const data: Schemas['StaffInvitation'] = { email, role: 'clerk' };
        await (await office.createAdminClient()).request({ method: 'POST', url: '/staff', data });
        await latePhone.signIn(email);
        await sell(latePhone, grassId);
        await syncInOrder(latePhone);

        expect([latePhone, newPhone].map(getDeviceShort)).toEqual(['D03', 'D53']);
        expect(await countRows(office, 'bills')).toBe(3);
        await checkOffice(office);
      },
    };
  },
);

defineScenario(
  'finishes the resend when power losses keep interrupting it',
  ({ office, admin, clerk, grassId }) => ({
    async runLostWork() {
      await editEntity(admin, 'product', grassId, { unitPrice: 6_000 });
      for (let count = 0; count < 3; count += 1) await sell(admin, grassId);
      await syncInOrder(admin);
      office.removePhone(clerk);
    },
    async check() {
      let interruptionCount = 0;
      admin.store.remainingWriteCount = 0;
      while (!(await admin.sync())) {
        interruptionCount += 1;
        admin.store.dropWrites(interruptionCount % 2 === 0 ? admin.store.unflushedWriteCount : 0);
        await admin.restart();
        admin.store.remainingWriteCount = interruptionCount;
      }
      admin.store.clearFault();

      expect(interruptionCount).toBeGreaterThan(10);
      await checkOffice(office);
    },
  }),
);
