import { formatCompactDate, parseCompactDate } from './business-date';
import { padDigits } from './digits';

export interface BillNumberParts {
  officeCode: string;
  deviceShort: string;
  businessDate: string;
  sequence: number;
}

export const SEQUENCE_DIGIT_COUNT = 4;
const BILL_NUMBER_PATTERN = /^([A-Z0-9]{4,8})-(D\d{2,})-(\d{8})-(\d{4,15})$/;

/** Returns a number such as `BAGH-D07-20270110-0042`. */
export function formatBillNumber(parts: BillNumberParts): string {
  return [
    parts.officeCode,
    parts.deviceShort,
    formatCompactDate(parts.businessDate),
    padDigits(parts.sequence, SEQUENCE_DIGIT_COUNT),
  ].join('-');
}

/** Returns the part that staff call a bill by: `0042`. */
export function getSequenceText(billNo: string): string {
  return billNo.slice(billNo.lastIndexOf('-') + 1);
}

export function parseBillNumber(text: string): BillNumberParts | null {
  const match = BILL_NUMBER_PATTERN.exec(text);
  if (match === null) return null;
  const [, officeCode = '', deviceShort = '', compactDate = '', sequence] = match;
  const businessDate = parseCompactDate(compactDate);
  if (businessDate === null) return null;
  return { officeCode, deviceShort, businessDate, sequence: Number(sequence) };
}
