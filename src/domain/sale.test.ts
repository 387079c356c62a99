import {
  buildBillContext,
  buildChhapan,
  buildCustomer,
  buildProduct,
  buildTimberProduct,
  TEST_CREDENTIALS,
  TEST_INSTANT,
} from '@test/factories';

import type { Sale } from './bills';
import type { Chhapan, Product } from './catalog';
import { isChhapanOpen } from './chhapan';
import { LIMITS } from './limits';
import { verifyQrPayload } from './qr-payload';
import { createSale, validateSaleItems, type SaleInput, type SaleItem } from './sale';

const grass = buildProduct();
const timber = buildTimberProduct();
const chhapan = buildChhapan();

function buildItem(product: Product, qtyThousandths: number, source?: Chhapan): SaleItem {
  return { product, qtyThousandths, chhapan: source ?? null };
}

function sellItems(items: SaleItem[], overrides: Partial<SaleInput> = {}): Sale {
  const input: SaleInput = { items, customer: null, payment: 'cash', paymentReference: null };
  return createSale({ ...input, ...overrides }, buildBillContext());
}

describe('createSale', () => {
  it('creates an unprinted bill with its total and dates', () => {
    expect(sellItems([buildItem(grass, 3_000)])).toMatchObject({
      total: 15_000,
      createdAt: TEST_INSTANT,
      bsDate: '2083-09-26',
      printState: 'unprinted',
      copyCount: 0,
    });
  });

  it('field case 14: rounds each line half up before adding', () => {
    const timberItem = buildItem(timber, 1_130, chhapan);
    const firewoodItem = buildItem(buildProduct({ unit: 'kg', unitPrice: 2_525 }), 500);
    expect(sellItems([timberItem]).total).toBe(39_607);
    expect(sellItems([firewoodItem]).total).toBe(1_263);
    expect(sellItems([timberItem, firewoodItem]).total).toBe(39_607 + 1_263);
  });

  it("copies the chhapan's mark number and species to the line", () => {
    expect(sellItems([buildItem(timber, 1_000, chhapan)]).lines).toMatchObject([
      { chhapanId: chhapan.id, markNo: 'CH-101', species: 'Sal' },
    ]);
  });

  it.each([
    { memberOfCfug: true, memberPrice: 3_000, unitPrice: 3_000, isMemberPrice: true },
    { memberOfCfug: true, memberPrice: 0, unitPrice: 0, isMemberPrice: true },
    { memberOfCfug: true, memberPrice: null, unitPrice: 5_000, isMemberPrice: false },
    { memberOfCfug: false, memberPrice: 3_000, unitPrice: 5_000, isMemberPrice: false },
  ])(
    'charges $unitPrice when memberOfCfug is $memberOfCfug and memberPrice is $memberPrice',
    ({ memberOfCfug, memberPrice, ...expected }) => {
      const items = [buildItem(buildProduct({ memberPrice }), 1_000)];
      const sale = sellItems(items, { customer: buildCustomer({ memberOfCfug }) });
      expect(sale.lines).toMatchObject([expected]);
    },
  );

  it.each([
    ['digital', 'TX-1'],
    ['cash', null],
  ] as const)('stores the reference of a %s payment as %s', (payment, expected) => {
    const sale = sellItems([buildItem(grass, 1_000)], { payment, paymentReference: ' TX-1 ' });
    expect(sale.paymentReference).toBe(expected);
  });

  it('throws for invalid items', () => {
    expect(() => sellItems([])).toThrow('no_items');
  });
});

describe('the purji of a sale', () => {
  it('is signed, valid for the sale day, and counts only the grass lines', () => {
    const { purji } = sellItems([buildItem(timber, 1_000, chhapan), buildItem(grass, 3_000)]);
    expect(purji).toMatchObject({ id: expect.stringMatching(/^20270110-1003-/) });
    expect(purji?.validUntil).toBe('2027-01-10');
    const verification = verifyQrPayload(purji?.code ?? '', TEST_CREDENTIALS);
    expect(verification).toEqual({ ok: true, kind: 'purji', id: purji?.id });
  });

  it('is absent without grass', () => {
    expect(sellItems([buildItem(timber, 1_000, chhapan)]).purji).toBeNull();
  });

  it('has the earliest validity of its lines and their summed quantity', () => {
    const items = [7, 3].map((purjiValidDays) =>
      buildItem(buildProduct({ purjiValidDays }), 2_500),
    );
    expect(sellItems(items).purji?.id).toMatch(/^20270112-1005-/);
  });

  it('has no quantity when the units differ', () => {
    const items = [buildItem(grass, 1_000), buildItem(buildProduct({ unit: 'kg' }), 1_000)];
    expect(sellItems(items).purji?.id).toMatch(/^20270110-1000-/);
  });
});

describe('validateSaleItems', () => {
  it('refuses more than a chhapan has left, and says how much that is', () => {
    expect(validateSaleItems([buildItem(timber, 12_000, chhapan)])).toEqual({
      code: 'chhapan_exceeded',
      itemIndex: 0,
      remainingCftThousandths: 10_000,
    });
  });

  it('applies the limit to the sum of the lines from one chhapan', () => {
    const items = [chhapan, buildChhapan(), chhapan].map((source) =>
      buildItem(timber, 6_000, source),
    );
    expect(validateSaleItems(items)).toEqual({
      code: 'chhapan_exceeded',
      itemIndex: 2,
      remainingCftThousandths: 4_000,
    });
  });

  it('field case 14: allows 6.4 and 3.6 cft from 10, which closes the chhapan', () => {
    const items = [buildItem(timber, 6_400, chhapan), buildItem(timber, 3_600, chhapan)];
    expect(validateSaleItems(items)).toBeNull();
    expect(isChhapanOpen({ ...chhapan, remainingCftThousandths: 10_000 - 6_400 - 3_600 })).toBe(
      false,
    );
  });

  it.each([
    ['zero', buildItem(grass, 0)],
    ['too_large', buildItem(grass, LIMITS.quantityThousandths + 1)],
    ['not_whole', buildItem(buildProduct({ unit: 'piece' }), 1_500)],
    ['chhapan_required', buildItem(timber, 1_000)],
    ['chhapan_not_allowed', buildItem(grass, 1_000, chhapan)],
    ['chhapan_closed', buildItem(timber, 1_000, buildChhapan({ retiredAt: TEST_INSTANT }))],
  ])('returns %s', (code, item) => {
    expect(validateSaleItems([item])).toEqual({ code, itemIndex: 0 });
  });

  it('refuses more lines than the limit', () => {
    const items = Array<SaleItem>(LIMITS.saleLineCount + 1).fill(buildItem(grass, 1_000));
    expect(validateSaleItems(items)).toEqual({ code: 'too_many_items' });
  });
});
