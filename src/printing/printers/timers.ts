export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not settle within timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

export function waitFor(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Rejects with `TimeoutError` unless `operation` settles in time. It does not cancel it. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
