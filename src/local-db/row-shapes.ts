import type { EntityType } from '@/domain/catalog';

import {
  allowNull,
  isBoolean,
  isInteger,
  isString,
  isTimestamp,
  matchAny,
  matchArray,
  matchObject,
  matchOneOf,
  type ShapeCheck,
} from './shape-check';

const isOptionalString = allowNull(isString);

const ENTITY_FIELDS = { id: isString, revision: isInteger };
const NAME_FIELDS = { nameEn: isString, nameNe: isString };

export const ENTITY_SHAPES: Record<EntityType, ShapeCheck> = {
  office: matchObject({ ...ENTITY_FIELDS, name: isString, code: isString }),
  product: matchObject({
    ...ENTITY_FIELDS,
    ...NAME_FIELDS,
    kind: isString,
    unit: isString,
    unitPrice: isInteger,
    active: isBoolean,
  }),
  ticketType: matchObject({
    ...ENTITY_FIELDS,
    ...NAME_FIELDS,
    kind: isString,
    priceAdult: isInteger,
    maxParty: isInteger,
    active: isBoolean,
  }),
  customer: matchObject({
    ...ENTITY_FIELDS,
    name: isString,
    phone: isOptionalString,
    memberOfCfug: isBoolean,
  }),
  chhapan: matchObject({
    ...ENTITY_FIELDS,
    markNo: isString,
    species: isString,
    volumeCftThousandths: isInteger,
    retiredAt: isOptionalString,
  }),
};

export const isStaffRow = matchObject({ ...ENTITY_FIELDS, uid: isString, name: isString });

const BILL_FIELDS = {
  id: isString,
  billNo: isString,
  createdAt: isTimestamp,
  clerkUid: isString,
  total: isInteger,
};
const areLines = matchArray(matchObject({ ...NAME_FIELDS, qtyThousandths: isInteger }));

export const isBill = matchAny(
  matchObject({
    type: matchOneOf('sale'),
    ...BILL_FIELDS,
    lines: areLines,
    purji: allowNull(matchObject({ id: isString, code: isString, validUntil: isString })),
  }),
  matchObject({ type: matchOneOf('ticket'), ...BILL_FIELDS, code: isString, visitDate: isString }),
);

const PASS_FIELDS = { id: isString, code: isString, validityDate: isString };

export const isPass = matchAny(
  matchObject({ itemKind: matchOneOf('ticket'), ...PASS_FIELDS, ...NAME_FIELDS }),
  matchObject({ itemKind: matchOneOf('purji'), ...PASS_FIELDS, lines: areLines }),
);

export const isVoid = matchObject({
  id: isString,
  billId: isString,
  codeId: isOptionalString,
  createdAt: isTimestamp,
});

export const isScan = matchObject({
  id: isString,
  codeId: isOptionalString,
  result: isString,
  at: isTimestamp,
});

export const isFirstEntry = matchObject({ id: isString, scan: isScan });

export const isClosing = matchObject({
  id: isString,
  clerkUid: isString,
  createdAt: isTimestamp,
  countedCash: isInteger,
  banknotes: matchArray(matchObject({ denomination: isInteger, count: isInteger })),
});

export const isLedgerRow = matchObject({
  id: isString,
  ledger: matchObject({
    closedSequences: matchObject({}),
    countedSequences: matchObject({}),
    voidedBillIds: matchArray(isString),
    openTotals: matchObject({ cashTotal: isInteger, digitalTotal: isInteger }),
  }),
});

const isEdit = matchObject({
  id: isString,
  entityType: matchOneOf(...Object.keys(ENTITY_SHAPES)),
  entityId: isString,
  changes: matchObject({}),
  createdAt: isTimestamp,
});

const RECORD_SHAPES = {
  bill: isBill,
  void: isVoid,
  scan: isScan,
  closing: isClosing,
  edit: isEdit,
};

export const isOutboxEntry = matchAny(
  ...Object.entries(RECORD_SHAPES).map(([type, isRecord]) =>
    matchObject({
      type: matchOneOf(type),
      data: isRecord,
      id: isString,
      sequence: isInteger,
      syncState: matchOneOf('pending', 'conflict'),
      isPrintUpdate: isBoolean,
      snapshotRevision: allowNull(isInteger),
    }),
  ),
);
