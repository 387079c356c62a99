/** Customer search. Build the index when customers change; a query then only compares strings. */
import type { Customer, CustomerFields } from './catalog';
import { extractDigits } from './digits';
import { normalizeSearchText } from './text';

type IdentifyingFields = Pick<CustomerFields, 'name' | 'phone' | 'memberNo' | 'ward'>;

/** Normalized values; a missing one is the empty string. */
type SearchKeys = Record<keyof IdentifyingFields, string>;

interface IndexEntry extends SearchKeys {
  customer: Customer;
  /** The name and the member number, which every term of a query must occur in. */
  text: string;
  /** `text`, then the phone, so that one search rules most entries out. */
  textAndPhone: string;
}

/** Sorted by name. */
export type CustomerIndex = readonly IndexEntry[];

export interface LikelyDuplicate {
  customer: Customer;
  cause: 'memberNo' | 'phone' | 'name';
}

const PHONE_QUERY_PATTERN = /^[\d +().-]+$/;
/** Ten digits that start with 977 are a national number, so a bare prefix needs more after it. */
const COUNTRY_CODE_PATTERN = /^\s*(?:\+|00)\s*977|^\s*977(?=(?:\D*\d){8})/;

function normalizePhone(phone: string): string {
  return extractDigits(normalizeSearchText(phone).replace(COUNTRY_CODE_PATTERN, ''));
}

/** `007` and `7` are the same member number or ward. */
function normalizeNumber(text: string): string {
  return normalizeSearchText(text).replace(/^0+(?=\d)/, '');
}

function createSearchKeys({ name, phone, memberNo, ward }: IdentifyingFields): SearchKeys {
  return {
    name: normalizeSearchText(name),
    phone: phone ? normalizePhone(phone) : '',
    memberNo: memberNo ? normalizeNumber(memberNo) : '',
    ward: ward ? normalizeNumber(ward) : '',
  };
}

function createEntry(customer: Customer): IndexEntry {
  const { name, phone, memberNo, ward } = createSearchKeys(customer);
  const text = `${name}\n${memberNo}`;
  return { customer, name, phone, memberNo, ward, text, textAndPhone: `${text}\n${phone}` };
}

function compareEntries(first: IndexEntry, second: IndexEntry): number {
  if (first.text === second.text) return 0;
  return first.text < second.text ? -1 : 1;
}

/** Reuses the entries of `previousIndex`, in order, for customer objects that are unchanged. */
export function createCustomerIndex(
  customers: readonly Customer[],
  previousIndex: CustomerIndex = [],
): CustomerIndex {
  const unindexedCustomers = new Set(customers);
  const entries = previousIndex.filter(({ customer }) => unindexedCustomers.delete(customer));
  for (const customer of unindexedCustomers) entries.push(createEntry(customer));
  return entries.sort(compareEntries);
}

/**
 * Returns the member with that exact number, then names that start with the query's first word,
 * then other names and member numbers, then phones. One pass, because it runs at each keystroke.
 */
export function searchCustomers(index: CustomerIndex, queryText: string): Customer[] {
  const query = normalizeSearchText(queryText);
  if (query === '') return index.map(({ customer }) => customer);
  const memberNo = normalizeNumber(query);
  const phone = PHONE_QUERY_PATTERN.test(query) ? normalizePhone(query) : '';
  const [firstTerm = '', ...otherTerms] = query.split(' ').map(normalizeNumber);
  const hasOtherTerms = (text: string): boolean => otherTerms.every((term) => text.includes(term));
  const isPhoneTheTerm = phone !== '' && phone === firstTerm && otherTerms.length === 0;

  const exactMatches: Customer[] = [];
  const prefixMatches: Customer[] = [];
  const textMatches: Customer[] = [];
  const phoneMatches: Customer[] = [];
  index.forEach((entry) => {
    const termOffset = entry.textAndPhone.indexOf(firstTerm);
    const isTermInText = termOffset >= 0 && termOffset < entry.text.length;
    if (isTermInText && (otherTerms.length === 0 || hasOtherTerms(entry.text))) {
      if (entry.memberNo === memberNo) exactMatches.push(entry.customer);
      else (termOffset === 0 ? prefixMatches : textMatches).push(entry.customer);
    } else if (isPhoneTheTerm ? termOffset >= 0 : phone !== '' && entry.phone.includes(phone)) {
      phoneMatches.push(entry.customer);
    }
  });
  return exactMatches.concat(prefixMatches, textMatches, phoneMatches);
}

function getDuplicateCause(entry: SearchKeys, keys: SearchKeys): LikelyDuplicate['cause'] | null {
  if (keys.memberNo !== '' && entry.memberNo === keys.memberNo) return 'memberNo';
  if (keys.phone !== '' && entry.phone === keys.phone) return 'phone';
  if (entry.name !== keys.name) return null;
  // Many members share a name, so any detail that differs tells two of them apart.
  const hasDifferentDetail = (['memberNo', 'phone', 'ward'] as const).some(
    (field) => entry[field] !== '' && keys[field] !== '' && entry[field] !== keys[field],
  );
  return hasDifferentDetail ? null : 'name';
}

/** Returns the customers that `fields` probably describes; matches by name alone come last. */
export function findLikelyDuplicates(
  index: CustomerIndex,
  fields: IdentifyingFields,
): LikelyDuplicate[] {
  const keys = createSearchKeys(fields);
  const duplicates: LikelyDuplicate[] = [];
  for (const entry of index) {
    const cause = getDuplicateCause(entry, keys);
    if (cause !== null) duplicates.push({ customer: entry.customer, cause });
  }
  return duplicates.sort((first, second) => +(first.cause === 'name') - +(second.cause === 'name'));
}
