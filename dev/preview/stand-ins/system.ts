import type { Clock, System } from '@/services/services';

import { usePreviewStore } from '../preview.store';

export const previewClock: Clock = {
  getNow: () => new Date(Date.now() + usePreviewStore.getState().clockOffsetMs),
};

export const previewSystem: System = {
  getLanguage: () => (navigator.language.startsWith('ne') ? 'ne' : 'en'),
  openSettings(page) {
    usePreviewStore.setState((state) => ({
      openedSettingsPages: [...state.openedSettingsPages, page],
    }));
    return Promise.resolve();
  },
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme ?? 'light dark';
  },
};
