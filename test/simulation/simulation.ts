import assert from 'node:assert/strict';

import { MILLISECONDS_PER_DAY } from '@/domain/business-date';
import { ROLES } from '@/domain/staff';
import type { Schemas } from '@/services/api/api-client';

import { addCatalog } from './catalog';
import type { Environment } from './environment';
import { FaultyNetwork } from './faulty-network';
import { checkInvariants } from './invariants';
import { hasEmptyOutbox, SimulatedOffice } from './office';
import type { Phone } from './phone';
import { rollBackDatabase } from './postgres';
import { injectStorageFault, corruptValue, readEveryRow } from './storage-faults';
import { runUserOperation } from './user-operations';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [0, 0, 0, 0, 0, -2, 2, -26, 26, 24 * 40, -24 * 365 * 17].map(
  (hours) => hours * HOUR_MS,
) as [number, ...number[]];
const OFFLINE_DAY_COUNT = 30;
/** Later operations of an episode are mostly user actions, which builds large backlogs. */
const DENSE_FAULT_OPERATION_COUNT = 300;
const SPARSE_FAULT_PROBABILITY = 0.12;
/** Spans under two days, so that no phone prunes a record before the restore. */
const MAX_LOST_OPERATION_COUNT = 400;
const INITIAL_ROLES = ['admin', 'clerk', 'clerk', 'guard'] as const;

export const EPISODES = ['ordinary', 'long offline', 'server restart', 'restore'] as const;
export type Episode = (typeof EPISODES)[number];

/** One office under a seeded schedule. Each episode ends with a check of every invariant. */
export class Simulation {
  readonly eventCounts = new Map<string, number>();
  operationCount = 0;
  private readonly network: FaultyNetwork;
  private readonly offlinePhones = new Set<Phone>();
  private readonly corruptedPhones = new Set<Phone>();
  private denseFaultEnd = 0;
  private isServerStopped = false;
  /** Set while phones may hold the only copy of a record that they have sent. */
  private isRestoring = false;

  private readonly operations = [
    { weight: 870, run: (phone: Phone) => this.runWithStorageFault(phone, () => this.act(phone)) },
    { weight: 80, run: (phone: Phone) => this.runWithStorageFault(phone, () => this.sync(phone)) },
    {
      weight: 10,
      run: (phone: Phone) => this.runWithStorageFault(phone, () => this.switchUser(phone)),
    },
    { weight: 10, run: (phone: Phone) => this.changeClock(phone) },
    { weight: 8, run: (phone: Phone) => this.restartPhone(phone) },
    { weight: 6, run: () => this.changeStaff() },
    { weight: 3, run: (phone: Phone) => this.reinstall(phone) },
    { weight: 13, run: () => this.deliverDelayedRequest() },
  ];

  private constructor(
    private readonly environment: Environment,
    private readonly office: SimulatedOffice,
  ) {
    this.network = new FaultyNetwork({
      environment,
      countEvent: (name) => this.countEvent(name),
      runConcurrentOperations: () => this.runConcurrentOperations(),
    });
  }

  static async create(environment: Environment): Promise<Simulation> {
    const office = await SimulatedOffice.create(environment);
    await addCatalog(await office.addPhone(office.founderEmail));
    for (const role of INITIAL_ROLES) await office.addPhone(await office.inviteStaff(role));
    return new Simulation(environment, office);
  }

  async runEpisode(episode: Episode, operationCount: number): Promise<void> {
    const { environment, office } = this;
    this.countEvent(`${episode} episode`);
    this.denseFaultEnd = this.operationCount + DENSE_FAULT_OPERATION_COUNT;
    if (episode === 'long offline') await this.runOfflinePeriod(operationCount);
    else if (episode === 'restore') await this.runRestore(operationCount);
    else await this.runOperations(operationCount);
    if (episode === 'server restart') {
      await environment.server.restart(async () => {
        this.isServerStopped = true;
        await this.runOperations(20);
        this.isServerStopped = false;
      });
    }

    await this.network.deliverDelayedRequests();
    for (const phone of this.corruptedPhones) await readEveryRow(phone, office.founderEmail);
    this.corruptedPhones.clear();
    await office.drainPhones();
    await checkInvariants(office);
  }

  private async runOfflinePeriod(operationCount: number): Promise<void> {
    const phone = this.selectPhone();
    this.offlinePhones.add(phone);
    for (let day = 0; day < OFFLINE_DAY_COUNT; day += 1) {
      await this.runOperations((operationCount * 0.8) / OFFLINE_DAY_COUNT);
      this.environment.advanceTime(MILLISECONDS_PER_DAY);
    }
    this.offlinePhones.clear();
    await this.runOperations(operationCount * 0.2);
  }

