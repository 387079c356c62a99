import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  language: 'भाषा',
  tabs: { sell: 'बिक्री', tickets: 'टिकट', scan: 'स्क्यान', more: 'थप' },
  badge: {
    pending: '{{count}} पठाउन बाँकी',
    conflicts: '{{count}} जाँच्नुपर्ने',
    offline: 'इन्टरनेट छैन',
    failed: 'सिंक भएन',
    syncing: 'सिंक हुँदै',
    synced: 'पठाइयो',
  },
  crash: {
    restart: 'फेरि खोल्नुहोस्',
    unexpected: {
      title: 'सालपातमा समस्या आयो',
      message: 'सेभ भएका सबै बिल र स्क्यान यो फोनमा सुरक्षित छन्।',
    },
    outdated: {
      title: 'सालपात अपडेट गर्नुहोस्',
      message: 'यो फोनका रेकर्ड नयाँ संस्करणले सेभ गरेको हो। ती सुरक्षित छन्। खोल्न नयाँ संस्करण इन्स्टल गर्नुहोस्।',
    },
  },
  clock: {
    skewed: 'यो फोनको समय मिलेको छैन। बिल र प्रवेशमा गलत समय देखिन्छ।',
    wrong_date: 'यो फोनको मिति गलत छ। बिक्री गर्न वा प्रवेश दिन मिति मिलाउनुहोस्।',
    openSettings: 'मिति र समय मिलाउनुहोस्',
  },
};
