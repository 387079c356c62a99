const TIMEOUT_TICK_COUNT = 10;

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not settle within timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

export function waitFor(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Rejects with `TimeoutError` unless `operation` settles in time. It does not cancel it.
 * Android suspends timers in the background and fires the overdue ones on resume, so the timeout
 * is counted in ticks, and a suspension of any length costs one.
 */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let tickCount = 0;
    const timer = setInterval(() => {
      tickCount += 1;
      if (tickCount < TIMEOUT_TICK_COUNT) return;
      clearInterval(timer);
      reject(new TimeoutError(timeoutMs));
    }, timeoutMs / TIMEOUT_TICK_COUNT);
    operation.finally(() => clearInterval(timer)).then(resolve, reject);
  });
}
