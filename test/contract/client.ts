import { createTestIdToken } from '@dev/sign-in/test-logins';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

import type { Role } from '@/domain/staff';

import { createTestId } from '../factories';
import { deriveNonce, type FakeSession as Session } from '../fake-api';
import type { Backend } from './backends';

export type { Session };

export interface SignInResult {
  accountToken: string;
  account: { email: string; name: string };
  memberships: { officeId: string; officeName: string; officeCode: string; role: Role }[];
  session: Session | null;
}

export const ACCOUNT_NAME = 'सीता चौधरी';
export const OFFICE_NAME = 'Baghmara Community Forest';
export const ANY_INSTANT = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

export function createClient({ url, httpAdapter }: Backend, token?: string): AxiosInstance {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return axios.create({ baseURL: url, adapter: httpAdapter, headers, proxy: false });
}

export function createEmail(): string {
  return `${createTestId()}@example.com`;
}

export function createOfficeCode(): string {
  return createTestId().slice(0, 8).toUpperCase();
}

export function createSignInBody(email: string): { idToken: string; verifier: string } {
  const verifier = createTestId();
  return {
    idToken: createTestIdToken({ email, name: ACCOUNT_NAME }, deriveNonce(verifier)),
    verifier,
  };
}

export async function signIn(backend: Backend, email: string): Promise<SignInResult> {
  return (await createClient(backend).post<SignInResult>('/auth/google', createSignInBody(email)))
    .data;
}

export async function createOffice(backend: Backend, email = createEmail()): Promise<Session> {
  const client = createClient(backend, (await signIn(backend, email)).accountToken);
  return (await client.post<Session>('/offices', { name: OFFICE_NAME, code: createOfficeCode() }))
    .data;
}

export async function addStaff(backend: Backend, admin: Session, role: Role): Promise<Session> {
  const email = createEmail();
  await createClient(backend, admin.token).post('/staff', { email, role });
  const { session } = await signIn(backend, email);
  if (session === null) throw new Error(`The invitation of ${email} started no session`);
  return session;
}

export async function expectError(
  request: Promise<AxiosResponse>,
  status: number,
  code: string,
): Promise<void> {
  await expect(request).rejects.toMatchObject({
    response: { status, data: { error: { code, message: expect.any(String) } } },
  });
}
