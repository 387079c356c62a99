/** Validation of pushed records, after `convertFromWire`. */
import { z } from 'zod';

import { parseBillNumber } from '@/domain/bill-number';
import { PAYMENT_METHODS, PRINT_STATES } from '@/domain/bills';
import { PRODUCT_KINDS, TICKET_KINDS, UNITS } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { validateQuantity } from '@/domain/quantity';
import { getTextLength } from '@/domain/text';

function createTextSchema(maximumLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .refine((text) => getTextLength(text) <= maximumLength);
}

const id = z.guid();
const instant = z.iso.datetime();
const date = z.iso.date();
const count = z.int().min(0);
const price = count.max(LIMITS.unitPricePaisa);
const cash = count.max(LIMITS.cashPaisa);
const quantity = z.int().min(1).max(LIMITS.quantityThousandths);
const shortText = createTextSchema(LIMITS.shortTextLength);
const longText = createTextSchema(LIMITS.longTextLength);
export const nameSchema = createTextSchema(LIMITS.nameLength);

const localizedName = { nameEn: nameSchema, nameNe: nameSchema };
const ticketPrices = {
  priceAdult: price,
  priceChild: price,
  priceForeigner: price,
  priceSaarc: price.nullable(),
  flatFee: price.nullable(),
};
const clerkRecord = { id, officeId: id, createdAt: instant, clerkUid: id, clerkName: nameSchema };
const bill = {
  ...clerkRecord,
  billNo: z.string().refine((billNo) => parseBillNumber(billNo) !== null),
  bsDate: z.string().nullable(),
  total: cash,
  payment: z.enum(PAYMENT_METHODS),
  paymentReference: shortText.nullable(),
  printState: z.enum(PRINT_STATES),
  copyCount: count.max(LIMITS.copyCount),
};

const saleLine = z.object({
  ...localizedName,
  productId: id,
  kind: z.enum(PRODUCT_KINDS),
  unit: z.enum(UNITS),
  qtyThousandths: quantity,
  unitPrice: price,
  isMemberPrice: z.boolean(),
  chhapanId: id.nullable(),
  markNo: shortText.nullable(),
  species: nameSchema.nullable(),
});

function matchesUnit({ unit, qtyThousandths, chhapanId }: z.infer<typeof saleLine>): boolean {
  return validateQuantity(qtyThousandths, unit) === null && (chhapanId === null || unit === 'cft');
}

const sale = z.object({
  ...bill,
  type: z.literal('sale'),
  customerId: id.nullable(),
  customerName: nameSchema.nullable(),
  lines: z.array(saleLine.refine(matchesUnit)).min(1).max(LIMITS.saleLineCount),
  purji: z.object({ id, code: z.string(), validUntil: date }).nullable(),
});

const ticket = z.object({
  ...bill,
  ...localizedName,
  ...ticketPrices,
  type: z.literal('ticket'),
  typeId: id,
  kind: z.enum(TICKET_KINDS),
  leadName: nameSchema,
  adults: count,
  children: count,
  saarc: count,
  foreigners: count,
  vehicleNo: shortText.nullable(),
  visitDate: date,
  code: z.string(),
});

const scan = z.object({
  id,
  officeId: id,
  code: z.string(),
  codeId: id.nullable(),
  itemKind: z.enum(['ticket', 'purji']).nullable(),
  result: z.enum(['valid', 'used', 'invalid']),
  reason: z
    .enum([
      'malformed',
      'wrong_office',
      'bad_signature',
      'voided',
      'not_valid_today',
      'expired',
      'unknown',
    ])
    .nullable(),
  headCount: count,
  guardUid: id,
  guardName: nameSchema,
  at: instant,
});

const billVoid = z.object({
  id,
  officeId: id,
  billId: id,
  codeId: id.nullable(),
  reason: longText,
  adminUid: id,
  adminName: nameSchema,
  createdAt: instant,
});

const closing = z.object({
  ...clerkRecord,
  deviceShort: z.string(),
  openingCash: cash,
  cashTotal: cash,
  digitalTotal: cash,
  countedCash: cash,
  banknotes: z.array(z.object({ denomination: count, count: count.max(LIMITS.banknoteCount) })),
  billCount: count,
  firstBillNo: z.string().nullable(),
  lastBillNo: z.string().nullable(),
  voidCount: count,
  lateVoidCount: count,
  lateVoidCash: cash,
  unsentCount: count,
});

const contactFields = {
  name: nameSchema,
  address: longText.nullable(),
  phone: shortText.nullable(),
};

export const ENTITY_FIELD_SCHEMAS = {
  office: z.object({ ...contactFields, pan: shortText.nullable() }),
  product: z.object({
    ...localizedName,
    kind: z.enum(PRODUCT_KINDS),
    unit: z.enum(UNITS),
    unitPrice: price,
    memberPrice: price.nullable(),
    purjiValidDays: z.int().min(1).max(LIMITS.purjiValidDays),
    requiresChhapan: z.boolean(),
    active: z.boolean(),
  }),
  ticketType: z.object({
    ...localizedName,
    ...ticketPrices,
    kind: z.enum(TICKET_KINDS),
    maxParty: z.int().min(1).max(LIMITS.partySize),
    needsVehicle: z.boolean(),
    active: z.boolean(),
  }),
  customer: z.object({
    ...contactFields,
    memberOfCfug: z.boolean(),
    memberNo: shortText.nullable(),
    ward: shortText.nullable(),
  }),
  chhapan: z.object({
    markNo: shortText,
    species: nameSchema,
    volumeCftThousandths: quantity,
    retiredAt: instant.nullable(),
  }),
};

function createEditSchema<Type extends string, Shape extends z.ZodRawShape>(
  entityType: Type,
  fields: z.ZodObject<Shape>,
) {
  return z.object({
    id,
    officeId: id,
    entityType: z.literal(entityType),
    entityId: id,
    changes: fields.partial().strict(),
    authorUid: id,
    createdAt: instant,
  });
}

const edit = z.discriminatedUnion('entityType', [
  createEditSchema('office', ENTITY_FIELD_SCHEMAS.office),
  createEditSchema('product', ENTITY_FIELD_SCHEMAS.product),
  createEditSchema('ticketType', ENTITY_FIELD_SCHEMAS.ticketType),
  createEditSchema('customer', ENTITY_FIELD_SCHEMAS.customer),
  createEditSchema('chhapan', ENTITY_FIELD_SCHEMAS.chhapan),
]);

export const pushRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sale'), data: sale }),
  z.object({ type: z.literal('ticket'), data: ticket }),
  z.object({ type: z.literal('scan'), data: scan }),
  z.object({ type: z.literal('void'), data: billVoid }),
  z.object({ type: z.literal('closing'), data: closing }),
  z.object({ type: z.literal('edit'), data: edit }),
]);

export type PushRecord = z.infer<typeof pushRecordSchema>;
export type RecordType = PushRecord['type'];
export type RecordData<Type extends RecordType> = Extract<PushRecord, { type: Type }>['data'];
