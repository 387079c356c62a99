import { convertToWire } from '../fake-api';
import type { Backend } from './backends';
import { expectError } from './client';
import { getIds, getPastInstant, Phone, type Rows } from './phone';

export function describeBillHistoryContract(getBackend: () => Backend): void {
  describe('bill history', () => {
    let admin: Phone;

    beforeEach(async () => {
      admin = await Phone.createStockedOffice(getBackend());
    });

    async function getHistory(params: object): Promise<Rows & { nextCursor: unknown }> {
      return (await admin.client.get('/bills', { params })).data;
    }

    it("pages through a customer's sales, newest first, with their voids", async () => {
      const buildOldSale = (dayCount: number) =>
        admin.buildSale({
          customerId: admin.catalog.customer.id,
          createdAt: getPastInstant(dayCount),
        });
      const [newest, middle, oldest] = [buildOldSale(20), buildOldSale(30), buildOldSale(40)];
      const billVoid = admin.buildVoid(oldest.data);
      await admin.push(middle, newest, oldest, billVoid, admin.buildSale());

      const query = { customerId: admin.catalog.customer.id, limit: 2 };
      const firstPage = await getHistory(query);
      expect(firstPage).toMatchObject({
        sales: convertToWire([newest.data, middle.data]),
        voids: [],
      });
      expect(await getHistory({ ...query, before: firstPage.nextCursor })).toMatchObject({
        sales: [{ id: oldest.data.id }],
        tickets: [],
        voids: [billVoid.data],
        nextCursor: null,
      });
    });

    it('filters by chhapan or bill id', async () => {
      const sale = admin.buildSale({
        lines: [admin.buildTimberLine(1_000), admin.buildTimberLine(2_000)],
      });
      const ticket = admin.buildTicket();
      await admin.push(sale, ticket, admin.buildSale());
      expect(await getHistory({ chhapanId: admin.catalog.chhapan.id })).toMatchObject({
        sales: [{ id: sale.data.id }],
        tickets: [],
      });
      expect(await getHistory({ billId: ticket.data.id })).toMatchObject({
        sales: [],
        tickets: [ticket.data],
      });
    });

    it('field case 12: puts sales at 18:14:59Z and 18:15:00Z on two dates', async () => {
      const earlierSale = admin.buildSale({ createdAt: '2026-01-10T18:14:59.000Z' });
      const laterSale = admin.buildSale({ createdAt: '2026-01-10T18:15:00.000Z' });
      await admin.push(earlierSale, laterSale);
      expect(getIds((await getHistory({ date: '2026-01-10' })).sales)).toEqual([
        earlierSale.data.id,
      ]);
      expect(getIds((await getHistory({ date: '2026-01-11' })).sales)).toEqual([laterSale.data.id]);
    });

    it('is refused to a guard', async () => {
      const guard = await admin.addStaffPhone('guard');
      await expectError(guard.client.get('/bills'), 403, 'role_not_allowed');
    });
  });
}
