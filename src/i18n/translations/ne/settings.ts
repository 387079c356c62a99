import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'सेटिङ',
  printer: 'प्रिन्टर',
  noPrinter: 'छैन। बिल स्क्रिनमा देखिन्छ।',
  printerSummary: '{{name}} · {{paperMm}} मि.मि.',
  digits: 'अङ्क',
  calendar: 'पात्रो',
  calendars: {
    bikram_sambat: 'विक्रम संवत्',
    gregorian: 'ईस्वी संवत्',
  },
  theme: 'थिम',
  themes: {
    light: 'लाइट',
    dark: 'डार्क',
    system: 'फोनकै',
  },
  version: 'सालपात {{version}} · फोन {{device}}',
  signOut: {
    action: 'लगआउट',
    title: 'लगआउट गर्ने?',
    message: 'सबै पठाइसकियो। फेरि लगइन गर्न इन्टरनेट चाहिन्छ।',
    unsent_one:
      '{{count}} रेकर्ड पठाउन बाँकी छ। यही कार्यालयको कसैले लगइन नगरेसम्म यो फोनमै रहन्छ। लगइन गर्न इन्टरनेट चाहिन्छ।',
    unsent_other:
      '{{count}} रेकर्ड पठाउन बाँकी छन्। यही कार्यालयको कसैले लगइन नगरेसम्म यो फोनमै रहन्छन्। लगइन गर्न इन्टरनेट चाहिन्छ।',
  },
};
