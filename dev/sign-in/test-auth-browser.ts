import { createPrompt } from '@/services/device/prompt';
import type { AuthBrowser } from '@/services/services';

import { createTestIdToken, type TestLogin } from './test-logins';

export const testLoginPrompt = createPrompt<void, TestLogin>();

/** Replaces Google's account chooser with `TestLoginChooser`. */
export const testAuthBrowser: AuthBrowser = {
  async openAuthSession(url, returnUrl) {
    const login = await testLoginPrompt.open();
    if (!login) return null;
    const { searchParams } = new URL(url);
    const result = new URLSearchParams({
      id_token: createTestIdToken(login, searchParams.get('nonce') ?? ''),
      state: searchParams.get('state') ?? '',
    });
    return `${returnUrl}?${result.toString()}`;
  },
};
