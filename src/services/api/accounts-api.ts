import type { ApiClient, Schemas } from './api-client';

export type SignInResult = Schemas['SignInResult'];
export type SessionGrant = Schemas['Session'];
export type Membership = Schemas['Membership'];

export function signInWithGoogle(
  api: ApiClient,
  data: { idToken: string; verifier: string },
): Promise<SignInResult> {
  return api.request({ method: 'POST', url: '/auth/google', data });
}

export function createSession(api: ApiClient, officeId: string): Promise<SessionGrant> {
  return api.request({ method: 'POST', url: '/auth/sessions', data: { officeId } });
}

export function createOffice(
  api: ApiClient,
  data: { name: string; code: string },
): Promise<SessionGrant> {
  return api.request({ method: 'POST', url: '/offices', data });
}

export async function fetchMemberships(api: ApiClient): Promise<Membership[]> {
  const { memberships } = await api.request<{ memberships: Membership[] }>({ url: '/me' });
  return memberships;
}

export function registerInstallation(
  api: ApiClient,
  data: Schemas['InstallationCreate'],
): Promise<Schemas['InstallationRegistration']> {
  return api.request({ method: 'POST', url: '/installations', data });
}
