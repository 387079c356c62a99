import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { applyFault, type Fault } from './faults';
import type { FakeRequest, FakeResponse } from './http';

function createRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(axios.getUri(config), 'http://fake-api.test');
  const authorization = String(config.headers.get('Authorization') ?? '');
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: /^Bearer (.+)$/.exec(authorization)?.[1] ?? null,
  };
}

function settleResponse(
  { status, contentType, body }: FakeResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const data =
    config.responseType === 'arraybuffer' ? Uint8Array.from(Buffer.from(body)).buffer : body;
  const response = {
    status,
    statusText: '',
    headers: { 'content-type': contentType },
    data,
    config,
  };
  if (config.validateStatus?.(status) ?? true) return response;
  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}

/** Returns an adapter that fails as axios's XHR adapter does on a timeout, abort or network error. */
export function createHttpAdapter(
  handleRequest: (request: FakeRequest) => Promise<FakeResponse>,
  consumeFault: (path: string) => Fault | null,
): AxiosAdapter {
  return async (config) => {
    const timers: ReturnType<typeof setTimeout>[] = [];
    const startTimer = (delayMs: number): Promise<void> =>
      new Promise((resolve) => timers.push(setTimeout(resolve, delayMs)));

    const interruption = new Promise<never>((_resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      if (!config.timeout) return;
      const code = config.transitional?.clarifyTimeoutError ? 'ETIMEDOUT' : 'ECONNABORTED';
      const message = `timeout of ${config.timeout}ms exceeded`;
      void startTimer(config.timeout).then(() => reject(new AxiosError(message, code, config, {})));
    });

    try {
      const request = createRequest(config);
      const exchange = applyFault(consumeFault(request.path), request, handleRequest, startTimer);
      const response = await Promise.race([exchange, interruption]);
      if (response === null)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
      return settleResponse(response, config);
    } finally {
      timers.forEach((timer) => clearTimeout(timer));
    }
  };
}
