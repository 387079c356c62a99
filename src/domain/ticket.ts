import { createCommonBillFields, type BillContext, type PaymentInput } from './bill-context';
import type { Party, Ticket } from './bills';
import { getBusinessDate, getDayDifference, isValidDate } from './business-date';
import type { TicketPrices, TicketType } from './catalog';
import { createTicketId } from './code-id';
import { LIMITS } from './limits';
import { createQrPayload } from './qr-payload';
import { normalizeOptionalText, normalizeText } from './text';

export interface TicketInput extends PaymentInput {
  ticketType: TicketType;
  party: Party;
  leadName: string;
  /** Stored only when the ticket type needs a vehicle. */
  vehicleNo: string | null;
  visitDate: string;
}

export type PartyError = 'invalid_count' | 'party_empty' | 'party_too_large' | 'saarc_not_offered';
export type VisitDateError = 'invalid_date' | 'date_in_past' | 'date_too_far';

export interface TicketBand {
  band: keyof Party;
  count: number;
  unitPrice: number;
}

/** Returns the price bands that have at least one person, in display order. */
export function getTicketBands(prices: TicketPrices, party: Party): TicketBand[] {
  const bands: TicketBand[] = [
    { band: 'adults', count: party.adults, unitPrice: prices.priceAdult },
    { band: 'children', count: party.children, unitPrice: prices.priceChild },
    { band: 'saarc', count: party.saarc, unitPrice: prices.priceSaarc ?? 0 },
    { band: 'foreigners', count: party.foreigners, unitPrice: prices.priceForeigner },
  ];
  return bands.filter(({ count }) => count > 0);
}

export function calculateTicketTotal(prices: TicketPrices, party: Party): number {
  return getTicketBands(prices, party).reduce(
    (sum, { count, unitPrice }) => sum + count * unitPrice,
    prices.flatFee ?? 0,
  );
}

export function getPartySize(party: Party): number {
  return party.adults + party.children + party.saarc + party.foreigners;
}

export function validateParty(
  party: Party,
  ticketType: Pick<TicketType, 'maxParty' | 'priceSaarc'>,
): PartyError | null {
  const counts = [party.adults, party.children, party.saarc, party.foreigners];
  if (!counts.every((count) => Number.isInteger(count) && count >= 0)) return 'invalid_count';
  if (party.saarc > 0 && ticketType.priceSaarc === null) return 'saarc_not_offered';

  const partySize = getPartySize(party);
  if (partySize === 0) return 'party_empty';
  return partySize > ticketType.maxParty ? 'party_too_large' : null;
}

export function validateVisitDate(visitDate: string, today: string): VisitDateError | null {
  if (!isValidDate(visitDate)) return 'invalid_date';
  const daysAhead = getDayDifference(visitDate, today);
  if (daysAhead < 0) return 'date_in_past';
  return daysAhead > LIMITS.visitDaysAhead ? 'date_too_far' : null;
}

/** Throws when `validateParty` or `validateVisitDate` returns an error, or `leadName` is blank. */
export function createTicket(input: TicketInput, context: BillContext): Ticket {
  const { ticketType, party, visitDate } = input;
  const error =
    validateParty(party, ticketType) ?? validateVisitDate(visitDate, getBusinessDate(context.now));
  if (error !== null) throw new RangeError(`input.party or input.visitDate is invalid: ${error}`);

  const leadName = normalizeText(input.leadName);
  if (leadName === '') throw new RangeError('input.leadName is blank');

  const id = createTicketId(
    { validityDate: visitDate, ticketKind: ticketType.kind, partySize: getPartySize(party) },
    context.getRandomBytes,
  );
  return {
    type: 'ticket',
    id,
    ...createCommonBillFields(input, context),
    typeId: ticketType.id,
    kind: ticketType.kind,
    nameEn: ticketType.nameEn,
    nameNe: ticketType.nameNe,
    priceAdult: ticketType.priceAdult,
    priceChild: ticketType.priceChild,
    priceSaarc: ticketType.priceSaarc,
    priceForeigner: ticketType.priceForeigner,
    flatFee: ticketType.flatFee,
    adults: party.adults,
    children: party.children,
    saarc: party.saarc,
    foreigners: party.foreigners,
    leadName,
    vehicleNo: ticketType.needsVehicle ? normalizeOptionalText(input.vehicleNo) : null,
    visitDate,
    total: calculateTicketTotal(ticketType, party),
    code: createQrPayload({ kind: 'ticket', id }, context),
  };
}
