import { getSequenceText } from '@/domain/bill-number';
import type { Bill } from '@/domain/bills';
import { getSignature } from '@/domain/qr-payload';
import { normalizeSearchText } from '@/domain/text';

/** A shorter query would match the random hex digits of unrelated codes. */
const MIN_SHORT_CODE_LENGTH = 4;

export function getHolderName(bill: Bill): string | null {
  return bill.type === 'ticket' ? bill.leadName : bill.customerName;
}

/** `BAGH-D07-20270110-0042` becomes `D07-0042`, which is unique within a day. */
export function getShortBillNumber(billNo: string): string {
  const [, deviceShort, , sequence] = billNo.split('-');
  return `${deviceShort}-${sequence}`;
}

/** Normalizing a name costs more than the whole comparison, so each bill's is kept. */
const searchNames = new WeakMap<Bill, string>();

function getSearchName(bill: Bill): string {
  let searchName = searchNames.get(bill);
  if (searchName === undefined) {
    searchName = normalizeSearchText(getHolderName(bill) ?? '');
    searchNames.set(bill, searchName);
  }
  return searchName;
}

function matchesBillNumber(billNo: string, query: string): boolean {
  // Bare digits are a sequence number: as a substring, `27` would match the year of every bill.
  if (/^\d+$/.test(query)) {
    const sequence = getSequenceText(billNo);
    return Number(sequence) === Number(query) || sequence.startsWith(query);
  }
  const upperCaseQuery = query.toUpperCase();
  return (
    query.includes('-') &&
    (billNo.includes(upperCaseQuery) || getShortBillNumber(billNo).startsWith(upperCaseQuery))
  );
}

/** Returns a predicate that matches a bill's number, customer or lead name, or short code. */
export function createBillMatcher(queryText: string): (bill: Bill) => boolean {
  const query = normalizeSearchText(queryText);
  const terms = query.split(' ');
  const signaturePrefix = query.replace(/[- ]/g, '');

  function matchesShortCode(bill: Bill): boolean {
    const code = bill.type === 'ticket' ? bill.code : bill.purji?.code;
    if (code === undefined || signaturePrefix.length < MIN_SHORT_CODE_LENGTH) return false;
    return getSignature(code).startsWith(signaturePrefix);
  }

  return (bill) =>
    query === '' ||
    matchesBillNumber(bill.billNo, query) ||
    matchesShortCode(bill) ||
    terms.every((term) => getSearchName(bill).includes(term));
}
