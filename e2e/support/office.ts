import { randomBytes, randomUUID } from 'node:crypto';

import type { CustomerFields, EntityType, ProductFields, TicketTypeFields } from '@/domain/catalog';
import type { Role } from '@/domain/staff';

import { ApiUser, callApi, type Schemas, signInThroughApi } from './api-user';

interface ChhapanWireFields {
  markNo: string;
  species: string;
  volumeCft: number;
  retiredAt: string | null;
}

const GRASS: ProductFields = {
  kind: 'grass',
  nameEn: 'Grass',
  nameNe: 'घाँस',
  unit: 'bhari',
  unitPrice: 5000,
  memberPrice: null,
  purjiValidDays: 1,
  requiresChhapan: false,
  active: true,
};

const JUNGLE_PASS: TicketTypeFields = {
  kind: 'jungle_pass',
  nameEn: 'Jungle pass',
  nameNe: 'जंगल पास',
  priceAdult: 10_000,
  priceChild: 5000,
  priceForeigner: 150_000,
  priceSaarc: null,
  flatFee: null,
  maxParty: 6,
  needsVehicle: false,
  active: true,
};

const CUSTOMER: CustomerFields = {
  name: 'Sita Chaudhary',
  phone: null,
  address: null,
  memberOfCfug: false,
  memberNo: null,
  ward: null,
};

const CHHAPAN: ChhapanWireFields = {
  markNo: 'S-101',
  species: 'Sal',
  volumeCft: 10,
  retiredAt: null,
};

type WithId<Fields> = Promise<Fields & { id: string }>;

/** An office that one test owns. The `add` methods override the defaults above. */
export class TestOffice {
  readonly id: string;
  readonly code: string;

  constructor(
    readonly admin: ApiUser,
    readonly clerk1: ApiUser,
    readonly clerk2: ApiUser,
    readonly guard: ApiUser,
  ) {
    this.id = admin.session.office.id;
    this.code = admin.session.office.code;
  }

  addProduct(fields: Partial<ProductFields> = {}): WithId<ProductFields> {
    return this.addEntity('product', { ...GRASS, ...fields });
  }

  addTicketType(fields: Partial<TicketTypeFields> = {}): WithId<TicketTypeFields> {
    return this.addEntity('ticketType', { ...JUNGLE_PASS, ...fields });
  }

  addCustomer(fields: Partial<CustomerFields> = {}): WithId<CustomerFields> {
    return this.addEntity('customer', { ...CUSTOMER, ...fields });
  }

  addChhapan(fields: Partial<ChhapanWireFields> = {}): WithId<ChhapanWireFields> {
    return this.addEntity('chhapan', { ...CHHAPAN, ...fields });
  }

  editEntity(entityType: EntityType, entityId: string, changes: object): Promise<void> {
    const data = {
      id: randomUUID(),
      officeId: this.id,
      entityType,
      entityId,
      changes,
      authorUid: this.admin.uid,
      createdAt: new Date().toISOString(),
    };
    return this.admin.pushRecords([{ type: 'edit', data }]);
  }

  private async addEntity<Fields extends object>(type: EntityType, fields: Fields): WithId<Fields> {
    const id = randomUUID();
    await this.editEntity(type, id, fields);
    return { ...fields, id };
  }
}

/** Returns an e-mail that no other test uses, such as `clerk1+3fa9c2d0@example.com`. */
export function createUniqueEmail(localPart = 'new'): string {
  return `${localPart}+${randomBytes(4).toString('hex')}@example.com`;
}

export function createUniqueOfficeCode(): string {
  return randomBytes(4).toString('hex').toUpperCase();
}

/** Creates an office with an empty price list, whose staff have the example logins' names. */
export async function createOffice(name = 'Janakalyan Community Forest'): Promise<TestOffice> {
  const { accountToken } = await signInThroughApi(createUniqueEmail('admin'));
  const body = { name, code: createUniqueOfficeCode() };
  const admin = new ApiUser(
    await callApi<Schemas['Session']>(accountToken, 'POST', '/offices', body),
  );

  async function inviteStaff(localPart: string, role: Role): Promise<ApiUser> {
    const email = createUniqueEmail(localPart);
    await admin.request('POST', '/staff', { email, role });
    return ApiUser.signIn(email);
  }

  return new TestOffice(
    admin,
    await inviteStaff('clerk1', 'clerk'),
    await inviteStaff('clerk2', 'clerk'),
    await inviteStaff('guard', 'guard'),
  );
}
