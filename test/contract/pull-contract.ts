import { BUNDLED_CALENDAR_TABLE } from '@/domain/bikram-sambat';
import { getBusinessDate } from '@/domain/business-date';

import { buildPass, buildSaleLine } from '../factories';
import { convertToWire } from '../fake-api';
import type { Backend } from './backends';
import { ACCOUNT_NAME, ANY_INSTANT, expectError } from './client';
import { getIds, getPastInstant, Phone, type Row, type Rows } from './phone';

function listFilledTables(rows: Rows): string[] {
  return Object.keys(rows)
    .filter((table) => rows[table]?.length)
    .sort();
}

function getExpectedEntityRow(entity: object): Row {
  return {
    ...(convertToWire(entity) as Row),
    revision: expect.any(Number),
    createdAt: ANY_INSTANT,
  };
}

export function describePullContract(getBackend: () => Backend): void {
  describe('pull', () => {
    let admin: Phone;

    beforeEach(async () => {
      admin = await Phone.createStockedOffice(getBackend());
    });

    it('returns every record as it was pushed, with its accepted revision', async () => {
      const ticket = admin.buildTicket({ leadName: 'श्रीकृष्ण चौधरी', flatFee: 200_000 });
      const sale = admin.buildSale({ lines: [admin.buildTimberLine(1_130)] });
      const records = [
        sale,
        ticket,
        admin.buildScan(ticket.data),
        admin.buildVoid(ticket.data),
        admin.buildClosing(),
      ];
      const { results } = await admin.push(...records);
      const [sales, tickets, scans, voids, closings] = records.map(({ data }, index) => [
        convertToWire({ ...data, acceptedRevision: results[index]?.acceptedRevision }),
      ]);
      const { office, staff } = admin.session;

      expect(await admin.pull()).toEqual({
        cursor: expect.any(String),
        hasMore: false,
        isRestart: true,
        epoch: expect.any(String),
        serverTime: ANY_INSTANT,
        role: 'admin',
        renewedToken: null,
        calendarVersion: BUNDLED_CALENDAR_TABLE.version,
        rows: {
          offices: [office],
          products: [admin.catalog.grass, admin.catalog.timber].map(getExpectedEntityRow),
          ticketTypes: [getExpectedEntityRow(admin.catalog.ticketType)],
          customers: [getExpectedEntityRow(admin.catalog.customer)],
          chhapans: [
            { ...getExpectedEntityRow(admin.catalog.chhapan), remainingCft: 8.87, status: 'open' },
          ],
          staff: [
            {
              uid: staff.uid,
              name: ACCOUNT_NAME,
              role: 'admin',
              active: true,
              revision: expect.any(Number),
            },
          ],
          sales,
          tickets,
          passes: [],
          scans,
          voids,
          closings,
        },
      });
    });

    it('returns only what changed after the cursor', async () => {
      const { cursor } = await admin.pull();
      await admin.push(admin.buildSale());
      const page = await admin.pull(cursor);
      expect([page.isRestart, listFilledTables(page.rows)]).toEqual([false, ['sales']]);
      expect(listFilledTables((await admin.pull(page.cursor)).rows)).toEqual([]);
    });

    it('returns each row once across pages', async () => {
      let { cursor } = await admin.pull();
      const sales = Array.from({ length: 4 }, () => admin.buildSale());
      await admin.push(...sales);

      const pages: unknown[] = [];
      for (let hasMore = true; hasMore;) {
        const page = await admin.pull(cursor, 2);
        pages.push(getIds(page.rows.sales));
        ({ cursor, hasMore } = page);
      }
      const saleIds = sales.map(({ data }) => data.id);
      expect(pages).toEqual([saleIds.slice(0, 2), saleIds.slice(2)]);
    });

    it('gives a guard passes, scans and voids, and no amounts or customers', async () => {
      const ticket = admin.buildTicket();
      const sale = admin.buildSale({
        lines: [
          admin.buildTimberLine(1_000),
          buildSaleLine({ productId: admin.catalog.grass.id, qtyThousandths: 2_500 }),
        ],
        customerId: admin.catalog.customer.id,
        customerName: admin.catalog.customer.name,
      });
      const timberSale = admin.buildSale({ lines: [admin.buildTimberLine(1_000)] });
      await admin.push(
        ticket,
        sale,
        timberSale,
        admin.buildScan(sale.data),
        admin.buildVoid(ticket.data),
        admin.buildClosing(),
      );

      const { rows } = await (await admin.addStaffPhone('guard')).pull();
      expect(listFilledTables(rows)).toEqual(['offices', 'passes', 'scans', 'staff', 'voids']);
      expect(rows.passes).toEqual(convertToWire([buildPass(ticket.data), buildPass(sale.data)]));
    });

    it("gives a clerk no other clerk's closings", async () => {
      const clerk = await admin.addStaffPhone('clerk');
      const closing = clerk.buildClosing();
      await clerk.push(closing);
      await admin.push(admin.buildClosing());
      expect(getIds((await clerk.pull()).rows.closings)).toEqual([closing.data.id]);
      expect((await admin.pull()).rows.closings).toHaveLength(2);
    });

    it('field case 11: restarts with the price list when a guard becomes a clerk', async () => {
      const guard = await admin.addStaffPhone('guard');
      const { cursor } = await guard.pull();
      await admin.client.patch(`/staff/${guard.session.staff.uid}`, { role: 'clerk' });
      expect(await guard.pull(cursor)).toMatchObject({
        isRestart: true,
        role: 'clerk',
        rows: { products: [{ id: admin.catalog.grass.id }, { id: admin.catalog.timber.id }] },
      });
    });

    it("restarts for an unreadable cursor and for another clerk's", async () => {
      const { cursor } = await (await admin.addStaffPhone('clerk')).pull();
      const clerk = await admin.addStaffPhone('clerk');
      expect((await clerk.pull(cursor)).isRestart).toBe(true);
      expect((await clerk.pull('unreadable')).isRestart).toBe(true);
    });

    it('omits records whose creation and validity are both over 7 days ago', async () => {
      const createdAt = getPastInstant(8);
      const expiredTicket = admin.buildTicket({ createdAt });
      const ticket = admin.buildTicket({ createdAt, visitDate: getBusinessDate(new Date()) });
      const sale = admin.buildSale({ createdAt: getPastInstant(6) });
      const billVoid = admin.buildVoid(ticket.data, createdAt);
      await admin.push(
        expiredTicket,
        admin.buildScan(expiredTicket.data, createdAt),
        ticket,
        billVoid,
        sale,
      );

      const { tickets, sales, voids, scans } = (await admin.pull()).rows;
      expect([tickets, sales, voids, scans].flatMap(getIds)).toEqual([
        ticket.data.id,
        sale.data.id,
        billVoid.data.id,
      ]);
    });

    it("returns nothing of another office's", async () => {
      const otherAdmin = await Phone.createStockedOffice(getBackend());
      const { cursor } = await admin.pull();
      await otherAdmin.push(otherAdmin.buildSale());
      expect(listFilledTables((await admin.pull(cursor)).rows)).toEqual([]);
    });

    it.each([0, 2001])('refuses a limit of %d', async (limit) => {
      const params = { limit, installationId: admin.installationId };
      await expectError(admin.client.get('/sync/pull', { params }), 422, 'invalid_request');
    });
  });
}
