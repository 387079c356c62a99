import { convertToBikramSambat, type CalendarTable } from './bikram-sambat';
import type { Bill, PaymentMethod } from './bills';
import { getBusinessDate } from './business-date';
import type { RandomSource } from './identifiers';
import type { OfficeCredentials } from './qr-payload';
import { normalizeOptionalText } from './text';

/** Everything that a new bill needs besides the clerk's input. */
export interface BillContext extends OfficeCredentials {
  officeId: string;
  billNo: string;
  now: Date;
  calendarTable: CalendarTable;
  clerkUid: string;
  clerkName: string;
  getRandomBytes: RandomSource;
}

export interface PaymentInput {
  payment: PaymentMethod;
  /** Stored only for a digital payment. */
  paymentReference: string | null;
}

type CommonBillFields = Omit<Bill, 'type' | 'id' | 'total'>;

export function createCommonBillFields(
  { payment, paymentReference }: PaymentInput,
  context: BillContext,
): CommonBillFields {
  return {
    officeId: context.officeId,
    billNo: context.billNo,
    createdAt: context.now.toISOString(),
    bsDate: convertToBikramSambat(getBusinessDate(context.now), context.calendarTable),
    clerkUid: context.clerkUid,
    clerkName: context.clerkName,
    payment,
    paymentReference: payment === 'digital' ? normalizeOptionalText(paymentReference) : null,
    printState: 'unprinted',
    copyCount: 0,
  };
}
