/** Writes that several features share. Each throws `StorageWriteError` when nothing could be saved. */
import type { BillContext } from '@/domain/bill-context';
import type { Bill } from '@/domain/bills';
import type { EditOf, EntityType } from '@/domain/catalog';
import { checkClock, type ClockState } from '@/domain/clock-check';
import { createUuid } from '@/domain/identifiers';

import type { OfficeContainer } from './office-context';

type WriteContext = Pick<OfficeContainer, 'session' | 'database'> & {
  services: Pick<OfficeContainer['services'], 'clock' | 'getRandomBytes'>;
};

export function saveBill<NewBill extends Bill>(
  { session, database, services }: WriteContext,
  createBill: (context: BillContext) => NewBill,
): NewBill {
  const { officeId, officeCode, officeSecret, deviceShort, staff } = session;
  const now = services.clock.getNow();
  return database.bills.saveNew({ officeCode, deviceShort, now }, (billNo) =>
    createBill({
      officeId,
      officeCode,
      officeSecret,
      billNo,
      now,
      calendarTable: database.getCalendarTable(),
      clerkUid: staff.uid,
      clerkName: staff.name,
      getRandomBytes: services.getRandomBytes,
    }),
  );
}

/** Builds the argument of a repository's `saveEdit`. A null `entityId` creates a new entity. */
export function createEdit<Type extends EntityType>(
  { session, services }: WriteContext,
  entityId: string | null,
  changes: EditOf<Type>['changes'],
): Omit<EditOf<Type>, 'entityType'> {
  return {
    id: createUuid(services.getRandomBytes),
    officeId: session.officeId,
    entityId: entityId ?? createUuid(services.getRandomBytes),
    changes,
    authorUid: session.staff.uid,
    createdAt: services.clock.getNow().toISOString(),
  };
}

export function getClockState({ database, services, syncEngine }: OfficeContainer): ClockState {
  const serverTime = database.metadata.get('serverTime');
  const { clockOffsetMs, isOnline, failure } = syncEngine.getStatus();
  return checkClock({
    now: services.clock.getNow(),
    lastServerTime: serverTime === undefined ? null : new Date(serverTime),
    clockOffsetMs,
    isServerAnswering: isOnline && failure === null,
  });
}
