import axios, {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';

import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type ApiErrorCode = Schemas['ErrorCode'];

export const REQUEST_TIMEOUT_MS = 15_000;

/** `unreachable` includes any reply that is not the API's, such as a proxy's error page. */
export type ApiFailure = ApiErrorCode | 'timeout' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    /** Null when the API did not answer. */
    readonly status: number | null,
    /** The API's error body, for the routes that add details to it. */
    readonly body: unknown = null,
  ) {
    super(`API request failed: failure=${failure}, status=${status}`);
    this.name = 'ApiError';
  }

  get isRefusal(): boolean {
    return this.status === 401 || this.status === 403;
  }
}

export interface ApiClientOptions {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  getToken?: () => string | undefined;
  /** Called when the API itself answers 401 or 403. */
  onRefusal?: (error: ApiError) => void;
}

export interface ApiClient {
  /** Resolves with the response body. Rejects with `ApiError`. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const instance = axios.create({
    baseURL: options.apiUrl,
    adapter: options.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });

  return {
    async request<Body>(config: AxiosRequestConfig): Promise<Body> {
      const token = options.getToken?.();
      const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
      try {
        const response = await instance.request<Body>({
          ...config,
          headers: { ...headers, ...config.headers },
        });
        return response.data;
      } catch (error) {
        const apiError = convertToApiError(error);
        if (apiError.isRefusal) options.onRefusal?.(apiError);
        throw apiError;
      }
    },
  };
}

type ErrorBody = Partial<Schemas['ErrorResponse']> | null;

/** A download's error body arrives as bytes, like the file that was requested. */
function parseErrorBody({ config, data }: AxiosResponse): ErrorBody {
  if (config.responseType !== 'arraybuffer') return data as ErrorBody;
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) as ErrorBody;
  } catch {
    return null;
  }
}

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('unreachable', null);
  if (error.code === 'ETIMEDOUT' || error.code === 'ECONNABORTED') {
    return new ApiError('timeout', null);
  }
  const { response } = error;
  const body = response && parseErrorBody(response);
  const code = body?.error?.code;
  if (response === undefined || typeof code !== 'string') return new ApiError('unreachable', null);
  return new ApiError(code, response.status, body);
}
