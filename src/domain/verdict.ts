import { parseCodeId, type CodeIdFields } from './code-id';
import { createUuid, type RandomSource } from './identifiers';
import type { Pass } from './passes';
import {
  parseShortCode,
  verifyQrPayload,
  type OfficeCredentials,
  type QrPayloadError,
} from './qr-payload';
import type { Scan } from './scans';

export interface PassLookup {
  getPass(codeId: string): Pass | undefined;
  /** `signature` is 8 lower-case hex digits. */
  findPassByShortCode(signature: string): Pass | undefined;
  isCodeVoided(codeId: string): boolean;
  getFirstEntry(codeId: string): Scan | undefined;
}

export interface VerdictRequest {
  text: string;
  /** Only `manual` accepts a short code. */
  source: 'camera' | 'manual';
  credentials: OfficeCredentials;
  /** The current business date. */
  today: string;
  lookup: PassLookup;
}

/** A code with this office's signature, and the fields that its id holds. */
export type VerifiedItem = CodeIdFields & {
  codeId: string;
  /** The QR payload. */
  code: string;
  /** Null when this phone has not received the ticket or purji. */
  pass: Pass | null;
};

export type Verdict =
  | { status: 'invalid'; reason: QrPayloadError }
  | { status: 'unknown' }
  | { status: 'voided' | 'not_valid_today' | 'expired'; item: VerifiedItem }
  | { status: 'used'; item: VerifiedItem; firstEntry: Scan }
  | { status: 'valid' | 'unconfirmed'; item: VerifiedItem };

export interface ScanContext {
  officeId: string;
  guardUid: string;
  guardName: string;
  now: Date;
  getRandomBytes: RandomSource;
}

function decideItemVerdict(item: VerifiedItem, { today, lookup }: VerdictRequest): Verdict {
  if (lookup.isCodeVoided(item.codeId)) return { status: 'voided', item };

  const firstEntry = lookup.getFirstEntry(item.codeId);
  if (firstEntry !== undefined) return { status: 'used', item, firstEntry };

  if (item.validityDate < today) return { status: 'expired', item };
  if (item.itemKind === 'ticket' && item.validityDate > today) {
    return { status: 'not_valid_today', item };
  }
  return { status: item.pass === null ? 'unconfirmed' : 'valid', item };
}

export function decideVerdict(request: VerdictRequest): Verdict {
  const { text, source, credentials, lookup } = request;
  const signature = source === 'manual' ? parseShortCode(text) : null;
  const code = signature === null ? text.trim() : lookup.findPassByShortCode(signature)?.code;
  if (code === undefined) return { status: 'unknown' };

  const verification = verifyQrPayload(code, credentials);
  if (!verification.ok) return { status: 'invalid', reason: verification.error };

  const codeId = verification.id;
  const fields = parseCodeId(codeId, verification.kind);
  if (fields === null) return { status: 'invalid', reason: 'malformed' };

  const pass = lookup.getPass(codeId) ?? null;
  return decideItemVerdict({ ...fields, codeId, code, pass }, request);
}

export function isEntryAllowed(verdict: Verdict): boolean {
  return verdict.status === 'valid' || verdict.status === 'unconfirmed';
}

function getScanOutcome(verdict: Verdict): Pick<Scan, 'result' | 'reason' | 'headCount'> {
  switch (verdict.status) {
    case 'valid':
    case 'unconfirmed': {
      const partySize = verdict.item.itemKind === 'ticket' ? verdict.item.partySize : null;
      return { result: 'valid', reason: null, headCount: partySize ?? 1 };
    }
    case 'used':
      return { result: 'used', reason: null, headCount: 0 };
    case 'invalid':
      return { result: 'invalid', reason: verdict.reason, headCount: 0 };
    default:
      return { result: 'invalid', reason: verdict.status, headCount: 0 };
  }
}

/** For a verdict that allows entry the result is a confirmed entry, so call it on confirmation. */
export function createScan(verdict: Verdict, context: ScanContext): Scan {
  const item = 'item' in verdict ? verdict.item : null;
  return {
    id: createUuid(context.getRandomBytes),
    officeId: context.officeId,
    code: item?.code ?? '',
    codeId: item?.codeId ?? null,
    itemKind: item?.itemKind ?? null,
    ...getScanOutcome(verdict),
    guardUid: context.guardUid,
    guardName: context.guardName,
    at: context.now.toISOString(),
  };
}
