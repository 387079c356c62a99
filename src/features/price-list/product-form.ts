import * as z from 'zod/mini';

import {
  createAmountSchema,
  createCountSchema,
  createOptionalAmountSchema,
  createTextSchema,
} from '@/components/form';
import {
  PRODUCT_KINDS,
  type ProductFields,
  type ProductKind,
  type Unit,
  UNITS,
} from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import type { Formatter } from '@/i18n';

import { BLANK_NAMES, formatPriceInput, getStarterNames } from './form-values';

const STARTER_UNITS: Record<ProductKind, Unit> = {
  grass: 'bhari',
  firewood: 'kg',
  furniture_wood: 'cft',
};

export const productSchema = z.pipe(
  z.object({
    kind: z.enum(PRODUCT_KINDS),
    nameEn: createTextSchema(),
    nameNe: createTextSchema(),
    unit: z.enum(UNITS),
    unitPrice: createAmountSchema(),
    memberPrice: createOptionalAmountSchema(),
    purjiValidDays: createCountSchema({ min: 1, max: LIMITS.purjiValidDays }),
    requiresChhapan: z.boolean(),
    active: z.boolean(),
  }),
  z.transform((fields) => ({
    ...fields,
    requiresChhapan: fields.unit === 'cft' && fields.requiresChhapan,
  })),
);

type ProductFormValues = z.input<typeof productSchema>;

export function createProductValues(
  product: ProductFields,
  formatter: Formatter,
): ProductFormValues {
  const { kind, nameEn, nameNe, unit, requiresChhapan, active } = product;
  return {
    kind,
    nameEn,
    nameNe,
    unit,
    unitPrice: formatPriceInput(product.unitPrice, formatter),
    memberPrice: formatPriceInput(product.memberPrice, formatter),
    purjiValidDays: String(product.purjiValidDays),
    requiresChhapan,
    active,
  };
}

/** A starter also has the kind's names. Prices are never prefilled. */
export function createNewProductValues(kind: ProductKind, isStarter: boolean): ProductFormValues {
  return {
    kind,
    ...(isStarter ? getStarterNames(`common.productKinds.${kind}`) : BLANK_NAMES),
    unit: STARTER_UNITS[kind],
    unitPrice: '',
    memberPrice: '',
    purjiValidDays: '1',
    requiresChhapan: kind === 'furniture_wood',
    active: true,
  };
}
