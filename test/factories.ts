/** Builders for valid records. Derived fields (ids, codes, totals) follow the overrides. */
import { randomBytes } from 'node:crypto';

import { BUNDLED_CALENDAR_TABLE } from '@/domain/bikram-sambat';
import type { BillContext } from '@/domain/bill-context';
import { formatBillNumber } from '@/domain/bill-number';
import {
  getBillCodeId,
  type Bill,
  type BillVoid,
  type Sale,
  type SaleLine,
  type Ticket,
} from '@/domain/bills';
import { getBusinessDate } from '@/domain/business-date';
import type {
  Chhapan,
  Customer,
  EditOf,
  Entity,
  EntityByType,
  EntityFieldsByType,
  EntityType,
  Office,
  Product,
  TicketType,
} from '@/domain/catalog';
import type { Closing } from '@/domain/closings';
import { createUuid, type RandomSource } from '@/domain/identifiers';
import { createPassFromBill, type Pass } from '@/domain/passes';
import type { OfficeCredentials } from '@/domain/qr-payload';
import { calculateSaleTotal, createSale, createSaleLine } from '@/domain/sale';
import type { Scan } from '@/domain/scans';
import type { StaffMember } from '@/domain/staff';
import { createTicket, getPartySize } from '@/domain/ticket';

export const TEST_INSTANT = '2027-01-10T05:00:00.000Z';
export const TEST_DATE = '2027-01-10';
export const TEST_OFFICE_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_ADMIN_UID = '00000000-0000-4000-8000-0000000000a1';
export const TEST_CLERK_UID = '00000000-0000-4000-8000-0000000000c1';
export const TEST_GUARD_UID = '00000000-0000-4000-8000-0000000000e1';
export const TEST_CREDENTIALS: OfficeCredentials = {
  officeCode: 'BAGH',
  officeSecret: 'example-office-secret',
};

export const getRandomBytes: RandomSource = (byteCount) => Uint8Array.from(randomBytes(byteCount));

export function createTestId(): string {
  return createUuid(getRandomBytes);
}

function buildEntity(): Entity {
  return { id: createTestId(), revision: 1, createdAt: TEST_INSTANT };
}

export function buildOffice(overrides: Partial<Office> = {}): Office {
  return {
    ...buildEntity(),
    id: TEST_OFFICE_ID,
    name: 'Baghmara Community Forest',
    code: TEST_CREDENTIALS.officeCode,
    currency: 'NPR',
    address: null,
    phone: null,
    pan: null,
    logoVersion: null,
    ...overrides,
  };
}

export function buildStaffMember(overrides: Partial<StaffMember> = {}): StaffMember {
  const name = 'Sita Chaudhary';
  return { uid: TEST_CLERK_UID, name, role: 'clerk', active: true, revision: 1, ...overrides };
}

/** Grass at Rs 50 a bhari. */
export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    ...buildEntity(),
    kind: 'grass',
    nameEn: 'Grass',
    nameNe: 'घाँस',
    unit: 'bhari',
    unitPrice: 5_000,
    memberPrice: null,
    purjiValidDays: 1,
    requiresChhapan: false,
    active: true,
    ...overrides,
  };
}

/** Furniture wood at Rs 350.50 a cft, sold from a chhapan. */
export function buildTimberProduct(overrides: Partial<Product> = {}): Product {
  return buildProduct({
    kind: 'furniture_wood',
    nameEn: 'Furniture wood',
    nameNe: 'फर्निचर काठ',
    unit: 'cft',
    unitPrice: 35_050,
    requiresChhapan: true,
    ...overrides,
  });
}

/** A jungle pass at Rs 100, 50 and 1,500 for up to 6 people. */
export function buildTicketType(overrides: Partial<TicketType> = {}): TicketType {
  return {
    ...buildEntity(),
    kind: 'jungle_pass',
    nameEn: 'Jungle pass',
    nameNe: 'वन प्रवेश टिकट',
    priceAdult: 10_000,
    priceChild: 5_000,
    priceForeigner: 150_000,
    priceSaarc: null,
    flatFee: null,
    maxParty: 6,
    needsVehicle: false,
    active: true,
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    ...buildEntity(),
    name: 'Ram Mahato',
    phone: null,
    address: null,
    memberOfCfug: false,
    memberNo: null,
    ward: null,
    ...overrides,
  };
}

/** 10 cft of sal, none of it sold. */
export function buildChhapan(overrides: Partial<Chhapan> = {}): Chhapan {
  const volumeCftThousandths = overrides.volumeCftThousandths ?? 10_000;
  return {
    ...buildEntity(),
    markNo: 'CH-101',
    species: 'Sal',
    volumeCftThousandths,
    remainingCftThousandths: volumeCftThousandths,
    retiredAt: null,
    ...overrides,
  };
}

let billSequence = 0;

export function buildBillContext(overrides: Partial<BillContext> = {}): BillContext {
  const now = overrides.now ?? new Date(TEST_INSTANT);
  billSequence += 1;
  return {
    ...TEST_CREDENTIALS,
    officeId: TEST_OFFICE_ID,
    billNo: formatBillNumber({
      officeCode: overrides.officeCode ?? TEST_CREDENTIALS.officeCode,
      deviceShort: 'D01',
      businessDate: getBusinessDate(now),
      sequence: billSequence,
    }),
    now,
    calendarTable: BUNDLED_CALENDAR_TABLE,
    clerkUid: TEST_CLERK_UID,
    clerkName: 'Sita Chaudhary',
    getRandomBytes,
    ...overrides,
  };
}

