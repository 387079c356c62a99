/** What staff do on a phone, through the functions that the screens call. */
import type { EntityFieldsByType, EntityType, Product, TicketType } from '@/domain/catalog';
import type { Bill } from '@/domain/bills';
import { createUuid } from '@/domain/identifiers';
import { createSale, type SaleInput } from '@/domain/sale';
import { createTicket } from '@/domain/ticket';
import { createScan, decideVerdict } from '@/domain/verdict';
import { voidBill } from '@/features/bills/void-bill';
import type { EntityRepository } from '@/local-db/entity-repository';
import type { LocalDatabase } from '@/local-db/local-database';
import { createEdit, saveBill } from '@/store/office-actions';

import { buildClosing } from '../factories';
import { calculateLinePaisa, getNepalDate, type ModelBill } from './model';
import type { Phone } from './phone';

const CASH_PAYMENT = { payment: 'cash', paymentReference: null } as const;

function getRepository<Type extends EntityType>(
  { offices, products, ticketTypes, customers, chhapans }: LocalDatabase,
  entityType: Type,
): EntityRepository<Type> {
  const repositories: { [Key in EntityType]: EntityRepository<Key> } = {
    office: offices,
    product: products,
    ticketType: ticketTypes,
    customer: customers,
    chhapan: chhapans,
  };
  return repositories[entityType];
}

function describeBill(bill: Bill, now: Date): Omit<ModelBill, 'totalPaisa' | 'drawnVolumes'> {
  const { id, billNo, clerkUid } = bill;
  const code =
    bill.type === 'ticket'
      ? { id, text: bill.code, validityDate: bill.visitDate }
      : bill.purji && {
          id: bill.purji.id,
          text: bill.purji.code,
          validityDate: bill.purji.validUntil,
        };
  return { kind: 'bill', id, billNo, clerkUid, code, businessDate: getNepalDate(now.getTime()) };
}

export function sellItems(
  phone: Phone,
  items: SaleInput['items'],
  customer: SaleInput['customer'] = null,
): Promise<void> {
  const getPrice = ({ memberPrice, unitPrice }: Product): number =>
    customer?.memberOfCfug ? (memberPrice ?? unitPrice) : unitPrice;
  const totalPaisa = items.reduce(
    (sum, item) => sum + calculateLinePaisa(item.qtyThousandths, getPrice(item.product)),
    0,
  );
  const drawnVolumes = items.flatMap(({ chhapan, qtyThousandths }): [string, number][] =>
    chhapan ? [[chhapan.id, qtyThousandths]] : [],
  );
  return phone.saveRecord((reportRecord) =>
    saveBill(phone.getOffice(), (context) => {
      const sale = createSale({ items, customer, ...CASH_PAYMENT }, context);
      reportRecord({ ...describeBill(sale, context.now), totalPaisa, drawnVolumes });
      return sale;
    }),
  );
}

export function issueTicket(
  phone: Phone,
  ticketType: TicketType,
  adults: number,
  visitDate: string,
): Promise<void> {
  const party = { adults, children: 1, saarc: 0, foreigners: 0 };
  const input = {
    ticketType,
    party,
    visitDate,
    leadName: 'Sita',
    vehicleNo: null,
    ...CASH_PAYMENT,
  };
  const { priceAdult, priceChild, flatFee } = ticketType;
  const totalPaisa = adults * priceAdult + priceChild + (flatFee ?? 0);
  return phone.saveRecord((reportRecord) =>
    saveBill(phone.getOffice(), (context) => {
      const ticket = createTicket(input, context);
      reportRecord({ ...describeBill(ticket, context.now), totalPaisa, drawnVolumes: [] });
      return ticket;
    }),
  );
}

export function scanCode(phone: Phone, text: string): Promise<void> {
  const { session, database, services } = phone.getOffice();
  const now = services.clock.getNow();
  const verdict = decideVerdict({
    text,
    source: 'camera',
    credentials: session,
    today: getNepalDate(now.getTime()),
    lookup: {
      getPass: (codeId) => database.passes.get(codeId),
      findPassByShortCode: (signature) => database.passes.findBySignature(signature),
      isCodeVoided: (codeId) => database.voids.find(codeId) !== undefined,
      getFirstEntry: (codeId) => database.scans.getFirstEntry(codeId),
    },
  });
  const { officeId, staff } = session;
  const scan = createScan(verdict, {
    officeId,
    guardUid: staff.uid,
    guardName: staff.name,
    now,
    getRandomBytes: services.getRandomBytes,
  });
  const enteredCodeId = scan.result === 'valid' ? scan.codeId : null;
  return phone.saveRecord((reportRecord) => {
    reportRecord({ kind: 'scan', id: scan.id, enteredCodeId, time: now.getTime() });
    database.scans.save(scan);
  });
}

export function voidHeldBill(phone: Phone, billId: string): Promise<void> {
  const office = phone.getOffice();
  const bill = office.database.bills.get(billId);
  if (bill === undefined || office.database.voids.find(billId)) return Promise.resolve();
  const idBytes = office.services.getRandomBytes(16);
  const services = { ...office.services, getRandomBytes: () => idBytes };
  return phone.saveRecord((reportRecord) => {
    reportRecord({ kind: 'void', id: createUuid(services.getRandomBytes), billId });
    voidBill({ ...office, services }, bill, 'Entered twice');
  });
}

export async function printCopy(phone: Phone, billId: string): Promise<void> {
  const { bills } = phone.getOffice().database;
  const { copyCounts } = phone.environment.model;
  const copyCount = (bills.get(billId)?.copyCount ?? NaN) + 1;
  if (Number.isNaN(copyCount)) return;
  await phone.saveRecord(() =>
    bills.savePrintProgress(billId, { printState: 'printed', copyCount }),
  );
  if (phone.store.hasFailed) return;
  copyCounts.set(billId, Math.max(copyCount, copyCounts.get(billId) ?? 0));
}

export function closeDay(phone: Phone): Promise<void> {
  const { session, database, services } = phone.getOffice();
  const closing = buildClosing({
    id: createUuid(services.getRandomBytes),
    officeId: session.officeId,
    clerkUid: session.staff.uid,
    createdAt: services.clock.getNow().toISOString(),
  });
  return phone.saveRecord((reportRecord) => {
    const { billCount, voidCount } = database.closings.getOpenSummary(closing.clerkUid);
    const { id, clerkUid } = closing;
    reportRecord({ kind: 'closing', id, clerkUid, coveredBillCount: billCount + voidCount });
    database.closings.saveNew(closing);
  });
}

/** A null `entityId` creates the entity. Resolves with its id. */
export async function editEntity<Type extends EntityType>(
  phone: Phone,
  entityType: Type,
  entityId: string | null,
  changes: Partial<EntityFieldsByType[Type]>,
): Promise<string> {
  const office = phone.getOffice();
  const edit = createEdit<Type>(office, entityId, changes);
  await phone.saveRecord((reportRecord) => {
    reportRecord({ kind: 'edit', id: edit.id, entityId: edit.entityId, changes });
    getRepository(office.database, entityType).saveEdit(edit);
  });
  return edit.entityId;
}
