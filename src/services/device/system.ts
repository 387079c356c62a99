import { openSettings as openAppSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance, Platform } from 'react-native';

import type { SettingsPage, System } from '../services';

const ANDROID_SETTINGS_ACTIONS = {
  date: 'android.settings.DATE_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** iOS lets an app open only its own settings page, and some Android builds hide the others. */
function openSettings(page: SettingsPage): Promise<void> {
  if (page === 'app' || Platform.OS !== 'android') return openAppSettings();
  return sendIntent(ANDROID_SETTINGS_ACTIONS[page]).catch(openAppSettings);
}

export const system: System = {
  getLanguage: () => (getLocales()[0].languageCode === 'ne' ? 'ne' : 'en'),
  openSettings,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
};
