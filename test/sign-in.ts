import { createTestIdToken } from '@dev/sign-in/test-logins';

import { press } from './render-app';
import type { TestDevice } from './test-device';

/** Returns the query that Google's reply to `googleUrl` carries. */
export function createCallbackQuery(googleUrl: string, email: string): string {
  const { searchParams } = new URL(googleUrl);
  const idToken = createTestIdToken({ email, name: 'Maya' }, searchParams.get('nonce') ?? '');
  return `id_token=${idToken}&state=${searchParams.get('state')}`;
}

/** Signs in from the rendered sign-in screen. */
export async function signInThroughBrowser(device: TestDevice, email: string): Promise<void> {
  device.services.authBrowser.openAuthSession = async (url, returnUrl) =>
    `${returnUrl}?${createCallbackQuery(url, email)}`;
  await press('Sign in with Google');
}