  private async runRestore(operationCount: number): Promise<void> {
    const { office, environment } = this;
    const lostOperationCount = Math.min(operationCount / 2, MAX_LOST_OPERATION_COUNT);
    this.isRestoring = true;
    const runLostWork = async (): Promise<void> => {
      await office.addPhone(await office.inviteStaff('clerk'));
      await this.runOperations(lostOperationCount);
      this.network.delayedRequests.length = 0;
    };
    await rollBackDatabase(environment.server, runLostWork, environment.getNow);
    await office.addPhone(office.founderEmail);
    this.denseFaultEnd = this.operationCount + DENSE_FAULT_OPERATION_COUNT;
    await this.runOperations(operationCount - lostOperationCount);
    await office.drainPhones();
    while (office.phones.length > INITIAL_ROLES.length + 1) office.removePhone(this.selectPhone());
    this.isRestoring = false;
  }

  private async runOperations(operationCount: number): Promise<void> {
    const { random } = this.environment;
    const lastOperation = this.operationCount + operationCount;
    while (this.operationCount < lastOperation) {
      this.operationCount += 1;
      this.environment.advanceTime(random.getInteger(0, 600_000));
      const phone = this.selectPhone();
      const isDense = this.operationCount <= this.denseFaultEnd;
      await (isDense || random.getBoolean(SPARSE_FAULT_PROBABILITY)
        ? random.selectWeighted(this.operations).run(phone)
        : this.runWithStorageFault(phone, () => this.act(phone)));
    }
  }

  private async runConcurrentOperations(): Promise<void> {
    for (let count = this.environment.random.getInteger(1, 6); count > 0; count -= 1) {
      const phone = this.selectPhone();
      if (phone.findOffice() === null) continue;
      this.operationCount += 1;
      const shouldSync = !phone.isSyncing && this.environment.random.getBoolean(0.15);
      await (shouldSync ? this.sync(phone) : this.act(phone));
    }
  }

  private async runWithStorageFault(phone: Phone, operation: () => Promise<void>): Promise<void> {
    const fault = await injectStorageFault(phone, operation);
    if (fault !== null) this.countEvent(fault);
  }

  private async act(phone: Phone): Promise<void> {
    const office = phone.findOffice();
    if (office === null) await this.switchUser(phone);
    else this.countEvent(await runUserOperation(phone, office));
  }

  private async sync(phone: Phone): Promise<void> {
    if (this.offlinePhones.has(phone)) return;
    this.countEvent('sync');
    const { failureCount } = this.network;
    phone.faultyAdapter = this.isServerStopped ? null : this.network.sendRequest;
    const hasSucceeded = await phone.sync();
    phone.faultyAdapter = null;
    const hasFault =
      this.network.failureCount > failureCount || phone.store.hasFailed || this.isServerStopped;
    const isSignedOut = phone.findOffice() === null;
    assert(
      hasSucceeded || hasFault || isSignedOut,
      `${phone.name} failed a sync that had no fault`,
    );
  }

  private async switchUser(phone: Phone): Promise<void> {
    if (!this.isOnline(phone)) return;
    const { founderEmail, staffEmails } = this.office;
    this.countEvent('user switch');
    await phone
      .signIn(this.environment.random.selectItem([founderEmail, ...staffEmails]))
      .catch((error: unknown) => {
        if (!phone.store.hasFailed) throw error;
      });
  }

  private async changeClock(phone: Phone): Promise<void> {
    this.countEvent('clock change');
    phone.clockOffsetMs = this.environment.random.selectItem(CLOCK_OFFSETS_MS);
  }

  private async restartPhone(phone: Phone): Promise<void> {
    const mayCorrupt = !this.isRestoring && !this.corruptedPhones.has(phone) && phone.findOffice();
    if (mayCorrupt) {
      this.corruptedPhones.add(phone);
      await corruptValue(phone);
    }
    this.countEvent(mayCorrupt ? 'unreadable value' : 'app restart');
    await phone.restart();
  }

  private async changeStaff(): Promise<void> {
    if (this.isServerStopped) return;
    const { random } = this.environment;
    const client = await this.office.createAdminClient();
    const staff = await client.request<Schemas['StaffDetail'][]>({ url: '/staff' });
    const member = random.selectItem(
      staff.filter(({ email }) => email !== this.office.founderEmail),
    );
    const data = { role: random.selectItem(ROLES), active: random.getBoolean(0.8) };
    this.countEvent(data.active ? 'role change' : 'deactivation');
    await client.request({ method: 'PATCH', url: `/staff/${member?.uid}`, data });
  }

  private async reinstall(phone: Phone): Promise<void> {
    if (this.isRestoring || !this.isOnline(phone)) return;
    if (!(await phone.sync()) || !hasEmptyOutbox(phone)) return;
    this.countEvent('reinstall');
    const { email } = phone.getOffice().session.staff;
    this.office.removePhone(phone);
    this.corruptedPhones.delete(phone);
    await this.office.addPhone(email);
  }

  private async deliverDelayedRequest(): Promise<void> {
    if (!this.isServerStopped) await this.network.deliverDelayedRequests(1);
  }

  private isOnline(phone: Phone): boolean {
    return !this.isServerStopped && !this.offlinePhones.has(phone);
  }

  private selectPhone(): Phone {
    return this.environment.random.selectItem(this.office.phones) ?? assert.fail('no phone exists');
  }

  private countEvent(name: string): void {
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
  }
}