/** 3 bhari of grass at Rs 50. */
export function buildSaleLine(overrides: Partial<SaleLine> = {}): SaleLine {
  const item = { product: buildProduct(), qtyThousandths: 3_000, chhapan: null };
  return { ...createSaleLine(item, null), ...overrides };
}

/** `contextOverrides` supplies another office's credentials, for example. */
export function buildSale(
  overrides: Partial<Sale> = {},
  contextOverrides: Partial<BillContext> = {},
): Sale {
  const { lines = [buildSaleLine()], createdAt = TEST_INSTANT } = overrides;
  // Only the purji is derived from these items; the sale keeps `lines` as given.
  const items = lines.map(({ kind, unit, qtyThousandths }) => ({
    product: buildProduct({ kind, unit }),
    qtyThousandths,
    chhapan: null,
  }));
  const sale = createSale(
    { items, customer: null, payment: 'cash', paymentReference: null },
    buildBillContext({ now: new Date(createdAt), ...contextOverrides }),
  );
  return { ...sale, lines, total: calculateSaleTotal(lines), ...overrides };
}

/** A jungle pass for 2 adults, 1 child and 1 foreigner: Rs 1,750. */
export function buildTicket(
  overrides: Partial<Ticket> = {},
  contextOverrides: Partial<BillContext> = {},
): Ticket {
  const { adults = 2, children = 1, saarc = 0, foreigners = 1 } = overrides;
  const party = { adults, children, saarc, foreigners };
  const now = contextOverrides.now ?? new Date(overrides.createdAt ?? TEST_INSTANT);
  const visitDate = overrides.visitDate ?? getBusinessDate(now);
  // A past `visitDate` is issued on that date, since `createTicket` refuses it otherwise.
  const issuedAt = visitDate < getBusinessDate(now) ? new Date(visitDate) : now;
  const ticket = createTicket(
    {
      ticketType: buildTicketType({ ...overrides, id: createTestId(), maxParty: Infinity }),
      party,
      leadName: 'Maya Gurung',
      vehicleNo: null,
      visitDate,
      payment: 'cash',
      paymentReference: null,
    },
    buildBillContext({ ...contextOverrides, now: issuedAt }),
  );
  return { ...ticket, ...overrides };
}

export function buildPass(bill: Bill = buildTicket()): Pass {
  const pass = createPassFromBill(bill);
  if (pass === null) throw new Error(`Bill ${bill.billNo} has no ticket or purji`);
  return pass;
}

/** A confirmed entry for `bill`. */
export function buildScan(overrides: Partial<Scan> = {}, bill: Bill = buildTicket()): Scan {
  const pass = buildPass(bill);
  return {
    id: createTestId(),
    officeId: bill.officeId,
    code: pass.code,
    codeId: pass.id,
    itemKind: pass.itemKind,
    result: 'valid',
    reason: null,
    headCount: pass.itemKind === 'ticket' ? getPartySize(pass) : 1,
    guardUid: TEST_GUARD_UID,
    guardName: 'Hari Bote',
    at: TEST_INSTANT,
    ...overrides,
  };
}

export function buildVoid(overrides: Partial<BillVoid> = {}, bill: Bill = buildTicket()): BillVoid {
  return {
    id: createTestId(),
    officeId: bill.officeId,
    billId: bill.id,
    codeId: getBillCodeId(bill),
    reason: 'Entered twice',
    adminUid: TEST_ADMIN_UID,
    adminName: 'Gita Adhikari',
    createdAt: TEST_INSTANT,
    ...overrides,
  };
}

export function buildClosing(overrides: Partial<Closing> = {}): Closing {
  return {
    id: createTestId(),
    officeId: TEST_OFFICE_ID,
    clerkUid: TEST_CLERK_UID,
    clerkName: 'Sita Chaudhary',
    deviceShort: 'D01',
    createdAt: TEST_INSTANT,
    openingCash: 0,
    cashTotal: 15_000,
    digitalTotal: 0,
    countedCash: 15_000,
    banknotes: [],
    billCount: 1,
    firstBillNo: 'BAGH-D01-20270110-0001',
    lastBillNo: 'BAGH-D01-20270110-0001',
    voidCount: 0,
    lateVoidCount: 0,
    lateVoidCash: 0,
    unsentCount: 0,
    ...overrides,
  };
}

export function buildEdit<Type extends EntityType>(
  entityType: Type,
  overrides: Partial<EditOf<Type>> = {},
): EditOf<Type> {
  return {
    id: createTestId(),
    officeId: TEST_OFFICE_ID,
    entityType,
    entityId: createTestId(),
    changes: {},
    authorUid: TEST_ADMIN_UID,
    createdAt: TEST_INSTANT,
    ...overrides,
  };
}

const DERIVED_FIELD_NAMES = ['id', 'revision', 'createdAt', 'remainingCftThousandths'];

/** The first edit of `entity`, which carries every field. */
export function buildCreationEdit<Type extends Exclude<EntityType, 'office'>>(
  entityType: Type,
  entity: EntityByType[Type],
  overrides: Partial<EditOf<Type>> = {},
): EditOf<Type> {
  const entries = Object.entries(entity).filter(([name]) => !DERIVED_FIELD_NAMES.includes(name));
  const changes = Object.fromEntries(entries) as Partial<EntityFieldsByType[Type]>;
  return buildEdit(entityType, { entityId: entity.id, changes, ...overrides });
}
