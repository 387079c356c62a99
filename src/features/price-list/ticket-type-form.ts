import * as z from 'zod/mini';

import {
  createAmountSchema,
  createCountSchema,
  createOptionalAmountSchema,
  createTextSchema,
} from '@/components/form';
import { TICKET_KINDS, type TicketKind, type TicketTypeFields } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import type { Formatter } from '@/i18n';

import { BLANK_NAMES, formatPriceInput, getStarterNames } from './form-values';

const STARTER_PARTY_SIZES: Record<TicketKind, number> = {
  elephant_ride: 4,
  jeep_safari: 10,
  jungle_pass: 20,
  machan: 6,
  canoe: 8,
};

export const ticketTypeSchema = z.object({
  kind: z.enum(TICKET_KINDS),
  nameEn: createTextSchema(),
  nameNe: createTextSchema(),
  priceAdult: createAmountSchema(),
  priceChild: createAmountSchema(),
  priceForeigner: createAmountSchema(),
  priceSaarc: createOptionalAmountSchema(),
  flatFee: createOptionalAmountSchema(),
  maxParty: createCountSchema({ min: 1, max: LIMITS.partySize }),
  needsVehicle: z.boolean(),
  active: z.boolean(),
});

type TicketTypeFormValues = z.input<typeof ticketTypeSchema>;

export function createTicketTypeValues(
  ticketType: TicketTypeFields,
  formatter: Formatter,
): TicketTypeFormValues {
  const { kind, nameEn, nameNe, needsVehicle, active } = ticketType;
  return {
    kind,
    nameEn,
    nameNe,
    priceAdult: formatPriceInput(ticketType.priceAdult, formatter),
    priceChild: formatPriceInput(ticketType.priceChild, formatter),
    priceForeigner: formatPriceInput(ticketType.priceForeigner, formatter),
    priceSaarc: formatPriceInput(ticketType.priceSaarc, formatter),
    flatFee: formatPriceInput(ticketType.flatFee, formatter),
    maxParty: String(ticketType.maxParty),
    needsVehicle,
    active,
  };
}

/** A starter also has the kind's names. Prices are never prefilled. */
export function createNewTicketTypeValues(
  kind: TicketKind,
  isStarter: boolean,
): TicketTypeFormValues {
  return {
    kind,
    ...(isStarter ? getStarterNames(`common.ticketKinds.${kind}`) : BLANK_NAMES),
    priceAdult: '',
    priceChild: '',
    priceForeigner: '',
    priceSaarc: '',
    flatFee: '',
    maxParty: String(STARTER_PARTY_SIZES[kind]),
    needsVehicle: kind === 'jeep_safari',
    active: true,
  };
}
