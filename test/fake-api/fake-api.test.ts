import axios, { type AxiosInstance } from 'axios';

import { FakeApi, HttpError, type FakeNetwork, type Fault } from '.';

const TIMEOUT_MS = 15_000;

let api: FakeApi;
let network: FakeNetwork;
let client: AxiosInstance;

function createClient({ httpAdapter }: FakeNetwork): AxiosInstance {
  return axios.create({ baseURL: 'https://api.test', adapter: httpAdapter, timeout: TIMEOUT_MS });
}

beforeEach(() => {
  jest.useFakeTimers();
  api = new FakeApi();
  network = api.createNetwork();
  client = createClient(network);
});

afterEach(() => jest.useRealTimers());

describe('faults', () => {
  it.each<[Fault, object, number]>([
    [{ type: 'slow', delayMs: TIMEOUT_MS - 1 }, { status: 200 }, 1],
    [{ type: 'slow', delayMs: TIMEOUT_MS + 1 }, { code: 'ECONNABORTED' }, 1],
    [{ type: 'held', until: new Promise(() => undefined) }, { code: 'ECONNABORTED' }, 1],
    [{ type: 'no_answer' }, { code: 'ECONNABORTED' }, 0],
    [{ type: 'no_connection' }, { code: 'ERR_NETWORK' }, 0],
    [{ type: 'lost_reply' }, { code: 'ERR_NETWORK' }, 1],
    [
      { type: 'api_error', status: 401 },
      { response: { data: { error: { code: 'invalid_token' } } } },
      0,
    ],
    [{ type: 'proxy_error' }, { response: { status: 502, data: expect.any(String) } }, 0],
  ])('%j ends as %j', async (fault, expected, handledRequestCount) => {
    api.setFault(fault);
    const outcome = client.get('/health').catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    expect(await outcome).toMatchObject(expected);
    expect(api.requests).toHaveLength(handledRequestCount);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('applies a fault only to its path, for its request count', async () => {
    network.setFault({ type: 'api_error', status: 409, path: '/health', requestCount: 1 });
    await expect(client.get('/me')).rejects.toMatchObject({ status: 401 });
    await expect(client.get('/health')).rejects.toMatchObject({ status: 409 });
    await expect(client.get('/health')).resolves.toMatchObject({ status: 200 });
  });

  it('ends an unanswered request when it is aborted', async () => {
    network.setFault({ type: 'no_answer' });
    const controller = new AbortController();
    const outcome = client.get('/health', { signal: controller.signal }).catch(axios.isCancel);
    await jest.advanceTimersByTimeAsync(1);
    controller.abort();
    expect(await outcome).toBe(true);
  });
});

describe('an offline phone', () => {
  it('fails to connect while another phone still can', async () => {
    network.setOnline(false);
    await expect(client.get('/health')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
    expect((await createClient(api.createNetwork()).get('/health')).status).toBe(200);
  });

  it('notifies its subscribers and loses its socket', async () => {
    const listener = jest.fn();
    const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
    network.subscribe(listener);
    network.openSocket('wss://api.test/sync/live', handlers);
    network.setOnline(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(listener.mock.calls).toEqual([[true], [false]]);
    expect(handlers.onClose.mock.calls).toEqual([[1006]]);
  });
});

describe('setRoute', () => {
  it('passes path and query parameters to the handler', async () => {
    api.setRoute('GET /reports/{kind}', ({ params, query }) => ({ ...params, ...query }));
    const response = await client.get('/reports/daily', { params: { date: '2027-01-10' } });
    expect(response.data).toEqual({ kind: 'daily', date: '2027-01-10' });
  });

  it('sends bytes as a file', async () => {
    api.setRoute('GET /file', () => Uint8Array.of(1, 2));
    const response = await client.get<ArrayBuffer>('/file', { responseType: 'arraybuffer' });
    expect([...new Uint8Array(response.data)]).toEqual([1, 2]);
  });

  it('answers a thrown HttpError with its status', async () => {
    api.setRoute('GET /health', () => Promise.reject(new HttpError(503, 'service_unavailable')));
    await expect(client.get('/health')).rejects.toMatchObject({ status: 503 });
  });
});
