import type { ItemKind } from './passes';

export type ScanResult = 'valid' | 'used' | 'invalid';

export type ScanRefusalReason =
  | 'malformed'
  | 'wrong_office'
  | 'bad_signature'
  | 'voided'
  | 'not_valid_today'
  | 'expired'
  | 'unknown';

/** A scan with result `valid` is a confirmed entry. */
export interface Scan {
  id: string;
  officeId: string;
  /** The verified QR payload; empty when the text was not a code of this office. */
  code: string;
  codeId: string | null;
  itemKind: ItemKind | null;
  result: ScanResult;
  /** Set only when `result` is `invalid`. */
  reason: ScanRefusalReason | null;
  /** People admitted: the party size for a ticket, 1 for a purji, 0 for a refusal. */
  headCount: number;
  guardUid: string;
  guardName: string;
  at: string;
}

/** Returns the entry that stands: the earlier `at`, then the lower `id`. */
export function selectFirstEntry(first: Scan, second: Scan): Scan {
  if (first.at !== second.at) return first.at < second.at ? first : second;
  return first.id <= second.id ? first : second;
}
