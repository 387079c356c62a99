/** The checkpoint's reads and writes. They are synchronous and use only the local database. */
import { getBusinessDate } from '@/domain/business-date';
import {
  createScan,
  decideVerdict,
  isEntryAllowed,
  type PassLookup,
  type Verdict,
  type VerdictRequest,
  type VerifiedItem,
} from '@/domain/verdict';
import type { LocalDatabase } from '@/local-db/local-database';
import { getClockState } from '@/store/office-actions';
import type { OfficeContainer } from '@/store/office-context';

export type CodeInput = Pick<VerdictRequest, 'text' | 'source'>;

/** `wrong_date` replaces a verdict that depends on the date while the phone's date is wrong. */
export type CheckpointVerdict = Verdict | { status: 'wrong_date'; item: VerifiedItem };

function createPassLookup({ passes, voids, scans }: LocalDatabase): PassLookup {
  return {
    getPass: (codeId) => passes.get(codeId),
    findPassByShortCode: (signature) => passes.findBySignature(signature),
    isCodeVoided: (codeId) => voids.find(codeId) !== undefined,
    getFirstEntry: (codeId) => scans.getFirstEntry(codeId),
  };
}

function saveScan({ database, services, session }: OfficeContainer, verdict: Verdict): void {
  database.scans.save(
    createScan(verdict, {
      officeId: session.officeId,
      guardUid: session.staff.uid,
      guardName: session.staff.name,
      now: services.clock.getNow(),
      getRandomBytes: services.getRandomBytes,
    }),
  );
}

export function canConfirmEntry(verdict: CheckpointVerdict): boolean {
  return verdict.status !== 'wrong_date' && isEntryAllowed(verdict);
}

/** Writes nothing. */
export function getVerdict(office: OfficeContainer, input: CodeInput): CheckpointVerdict {
  const verdict = decideVerdict({
    ...input,
    credentials: office.session,
    today: getBusinessDate(office.services.clock.getNow()),
    lookup: createPassLookup(office.database),
  });
  const dependsOnDate =
    'item' in verdict && verdict.status !== 'used' && verdict.status !== 'voided';
  return dependsOnDate && getClockState(office) === 'wrong_date'
    ? { status: 'wrong_date', item: verdict.item }
    : verdict;
}

/** Saves `verdict` if it refuses the code. Throws `StorageWriteError`. */
export function recordRefusal(office: OfficeContainer, verdict: CheckpointVerdict): void {
  if (verdict.status !== 'wrong_date' && !isEntryAllowed(verdict)) saveScan(office, verdict);
}

/**
 * Decides the verdict again, since a void or another entry may have arrived, and saves an entry only
 * if it is still allowed. Returns that verdict. Throws `StorageWriteError`.
 */
export function confirmEntry(office: OfficeContainer, input: CodeInput): CheckpointVerdict {
  const verdict = getVerdict(office, input);
  if (verdict.status !== 'wrong_date' && isEntryAllowed(verdict)) saveScan(office, verdict);
  return verdict;
}
