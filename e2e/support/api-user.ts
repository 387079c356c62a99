import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { createTestIdToken, getTestLogin } from '@dev/sign-in/test-logins';

import type { components } from '@/services/api/schema.generated';

import { getApiUrl } from './server-urls';

export type Schemas = components['schemas'];

export async function callApi<Result>(
  token: string | null,
  method: string,
  route: string,
  body?: unknown,
): Promise<Result> {
  const response = await fetch(getApiUrl() + route, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

export function signInThroughApi(email: string): Promise<Schemas['SignInResult']> {
  const verifier = randomBytes(32).toString('base64url');
  const nonce = createHash('sha256').update(verifier).digest('base64url');
  const idToken = createTestIdToken(getTestLogin(email), nonce);
  return callApi(null, 'POST', '/auth/google', { idToken, verifier });
}

/** A staff member who calls the API directly, from an installation of their own. */
export class ApiUser {
  readonly email: string;
  readonly name: string;
  readonly uid: string;
  private installationId: string | null = null;

  constructor(readonly session: Schemas['Session']) {
    this.email = session.staff.email;
    this.name = session.staff.name;
    this.uid = session.staff.uid;
  }

  static async signIn(email: string): Promise<ApiUser> {
    const { session } = await signInThroughApi(email);
    if (!session) throw new Error(`${email} does not belong to exactly one office.`);
    return new ApiUser(session);
  }

  request<Result>(method: string, route: string, body?: unknown): Promise<Result> {
    return callApi(this.session.token, method, route, body);
  }

  /** Throws unless the server accepts every record. Records are in the API's wire format. */
  async pushRecords(records: { type: string; data: object }[]): Promise<void> {
    const installationId = await this.registerInstallation();
    const { results } = await this.request<{ results: Schemas['PushResult'][] }>(
      'POST',
      '/sync/push',
      { installationId, records },
    );
    const refusals = results.filter((result) => result.status !== 'accepted');
    if (refusals.length > 0) throw new Error(`Push refused: ${JSON.stringify(refusals)}`);
  }

  /** Returns what the server holds for this user, up to one page of 2,000 rows. */
  async pullRows(): Promise<Schemas['PullRows']> {
    const route = `/sync/pull?limit=2000&installationId=${await this.registerInstallation()}`;
    return (await this.request<{ rows: Schemas['PullRows'] }>('GET', route)).rows;
  }

  private async registerInstallation(): Promise<string> {
    if (this.installationId) return this.installationId;
    const installationId = randomUUID();
    await this.request('POST', '/installations', { installationId });
    return (this.installationId = installationId);
  }
}
