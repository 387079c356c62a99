/**
 * A ticket's or purji's id is a version 8 UUID, `yyyyMMdd-tccc-8rrr-rrrr-rrrrrrrrrrrr`: the validity
 * date, the 1-based ticket kind or unit, the count (`000` when it does not fit) and random digits.
 * The QR signature covers the id, so a checkpoint that has not synced can rely on these fields.
 */
import { formatCompactDate, parseCompactDate } from './business-date';
import { TICKET_KINDS, UNITS, type TicketKind, type Unit } from './catalog';
import { padDigits } from './digits';
import { createUuid, type RandomSource } from './identifiers';
import type { ItemKind } from './passes';

export interface TicketIdFields {
  validityDate: string;
  ticketKind: TicketKind;
  partySize: number | null;
}

export interface PurjiIdFields {
  validityDate: string;
  unit: Unit;
  /** In whole units, not thousandths. */
  quantity: number | null;
}

export type CodeIdFields =
  ({ itemKind: 'ticket' } & TicketIdFields) | ({ itemKind: 'purji' } & PurjiIdFields);

const MAXIMUM_COUNT = 999;
const CODE_ID_PATTERN = /^(\d{8})-(\d)(\d{3})-8[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
/** Index of the first character after a UUID's version digit. */
const RANDOM_PART_INDEX = 15;

function createCodeId(
  validityDate: string,
  typeIndex: number,
  count: number | null,
  getRandomBytes: RandomSource,
): string {
  const isEncodable = count !== null && Number.isInteger(count) && count <= MAXIMUM_COUNT;
  const countDigits = padDigits(isEncodable ? count : 0, 3);
  const randomPart = createUuid(getRandomBytes).slice(RANDOM_PART_INDEX);
  return `${formatCompactDate(validityDate)}-${typeIndex + 1}${countDigits}-8${randomPart}`;
}

export function createTicketId(fields: TicketIdFields, getRandomBytes: RandomSource): string {
  const typeIndex = TICKET_KINDS.indexOf(fields.ticketKind);
  return createCodeId(fields.validityDate, typeIndex, fields.partySize, getRandomBytes);
}

export function createPurjiId(fields: PurjiIdFields, getRandomBytes: RandomSource): string {
  const typeIndex = UNITS.indexOf(fields.unit);
  return createCodeId(fields.validityDate, typeIndex, fields.quantity, getRandomBytes);
}

export function getCodeValidityDate(codeId: string): string | null {
  return CODE_ID_PATTERN.test(codeId) ? parseCompactDate(codeId.slice(0, 8)) : null;
}

export function parseCodeId(codeId: string, itemKind: ItemKind): CodeIdFields | null {
  const match = CODE_ID_PATTERN.exec(codeId);
  const validityDate = parseCompactDate(match?.[1] ?? '');
  if (match === null || validityDate === null) return null;

  const typeIndex = Number(match[2]) - 1;
  const count = Number(match[3]) || null;
  if (itemKind === 'ticket') {
    const ticketKind = TICKET_KINDS[typeIndex];
    return ticketKind ? { itemKind, validityDate, ticketKind, partySize: count } : null;
  }
  const unit = UNITS[typeIndex];
  return unit ? { itemKind, validityDate, unit, quantity: count } : null;
}
