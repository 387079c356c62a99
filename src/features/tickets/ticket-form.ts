import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  createCountSchema,
  createOptionalTextSchema,
  createTextSchema,
  createValidationMessage,
} from '@/components/form';
import { type Party, PAYMENT_METHODS, type PaymentMethod } from '@/domain/bills';
import { LIMITS } from '@/domain/limits';
import { parseCount } from '@/domain/quantity';
import { type TicketInput, validateVisitDate } from '@/domain/ticket';

export interface TicketFormValues {
  leadName: string;
  vehicleNo: string;
  visitDate: string;
  party: Record<keyof Party, string>;
  payment: PaymentMethod;
  paymentReference: string;
}

export type TicketFormOutput = Omit<TicketInput, 'ticketType'>;
export type TicketFormControl = Control<TicketFormValues, unknown, TicketFormOutput>;

export function createDefaultValues(today: string): TicketFormValues {
  return {
    leadName: '',
    vehicleNo: '',
    visitDate: today,
    party: { adults: '1', children: '0', saarc: '0', foreigners: '0' },
    payment: 'cash',
    paymentReference: '',
  };
}

/** The party's size is checked by `validateParty` while it is typed, so it is not checked here. */
export function createTicketFormSchema(
  needsVehicle: boolean,
  today: string,
): z.ZodMiniType<TicketFormOutput, TicketFormValues> {
  const countSchema = createCountSchema({ max: LIMITS.partySize });
  const shortTextSchema = createOptionalTextSchema(LIMITS.shortTextLength);
  return z.object({
    leadName: createTextSchema(),
    vehicleNo: needsVehicle ? createTextSchema(LIMITS.shortTextLength) : shortTextSchema,
    visitDate: z.string().check((context) => {
      const error = validateVisitDate(context.value, today);
      if (error === null) return;
      const message = createValidationMessage(`tickets.errors.${error}`);
      context.issues.push({ code: 'custom', message, input: context.value });
    }),
    party: z.object({
      adults: countSchema,
      children: countSchema,
      saarc: countSchema,
      foreigners: countSchema,
    }),
    payment: z.enum(PAYMENT_METHODS),
    paymentReference: shortTextSchema,
  });
}

function parseCountOrZero(text: string): number {
  const result = parseCount(text, LIMITS.partySize);
  return result.ok ? result.value : 0;
}

/** Returns the party for the live total. Text that the schema would refuse counts as zero. */
export function parseTypedParty(texts: TicketFormValues['party']): Party {
  return {
    adults: parseCountOrZero(texts.adults),
    children: parseCountOrZero(texts.children),
    saarc: parseCountOrZero(texts.saarc),
    foreigners: parseCountOrZero(texts.foreigners),
  };
}
