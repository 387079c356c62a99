import { createCommonBillFields, type BillContext, type PaymentInput } from './bill-context';
import type { Purji, Sale, SaleLine } from './bills';
import { addDaysToDate, getBusinessDate } from './business-date';
import type { Chhapan, Customer, Product } from './catalog';
import { isChhapanOpen } from './chhapan';
import { createPurjiId } from './code-id';
import { createUuid } from './identifiers';
import { LIMITS } from './limits';
import { calculateLineTotal } from './money';
import { createQrPayload } from './qr-payload';
import { THOUSANDTHS_PER_UNIT, validateQuantity, type QuantityError } from './quantity';

export interface SaleItem {
  product: Product;
  qtyThousandths: number;
  chhapan: Chhapan | null;
}

export interface SaleInput extends PaymentInput {
  items: readonly SaleItem[];
  customer: Customer | null;
}

export type SaleItemError =
  | { code: QuantityError | 'chhapan_required' | 'chhapan_not_allowed' | 'chhapan_closed' }
  | { code: 'chhapan_exceeded'; remainingCftThousandths: number };

export type SaleError =
  { code: 'no_items' | 'too_many_items' } | (SaleItemError & { itemIndex: number });

export function selectUnitPrice(
  product: Product,
  customer: Customer | null,
): Pick<SaleLine, 'unitPrice' | 'isMemberPrice'> {
  return customer?.memberOfCfug && product.memberPrice !== null
    ? { unitPrice: product.memberPrice, isMemberPrice: true }
    : { unitPrice: product.unitPrice, isMemberPrice: false };
}

export function isChhapanRequired(product: Product): boolean {
  return product.unit === 'cft' && product.requiresChhapan;
}

function sumQuantities(items: readonly SaleItem[]): number {
  return items.reduce((sum, item) => sum + item.qtyThousandths, 0);
}

/** Returns the volume of `chhapan`, in thousandths of a cft, that is left after `items`. */
export function calculateAvailableVolume(chhapan: Chhapan, items: readonly SaleItem[]): number {
  const chhapanItems = items.filter((item) => item.chhapan?.id === chhapan.id);
  return chhapan.remainingCftThousandths - sumQuantities(chhapanItems);
}

/** `otherItems` are the sale's other lines, which count against the same chhapan's volume. */
export function validateSaleItem(
  { product, qtyThousandths, chhapan }: SaleItem,
  otherItems: readonly SaleItem[],
): SaleItemError | null {
  const quantityError = validateQuantity(qtyThousandths, product.unit);
  if (quantityError !== null) return { code: quantityError };

  if (chhapan === null) return isChhapanRequired(product) ? { code: 'chhapan_required' } : null;
  if (product.unit !== 'cft') return { code: 'chhapan_not_allowed' };
  if (!isChhapanOpen(chhapan)) return { code: 'chhapan_closed' };

  const remainingCftThousandths = Math.max(0, calculateAvailableVolume(chhapan, otherItems));
  return qtyThousandths > remainingCftThousandths
    ? { code: 'chhapan_exceeded', remainingCftThousandths }
    : null;
}

/** Returns the first error, in line order. */
export function validateSaleItems(items: readonly SaleItem[]): SaleError | null {
  if (items.length === 0) return { code: 'no_items' };
  if (items.length > LIMITS.saleLineCount) return { code: 'too_many_items' };
  for (const [itemIndex, item] of items.entries()) {
    const error = validateSaleItem(item, items.slice(0, itemIndex));
    if (error !== null) return { ...error, itemIndex };
  }
  return null;
}

export function createSaleLine(
  { product, qtyThousandths, chhapan }: SaleItem,
  customer: Customer | null,
): SaleLine {
  return {
    productId: product.id,
    kind: product.kind,
    nameEn: product.nameEn,
    nameNe: product.nameNe,
    unit: product.unit,
    qtyThousandths,
    ...selectUnitPrice(product, customer),
    chhapanId: chhapan?.id ?? null,
    markNo: chhapan?.markNo ?? null,
    species: chhapan?.species ?? null,
  };
}

export function calculateSaleTotal(
  lines: readonly Pick<SaleLine, 'qtyThousandths' | 'unitPrice'>[],
): number {
  return lines.reduce(
    (sum, line) => sum + calculateLineTotal(line.qtyThousandths, line.unitPrice),
    0,
  );
}

/** One purji covers all grass lines and ends with the shortest validity among them. */
function createPurji(items: readonly SaleItem[], context: BillContext): Purji | null {
  const grassItems = items.filter((item) => item.product.kind === 'grass');
  const unit = grassItems[0]?.product.unit;
  if (unit === undefined) return null;

  const validDayCount = Math.min(...grassItems.map((item) => item.product.purjiValidDays));
  const validUntil = addDaysToDate(getBusinessDate(context.now), validDayCount - 1);
  const hasSingleUnit = grassItems.every((item) => item.product.unit === unit);
  const quantity = hasSingleUnit ? sumQuantities(grassItems) / THOUSANDTHS_PER_UNIT : null;
  const id = createPurjiId({ validityDate: validUntil, unit, quantity }, context.getRandomBytes);
  return { id, code: createQrPayload({ kind: 'purji', id }, context), validUntil };
}

/** Throws when `validateSaleItems(input.items)` returns an error. */
export function createSale(input: SaleInput, context: BillContext): Sale {
  const { items, customer } = input;
  const error = validateSaleItems(items);
  if (error !== null) throw new RangeError(`input.items is invalid: ${error.code}`);

  const lines = items.map((item) => createSaleLine(item, customer));
  return {
    type: 'sale',
    id: createUuid(context.getRandomBytes),
    ...createCommonBillFields(input, context),
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    lines,
    total: calculateSaleTotal(lines),
    purji: createPurji(items, context),
  };
}
