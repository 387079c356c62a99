import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '../services';

export const authBrowser: AuthBrowser = {
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
