import { getBusinessDate } from './business-date';

const TOLERANCE_MS = 5 * 60_000;

/** `skewed` shows a banner; `wrong_date` also stops selling and confirming. */
export type ClockState = 'correct' | 'skewed' | 'wrong_date';

export interface ClockEvidence {
  now: Date;
  /** The latest time that the server reported. */
  lastServerTime: Date | null;
  /** The phone's clock minus the server's, at the last sync. */
  clockOffsetMs: number | null;
  isServerAnswering: boolean;
}

export function checkClock(evidence: ClockEvidence): ClockState {
  const { now, lastServerTime, clockOffsetMs, isServerAnswering } = evidence;
  if (lastServerTime !== null && lastServerTime.getTime() - now.getTime() > TOLERANCE_MS) {
    return getBusinessDate(now) < getBusinessDate(lastServerTime) ? 'wrong_date' : 'skewed';
  }
  if (clockOffsetMs === null || Math.abs(clockOffsetMs) <= TOLERANCE_MS) return 'correct';
  const serverDate = getBusinessDate(new Date(now.getTime() - clockOffsetMs));
  return isServerAnswering && getBusinessDate(now) > serverDate ? 'wrong_date' : 'skewed';
}
