import Constants from 'expo-constants';

import type { AppConfig } from '@/services/services';

export const DEV_CONFIG: AppConfig = {
  apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL ?? 'http://127.0.0.1:8000',
  googleClientId: 'test-logins',
  appVersion: `${Constants.expoConfig?.version}-dev`,
};
