import { type AxiosAdapter, AxiosError } from 'axios';

import { createApiClient, REQUEST_TIMEOUT_MS } from '../api/api-client';
import { createTimeoutAdapter } from './timeout-adapter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a network error from Android', () => {
  it.each([
    [REQUEST_TIMEOUT_MS, 'timeout'],
    [REQUEST_TIMEOUT_MS - 1, 'unreachable'],
  ])('after %d ms is reported as %s', async (elapsedMs, expectedFailure) => {
    const androidAdapter: AxiosAdapter = (config) => {
      jest.advanceTimersByTime(elapsedMs);
      return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    };
    const httpAdapter = createTimeoutAdapter(androidAdapter);
    const api = createApiClient({ apiUrl: 'https://api.test', httpAdapter });

    await expect(api.request({ url: '/sync/pull' })).rejects.toMatchObject({
      failure: expectedFailure,
    });
  });
});
