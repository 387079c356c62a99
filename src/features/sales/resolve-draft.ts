/** Joins a draft with the current records, and validates it. */
import {
  createOptionalAmountSchema,
  createOptionalTextSchema,
  createQuantitySchema,
} from '@/components/form/schemas';
import { createValidationMessage } from '@/components/form/validation-message';
import type { SaleLine } from '@/domain/bills';
import type { Chhapan, Customer } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { calculateLineTotal } from '@/domain/money';
import { THOUSANDTHS_PER_UNIT } from '@/domain/quantity';
import {
  calculateAvailableVolume,
  type SaleItem,
  selectUnitPrice,
  validateSaleItem,
} from '@/domain/sale';
import type { LocalDatabase } from '@/local-db/local-database';

import type { SaleDraft } from './sale-draft.store';

export interface LineError {
  field: 'quantity' | 'chhapan';
  /** For `useValidationText`. */
  message: string;
  /** True when further input may still make the line valid, as "0." on the way to "0.5". */
  isIncomplete: boolean;
}

/** `qtyThousandths` is 0 when the typed quantity is invalid. */
export interface ResolvedLine extends SaleItem, Pick<SaleLine, 'unitPrice' | 'isMemberPrice'> {
  lineIndex: number;
  totalPaisa: number;
  otherItems: readonly SaleItem[];
  /** The chhapan's volume that `otherItems` leave; 0 without a chhapan. */
  availableCftThousandths: number;
  error: LineError | null;
}

export interface ResolvedSale {
  customer: Customer | null;
  lines: ResolvedLine[];
  totalPaisa: number;
}

export interface ResolvedPayment {
  paymentReference: string | null;
  changeDuePaisa: number | null;
  /** For `useValidationText`. */
  errorMessage?: string;
}

const INCOMPLETE_QUANTITY_PATTERN = /^[0.\s]*$/;
const REFERENCE_SCHEMA = createOptionalTextSchema(LIMITS.shortTextLength);
const CASH_RECEIVED_SCHEMA = createOptionalAmountSchema(LIMITS.cashPaisa);

function findItemError(item: SaleItem, otherItems: readonly SaleItem[]): LineError | null {
  if (!item.product.active) {
    const message = createValidationMessage('sales.errors.inactiveProduct');
    return { field: 'quantity', message, isIncomplete: false };
  }
  const error = validateSaleItem(item, otherItems);
  if (error === null) return null;
  if (error.code === 'chhapan_exceeded') {
    const remainingCft = error.remainingCftThousandths / THOUSANDTHS_PER_UNIT;
    const message = createValidationMessage('sales.errors.chhapanExceeded', remainingCft);
    return { field: 'quantity', message, isIncomplete: false };
  }
  const isIncomplete = error.code === 'chhapan_required';
  const message = createValidationMessage(
    isIncomplete ? 'sales.errors.chhapanRequired' : 'sales.errors.chhapanClosed',
  );
  return { field: 'chhapan', message, isIncomplete };
}

function getAvailableVolume(chhapan: Chhapan | null, otherItems: readonly SaleItem[]): number {
  return chhapan === null ? 0 : Math.max(0, calculateAvailableVolume(chhapan, otherItems));
}

export function resolveSale(
  { lines: draftLines, customerId }: Pick<SaleDraft, 'lines' | 'customerId'>,
  database: Pick<LocalDatabase, 'products' | 'chhapans' | 'customers'>,
): ResolvedSale {
  const customer = (customerId && database.customers.get(customerId)) || null;

  const items = draftLines.flatMap(({ productId, quantityText, chhapanId }, lineIndex) => {
    const product = database.products.get(productId);
    if (product === undefined) return [];
    const { data = 0, error } = createQuantitySchema(product.unit).safeParse(quantityText);
    const message = error?.issues[0]?.message;
    const isIncomplete = INCOMPLETE_QUANTITY_PATTERN.test(quantityText);
    const quantityError: LineError | null =
      message === undefined ? null : { field: 'quantity', message, isIncomplete };
    const chhapan =
      (product.unit === 'cft' && chhapanId && database.chhapans.get(chhapanId)) || null;
    return { lineIndex, product, chhapan, qtyThousandths: data, quantityError };
  });

  const lines = items.map(({ quantityError, ...item }): ResolvedLine => {
    const otherItems = items.filter(({ lineIndex }) => lineIndex !== item.lineIndex);
    const price = selectUnitPrice(item.product, customer);
    return {
      ...item,
      ...price,
      otherItems,
      totalPaisa: calculateLineTotal(item.qtyThousandths, price.unitPrice),
      availableCftThousandths: getAvailableVolume(item.chhapan, otherItems),
      error: quantityError ?? findItemError(item, otherItems),
    };
  });

  return { customer, lines, totalPaisa: lines.reduce((sum, line) => sum + line.totalPaisa, 0) };
}

/** Reads only the field of the selected payment method. */
export function resolvePayment(
  draft: Pick<SaleDraft, 'payment' | 'referenceText' | 'cashReceivedText'>,
  totalPaisa: number,
): ResolvedPayment {
  const blankPayment = { paymentReference: null, changeDuePaisa: null };
  if (draft.payment === 'digital') {
    const { data = null, error } = REFERENCE_SCHEMA.safeParse(draft.referenceText);
    return { ...blankPayment, paymentReference: data, errorMessage: error?.issues[0]?.message };
  }
  const { data = null, error } = CASH_RECEIVED_SCHEMA.safeParse(draft.cashReceivedText ?? '');
  if (data === null) return { ...blankPayment, errorMessage: error?.issues[0]?.message };
  return data < totalPaisa
    ? { ...blankPayment, errorMessage: createValidationMessage('sales.errors.cashTooLow') }
    : { ...blankPayment, changeDuePaisa: data - totalPaisa };
}
