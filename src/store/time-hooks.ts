import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getBusinessDate, getMillisecondsUntilNextBusinessDate } from '@/domain/business-date';
import type { ClockState } from '@/domain/clock-check';
import type { Clock } from '@/services/services';
import type { SyncStatus } from '@/sync/sync-engine';

import { useServices } from './app-context';
import { getClockState } from './office-actions';
import { useOffice } from './office-context';

const TICK_INTERVAL_MS = 60_000;

/** Calls `listener` each minute, at midnight, and when the app resumes. */
function subscribeToTime(clock: Clock, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = (): void => {
    const delayMs = Math.min(
      TICK_INTERVAL_MS,
      getMillisecondsUntilNextBusinessDate(clock.getNow()),
    );
    timer = setTimeout(handleTick, delayMs);
  };
  // Timers do not advance while the phone sleeps, so a resume also replaces the pending one.
  const handleTick = (): void => {
    clearTimeout(timer);
    scheduleTick();
    listener();
  };
  scheduleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns `select(now)`, which must be a primitive, and renders again when it changes. */
export function useTimeValue<Value extends string | number>(select: (now: Date) => Value): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTime(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getNow()));
}

/** Returns the business date, which changes at midnight with the app open. */
export function useToday(): string {
  return useTimeValue(getBusinessDate);
}

export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useOffice();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}

export function useClockState(): ClockState {
  const office = useOffice();
  useSyncStatus();
  return useTimeValue(() => getClockState(office));
}
