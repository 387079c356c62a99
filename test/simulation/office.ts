import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

import type { Role } from '@/domain/staff';
import { createOffice } from '@/services/api/accounts-api';
import type { ApiClient } from '@/services/api/api-client';

import type { Environment } from './environment';
import { Phone } from './phone';

const MAX_DRAIN_ROUND_COUNT = 4;

/** One office's staff and phones. Its founder stays an active admin. */
export class SimulatedOffice {
  readonly phones: Phone[] = [];
  readonly staffEmails: string[] = [];
  private installationCount = 0;

  private constructor(
    readonly environment: Environment,
    readonly id: string,
    readonly founderEmail: string,
  ) {}

  static async create(environment: Environment): Promise<SimulatedOffice> {
    const code = randomBytes(4).toString('hex').toUpperCase();
    const founderEmail = `founder.${code.toLowerCase()}@example.com`;
    const client = environment.createClient((await environment.signIn(founderEmail)).accountToken);
    const { office } = await createOffice(client, { name: 'Simulated forest', code });
    return new SimulatedOffice(environment, office.id, founderEmail);
  }

  async createAdminClient(): Promise<ApiClient> {
    const { session } = await this.environment.signIn(this.founderEmail);
    return this.environment.createClient(session?.token);
  }

  async inviteStaff(role: Role): Promise<string> {
    const email = this.founderEmail.replace('founder', `staff${this.staffEmails.length}`);
    const client = await this.createAdminClient();
    await client.request({ method: 'POST', url: '/staff', data: { email, role } });
    this.staffEmails.push(email);
    return email;
  }

  async addPhone(email: string): Promise<Phone> {
    this.installationCount += 1;
    const phone = new Phone(this.environment, `phone ${this.installationCount}`);
    this.phones.push(phone);
    await phone.signIn(email);
    await phone.sync();
    return phone;
  }

  removePhone(phone: Phone): void {
    this.phones.splice(this.phones.indexOf(phone), 1);
  }

  /** Syncs until every outbox is empty. The founder signs in wherever records wait for a role. */
  async drainPhones(): Promise<void> {
    for (let round = 1; round <= MAX_DRAIN_ROUND_COUNT; round += 1) {
      const wasDrained = this.phones.every(hasEmptyOutbox);
      for (const phone of this.phones) {
        await phone.sync();
        const isBlocked = phone.findOffice() === null || (round > 1 && !hasEmptyOutbox(phone));
        if (!isBlocked) continue;
        await phone.signIn(this.founderEmail);
        await phone.sync();
      }
      if (wasDrained && this.phones.every(hasEmptyOutbox)) break;
    }
    for (const phone of this.phones) {
      assert(await phone.sync(), `${phone.name} failed a sync that had no fault`);
      assert.deepEqual(phone.getOffice().database.outbox.list(), [], `${phone.name} is stuck`);
    }
  }
}

export function hasEmptyOutbox(phone: Phone): boolean {
  return phone.findOffice()?.database.outbox.list().length === 0;
}
