/** The user actions of the schedule, with random arguments. */
import { addDaysToDate, getBusinessDate } from '@/domain/business-date';
import { isChhapanOpen } from '@/domain/chhapan';
import { type SaleItem, validateSaleItems } from '@/domain/sale';
import { hasPermission, type Permission } from '@/domain/staff';
import { getClockState } from '@/store/office-actions';
import type { OfficeContainer } from '@/store/office-context';

import { createChhapanFields, createCustomerFields, GRASS_FIELDS } from './catalog';
import type { ModelBill } from './model';
import type { Phone } from './phone';
import type { Random } from './random';
import * as actions from './user-actions';

export interface UserOperation {
  name: string;
  weight: number;
  permission: Permission;
  requiresCorrectDate?: boolean;
  run(phone: Phone, office: OfficeContainer, random: Random): Promise<unknown> | undefined;
}

/** Few enough that two phones often act on the same bill. */
const RECENT_BILL_COUNT = 30;

function selectRecentBill({ environment: { model, random } }: Phone): ModelBill | undefined {
  return random.selectItem(model.bills.slice(-RECENT_BILL_COUNT));
}

/** Sorts first, so that the choice does not depend on the order in which rows arrived. */
function selectEntity<Entity extends { id: string }>(
  random: Random,
  entities: Entity[],
): Entity | undefined {
  return random.selectItem(entities.sort((first, second) => (first.id < second.id ? -1 : 1)));
}

function createSaleItems({ database }: OfficeContainer, random: Random): SaleItem[] {
  return Array.from({ length: random.getInteger(1, 3) }).flatMap(() => {
    const product = selectEntity(random, database.products.list());
    if (product === undefined) return [];
    const chhapans = product.unit === 'cft' ? database.chhapans.list().filter(isChhapanOpen) : [];
    const chhapan = selectEntity(random, chhapans) ?? null;
    const volume = Math.min(
      random.getInteger(1, 9_000),
      chhapan?.remainingCftThousandths ?? Infinity,
    );
    return [{ product, chhapan, qtyThousandths: volume }];
  });
}

const createName = (random: Random): string => `नाम ${random.getInteger(1, 1e12)}`;

const USER_OPERATIONS: UserOperation[] = [
  {
    name: 'sale',
    weight: 260,
    permission: 'sell',
    requiresCorrectDate: true,
    run(phone, office, random) {
      const items = createSaleItems(office, random);
      if (validateSaleItems(items) !== null) return undefined;
      const customers = random.getBoolean(0.3) ? office.database.customers.list() : [];
      return actions.sellItems(phone, items, selectEntity(random, customers));
    },
  },
  {
    name: 'ticket',
    weight: 140,
    permission: 'sell',
    requiresCorrectDate: true,
    run(phone, { database, services }, random) {
      const [ticketType] = database.ticketTypes.list();
      const today = getBusinessDate(services.clock.getNow());
      const visitDate = addDaysToDate(today, random.selectItem([0, 0, 0, 1, 12]));
      return (
        ticketType && actions.issueTicket(phone, ticketType, random.getInteger(1, 4), visitDate)
      );
    },
  },
  {
    name: 'scan',
    weight: 150,
    permission: 'scan',
    requiresCorrectDate: true,
    run: (phone) => actions.scanCode(phone, selectRecentBill(phone)?.code?.text ?? 'not a code'),
  },
  {
    name: 'print',
    weight: 90,
    permission: 'sell',
    run: (phone) => actions.printCopy(phone, selectRecentBill(phone)?.id ?? ''),
  },
  {
    name: 'void',
    weight: 70,
    permission: 'manageOffice',
    run: (phone) => actions.voidHeldBill(phone, selectRecentBill(phone)?.id ?? ''),
  },
  { name: 'closing', weight: 8, permission: 'sell', run: actions.closeDay },
  {
    name: 'customer edit',
    weight: 35,
    permission: 'sell',
    run(phone, { database }, random) {
      const customer = selectEntity(random, database.customers.list());
      if (customer && random.getBoolean(0.7)) {
        const changes = { [random.selectItem(['name', 'address'])]: createName(random) };
        return actions.editEntity(phone, 'customer', customer.id, changes);
      }
      const fields = createCustomerFields(createName(random), random.getBoolean(0.5));
      return actions.editEntity(phone, 'customer', null, fields);
    },
  },
  {
    name: 'product edit',
    weight: 30,
    permission: 'manageOffice',
    run(phone, { database }, random) {
      const product = selectEntity(random, database.products.list());
      if (!product || random.getBoolean(0.02)) {
        return actions.editEntity(phone, 'product', null, GRASS_FIELDS);
      }
      const changes = random.getBoolean(0.5)
        ? { unitPrice: random.getInteger(1, 99_999_999) }
        : { nameNe: createName(random) };
      return actions.editEntity(phone, 'product', product.id, changes);
    },
  },
  {
    name: 'chhapan edit',
    weight: 15,
    permission: 'manageOffice',
    run(phone, { database }, random) {
      const chhapans = database.chhapans.list().filter(isChhapanOpen);
      const chhapan = chhapans.length > 2 ? selectEntity(random, chhapans) : undefined;
      const volumeCftThousandths = random.getInteger(20_000, 400_000);
      const changes = chhapan
        ? { volumeCftThousandths }
        : createChhapanFields(volumeCftThousandths);
      return actions.editEntity(phone, 'chhapan', chhapan?.id ?? null, changes);
    },
  },
];

/** Runs an operation that the phone's screens would allow, and returns its name. */
export async function runUserOperation(phone: Phone, office: OfficeContainer): Promise<string> {
  const { random } = phone.environment;
  const isDateWrong = getClockState(office) === 'wrong_date';
  const allowedOperations = USER_OPERATIONS.filter(({ permission }) =>
    hasPermission(office.session.staff.role, permission),
  );
  const operation = random.selectWeighted(allowedOperations);
  const result =
    isDateWrong && operation.requiresCorrectDate ? undefined : operation.run(phone, office, random);
  await result;
  return result === undefined ? 'refused by the app' : operation.name;
}
