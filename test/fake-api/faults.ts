import { createErrorResponse, HttpError, type FakeRequest, type FakeResponse } from './http';

type FaultBehavior =
  /** The server commits at once; the response takes `delayMs`. */
  | { type: 'slow'; delayMs: number }
  /** The server commits at once; the response waits for `until`. */
  | { type: 'held'; until: Promise<unknown> }
  /** The request never reaches the server, and ends with the client's timeout. */
  | { type: 'no_answer' }
  | { type: 'no_connection' }
  /** The server commits, and the connection then fails. */
  | { type: 'lost_reply' }
  /** The API's own error body, such as a 401 or 409. */
  | { type: 'api_error'; status: number; code?: string }
  /** An HTML page from a proxy; 502 by default. */
  | { type: 'proxy_error'; status?: number };

export type Fault = FaultBehavior & {
  /** Limits the fault to one path, such as `/sync/push`. */
  path?: string;
  /** Ends the fault after this many requests. */
  requestCount?: number;
};

const DEFAULT_CODES: Record<number, string> = {
  401: 'invalid_token',
  403: 'staff_deactivated',
  409: 'office_code_taken',
  429: 'rate_limited',
  503: 'service_unavailable',
};

export class FaultSwitch {
  private fault: Fault | null = null;

  setFault(fault: Fault | null): void {
    this.fault = fault && { ...fault };
  }

  /** Returns the fault that applies to `path`, without counting a request. */
  getFault(path: string): Fault | null {
    const { fault } = this;
    return fault && (fault.path ?? path) === path && fault.requestCount !== 0 ? fault : null;
  }

  consumeFault(path: string): Fault | null {
    const fault = this.getFault(path);
    if (fault?.requestCount !== undefined) fault.requestCount -= 1;
    return fault;
  }
}

/** Resolves with null when the connection fails. `startTimer` belongs to the request. */
export async function applyFault(
  fault: Fault | null,
  request: FakeRequest,
  handleRequest: (request: FakeRequest) => Promise<FakeResponse>,
  startTimer: (delayMs: number) => Promise<void>,
): Promise<FakeResponse | null> {
  switch (fault?.type) {
    case undefined:
      return handleRequest(request);
    case 'slow':
    case 'held': {
      const delay = fault.type === 'slow' ? startTimer(fault.delayMs) : fault.until;
      const [response] = await Promise.all([handleRequest(request), delay]);
      return response;
    }
    case 'no_answer':
      return new Promise(() => undefined);
    case 'no_connection':
      return null;
    case 'lost_reply':
      await handleRequest(request);
      return null;
    case 'api_error': {
      const code = fault.code ?? DEFAULT_CODES[fault.status] ?? 'internal_error';
      return createErrorResponse(new HttpError(fault.status, code));
    }
    case 'proxy_error':
      return {
        status: fault.status ?? 502,
        contentType: 'text/html',
        body: '<h1>Proxy error</h1>',
      };
  }
}
