import { LIMITS } from '@/domain/limits';

import { buildCustomer, buildSaleLine, createTestId } from '../factories';
import type { Backend } from './backends';
import { ANY_INSTANT, expectError } from './client';
import { getIds, getPastInstant, Phone } from './phone';

const ACCEPTED = 'accepted';
const WRONG_ROLE = 'deferred: uploader_role';

export function describePushContract(getBackend: () => Backend): void {
  describe('push', () => {
    let admin: Phone;

    beforeEach(async () => {
      admin = await Phone.createStockedOffice(getBackend());
    });

    it('answers with a result and the rows that the record refers to', async () => {
      expect(await admin.push(admin.buildSale({ customerId: admin.catalog.customer.id }))).toEqual({
        results: [{ status: ACCEPTED, reason: null, acceptedRevision: expect.any(Number) }],
        rows: {
          offices: [],
          products: [
            { ...admin.catalog.grass, revision: expect.any(Number), createdAt: ANY_INSTANT },
          ],
          ticketTypes: [],
          customers: [
            { ...admin.catalog.customer, revision: expect.any(Number), createdAt: ANY_INSTANT },
          ],
          chhapans: [],
        },
        epoch: expect.any(String),
        serverTime: ANY_INSTANT,
      });
    });

    it('field case 1: counts a sale once when it is pushed twice at once and again', async () => {
      const sale = admin.buildSale({ lines: [admin.buildTimberLine(4_000)] });
      const [first, second] = await Promise.all([admin.push(sale), admin.push(sale)]);
      const retry = await admin.push(sale);
      expect([second.results, retry.results]).toEqual([first.results, first.results]);
      expect(retry.rows.chhapans).toMatchObject([{ remainingCft: 6, status: 'open' }]);
      expect(retry.rows.chhapans?.[0]?.revision).toBeGreaterThan(
        first.results[0]?.acceptedRevision ?? NaN,
      );
    });

    it('field case 2: keeps two bills with one number', async () => {
      const sale = admin.buildSale();
      const otherSale = admin.buildSale({ billNo: sale.data.billNo });
      expect(await admin.pushForOutcomes(sale, otherSale)).toEqual([ACCEPTED, ACCEPTED]);
    });

    it('field case 5: accepts the records around a malformed one', async () => {
      const customer = buildCustomer();
      const outcomes = await admin.pushForOutcomes(
        admin.buildCreationEdit('customer', customer),
        admin.buildSale({ billNo: '42' }),
        admin.buildSale({ customerId: customer.id }),
      );
      expect(outcomes).toEqual([ACCEPTED, 'rejected: malformed', ACCEPTED]);
    });

    it('field case 6: accepts sales that oversell a chhapan', async () => {
      const sales = [8_000, 8_000].map((volume) =>
        admin.buildSale({ lines: [admin.buildTimberLine(volume)] }),
      );
      const { rows } = await admin.push(...sales);
      expect(rows.chhapans).toMatchObject([{ volumeCft: 10, remainingCft: -6, status: 'closed' }]);
    });

    it('field case 14: agrees with the phone on rounding and on an exact remainder', async () => {
      const sales = [1_130, 5_270, 3_600].map((volume) =>
        admin.buildSale({ lines: [admin.buildTimberLine(volume)] }),
      );
      const { rows } = await admin.push(...sales);
      expect(rows.chhapans).toMatchObject([{ remainingCft: 0, status: 'closed' }]);
    });

    it('field case 23: keeps two edits of different fields, and applies each once', async () => {
      const priceEdit = admin.buildEdit('product', admin.catalog.grass.id, { unitPrice: 6_000 });
      await admin.push(
        priceEdit,
        admin.buildEdit('product', admin.catalog.grass.id, { unitPrice: 7_000 }),
      );
      const { rows } = await admin.push(
        admin.buildEdit('product', admin.catalog.grass.id, { nameEn: 'Thatch' }),
        priceEdit,
      );
      expect(rows.products).toMatchObject([{ nameEn: 'Thatch', unitPrice: 7_000 }]);
    });

    it('edits the office profile', async () => {
      const { id, code } = admin.session.office;
      const { rows } = await admin.push(admin.buildEdit('office', id, { pan: '301234567' }));
      expect(rows.offices).toMatchObject([{ id, code, pan: '301234567' }]);
    });

    it("keeps the sold volume when a chhapan's volume is edited", async () => {
      await admin.push(admin.buildSale({ lines: [admin.buildTimberLine(4_000)] }));
      const { rows } = await admin.push(
        admin.buildEdit('chhapan', admin.catalog.chhapan.id, { volumeCftThousandths: 12_500 }),
      );
      expect(rows.chhapans).toMatchObject([{ volumeCft: 12.5, remainingCft: 8.5 }]);
    });

    it('returns the volume of a voided sale once, however many voids it has', async () => {
      const sale = admin.buildSale({ lines: [admin.buildTimberLine(10_000)] });
      await admin.push(sale);
      const { rows } = await admin.push(admin.buildVoid(sale.data), admin.buildVoid(sale.data));
      expect(rows.chhapans).toMatchObject([{ remainingCft: 10, status: 'open' }]);
    });

    it('accepts a scan and a void before their bill', async () => {
      const sale = admin.buildSale({
        lines: [admin.buildTimberLine(4_000), buildSaleLine({ productId: admin.catalog.grass.id })],
      });
      const outcomes = await admin.pushForOutcomes(
        admin.buildScan(sale.data),
        admin.buildVoid(sale.data),
      );
      expect(outcomes).toEqual([ACCEPTED, ACCEPTED]);
      expect((await admin.push(sale)).rows.chhapans).toMatchObject([{ remainingCft: 10 }]);
    });

    it('accepts a bill whose price has changed and whose date has passed', async () => {
      const edit = admin.buildEdit('product', admin.catalog.grass.id, {
        unitPrice: 1,
        active: false,
      });
      const sale = admin.buildSale({ createdAt: getPastInstant(30) });
      expect(await admin.pushForOutcomes(edit, sale)).toEqual([ACCEPTED, ACCEPTED]);
    });

    it('rejects each kind of malformed record', async () => {
      const sale = admin.buildSale();
      const records = [
        null,
        { type: 'refund', data: sale.data },
        admin.buildTicket({ leadName: 'x'.repeat(LIMITS.nameLength + 1) }),
        admin.buildSale({ paymentReference: '' }),
        { ...sale, data: { ...sale.data, lines: [admin.buildTimberLine(1_000.5)] } },
        admin.buildSale({ lines: [{ ...admin.buildTimberLine(1_000), unit: 'kg' }] }),
        admin.buildEdit('product', admin.catalog.grass.id, {
          unitPrice: LIMITS.unitPricePaisa + 1,
        }),
      ];
      expect(await admin.pushForOutcomes(...records)).toEqual(
        records.map(() => 'rejected: malformed'),
      );
    });

    it('rejects a wrong total', async () => {
      const outcomes = await admin.pushForOutcomes(
        admin.buildSale({ total: 1 }),
        admin.buildTicket({ total: 1 }),
      );
      expect(outcomes).toEqual(['rejected: total_mismatch', 'rejected: total_mismatch']);
    });

    it('rejects an id that is reused with other content', async () => {
      const sale = admin.buildSale();
      const changedSale = { ...sale, data: { ...sale.data, payment: 'digital' } };
      expect(await admin.pushForOutcomes(sale, changedSale)).toEqual([
        ACCEPTED,
        'rejected: id_reused',
      ]);
    });

    it('rejects a record that belongs or refers to another office', async () => {
      const otherAdmin = await Phone.createStockedOffice(getBackend());
      const otherCustomer = buildCustomer();
      const otherSale = otherAdmin.buildSale();
      await otherAdmin.push(otherAdmin.buildCreationEdit('customer', otherCustomer), otherSale);

      const { results, rows } = await admin.push(
        otherSale,
        admin.buildSale({ customerId: otherCustomer.id }),
        admin.buildVoid({ ...otherSale.data, officeId: admin.session.office.id }),
      );
      expect(results.map(({ reason }) => reason)).toEqual(Array(3).fill('other_office'));
      expect(getIds(rows.customers)).toEqual([]);
    });

    it('defers a record until its dependency arrives', async () => {
      const customer = buildCustomer();
      const records = [
        admin.buildSale({ customerId: customer.id }),
        admin.buildEdit('customer', customer.id, { ward: '4' }),
      ];
      expect(await admin.pushForOutcomes(...records)).toEqual(
        Array(2).fill('deferred: dependency_missing'),
      );
      await admin.push(admin.buildCreationEdit('customer', customer));
      expect(await admin.pushForOutcomes(...records)).toEqual([ACCEPTED, ACCEPTED]);
    });

    it("field case 8: accepts a deactivated clerk's sale only from a phone that the clerk used", async () => {
      const clerk = await admin.addStaffPhone('clerk');
      const sale = clerk.buildSale();
      await admin.client.patch(`/staff/${clerk.session.staff.uid}`, { active: false });
      const nextClerk = await admin.addStaffPhone('clerk', clerk.installationId);
      expect(await admin.pushForOutcomes(sale)).toEqual(['deferred: author_not_signed_in']);
      expect(await nextClerk.pushForOutcomes(sale)).toEqual([ACCEPTED]);
    });

    it.each([
      ['clerk', [ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED, WRONG_ROLE, WRONG_ROLE]],
      ['guard', [ACCEPTED, WRONG_ROLE, WRONG_ROLE, WRONG_ROLE, WRONG_ROLE, WRONG_ROLE]],
    ] as const)('defers the record types that a %s may not upload', async (role, expected) => {
      const phone = await admin.addStaffPhone(role);
      const ticket = phone.buildTicket();
      const outcomes = await phone.pushForOutcomes(
        phone.buildScan(ticket.data),
        ticket,
        phone.buildClosing(),
        phone.buildEdit('customer', admin.catalog.customer.id, { ward: '4' }),
        phone.buildEdit('product', admin.catalog.grass.id, { unitPrice: 1 }),
        phone.buildVoid(ticket.data),
      );
      expect(outcomes).toEqual(expected);
    });

    it('returns no prices or customers to a guard', async () => {
      const guard = await admin.addStaffPhone('guard');
      const { rows } = await guard.push(guard.buildSale({ customerId: admin.catalog.customer.id }));
      expect(Object.values(rows).flat()).toEqual([]);
    });

    it("moves a bill's print progress only forward, from any phone", async () => {
      const sale = admin.buildSale();
      const { results } = await admin.push(sale);
      const { cursor } = await admin.pull();
      const clerk = await admin.addStaffPhone('clerk');
      const progress = { printState: 'printed', copyCount: 2 };
      await clerk.push({ ...sale, data: { ...sale.data, ...progress } });

      expect((await admin.push(sale)).results).toEqual(results);
      expect((await admin.pull(cursor)).rows.sales).toMatchObject([
        { ...progress, acceptedRevision: results[0]?.acceptedRevision },
      ]);
    });

    it('confirms a record that it holds to any role, and moves no print progress', async () => {
      const sale = admin.buildSale();
      await admin.push(sale);
      const guard = await admin.addStaffPhone('guard');
      const reprint = { ...sale, data: { ...sale.data, copyCount: 1 } };

      expect(await guard.pushForOutcomes(sale, reprint)).toEqual([ACCEPTED, WRONG_ROLE]);
    });

    it('ignores a snapshot when the database was never restored', async () => {
      const edit = admin.buildCreationEdit('product', { ...admin.catalog.grass, unitPrice: 1 });
      const { cursor } = await admin.pull();

      const outcomes = await admin.pushForOutcomes({ ...edit, type: 'snapshot', revision: 6 });

      expect(outcomes).toEqual([ACCEPTED]);
      expect((await admin.pull(cursor)).rows.products).toEqual([]);
    });

    it('refuses a batch above the size limit', async () => {
      const body = {
        installationId: createTestId(),
        records: Array(LIMITS.pushBatchSize + 1).fill({}),
      };
      await expectError(admin.client.post('/sync/push', body), 422, 'invalid_request');
    });
  });
}
