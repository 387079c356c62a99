import type { AppConfig } from '../services';

/** Refuses a build that would send session tokens in clear text or could not sign anyone in. */
export function parseAppConfig(values: Partial<AppConfig>): AppConfig {
  const { apiUrl, googleClientId, appVersion } = values;
  if (!apiUrl || !/^https:\/\/[^\s/]+\S*$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received: ${apiUrl}`);
  }
  if (!googleClientId) throw new Error('EXPO_PUBLIC_GOOGLE_CLIENT_ID is not set.');
  if (!appVersion) throw new Error('The Expo config has no version.');
  return { apiUrl: apiUrl.replace(/\/+$/, ''), googleClientId, appVersion };
}
