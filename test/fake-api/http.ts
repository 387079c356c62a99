import type { z } from 'zod';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Parsed JSON, or the request's data unchanged (`FormData`, for example). */
  body: unknown;
  token: string | null;
}

export interface FakeResponse {
  status: number;
  contentType: string;
  body: string | Uint8Array;
}

/** Thrown by a route handler to answer with the API's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string = code,
  ) {
    super(message);
  }
}

/** A `Uint8Array` is sent as a file, and any other value as JSON. */
export function createResponse(status: number, value: unknown): FakeResponse {
  return value instanceof Uint8Array
    ? { status, contentType: 'application/octet-stream', body: value }
    : { status, contentType: 'application/json', body: JSON.stringify(value) };
}

export function createErrorResponse({ status, code, message }: HttpError): FakeResponse {
  return createResponse(status, { error: { code, message } });
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(422, 'invalid_request', result.error.message);
  return result.data;
}
