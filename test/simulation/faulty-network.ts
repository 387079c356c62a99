import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Environment } from './environment';

const FAULTS = [
  { name: 'none', weight: 70 },
  { name: 'lost request', weight: 3 },
  { name: 'lost reply', weight: 6 },
  { name: 'timeout with late delivery', weight: 4 },
  { name: 'repeated request', weight: 4 },
  { name: 'concurrent operations', weight: 13 },
] as const;

export interface FaultyNetworkOptions {
  environment: Environment;
  countEvent(name: string): void;
  /** Runs other operations while a request is in flight. */
  runConcurrentOperations(): Promise<void>;
}

/** Delivers each request with a fault that the seed chooses. */
export class FaultyNetwork {
  /** Grows with each request that a fault fails. */
  failureCount = 0;
  /** Requests that timed out for the phone and have not reached the server yet. */
  readonly delayedRequests: InternalAxiosRequestConfig[] = [];

  constructor(private readonly options: FaultyNetworkOptions) {}

  readonly sendRequest: AxiosAdapter = async (config) => {
    const { options } = this;
    const { random, sendRequest } = options.environment;
    if (config.url === '/sync/pull' && random.getBoolean(0.3)) {
      config.params = { ...(config.params as object), limit: random.getInteger(1, 60) };
    }
    const fault = random.selectWeighted(FAULTS).name;
    if (fault !== 'none') options.countEvent(fault);
    switch (fault) {
      case 'none':
        return sendRequest(config);
      case 'lost request':
        throw this.createFailure(AxiosError.ERR_NETWORK);
      case 'lost reply':
        await sendRequest(config);
        throw this.createFailure(AxiosError.ERR_NETWORK);
      case 'timeout with late delivery':
        this.delayedRequests.push(config);
        throw this.createFailure(AxiosError.ETIMEDOUT);
      case 'repeated request':
        return (await Promise.all([sendRequest(config), sendRequest(config)]))[1];
      case 'concurrent operations': {
        const response = await sendRequest(config);
        await options.runConcurrentOperations();
        return response;
      }
    }
  };

  /** Delivers the oldest `requestCount` delayed requests. Nobody reads their replies. */
  async deliverDelayedRequests(requestCount = Infinity): Promise<void> {
    for (const config of this.delayedRequests.splice(0, requestCount)) {
      await this.options.environment.sendRequest(config).catch((error: AxiosError) => {
        if (error.response?.status !== 401 && error.response?.status !== 403) throw error;
      });
    }
  }

  private createFailure(code: string): AxiosError {
    this.failureCount += 1;
    return new AxiosError('Simulated network fault', code);
  }
}
