import { ApiError, REQUEST_TIMEOUT_MS } from '@/services/api/api-client';
import type { Clock } from '@/services/services';

/** A request this fast would still finish within the timeout at twice the size. */
const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 3;

/** A row count that halves after a timeout and doubles after a fast, full request. */
export class AdaptiveBatchSize {
  private size: number;

  constructor(
    private readonly maximumSize: number,
    private readonly clock: Clock,
  ) {
    this.size = maximumSize;
  }

  get value(): number {
    return this.size;
  }

  /** Runs a request that carries at most `rowCount` rows, and adapts the size to its outcome. */
  async measureRequest<Result>(
    rowCount: number,
    sendRequest: () => Promise<Result>,
    isFull: (result: Result) => boolean,
  ): Promise<Result> {
    const startTime = this.clock.getNow().getTime();
    try {
      const result = await sendRequest();
      if (isFull(result) && this.clock.getNow().getTime() - startTime < FAST_REQUEST_MS) {
        this.size = Math.min(this.maximumSize, this.size * 2);
      }
      return result;
    } catch (error) {
      if (error instanceof ApiError && (error.failure === 'timeout' || error.status === 413)) {
        this.size = Math.max(1, Math.floor(rowCount / 2));
      }
      throw error;
    }
  }
}
