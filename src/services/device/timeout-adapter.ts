import { type AxiosAdapter, AxiosError, isAxiosError } from 'axios';

/**
 * Wraps `adapter` so that an expired `config.timeout` rejects with `ETIMEDOUT`. React Native on
 * Android enforces it with OkHttp's call timeout, and reports that as a plain network error.
 */
export function createTimeoutAdapter(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const startMs = performance.now();
    try {
      return await adapter(config);
    } catch (error) {
      const { timeout = 0 } = config;
      const isNetworkError = isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
      if (isNetworkError && timeout > 0 && performance.now() - startMs >= timeout) {
        throw new AxiosError(`No response within timeout=${timeout}`, AxiosError.ETIMEDOUT, config);
      }
      throw error;
    }
  };
}
