import type { AxiosInstance } from 'axios';

import type { BillContext } from '@/domain/bill-context';
import type { Bill, SaleLine } from '@/domain/bills';
import { MILLISECONDS_PER_DAY } from '@/domain/business-date';
import type { EntityByType, EntityFieldsByType, EntityType } from '@/domain/catalog';
import { createSaleLine } from '@/domain/sale';
import type { Role } from '@/domain/staff';

import * as factories from '../factories';
import { convertToWire, type PushRecord } from '../fake-api';
import type { Backend } from './backends';
import { addStaff, createClient, createOffice, type Session } from './client';

export type Row = Record<string, unknown>;
export type Rows = Record<string, Row[]>;
type RecordOf<Type extends PushRecord['type']> = Extract<PushRecord, { type: Type }>;

export interface PushResponse {
  results: { status: string; reason: string | null; acceptedRevision: number | null }[];
  rows: Rows;
}

export interface PullResponse {
  cursor: string;
  hasMore: boolean;
  isRestart: boolean;
  rows: Rows;
}

function buildCatalog() {
  return {
    grass: factories.buildProduct(),
    timber: factories.buildTimberProduct(),
    chhapan: factories.buildChhapan(),
    ticketType: factories.buildTicketType(),
    customer: factories.buildCustomer(),
  };
}

export function getPastInstant(dayCount: number): string {
  return new Date(Date.now() - dayCount * MILLISECONDS_PER_DAY).toISOString();
}

export function getIds(rows: Row[] = []): unknown[] {
  return rows.map((row) => row.id);
}

/** A signed-in installation. Its builders make records of its office, by its staff member, now. */
export class Phone {
  readonly client: AxiosInstance;

  private constructor(
    private readonly backend: Backend,
    readonly session: Session,
    readonly installationId: string,
    readonly catalog: ReturnType<typeof buildCatalog>,
  ) {
    this.client = createClient(backend, session.token);
  }

  static async register(
    backend: Backend,
    session: Session,
    installationId = factories.createTestId(),
    catalog = buildCatalog(),
  ): Promise<Phone> {
    const phone = new Phone(backend, session, installationId, catalog);
    await phone.client.post('/installations', { installationId });
    return phone;
  }

  /** Returns the admin's phone of a new office whose `catalog` is on the server. */
  static async createStockedOffice(backend: Backend): Promise<Phone> {
    const admin = await Phone.register(backend, await createOffice(backend));
    await admin.push(
      admin.buildCreationEdit('product', admin.catalog.grass),
      admin.buildCreationEdit('product', admin.catalog.timber),
      admin.buildCreationEdit('chhapan', admin.catalog.chhapan),
      admin.buildCreationEdit('ticketType', admin.catalog.ticketType),
      admin.buildCreationEdit('customer', admin.catalog.customer),
    );
    return admin;
  }

  async addStaffPhone(role: Role, installationId?: string): Promise<Phone> {
    return Phone.register(
      this.backend,
      await addStaff(this.backend, this.session, role),
      installationId,
      this.catalog,
    );
  }

  async push(...records: unknown[]): Promise<PushResponse> {
    const body = { installationId: this.installationId, records: convertToWire(records) };
    return (await this.client.post<PushResponse>('/sync/push', body)).data;
  }

  /** Returns `accepted`, or the status and reason, for each record. */
  async pushForOutcomes(...records: unknown[]): Promise<string[]> {
    const { results } = await this.push(...records);
    return results.map(({ status, reason }) => (reason === null ? status : `${status}: ${reason}`));
  }

  async pull(since = '', limit = 100): Promise<PullResponse> {
    const params = { since, limit, installationId: this.installationId };
    return (await this.client.get<PullResponse>('/sync/pull', { params })).data;
  }

  buildTimberLine(qtyThousandths: number): SaleLine {
    const { timber: product, chhapan } = this.catalog;
    return createSaleLine({ product, qtyThousandths, chhapan }, null);
  }

  buildSale(overrides: Partial<RecordOf<'sale'>['data']> = {}): RecordOf<'sale'> {
    const lines = [factories.buildSaleLine({ productId: this.catalog.grass.id })];
    const context = this.getBillContext(overrides.createdAt);
    return { type: 'sale', data: factories.buildSale({ lines, ...overrides }, context) };
  }

  buildTicket(overrides: Partial<RecordOf<'ticket'>['data']> = {}): RecordOf<'ticket'> {
    const context = this.getBillContext(overrides.createdAt);
    const data = factories.buildTicket(
      { typeId: this.catalog.ticketType.id, ...overrides },
      context,
    );
    return { type: 'ticket', data };
  }

  buildScan(bill: Bill, at = getPastInstant(0)): RecordOf<'scan'> {
    return {
      type: 'scan',
      data: factories.buildScan({ guardUid: this.session.staff.uid, at }, bill),
    };
  }

  buildVoid(bill: Bill, createdAt = getPastInstant(0)): RecordOf<'void'> {
    const data = factories.buildVoid({ adminUid: this.session.staff.uid, createdAt }, bill);
    return { type: 'void', data };
  }

  buildClosing(): RecordOf<'closing'> {
    const { office, staff } = this.session;
    const overrides = { officeId: office.id, clerkUid: staff.uid, createdAt: getPastInstant(0) };
    return { type: 'closing', data: factories.buildClosing(overrides) };
  }

  buildEdit<Type extends EntityType>(
    type: Type,
    entityId: string,
    changes: Partial<EntityFieldsByType[Type]>,
  ): object {
    return {
      type: 'edit',
      data: factories.buildEdit(type, { ...this.getEditAuthor(), entityId, changes }),
    };
  }

  buildCreationEdit<Type extends Exclude<EntityType, 'office'>>(
    type: Type,
    entity: EntityByType[Type],
  ): object {
    return { type: 'edit', data: factories.buildCreationEdit(type, entity, this.getEditAuthor()) };
  }

  private getEditAuthor(): { officeId: string; authorUid: string } {
    return { officeId: this.session.office.id, authorUid: this.session.staff.uid };
  }

  private getBillContext(createdAt = getPastInstant(0)): Partial<BillContext> {
    const { office, officeSecret, staff } = this.session;
    const now = new Date(createdAt);
    return { officeId: office.id, officeCode: office.code, officeSecret, clerkUid: staff.uid, now };
  }
}
