import type { Language } from '@/domain/device-settings';

const ENGLISH_LABELS = {
  back: 'Back',
  clear: 'Clear',
  close: 'Close',
  loading: 'Loading',
  decrease: (label: string): string => `Decrease ${label}`,
  increase: (label: string): string => `Increase ${label}`,
};

export type ControlLabels = typeof ENGLISH_LABELS;

/** Accessible names of the icon-only parts of primitives. All visible text arrives as props. */
export const CONTROL_LABELS: Record<Language, ControlLabels> = {
  en: ENGLISH_LABELS,
  ne: {
    back: 'पछाडि',
    clear: 'खाली गर्नुहोस्',
    close: 'बन्द गर्नुहोस्',
    loading: 'खुल्दैछ',
    decrease: (label) => `${label} घटाउनुहोस्`,
    increase: (label) => `${label} बढाउनुहोस्`,
  },
};
